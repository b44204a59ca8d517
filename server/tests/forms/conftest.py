import pytest

from tests.forms.support import FormEditor
from tests.support.google_json import build_google_form, build_google_quiz


@pytest.fixture
def open_form(api_client, fake_google):
    return lambda *items: FormEditor(api_client, fake_google, build_google_form(items))


@pytest.fixture
def open_quiz(api_client, fake_google):
    return lambda *items: FormEditor(api_client, fake_google, build_google_quiz(items))
