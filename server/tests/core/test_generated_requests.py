"""Sends seeded, generated requests, valid and invalid, to every operation of the OpenAPI file."""

import pytest
import schemathesis
from django.conf import settings as django_settings
from django.core.cache import cache
from django.core.wsgi import get_wsgi_application
from hypothesis import HealthCheck, seed, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from dev.logins import create_test_session
from tests.support.billing import grant_pro
from tests.support.fake_google import OWNER_EMAIL
from tests.support.google_json import build_choice_item, build_google_form, build_short_item

schema = schemathesis.openapi.from_path(django_settings.BASE_DIR / "openapi.yaml")
application = get_wsgi_application()


@pytest.fixture
def form_id(fake_google, user):
    grant_pro(user)
    return fake_google.add_form(build_google_form([build_short_item(), build_choice_item()]))


@pytest.mark.slow
@pytest.mark.django_db(transaction=True)
@schema.parametrize()
@seed(1)
@settings(max_examples=20, deadline=None, database=None, suppress_health_check=list(HealthCheck))
def test_reply_is_no_server_error_and_matches_the_schema(case, form_id):
    cache.clear()
    if "formId" in case.path_parameters:
        case.path_parameters["formId"] = form_id
    # Sign-out and account deletion end the session, so each request gets its own.
    access_token = create_test_session(OWNER_EMAIL).access_token
    headers = {"Authorization": f"Bearer {access_token}", "Accept-Encoding": "identity"}

    response = case.call(app=application, headers=headers)

    case.validate_response(
        response, checks=[not_a_server_error, content_type_conformance, response_schema_conformance]
    )
