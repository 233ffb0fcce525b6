from rest_framework import serializers

from core.serializers import ApiSerializer, DateRangeSerializer, ErrorSerializer, VersionField


class AwayPeriodSerializer(ApiSerializer):
    id = serializers.UUIDField()
    team_id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    start_date = serializers.DateField()
    end_date = serializers.DateField(help_text="Included in the period.")
    version = serializers.IntegerField()


class AwayPeriodConflictSerializer(ErrorSerializer):
    server_record = AwayPeriodSerializer()


class SaveAwayPeriodSerializer(DateRangeSerializer):
    team_id = serializers.UUIDField()
    version = VersionField()
