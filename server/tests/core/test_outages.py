from unittest.mock import patch

import pytest
from django.db import OperationalError, connection

from formfern.settings import CACHES as PRODUCTION_CACHES
from tests.forms.support import FormEditor
from tests.submissions.support import add_form, build_submission, count_responses, post_submission
from tests.support.google_json import build_google_form, build_short_item


@pytest.fixture
def unreachable_redis(settings, tmp_path):
    location = f"unix://{tmp_path}/redis.sock"
    settings.CACHES = {"default": PRODUCTION_CACHES["default"] | {"LOCATION": location}}


def test_edit_is_saved_without_redis(api_client, fake_google, unreachable_redis):
    editor = FormEditor(api_client, fake_google, build_google_form([build_short_item()]))

    editor.update_item(title="Renamed")

    assert editor.list_google_titles() == ["Renamed"]


def test_repeated_submission_is_recorded_once_without_redis(
    api_client, fake_google, unreachable_redis
):
    form_id, submission = add_form(fake_google), build_submission()

    status_codes = [post_submission(api_client, form_id, submission).status_code for _ in range(2)]

    assert status_codes == [200, 200]
    assert count_responses(fake_google, form_id) == 1


@pytest.mark.parametrize("path", ["/account", "/health"])
def test_database_outage_is_a_503(api_client, path):
    with patch.object(connection, "ensure_connection", side_effect=OperationalError):
        assert api_client.get(path).status_code == 503
