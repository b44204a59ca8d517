"""The edits of a batch update. `edit_serializers.py` validates them."""

from typing import Literal, NotRequired, TypedDict

from formfern.forms.types import EmailCollection, Item


class UpdateInfoEdit(TypedDict):
    type: Literal["updateInfo"]
    title: NotRequired[str]
    description: NotRequired[str]


class UpdateSettingsEdit(TypedDict):
    type: Literal["updateSettings"]
    isQuiz: NotRequired[bool]
    emailCollection: NotRequired[EmailCollection]


class CreateItemEdit(TypedDict):
    type: Literal["createItem"]
    index: int
    item: Item


class UpdateItemEdit(TypedDict):
    type: Literal["updateItem"]
    index: int
    previousItem: Item
    updatedItem: Item


class MoveItemEdit(TypedDict):
    type: Literal["moveItem"]
    itemId: str
    fromIndex: int
    toIndex: int


class DeleteItemEdit(TypedDict):
    type: Literal["deleteItem"]
    index: int


Edit = (
    UpdateInfoEdit
    | UpdateSettingsEdit
    | CreateItemEdit
    | UpdateItemEdit
    | MoveItemEdit
    | DeleteItemEdit
)
