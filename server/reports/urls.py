from django.urls import path

from reports.views import SongUsageView

urlpatterns = [path("teams/<uuid:team_id>/song-usage", SongUsageView.as_view())]
