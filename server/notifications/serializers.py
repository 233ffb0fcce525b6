from rest_framework import serializers

from core.serializers import ApiSerializer
from notifications.models import Platform


class NotificationSerializer(ApiSerializer):
    id = serializers.UUIDField()
    team_id = serializers.UUIDField()
    service_id = serializers.UUIDField()
    title = serializers.CharField()
    body = serializers.CharField()
    created_at = serializers.DateTimeField()


class DeviceTokenSerializer(ApiSerializer):
    token = serializers.CharField(max_length=500)
    platform = serializers.ChoiceField(Platform.choices)
