from django.urls import path

from pdfs import views

urlpatterns = [
    path("songs/<uuid:song_id>/pdf", views.SongPdfView.as_view()),
    path("pdf/extract", views.ExtractPdfView.as_view()),
]
