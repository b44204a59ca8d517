import pytest


@pytest.mark.parametrize(
    ("path", "field_name", "max_length"),
    [
        ("/forms", "items", 1_000),
        ("/forms/form-1/batchUpdate", "edits", 100),
        ("/forms/form-1/checkIns", "checkIns", 250),
        ("/forms/form-1/submissions", "pageHistory", 1_000),
    ],
)
def test_list_length_is_checked_before_the_elements(api_client, path, field_name, max_length):
    error = api_client.post(path, {field_name: ["invalid"] * (max_length + 1)}).json()

    assert f"{field_name}: Ensure this field has no more than {max_length} " in error["message"]
