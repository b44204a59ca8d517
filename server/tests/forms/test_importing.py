from unittest.mock import Mock

import httpx
import pytest

from formfern.forms import responder_index
from formfern.google_api import links
from tests.support.fake_google import OWNER_EMAIL


@pytest.fixture
def stored_form(fake_google):
    return fake_google.get_stored_form(fake_google.add_form())


@pytest.fixture
def read_only_form(fake_google):
    form_id = fake_google.add_form(ownerEmail="head@example.com", viewerEmails=[OWNER_EMAIL])
    return fake_google.get_stored_form(form_id)


def post_import(client, text):
    return client.post("/imports", {"text": text}).json()


def build_edit_link(stored_form):
    return f"https://docs.google.com/forms/d/{stored_form.form['formId']}/edit"


def build_responder_link(stored_form):
    return f"https://docs.google.com/forms/d/e/{stored_form.responder_id}/viewform"


def build_short_link(stored_form):
    return f"https://forms.gle/{stored_form.short_code}"


def build_legacy_short_link(stored_form):
    return f"https://goo.gl/forms/{stored_form.short_code}"


def stub_redirect(monkeypatch, location):
    send_request = Mock(return_value=httpx.Response(302, headers={"Location": location}))
    monkeypatch.setattr(links, "send_request", send_request)
    return send_request


LINK_BUILDERS = [build_edit_link, build_responder_link, build_short_link, build_legacy_short_link]


@pytest.mark.parametrize("build_link", LINK_BUILDERS)
def test_link_in_a_sentence_imports_its_form(listing_client, fake_google, stored_form, build_link):
    fake_google.add_form()

    form = post_import(listing_client, f"Here it is: {build_link(stored_form)}. Thanks!")

    assert form["formId"] == stored_form.form["formId"]


@pytest.mark.parametrize("build_link", LINK_BUILDERS)
def test_form_that_the_user_cannot_edit_is_not_importable(
    listing_client, read_only_form, build_link
):
    assert post_import(listing_client, build_link(read_only_form))["code"] == "form_not_importable"


def test_unrelated_link_is_refused_without_a_request(api_client, fake_google):
    assert post_import(api_client, "https://example.com/menu")["code"] == "link_not_recognized"
    assert fake_google.list_requests() == []


def test_text_past_the_length_limit_is_refused(api_client, stored_form):
    text = build_edit_link(stored_form).ljust(10_001)

    assert post_import(api_client, text)["code"] == "invalid_request"


def test_unmatched_responder_link_asks_for_the_listing_scope(api_client, stored_form):
    assert (
        post_import(api_client, build_responder_link(stored_form))["code"]
        == "drive_listing_required"
    )


def test_responder_link_of_an_imported_form_needs_no_listing_scope(api_client, stored_form):
    expected_form = post_import(api_client, build_edit_link(stored_form))

    assert (
        post_import(api_client, build_short_link(stored_form))["formId"] == expected_form["formId"]
    )


def test_cached_match_costs_one_google_call(listing_client, fake_google, stored_form):
    post_import(listing_client, build_responder_link(stored_form))
    fake_google.clear_requests()

    post_import(listing_client, build_responder_link(stored_form))

    assert len(fake_google.list_requests()) == 1


@pytest.mark.parametrize(("name", "limit"), [("MAX_BATCH_COUNT", 1), ("SEARCH_TIMEOUT_SECONDS", 0)])
def test_search_past_its_limit_continues_on_a_repeat(
    listing_client, fake_google, stored_form, monkeypatch, name, limit
):
    monkeypatch.setattr(responder_index, name, limit)
    stored_form.modified_at = stored_form.modified_at.replace(year=2020)
    for _ in range(responder_index.BATCH_SIZE):
        fake_google.add_form()

    first, second = (
        post_import(listing_client, build_responder_link(stored_form)) for _ in range(2)
    )

    assert (first["code"], second["formId"]) == (
        "import_search_incomplete",
        stored_form.form["formId"],
    )


@pytest.mark.parametrize("path", ["^/forms.gle", "^/drive", "^/v1/forms"])
def test_outage_is_not_reported_as_a_wrong_link(listing_client, fake_google, stored_form, path):
    fake_google.add_fault(path_pattern=path, status=503)

    assert (
        post_import(listing_client, build_short_link(stored_form))["code"] == "provider_unavailable"
    )


def test_unknown_short_link_is_not_importable(api_client):
    assert post_import(api_client, "forms.gle/unknown")["code"] == "form_not_importable"


def test_redirect_to_another_host_is_not_followed(api_client, monkeypatch):
    send_request = stub_redirect(monkeypatch, "https://example.com/next")

    assert post_import(api_client, "forms.gle/AbC123")["code"] == "form_not_importable"
    assert send_request.call_count == 1


def test_redirect_loop_ends_after_three_requests(api_client, monkeypatch):
    send_request = stub_redirect(monkeypatch, "https://forms.gle/AbC123")

    assert post_import(api_client, "forms.gle/AbC123")["code"] == "form_not_importable"
    assert send_request.call_count == 3


def test_second_account_cannot_import_by_edit_link(other_api_client, stored_form):
    assert (
        post_import(other_api_client, build_edit_link(stored_form))["code"] == "form_not_importable"
    )


def test_second_account_does_not_share_the_match_cache(
    listing_client, other_api_client, stored_form
):
    link = build_responder_link(stored_form)
    post_import(listing_client, link)

    assert post_import(other_api_client, link)["code"] == "drive_listing_required"
