import pytest

from tests.submissions.support import add_form


@pytest.fixture
def form_id(fake_google):
    return add_form(fake_google)


@pytest.fixture
def advance_seconds(frozen_clock):
    return frozen_clock.shift
