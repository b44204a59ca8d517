"""Refuses the writes in which Google's API would lose something that the web editor saved."""

from formfern.forms.errors import WebEditorRequiredError
from formfern.forms.limits import Fields, has_changed, list_supported_feedback
from formfern.forms.types import Item


def check_lossless_creation(item: Item) -> None:
    if item["kind"] == "unsupported":
        raise WebEditorRequiredError(
            f"an item with unsupportedType={item['unsupportedType']!r} cannot be created"
        )
    if _is_graded_grid(item):
        raise WebEditorRequiredError("a grid with points or correctAnswers cannot be created")


def check_lossless_update(previous: Item, updated: Item) -> None:
    if previous["kind"] == "unsupported":
        raise WebEditorRequiredError(
            f"an item with unsupportedType={previous['unsupportedType']!r} cannot be updated"
        )
    is_graded_grid = _is_graded_grid(previous) or _is_graded_grid(updated)
    if is_graded_grid and has_changed(previous, updated, "question", "required"):
        raise WebEditorRequiredError("question and required of a graded grid cannot be updated")
    if previous["kind"] == "question":
        updated_fields: Fields = updated
        _check_option_images(previous["question"], updated_fields["question"])
        _check_feedback_links(previous["question"], updated_fields["question"])


def _is_graded_grid(item: Item) -> bool:
    return item["kind"] == "grid" and any(
        row["points"] or row["correctAnswers"] for row in item["question"]["gridRows"]
    )


def _check_option_images(previous: Fields, updated: Fields) -> None:
    has_option_image = any(option["image"] for option in previous.get("options", []))
    if has_option_image and has_changed(previous, updated, "options", "type"):
        raise WebEditorRequiredError("options and type cannot be updated: an option has an image")


def _check_feedback_links(previous: Fields, updated: Fields) -> None:
    lost_names = set(list_supported_feedback(previous)) - set(list_supported_feedback(updated))
    for name in previous.get("linkedFeedback", []):
        if name in lost_names or (previous.get(name) and not updated.get(name)):
            raise WebEditorRequiredError(f"{name} cannot be removed: it holds links")
