"""Converts edits to batchUpdate requests whose masks name only the fields that change."""

from collections.abc import Iterator
from typing import assert_never

from formfern.forms.edit_types import Edit, UpdateInfoEdit, UpdateItemEdit, UpdateSettingsEdit
from formfern.forms.types import Item
from formfern.google_api.form_decoding import EMAIL_COLLECTIONS, GoogleJson
from formfern.google_api.item_encoding import encode_item, encode_new_item

GOOGLE_EMAIL_COLLECTIONS = {value: key for key, value in EMAIL_COLLECTIONS.items()}


def encode_edit(edit: Edit) -> list[GoogleJson]:
    """Return the requests for `edit`, or an empty list if it changes nothing."""
    match edit["type"]:
        case "updateInfo":
            return _encode_info_update(edit)
        case "updateSettings":
            return _encode_settings_update(edit)
        case "createItem":
            return [_build_create_request(edit["index"], edit["item"])]
        case "updateItem":
            return _encode_item_update(edit)
        case "moveItem":
            locations = {
                "originalLocation": {"index": edit["fromIndex"]},
                "newLocation": {"index": edit["toIndex"]},
            }
            return [{"moveItem": locations}]
        case "deleteItem":
            return [_build_delete_request(edit["index"])]
        case unknown_type:
            assert_never(unknown_type)


def _encode_info_update(edit: UpdateInfoEdit) -> list[GoogleJson]:
    info = {name: value for name, value in edit.items() if name != "type"}
    return [{"updateFormInfo": {"info": info, "updateMask": ",".join(info)}}] if info else []


def _encode_settings_update(edit: UpdateSettingsEdit) -> list[GoogleJson]:
    form_settings: GoogleJson = {}
    paths = []
    if "isQuiz" in edit:
        form_settings["quizSettings"] = {"isQuiz": edit["isQuiz"]}
        paths.append("quizSettings.isQuiz")
    if "emailCollection" in edit:
        form_settings["emailCollectionType"] = GOOGLE_EMAIL_COLLECTIONS[edit["emailCollection"]]
        paths.append("emailCollectionType")
    if not paths:
        return []
    return [{"updateSettings": {"settings": form_settings, "updateMask": ",".join(paths)}}]


def _encode_item_update(edit: UpdateItemEdit) -> list[GoogleJson]:
    index, previous, updated = edit["index"], edit["previousItem"], edit["updatedItem"]
    if previous["kind"] != updated["kind"]:
        return [_build_delete_request(index), _build_create_request(index, updated)]
    item = encode_item(updated, stored_item=previous)
    paths = list(_find_changed_paths(encode_item(previous, stored_item=previous), item))
    if not paths:
        return []
    # Only the wide mask is known to switch between `textQuestion`, `choiceQuestion` and so on.
    # Where it would erase something, the narrow one is sent: at worst Google refuses it.
    if any(path.endswith("Question") for path in paths) and _can_rewrite_whole(previous):
        paths = [*(path for path in paths if not path.startswith("questionItem")), "questionItem"]
    request = {"item": item, "location": {"index": index}, "updateMask": ",".join(paths)}
    return [{"updateItem": request}]


def _find_changed_paths(previous: GoogleJson, updated: GoogleJson) -> Iterator[str]:
    """Yield the deepest paths that differ. A mask cannot descend into a list."""
    for name in previous | updated:
        previous_value, updated_value = previous.get(name), updated.get(name)
        if isinstance(previous_value, dict) and isinstance(updated_value, dict):
            for path in _find_changed_paths(previous_value, updated_value):
                yield f"{name}.{path}"
        elif previous_value != updated_value:
            yield name


def _can_rewrite_whole(item: Item) -> bool:
    return (
        item["kind"] == "question"
        and item["image"] is None
        and not item["question"].get("linkedFeedback")
    )


def _build_create_request(index: int, item: Item) -> GoogleJson:
    return {"createItem": {"item": encode_new_item(item), "location": {"index": index}}}


def _build_delete_request(index: int) -> GoogleJson:
    return {"deleteItem": {"location": {"index": index}}}
