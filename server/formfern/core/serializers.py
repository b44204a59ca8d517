"""Serializer building blocks shared by every Django app."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

MAX_TEXT_LENGTH = 100_000
MAX_ID_LENGTH = 200


class Serializer(serializers.Serializer[Any]):
    @classmethod
    def parse_input(cls, data: object) -> Any:  # noqa: ANN401
        """Return the validated `data`, or raise an error that names each invalid field."""
        serializer = cls(data=data)
        serializer.is_valid(raise_exception=True)
        return serializer.validated_data


class TextField(serializers.CharField):
    """Text that a user wrote: it may be empty and is never trimmed."""

    def __init__(self, *, max_length: int = MAX_TEXT_LENGTH, **kwargs: Any) -> None:  # noqa: ANN401
        super().__init__(allow_blank=True, trim_whitespace=False, max_length=max_length, **kwargs)


class UuidField(serializers.UUIDField):
    """Takes only strings. The base class also takes numbers and booleans."""

    def to_internal_value(self, data: object) -> UUID:
        return super().to_internal_value(str(data))


def build_union_field(
    component_name: str, discriminator: str, members: Mapping[str, type[Serializer]]
) -> "type[serializers.Field[Any, Any, Any, Any]]":
    """Return a field class for the union of `members`, keyed by their `discriminator` value."""

    @extend_schema_field(
        PolymorphicProxySerializer(
            component_name=component_name,
            serializers=dict(members),
            resource_type_field_name=discriminator,
        )
    )
    class UnionField(serializers.Field[Any, Any, Any, Any]):
        def __init__(self, **kwargs: Any) -> None:  # noqa: ANN401
            super().__init__(**kwargs)
            # Each serializer copies its fields on first use, so a list's elements share these.
            self._serializers = {tag: member() for tag, member in members.items()}

        def to_internal_value(self, data: object) -> object:
            tag = data.get(discriminator) if isinstance(data, dict) else None
            if not isinstance(tag, str) or tag not in members:
                raise serializers.ValidationError(
                    f"{discriminator} must be one of {sorted(members)}"
                )
            return self._serializers[tag].run_validation(data)

        def to_representation(self, value: Mapping[str, Any]) -> object:
            return self._serializers[value[discriminator]].to_representation(value)

    return UnionField
