from django.urls import include, path

from core.views import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("accounts.urls")),
    path("", include("teams.urls")),
    path("", include("sync.urls")),
    path("", include("songs.urls")),
    path("", include("pdfs.urls")),
    path("", include("notes.urls")),
    path("", include("schedule.urls")),
    path("", include("availability.urls")),
    path("", include("calendars.urls")),
    path("", include("reports.urls")),
    path("", include("notifications.urls")),
]

handler400 = "core.error_handlers.handle_bad_request"
handler404 = "core.error_handlers.handle_not_found"
handler500 = "core.error_handlers.handle_server_error"
