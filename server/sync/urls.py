from django.urls import path

from sync.views import SyncView

urlpatterns = [path("teams/<uuid:team_id>/sync", SyncView.as_view())]
