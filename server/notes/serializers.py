from rest_framework import serializers

from core.serializers import ApiSerializer, ErrorSerializer, VersionField
from notes.models import MAX_NOTE_LENGTH
from songs.serializers import MAX_SECTION_LABEL_LENGTH


class PersonalNoteSerializer(ApiSerializer):
    id = serializers.UUIDField()
    song_id = serializers.UUIDField()
    section_label = serializers.CharField(help_text="Empty for a note on the whole chart.")
    text = serializers.CharField()
    version = serializers.IntegerField()
    updated_at = serializers.DateTimeField()


class NoteConflictSerializer(ErrorSerializer):
    server_record = PersonalNoteSerializer()


class SaveNoteSerializer(ApiSerializer):
    song_id = serializers.UUIDField()
    section_label = serializers.CharField(max_length=MAX_SECTION_LABEL_LENGTH, allow_blank=True)
    text = serializers.CharField(max_length=MAX_NOTE_LENGTH)
    version = VersionField()
