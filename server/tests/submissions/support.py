from uuid import uuid4

from tests.support.google_json import build_google_form, build_short_item

NAME_ID = "0000000a"
SECOND_ID = "29369072"


def build_name_item(**question):
    return build_short_item("Name", questionId=NAME_ID, **question)


def build_section_item(item_id):
    return {"itemId": item_id, "title": "Section", "pageBreakItem": {}}


def add_form(fake_google, *items, **options):
    return fake_google.add_form(build_google_form(items or [build_name_item()]), **options)


def set_publish_state(fake_google, form_id, **publish_state):
    fake_google.edit_form(form_id, publishSettings={"publishState": publish_state})


def build_submission(answers=None, **fields):
    answers = {NAME_ID: ["Amara"]} if answers is None else answers
    return {"localId": str(uuid4()), "answers": answers, "pageHistory": [0], **fields}


def post_submission(client, form_id, submission=None):
    return client.post(f"/forms/{form_id}/submissions", submission or build_submission())


def list_recorded_answers(fake_google, form_id):
    return [
        {
            question_id: [entry["value"] for entry in answer["textAnswers"]["answers"]]
            for question_id, answer in response.get("answers", {}).items()
        }
        for response in fake_google.get_stored_form(form_id).responses
    ]


def count_responses(fake_google, form_id):
    return len(fake_google.get_stored_form(form_id).responses)
