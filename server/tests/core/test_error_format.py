import pytest

from formfern.core.json import MAX_JSON_BODY_BYTES


def post_raw_json(client, body):
    return client.post("/auth/refresh", body, content_type="application/json")


def test_unknown_path_uses_the_error_format(anonymous_client):
    assert anonymous_client.get("/unknown").json()["code"] == "not_found"


def test_validation_error_names_the_field(anonymous_client):
    response = anonymous_client.post("/auth/refresh", {"refreshToken": None})

    assert response.json() == {
        "code": "invalid_request",
        "message": "refreshToken: This field may not be null.",
    }


@pytest.mark.parametrize(
    "body",
    [b"{", b"[]", b'{"a": "\xff"}', b'{"a":' * 100_000],
    ids=["truncated", "array", "invalid UTF-8", "deeply nested"],
)
def test_malformed_body_is_an_invalid_request(anonymous_client, body):
    assert post_raw_json(anonymous_client, body).json()["code"] == "invalid_request"


def test_oversized_body_is_refused(anonymous_client):
    assert post_raw_json(anonymous_client, b" " * (MAX_JSON_BODY_BYTES + 1)).status_code == 413
