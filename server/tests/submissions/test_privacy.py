"""The server keeps no answer, whatever the outcome of its submission."""

import logging
import pickle

from django.core.cache import cache

from formfern.submissions.models import SubmissionRecord
from tests.submissions.support import NAME_ID, SECOND_ID, build_submission, post_submission

ANSWER = "Amara"


def post_answer_with_each_outcome(client, fake_google, form_id):
    """The outcomes are unknown, delivered and rejected."""
    fake_google.add_fault(path_pattern="formResponse", status=500)
    responses = [
        post_submission(client, form_id, build_submission({question_id: [ANSWER]}))
        for question_id in (NAME_ID, NAME_ID, SECOND_ID)
    ]
    assert [response.status_code for response in responses] == [502, 200, 422]


def test_database_holds_no_answer(api_client, fake_google, form_id):
    post_answer_with_each_outcome(api_client, fake_google, form_id)

    assert [ANSWER in str(row) for row in SubmissionRecord.objects.values()] == [False, False]


def test_cache_holds_no_answer(api_client, fake_google, form_id):
    post_answer_with_each_outcome(api_client, fake_google, form_id)

    assert ANSWER.encode() not in pickle.dumps(cache._cache)


def test_log_holds_no_answer(api_client, fake_google, form_id, caplog):
    caplog.set_level(logging.DEBUG)

    post_answer_with_each_outcome(api_client, fake_google, form_id)

    assert ANSWER not in caplog.text
