from django.urls import path

from config import urls
from dev import views

urlpatterns = [
    *urls.urlpatterns,
    path("dev/outbox", views.OutboxView.as_view()),
    path("dev/sessions", views.SessionListView.as_view()),
    path("dev/demo-teams", views.DemoTeamListView.as_view()),
]

handler400 = urls.handler400
handler404 = urls.handler404
handler500 = urls.handler500
