from django.urls import path

from songs import views

urlpatterns = [path("songs/<uuid:song_id>", views.SongView.as_view())]
