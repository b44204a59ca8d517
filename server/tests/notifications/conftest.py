import pytest

from tests.notifications.support import post_watch
from tests.support.billing import grant_pro


@pytest.fixture
def form_id(user, fake_google):
    """A form whose owner has Pro."""
    grant_pro(user)
    return fake_google.add_form()


@pytest.fixture
def registration(api_client, form_id):
    return post_watch(api_client, form_id).json()


@pytest.fixture
def watch(user, registration):
    return user.watches.get()
