import pytest

from tests.support.fake_google import OWNER_EMAIL
from tests.support.google_json import build_google_form


def list_titles(client, **query):
    return [form["title"] for form in client.get("/drive/forms", query).json()["forms"]]


def test_list_without_the_listing_scope_is_marked_as_partial(api_client, fake_google):
    fake_google.add_form()

    page = api_client.get("/drive/forms").json()

    assert page == {"forms": [], "nextPageToken": None, "canListAllForms": False}


def test_list_omits_forms_that_the_user_cannot_edit(listing_client, fake_google):
    fake_google.add_form(build_google_form(title="Mine"))
    fake_google.add_form(ownerEmail="head@example.com", viewerEmails=[OWNER_EMAIL])

    assert list_titles(listing_client) == ["Mine"]


@pytest.mark.parametrize("title", ["Parents' evening", "A\\B", "x' or name contains 'Club", "调查"])
def test_search_text_is_matched_literally(listing_client, fake_google, title):
    fake_google.add_form(build_google_form(title=title))
    fake_google.add_form()

    assert list_titles(listing_client, q=f" {title} ") == [title]


def test_pages_cover_every_form_once(listing_client, fake_google):
    expected_ids = [fake_google.add_form() for _ in range(51)]

    first = listing_client.get("/drive/forms").json()
    second = listing_client.get("/drive/forms", {"pageToken": first["nextPageToken"]}).json()

    form_ids = [form["formId"] for form in first["forms"] + second["forms"]]
    assert (sorted(form_ids), second["nextPageToken"]) == (sorted(expected_ids), None)


def test_second_account_does_not_see_the_form(other_api_client, fake_google):
    fake_google.add_form(isCreatedByApp=True)

    assert list_titles(other_api_client) == []
