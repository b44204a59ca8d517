from typing import get_args

from rest_framework import serializers

from formfern.core.serializers import MAX_ID_LENGTH, Serializer, TextField, build_union_field
from formfern.forms.edit_types import Edit
from formfern.forms.fields import MAX_LIST_LENGTH, BoundedListField
from formfern.forms.item_serializers import ItemField
from formfern.forms.types import EmailCollection

MAX_EDIT_COUNT = 100


class IndexField(serializers.IntegerField):
    def __init__(self) -> None:
        super().__init__(min_value=0, max_value=MAX_LIST_LENGTH)


class UpdateInfoEditSerializer(Serializer):
    type = serializers.ChoiceField(["updateInfo"])
    title = TextField(required=False)
    description = TextField(required=False)


class UpdateSettingsEditSerializer(Serializer):
    type = serializers.ChoiceField(["updateSettings"])
    isQuiz = serializers.BooleanField(required=False, help_text="False erases all grading.")
    emailCollection = serializers.ChoiceField(get_args(EmailCollection), required=False)


class CreateItemEditSerializer(Serializer):
    """Google assigns new ids, so those of `item` are ignored."""

    type = serializers.ChoiceField(["createItem"])
    index = IndexField()
    item = ItemField()


class UpdateItemEditSerializer(Serializer):
    """Writes only the fields that differ. A change to or from a grid replaces the item."""

    type = serializers.ChoiceField(["updateItem"])
    index = IndexField()
    previousItem = ItemField()
    updatedItem = ItemField()


class MoveItemEditSerializer(Serializer):
    """`toIndex` is the item's index after the move. A move must be the last edit of its batch."""

    type = serializers.ChoiceField(["moveItem"])
    itemId = serializers.CharField(max_length=MAX_ID_LENGTH)
    fromIndex = IndexField()
    toIndex = IndexField()


class DeleteItemEditSerializer(Serializer):
    type = serializers.ChoiceField(["deleteItem"])
    index = IndexField()


EditField = build_union_field(
    "Edit",
    "type",
    {
        "updateInfo": UpdateInfoEditSerializer,
        "updateSettings": UpdateSettingsEditSerializer,
        "createItem": CreateItemEditSerializer,
        "updateItem": UpdateItemEditSerializer,
        "moveItem": MoveItemEditSerializer,
        "deleteItem": DeleteItemEditSerializer,
    },
)


class BatchUpdateSerializer(Serializer):
    revisionId = serializers.CharField(max_length=MAX_ID_LENGTH)
    edits = BoundedListField(child=EditField(), min_length=1, max_length=MAX_EDIT_COUNT)

    def validate_edits(self, edits: list[Edit]) -> list[Edit]:
        # The indexes after a move are known only once Google's reply has been checked.
        if any(edit["type"] == "moveItem" for edit in edits[:-1]):
            raise serializers.ValidationError("moveItem must be the last edit of a batch")
        return edits
