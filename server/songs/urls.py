from django.urls import path

from songs import views

urlpatterns = [
    path("songs/<uuid:song_id>", views.SongView.as_view()),
    path("songs/<uuid:song_id>/revisions", views.RevisionListView.as_view()),
    path("teams/<uuid:team_id>/charts", views.ChartListView.as_view()),
]
