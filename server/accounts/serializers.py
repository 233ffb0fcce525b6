from typing import Any

from rest_framework import serializers

from accounts.models import MAX_DISPLAY_NAME_LENGTH, MAX_EMAIL_LENGTH, AccidentalPref, Role
from core.serializers import ApiSerializer


class LowercaseEmailField(serializers.EmailField):
    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class SendCodeSerializer(ApiSerializer):
    email = LowercaseEmailField(max_length=MAX_EMAIL_LENGTH)


class VerifyCodeSerializer(SendCodeSerializer):
    code = serializers.CharField(max_length=20)


class UserSerializer(ApiSerializer):
    id = serializers.UUIDField()
    email = serializers.CharField()
    display_name = serializers.CharField(help_text="Empty until the user chooses one.")
    instruments = serializers.ListField(child=serializers.ChoiceField(Role.choices))
    accidental_pref = serializers.ChoiceField(AccidentalPref.choices)
    email_notifications = serializers.BooleanField()
    created_at = serializers.DateTimeField()


class SessionSerializer(ApiSerializer):
    token = serializers.CharField()
    user = UserSerializer()


class UpdateProfileSerializer(ApiSerializer):
    display_name = serializers.CharField(max_length=MAX_DISPLAY_NAME_LENGTH, required=False)
    instruments = serializers.ListField(
        child=serializers.ChoiceField(Role.choices), max_length=len(Role), required=False
    )
    accidental_pref = serializers.ChoiceField(AccidentalPref.choices, required=False)
    email_notifications = serializers.BooleanField(required=False)

    def validate_instruments(self, instruments: list[str]) -> list[str]:
        return list(dict.fromkeys(instruments))
