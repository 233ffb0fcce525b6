from rest_framework import serializers

from core.serializers import ApiSerializer


class CalendarFeedSerializer(ApiSerializer):
    url = serializers.CharField(allow_null=True, help_text="Null when the user has no feed.")


class CalendarQuerySerializer(ApiSerializer):
    token = serializers.CharField(max_length=100)
