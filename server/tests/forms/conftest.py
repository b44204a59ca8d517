import pytest

from formfern.google_api.oauth import DRIVE_LISTING_SCOPE, REQUIRED_SCOPES
from tests.forms.support import FormEditor
from tests.support.api_client import create_signed_in_client
from tests.support.fake_google import OWNER_EMAIL
from tests.support.google_json import build_google_form, build_google_quiz


@pytest.fixture
def open_form(api_client, fake_google):
    return lambda *items: FormEditor(api_client, fake_google, build_google_form(items))


@pytest.fixture
def open_quiz(api_client, fake_google):
    return lambda *items: FormEditor(api_client, fake_google, build_google_quiz(items))


@pytest.fixture
def listing_client(db, fake_google):
    """The owner, after "Show all my forms"."""
    return create_signed_in_client(OWNER_EMAIL, {*REQUIRED_SCOPES, DRIVE_LISTING_SCOPE})
