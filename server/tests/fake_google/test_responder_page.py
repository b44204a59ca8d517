import pytest

from tests.submissions.support import (
    NAME_ID,
    SECOND_ID,
    add_form,
    build_name_item,
    build_section_item,
    list_recorded_answers,
)
from tests.support.google_json import build_choice_item

FIELDS = {"entry.10": "Amara", "entry.691441778": "Tea", "pageHistory": "0,1"}


@pytest.fixture
def form_id(fake_google):
    drink_item = build_choice_item(questionId=SECOND_ID, required=True)
    return add_form(fake_google, build_name_item(), build_section_item("5ec00001"), drink_item)


def post_fields(fake_google, form_id, fields):
    responder_uri = fake_google.get_stored_form(form_id).form["responderUri"]
    return fake_google.http.post(responder_uri.replace("viewform", "formResponse"), data=fields)


def test_identical_posts_are_not_deduplicated(fake_google, form_id):
    post_fields(fake_google, form_id, FIELDS)
    post_fields(fake_google, form_id, FIELDS)

    expected = {NAME_ID: ["Amara"], SECOND_ID: ["Tea"]}
    assert list_recorded_answers(fake_google, form_id) == [expected, expected]


def test_unknown_entry_is_dropped(fake_google, form_id):
    post_fields(fake_google, form_id, FIELDS | {"entry.7": "Lost"})

    assert list_recorded_answers(fake_google, form_id) == [{NAME_ID: ["Amara"], SECOND_ID: ["Tea"]}]


def test_answer_on_an_unvisited_page_is_dropped(fake_google, form_id):
    post_fields(fake_google, form_id, FIELDS | {"pageHistory": ""})

    assert list_recorded_answers(fake_google, form_id) == [{NAME_ID: ["Amara"]}]


@pytest.mark.parametrize(
    "fields", [{"entry.691441778": ""}, {"entry.691441778": "Cocoa"}, {"pageHistory": "0,2"}]
)
def test_invalid_post_is_refused(fake_google, form_id, fields):
    assert post_fields(fake_google, form_id, FIELDS | fields).status_code == 400


def test_next_shows_the_following_page_and_records_nothing(fake_google, form_id):
    fields = {"entry.10": "Amara", "pageHistory": "0", "continue": "1"}

    page = post_fields(fake_google, form_id, fields).text

    assert 'name="pageHistory" value="0,1"' in page
    assert 'name="entry.10" value="Amara"' in page
    assert list_recorded_answers(fake_google, form_id) == []
