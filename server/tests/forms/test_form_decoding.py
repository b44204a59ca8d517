import pytest

from tests.forms.support import FEEDBACK_LINKS, GOOGLE_IMAGE, UPLOAD_ITEM, VIDEO_ITEM, build_item
from tests.support.google_json import (
    build_choice_item,
    build_grid_item,
    build_question_item,
    build_short_item,
)


def test_form_without_title_settings_or_items_is_readable(api_client, fake_google):
    form_id = fake_google.add_form({"info": {"documentTitle": "Trip consent"}})

    form = api_client.get(f"/forms/{form_id}").json()

    expected = {"title": "Trip consent", "isQuiz": False, "publishState": "legacy", "items": []}
    assert form == form | expected


def test_scale_without_low_starts_at_zero():
    item = build_item(build_question_item("Pace", scaleQuestion={"high": 3}))

    assert (item["question"]["scaleLow"], item["question"]["scaleHigh"]) == (0, 3)


def test_option_keeps_other_its_jump_and_its_image():
    option = {"isOther": True, "goToSectionId": "0000000a", "image": GOOGLE_IMAGE}

    assert build_item(build_choice_item(options=[option]))["question"]["options"] == [
        {
            "value": "",
            "isOther": True,
            "jump": {"action": "section", "sectionId": "0000000a"},
            "image": {"uri": GOOGLE_IMAGE["contentUri"], "altText": "Map"},
        }
    ]


def test_checkbox_grid_allows_multiple_answers():
    assert build_item(build_grid_item(choice_type="CHECKBOX"))["question"]["gridMultiple"]


def test_feedback_with_links_is_named():
    grading = {"generalFeedback": {"text": "See the atlas", "material": FEEDBACK_LINKS}}

    question = build_item(build_short_item(grading=grading))["question"]

    assert question["linkedFeedback"] == ["feedbackGeneral"]


@pytest.mark.parametrize(
    ("google_item", "expected_type"),
    [
        (VIDEO_ITEM, "video"),
        (UPLOAD_ITEM, "fileUpload"),
        ({"hologramItem": {}}, "unknown"),
        (build_question_item("Sign here", signatureQuestion={}), "unknown"),
        (build_choice_item(choice_type="RANKED"), "unknown"),
    ],
)
def test_item_outside_the_form_model_is_unsupported(google_item, expected_type):
    assert build_item(google_item)["unsupportedType"] == expected_type
