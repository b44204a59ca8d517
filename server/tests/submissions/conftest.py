import pytest
from django.utils import timezone

from tests.submissions.support import add_form


@pytest.fixture
def form_id(fake_google):
    return add_form(fake_google)


@pytest.fixture
def advance_seconds(time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    return time_machine.shift
