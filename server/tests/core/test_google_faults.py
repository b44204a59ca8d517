import pytest

from formfern.google_api.errors import ProviderUnavailableError
from formfern.google_api.transport import send_request


@pytest.mark.parametrize(
    ("fault", "expected_code"),
    [
        ({"status": 429}, "rate_limited"),
        ({"status": 403, "reason": "userRateLimitExceeded"}, "rate_limited"),
        ({"status": 403, "reason": "ACCESS_TOKEN_SCOPE_INSUFFICIENT"}, "scope_missing"),
        ({"status": 403, "reason": "SERVICE_DISABLED"}, "provider_unavailable"),
        ({"status": 500}, "provider_unavailable"),
        ({"status": 404, "body": "html"}, "provider_unavailable"),
        ({"status": 200, "body": "html"}, "provider_unavailable"),
        ({"status": 200, "body": "truncated"}, "provider_unavailable"),
        ({"status": 200, "body": "empty"}, "provider_unavailable"),
    ],
)
def test_google_fault_has_a_stable_code(api_client, fake_google, fault, expected_code):
    form_id = fake_google.add_form()
    fake_google.add_fault(**fault)

    assert api_client.get(f"/forms/{form_id}").json()["code"] == expected_code


def test_exhausted_google_quota_is_a_429_with_a_retry_delay(api_client, fake_google):
    fake_google.add_fault(status=429)

    response = api_client.get(f"/forms/{fake_google.add_form()}")

    assert (response.status_code, response["Retry-After"]) == (429, "30")


def test_missing_reply_times_out(fake_google, settings):
    fake_google.add_fault(latency_ms=1_000)

    with pytest.raises(ProviderUnavailableError, match="Timeout"):
        send_request("GET", f"{settings.GOOGLE_FORMS_URL}/v1/forms/1", timeout_seconds=0.05)
