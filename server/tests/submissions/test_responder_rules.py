import pytest

from formfern.google_api.responder_page import decode_page_data
from tests.submissions.support import (
    NAME_ID,
    add_form,
    build_section_item,
    set_publish_state,
)
from tests.support.google_json import build_google_form, build_question_item, build_short_item


def fetch_rules(client, form_id):
    return client.get(f"/forms/{form_id}/responderRules").json()


def test_form_without_items_has_no_rules(api_client, fake_google):
    assert fetch_rules(api_client, fake_google.add_form()) == {
        "isClosed": False,
        "blockers": [],
        "afterSectionJumps": [],
        "validationRules": {},
    }


def test_jump_belongs_to_the_section_that_is_left(api_client, fake_google):
    sections = [build_section_item(f"0ec0000{number}") for number in range(1, 5)]
    jumps = {"0": "0ec00002", "1": "submit", "3": "restart"}
    form_id = add_form(fake_google, *sections, webSettings={"afterSectionJumps": jumps})

    assert fetch_rules(api_client, form_id)["afterSectionJumps"] == [
        {"sectionId": None, "jump": {"action": "section", "sectionId": "0ec00002"}},
        {"sectionId": "0ec00001", "jump": {"action": "submit", "sectionId": None}},
        {"sectionId": "0ec00003", "jump": {"action": "restart", "sectionId": None}},
    ]


@pytest.mark.parametrize(
    ("rule", "expected"),
    [
        ([1, 7, ["1", "5"], "1 to 5"], [("numberBetween", ["1", "5"], "1 to 5")]),
        ([2, 102, "Use an email"], [("email", [], "Use an email")]),
        ([2, 102, None, "Use an email"], [("email", [], "Use an email")]),
        ([1, 10], [("wholeNumber", [], "")]),
        ([99, 999], []),
    ],
)
def test_validation_rule_is_decoded(api_client, fake_google, rule, expected):
    form_id = add_form(fake_google, webSettings={"validationRules": {NAME_ID: [rule]}})

    rules = fetch_rules(api_client, form_id)["validationRules"].get(NAME_ID, [])

    assert [(rule["type"], rule["arguments"], rule["message"]) for rule in rules] == expected


@pytest.mark.parametrize(
    ("options", "expected"),
    [
        ({"webSettings": {"requiresSignIn": True}}, "signInRequired"),
        ({"responderPermissions": []}, "signInRequired"),
        ({"webSettings": {"isLimitedToOneResponse": True}}, "oneResponseOnly"),
        ({"webSettings": {"alwaysSendsCopy": True}}, "responseCopy"),
        (
            {"form": build_google_form(settings={"emailCollectionType": "VERIFIED"})},
            "verifiedEmail",
        ),
        (
            {"form": build_google_form([build_question_item("CV", fileUploadQuestion={})])},
            "fileUpload",
        ),
    ],
)
def test_blocker_names_the_setting(api_client, fake_google, options, expected):
    form_id = fake_google.add_form(**options)

    assert fetch_rules(api_client, form_id)["blockers"] == [expected]


@pytest.mark.parametrize("is_published", [True, False])
def test_closed_or_unpublished_form_has_no_blocker(api_client, fake_google, form_id, is_published):
    set_publish_state(fake_google, form_id, isPublished=is_published)

    rules = fetch_rules(api_client, form_id)

    assert (rules["isClosed"], rules["blockers"]) == (True, [])


def test_title_that_imitates_the_page_data_stays_text(api_client, fake_google):
    title = "];</script><script>var FB_PUBLIC_LOAD_DATA_ = [1];"
    form_id = add_form(fake_google, build_short_item(title))

    assert fetch_rules(api_client, form_id)["blockers"] == []


def test_page_without_data_is_a_provider_failure(api_client, fake_google, form_id):
    fake_google.add_fault(path_pattern="viewform", status=200, body="html")

    assert fetch_rules(api_client, form_id)["code"] == "provider_unavailable"


def test_arrays_may_end_early():
    page = decode_page_data([None, ["", [[1, "Name", None, 0, [[10]]], [2, "Next", None, 8]]]])

    assert (page.access, page.after_section_jumps, page.validation_rules) == ("open", [], {})


def test_second_account_cannot_read_cached_rules(api_client, other_api_client, form_id):
    fetch_rules(api_client, form_id)

    assert fetch_rules(other_api_client, form_id)["code"] == "form_not_found"
