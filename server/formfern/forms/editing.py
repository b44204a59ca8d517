from formfern.core.errors import InvalidRequestError
from formfern.forms.edit_types import Edit, MoveItemEdit
from formfern.forms.errors import RevisionConflictError
from formfern.forms.limits import check_item_limits, check_title
from formfern.forms.types import Form, Item
from formfern.forms.write_guards import check_lossless_creation, check_lossless_update
from formfern.google_api.client import GoogleClient
from formfern.google_api.errors import ProviderRejectedError
from formfern.google_api.forms import fetch_form, send_edits
from formfern.submissions.structure import invalidate_structure

INTERCHANGEABLE_KINDS = {"question", "grid"}


def apply_edits(client: GoogleClient, form_id: str, revision_id: str, edits: list[Edit]) -> Form:
    """Apply all of `edits` or none, with one call to Google unless something goes wrong."""
    for edit in edits:
        _check_edit(edit)
    try:
        form = _write_edits(client, form_id, revision_id, edits)
    finally:
        # Also after a failure, because a write whose reply was lost may have landed.
        invalidate_structure(client.user_id, form_id)
    last_edit = edits[-1]
    return _confirm_move(client, form, last_edit) if last_edit["type"] == "moveItem" else form


def _check_edit(edit: Edit) -> None:
    if edit["type"] == "updateInfo" and "title" in edit:
        check_title(edit["title"])
    elif edit["type"] == "createItem":
        check_lossless_creation(edit["item"])
        check_item_limits(edit["item"])
    elif edit["type"] == "updateItem":
        _check_kind_change(edit["previousItem"], edit["updatedItem"])
        check_lossless_update(edit["previousItem"], edit["updatedItem"])
        check_item_limits(edit["updatedItem"], edit["previousItem"])


def _check_kind_change(previous: Item, updated: Item) -> None:
    kinds = {previous["kind"], updated["kind"]}
    if len(kinds) > 1 and kinds != INTERCHANGEABLE_KINDS:
        raise InvalidRequestError(
            f"kind cannot change from {previous['kind']!r} to {updated['kind']!r}"
        )


def _write_edits(client: GoogleClient, form_id: str, revision_id: str, edits: list[Edit]) -> Form:
    try:
        form = send_edits(client, form_id, edits, revision_id=revision_id)
    except ProviderRejectedError:
        # Google answers 400 both for a stale revision and for an invalid request.
        _fetch_revision(client, form_id, revision_id)
        raise
    return form or _fetch_revision(client, form_id, revision_id)


def _fetch_revision(client: GoogleClient, form_id: str, revision_id: str) -> Form:
    """Return the form, or raise RevisionConflictError if it is no longer at `revision_id`."""
    form = fetch_form(client, form_id)
    if form["revisionId"] != revision_id:
        raise RevisionConflictError(
            f"revision_id mismatch: expected={revision_id!r}, actual={form['revisionId']!r}"
        )
    return form


def _confirm_move(client: GoogleClient, form: Form, move: MoveItemEdit) -> Form:
    """Google does not document whether a downward move's target index counts the moved item."""
    item_ids = dict(enumerate(item["itemId"] for item in form["items"]))
    to_index = move["toIndex"]
    if item_ids.get(to_index) == move["itemId"]:
        return form
    is_downward = move["fromIndex"] < to_index < len(item_ids)
    if not (is_downward and item_ids[to_index - 1] == move["itemId"]):
        raise RevisionConflictError(f"itemId={move['itemId']!r} did not move to index={to_index}")
    # The item stopped one index short. Moving its successor up has only one reading.
    correction: MoveItemEdit = {
        "type": "moveItem",
        "itemId": item_ids[to_index],
        "fromIndex": to_index,
        "toIndex": to_index - 1,
    }
    return apply_edits(client, form["formId"], form["revisionId"], [correction])
