from django.urls import path

from teams import views

urlpatterns = [
    path("teams", views.TeamListView.as_view()),
    path("teams/join", views.JoinTeamView.as_view()),
]
