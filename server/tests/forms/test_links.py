import pytest

from dev.environment import FAKES_URL
from formfern.google_api.links import FileLink, ResponderLink, ShortLink, find_link


@pytest.mark.parametrize(
    "text",
    [
        "https://docs.google.com/forms/d/1a-B_c/edit",
        "https://docs.google.com/forms/d/1a-B_c/viewform?usp=sharing",
        "https://docs.google.com/forms/d/1a-B_c/preview#top",
        "docs.google.com/forms/d/1a-B_c",
        "https://docs.google.com/forms/u/1/d/1a-B_c/edit#responses",
        "https://docs.google.com/a/school.example/forms/d/1a-B_c/edit",
        "Https://Docs.Google.com/forms/d/1a-B_c/edit",
        "https://drive.google.com/open?id=1a-B_c",
        "https://drive.google.com/open?authuser=1&id=1a-B_c&usp=drive_copy",
        "https://drive.google.com/file/d/1a-B_c/view",
        "Can you check this (docs.google.com/forms/d/1a-B_c)? Thanks.",
        "See https://example.com and\r\n<https://docs.google.com/forms/d/1a-B_c>.",
        "请填写docs.google.com/forms/d/1a-B_c谢谢",
        "https://docs.google.com/forms/d/1a-\u200bB_c/edit",
        "https://www.google.com/url?q=https%3A%2F%2Fdocs.google.com%2Fforms%2Fd%2F1a-B_c&sa=D",
        "Notes: drive.google.com/file/d/1pdf Form: docs.google.com/forms/d/1a-B_c/edit",
    ],
)
def test_file_id_is_found(text):
    assert find_link(text) == FileLink("1a-B_c")


@pytest.mark.parametrize(
    "text",
    [
        "https://docs.google.com/forms/d/e/1FAIpQLS-x/viewform?usp=sf_link",
        "https://docs.google.com/forms/u/0/d/e/1FAIpQLS-x/formResponse",
        "docs.google.com/a/school.example/forms/d/e/1FAIpQLS-x/closedform",
    ],
)
def test_responder_id_is_found(text):
    assert find_link(text) == ResponderLink("1FAIpQLS-x")


@pytest.mark.parametrize(
    ("text", "expected_path"),
    [
        ("Please answer https://forms.gle/AbC123.", "/forms.gle/AbC123"),
        ("Forms.gle/AbC123/../../other?x=1", "/forms.gle/AbC123"),
        ("http://goo.gl/forms/AbC123", "/goo.gl/forms/AbC123"),
    ],
)
def test_short_link_is_rebuilt_on_its_configured_host(text, expected_path):
    assert find_link(text) == ShortLink(FAKES_URL + expected_path)


@pytest.mark.parametrize(
    "text",
    [
        "",
        "https://example.com/forms/d/1a-B_c/edit",
        "https://docs.google.com/document/d/1a-B_c/edit",
        "https://docs.google.com/forms/d/e/",
        "https://docs.google.com.example.com/forms/d/1a-B_c",
        "https://myforms.gle/AbC123",
        "https://forms.gle@example.com/AbC123",
        "https://goo.gl/maps/AbC123",
    ],
)
def test_unrelated_text_holds_no_link(text):
    assert find_link(text) is None
