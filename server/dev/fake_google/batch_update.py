"""forms.batchUpdate: requests apply in order to a copy, which replaces the form if all succeed."""

import copy
from collections.abc import Callable

from dev.fake_google.api import ApiCall, build_api_route
from dev.fake_google.errors import GoogleError, check_argument
from dev.fake_google.forms import generate_revision_id
from dev.fake_google.images import fetch_source_images, replace_source_uris
from dev.fake_google.item_rules import check_item, check_item_kind
from dev.fake_google.items import (
    ITEM_KINDS,
    assign_missing_ids,
    list_form_questions,
    list_item_questions,
)
from dev.fake_google.state import Json, get_current_time
from dev.fake_google.update_masks import apply_update_mask
from dev.fake_google.wire_format import omit_defaults


async def apply_batch_update(call: ApiCall) -> Json:
    stored = call.get_editable_form()
    # Awaited first, so that no other request runs between the revision check and the write.
    content_uris = await fetch_source_images(call.state, stored.form, call.body.get("requests", []))
    revision_id = call.body.get("writeControl", {}).get("requiredRevisionId")
    check_argument(revision_id in (None, stored.form["revisionId"]), "Invalid argument.")
    check_argument(call.body.get("requests"), "Must specify at least one request.")

    form = {"items": [], **copy.deepcopy(stored.form)}
    replies = []
    for index, request in enumerate(call.body["requests"]):
        try:
            check_argument(len(request) == 1, "The request must have exactly one kind.")
            [(kind, arguments)] = request.items()
            replies.append(REQUEST_HANDLERS[kind](form, arguments) or {})
        except GoogleError as error:
            raise GoogleError(400, f"Invalid requests[{index}]: {error}") from error

    replace_source_uris(form, content_uris)
    stored.form = omit_defaults(form) | {"revisionId": generate_revision_id()}
    stored.modified_at = get_current_time()
    reply = {"replies": replies, "writeControl": {"requiredRevisionId": stored.form["revisionId"]}}
    return {**reply, "form": stored.form} if call.body.get("includeFormInResponse") else reply


def _update_form_info(form: Json, arguments: Json) -> None:
    document_title = form["info"]["documentTitle"]
    apply_update_mask(
        form["info"], arguments.get("info", {}), arguments.get("updateMask", ""), "Info"
    )
    check_argument(
        form["info"].get("documentTitle") == document_title, "documentTitle is read-only"
    )


def _update_settings(form: Json, arguments: Json) -> None:
    settings = form.setdefault("settings", {})
    apply_update_mask(
        settings, arguments.get("settings", {}), arguments.get("updateMask", ""), "FormSettings"
    )
    if not settings.get("quizSettings", {}).get("isQuiz"):
        for question in list_form_questions(form):
            question.pop("grading", None)


def _create_item(form: Json, arguments: Json) -> Json:
    index = _get_index(arguments, "location", len(form["items"]) + 1)
    item = omit_defaults(arguments.get("item", {}))
    check_item(item, form)
    questions = list_item_questions(item)
    check_argument(
        "itemId" not in item and not any("questionId" in question for question in questions),
        "Omit itemId and questionId on create.",
    )
    assign_missing_ids(item)
    form["items"].insert(index, item)
    question_ids = [question["questionId"] for question in questions]
    return {"createItem": omit_defaults({"itemId": item["itemId"], "questionId": question_ids})}


def _update_item(form: Json, arguments: Json) -> None:
    item = form["items"][_get_index(arguments, "location", len(form["items"]))]
    source, update_mask = omit_defaults(arguments.get("item", {})), arguments.get("updateMask", "")
    check_item_kind(source)
    check_argument(ITEM_KINDS & source.keys() & item.keys(), "The item's kind cannot change.")
    apply_update_mask(item, source, update_mask, "Item")
    check_item(item, form, update_mask)
    assign_missing_ids(item)


def _move_item(form: Json, arguments: Json) -> None:
    items = form["items"]
    new_index = _get_index(arguments, "newLocation", len(items))
    items.insert(new_index, items.pop(_get_index(arguments, "originalLocation", len(items))))


def _delete_item(form: Json, arguments: Json) -> None:
    del form["items"][_get_index(arguments, "location", len(form["items"]))]


def _get_index(arguments: Json, location_name: str, index_count: int) -> int:
    index: int = arguments.get(location_name, {}).get("index", -1)
    check_argument(0 <= index < index_count, f"{location_name}.index is invalid or missing")
    return index


REQUEST_HANDLERS: dict[str, Callable[[Json, Json], Json | None]] = {
    "updateFormInfo": _update_form_info,
    "updateSettings": _update_settings,
    "createItem": _create_item,
    "updateItem": _update_item,
    "moveItem": _move_item,
    "deleteItem": _delete_item,
}

routes = [build_api_route("forms.forms.batchUpdate", apply_batch_update)]
