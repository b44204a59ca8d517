import pytest

from tests.support.google_json import build_google_form

SCHOOL_PERMISSION = {
    "type": "domain",
    "domain": "school.example",
    "role": "reader",
    "view": "published",
}
UNPUBLISHED_FORM = build_google_form(publishSettings={"publishState": {}})


def put_accepting(client, form_id, is_accepting):
    return client.put(f"/forms/{form_id}/publishState", {"acceptingResponses": is_accepting}).json()


def test_closed_form_redirects_visitors_to_the_closed_page(api_client, fake_google):
    form_id = fake_google.add_form()

    put_accepting(api_client, form_id, False)

    page = fake_google.http.get(fake_google.get_stored_form(form_id).form["responderUri"])
    assert page.headers["Location"].endswith("/closedform")


@pytest.mark.parametrize(
    ("is_accepting", "expected"), [(True, "published"), (False, "unpublished")]
)
def test_only_opening_publishes_a_form(api_client, fake_google, is_accepting, expected):
    form_id = fake_google.add_form(UNPUBLISHED_FORM)

    reply = put_accepting(api_client, form_id, is_accepting)

    assert reply == {"publishState": expected, "acceptingResponses": is_accepting}
    assert api_client.get(f"/forms/{form_id}").json()["publishState"] == expected


def test_reopened_form_stays_limited_to_its_school(api_client, fake_google):
    form_id = fake_google.add_form(
        UNPUBLISHED_FORM, responderPermissions=[SCHOOL_PERMISSION], isCreatedByApp=True
    )

    assert put_accepting(api_client, form_id, True)["acceptingResponses"]
    assert fake_google.get_stored_form(form_id).responder_permissions == [SCHOOL_PERMISSION]


def test_legacy_form_has_its_own_error_code(api_client, fake_google):
    form_id = fake_google.add_form({"info": {"title": "Old survey"}})

    assert put_accepting(api_client, form_id, False)["code"] == "legacy_form"


def test_second_account_cannot_close_the_form(other_api_client, fake_google):
    assert (
        put_accepting(other_api_client, fake_google.add_form(), False)["code"] == "form_not_found"
    )
