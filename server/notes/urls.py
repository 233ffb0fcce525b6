from django.urls import path

from notes.views import NoteView

urlpatterns = [path("notes/<uuid:note_id>", NoteView.as_view())]
