import copy
from unittest.mock import ANY

from django.core.cache import cache
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from dev.fake_google.wire_format import omit_defaults
from tests.forms.google_strategies import SECTION_ID, draw_google_items
from tests.forms.item_changes import list_allowed_changes
from tests.forms.support import build_item

EDITS_PER_FORM = 8


def generate_update(random, items, expected_items, text):
    candidates = [
        (index, change) for index, item in enumerate(items) for change in list_allowed_changes(item)
    ]
    index, apply_change = random.choice(candidates)
    updated = copy.deepcopy(items[index])
    apply_change(updated, expected_items[index], text)
    return {
        "type": "updateItem",
        "index": index,
        "previousItem": items[index],
        "updatedItem": updated,
    }


def generate_move(random, items, expected_items, text):
    from_index, to_index = random.randrange(len(items)), random.randrange(len(items))
    expected_items.insert(to_index, expected_items.pop(from_index))
    item_id = items[from_index]["itemId"]
    return {"type": "moveItem", "itemId": item_id, "fromIndex": from_index, "toIndex": to_index}


def generate_creation(random, items, expected_items, text):
    index, google_item = random.randrange(len(items) + 1), {"title": text, "textItem": {}}
    expected_items.insert(index, {"itemId": ANY, **google_item})
    return {"type": "createItem", "index": index, "item": build_item(google_item)}


def generate_deletion(random, items, expected_items, text):
    indexes = [index for index, item in enumerate(items) if item["itemId"] != SECTION_ID]
    index = random.choice(indexes)
    del expected_items[index]
    return {"type": "deleteItem", "index": index}


EDIT_GENERATORS = [*[generate_update] * 12, generate_move, generate_creation, generate_deletion]


@seed(1)
@settings(max_examples=40, deadline=None, database=None, suppress_health_check=list(HealthCheck))
@given(google_items=draw_google_items(), random=st.randoms(use_true_random=True))
def test_random_edits_change_only_what_they_name(open_quiz, google_items, random):
    # Resets the per-user write quota.
    cache.clear()
    editor = open_quiz(*google_items)

    for edit_index in range(EDITS_PER_FORM):
        expected_form = editor.get_google_form() | {"revisionId": ANY}
        generate_edit = random.choice(EDIT_GENERATORS)
        text = f"Edit {edit_index}"
        edit = generate_edit(random, editor.form["items"], expected_form["items"], text)

        response = editor.send_edits(edit)

        assert response.status_code == 200, response.json()
        assert editor.get_google_form() == omit_defaults(expected_form)
