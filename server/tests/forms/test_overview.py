from datetime import UTC, datetime

import pytest

from formfern.forms.overview import invalidate_overview


@pytest.fixture
def form_id(fake_google):
    return fake_google.add_form(isCreatedByApp=True)


def fetch_overview(client, form_id):
    return client.get(f"/forms/{form_id}/overview").json()


def test_overview_combines_the_form_its_count_and_drive(api_client, fake_google, form_id):
    stored = fake_google.get_stored_form(form_id)
    fake_google.add_response(form_id)
    stored.modified_at = datetime(2026, 3, 1, 9, 30, tzinfo=UTC)

    assert fetch_overview(api_client, form_id) == {
        "formId": form_id,
        "title": "Club signup",
        "isQuiz": False,
        "publishState": "published",
        "acceptingResponses": True,
        "responderUri": stored.form["responderUri"],
        "responseCount": 1,
        "modifiedAt": "2026-03-01T09:30:00Z",
    }


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(59, 0), (61, 1)])
def test_count_is_cached_for_a_minute(
    api_client, fake_google, form_id, frozen_clock, elapsed_seconds, expected_count
):
    fetch_overview(api_client, form_id)
    fake_google.add_response(form_id)

    frozen_clock.shift(elapsed_seconds)

    assert fetch_overview(api_client, form_id)["responseCount"] == expected_count


def test_invalidated_count_is_fetched_again(api_client, fake_google, form_id, user):
    fetch_overview(api_client, form_id)
    fake_google.add_response(form_id)

    invalidate_overview(user.pk, form_id)

    assert fetch_overview(api_client, form_id)["responseCount"] == 1


def test_form_that_drive_hides_has_no_modified_time(api_client, fake_google):
    assert fetch_overview(api_client, fake_google.add_form())["modifiedAt"] is None


def test_drive_outage_only_omits_the_modified_time(api_client, fake_google, form_id):
    fake_google.add_fault(path_pattern="^/drive", status=503)

    assert fetch_overview(api_client, form_id)["modifiedAt"] is None


def test_deleted_form_is_reported_despite_a_cached_count(api_client, fake_google, form_id):
    fetch_overview(api_client, form_id)

    fake_google.http.delete(f"/_control/forms/{form_id}")

    assert fetch_overview(api_client, form_id)["code"] == "form_not_found"


def test_second_account_cannot_read_a_cached_overview(api_client, other_api_client, form_id):
    fetch_overview(api_client, form_id)

    assert fetch_overview(other_api_client, form_id)["code"] == "form_not_found"
