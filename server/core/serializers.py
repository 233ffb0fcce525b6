import re
from datetime import date
from typing import Any

from rest_framework import serializers

from core.errors import ErrorCode

MIN_YEAR = 2000
MAX_YEAR = 2100


def validate_year(value: date) -> None:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise serializers.ValidationError(f"Choose a date from {MIN_YEAR} to {MAX_YEAR}.")


def convert_to_camel_case(name: str) -> str:
    return re.sub(r"_([a-z])", lambda match: match[1].upper(), name)


class ApiSerializer(serializers.Serializer[Any]):
    # Fields are snake_case in Python and camelCase on the wire. This is not a docstring, since
    # the OpenAPI file would repeat it for every subclass.

    def get_fields(self) -> dict[str, "serializers.Field[Any, Any, Any, Any]"]:
        fields = {}
        for name, field in super().get_fields().items():
            wire_name = convert_to_camel_case(name)
            if wire_name != name and field.source is None:
                field.source = name
            fields[wire_name] = field
        return fields

    @classmethod
    def parse(cls, data: object) -> dict[str, Any]:
        """Returns the validated values by snake_case name, or raises ValidationError."""
        serializer = cls(data=data)
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)


class OptionalTextField(serializers.CharField):
    """Text that a request may omit. Blank text becomes None."""

    def __init__(self, *, max_length: int, pattern: re.Pattern[str] | None = None, **kwargs: Any):
        super().__init__(
            max_length=max_length, required=False, allow_null=True, allow_blank=True, **kwargs
        )
        self.pattern = pattern

    def run_validation(self, data: Any = serializers.empty) -> Any:
        text = super().run_validation(data)
        if text and self.pattern and not self.pattern.fullmatch(text):
            self.fail("invalid")
        return text or None


class VersionField(serializers.IntegerField):
    def __init__(self) -> None:
        super().__init__(
            min_value=0,
            max_value=2**31 - 1,
            help_text="The version that the edit is based on; 0 for a new record.",
        )


class DateRangeSerializer(ApiSerializer):
    start_date = serializers.DateField(validators=[validate_year])
    end_date = serializers.DateField(validators=[validate_year])

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        if values["end_date"] < values["start_date"]:
            raise serializers.ValidationError({"endDate": "The last day is before the first."})
        return values


class DeleteQuerySerializer(ApiSerializer):
    version = serializers.IntegerField(
        min_value=0, required=False, help_text="When given, a newer record is not deleted."
    )


class ErrorSerializer(ApiSerializer):
    code = serializers.ChoiceField(ErrorCode.choices)
    message = serializers.CharField(help_text="Fit to show to the user.")

    def get_fields(self) -> dict[str, "serializers.Field[Any, Any, Any, Any]"]:
        # Serializer reserves the attribute name `fields`.
        messages = serializers.ListField(child=serializers.CharField())
        field_errors = serializers.DictField(child=messages, required=False)
        return {**super().get_fields(), "fields": field_errors}


class HealthSerializer(ApiSerializer):
    status = serializers.CharField()
