from typing import Any

from rest_framework import serializers

MAX_LIST_LENGTH = 5_000


class BoundedListField(serializers.ListField):
    """Limits the length and stops at the first invalid element, so that it fails quickly."""

    def __init__(self, *, max_length: int = MAX_LIST_LENGTH, **kwargs: Any) -> None:  # noqa: ANN401
        super().__init__(max_length=max_length, **kwargs)

    def run_child_validation(self, data: list[Any]) -> list[Any]:
        elements = []
        for index, element in enumerate(data):
            try:
                elements.append(self.child.run_validation(element))
            except serializers.ValidationError as error:
                raise serializers.ValidationError({str(index): error.detail}) from error
        return elements
