from django.urls import path

from teams import views

urlpatterns = [
    path("teams", views.TeamListView.as_view()),
    path("teams/join", views.JoinTeamView.as_view()),
    path("teams/<uuid:team_id>", views.TeamView.as_view()),
    path("teams/<uuid:team_id>/invite-code", views.InviteCodeView.as_view()),
    path("teams/<uuid:team_id>/members/<uuid:user_id>", views.MemberView.as_view()),
]
