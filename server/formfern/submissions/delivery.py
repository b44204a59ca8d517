"""Delivers each submission to Google exactly once, however often the app repeats it."""

from datetime import timedelta

from django.db import IntegrityError
from django.utils import timezone

from formfern.accounts.models import User
from formfern.forms.overview import invalidate_overview
from formfern.google_api.errors import FormNotFoundError
from formfern.google_api.responder_post import (
    POST_TIMEOUT_SECONDS,
    encode_submission,
    post_response,
)
from formfern.submissions.digest import compute_digest
from formfern.submissions.errors import (
    DeliveryAmbiguousError,
    FormClosedError,
    FormRestrictedError,
    ReconciliationPendingError,
)
from formfern.submissions.models import DeliveryState, SubmissionRecord
from formfern.submissions.questions import index_questions
from formfern.submissions.reconciliation import reconcile_record
from formfern.submissions.rejections import check_answers_fit, explain_rejection
from formfern.submissions.structure import FormStructure, fetch_structure, invalidate_structure
from formfern.submissions.types import Submission

# Allows for the difference between Google's clock and ours.
WINDOW_MARGIN = timedelta(seconds=5)


def deliver_submission(user: User, submission: Submission) -> None:
    """Return only when Google holds `submission`. Every other outcome raises."""
    digest = compute_digest(submission.form_id, submission.answers, submission.email)
    record = SubmissionRecord.objects.filter(user=user, local_id=submission.local_id).first()
    state = _resolve_state(user, submission.form_id, record, digest) if record else None
    if state == DeliveryState.AMBIGUOUS:
        raise DeliveryAmbiguousError(f"local_id={submission.local_id} may already be recorded")
    if state == DeliveryState.UNKNOWN:
        # A concurrent request claimed the record after it was reconciled.
        raise ReconciliationPendingError(POST_TIMEOUT_SECONDS)
    if state != DeliveryState.DELIVERED:
        _post_submission(user, submission, digest, record)


def _resolve_state(user: User, form_id: str, record: SubmissionRecord, digest: str) -> str:
    if record.state != DeliveryState.UNKNOWN:
        return record.state
    # Under another digest (after a change of SECRET_KEY) the response cannot be recognised.
    if record.digest != digest:
        return DeliveryState.AMBIGUOUS
    reconcile_record(user, form_id, record)
    record.refresh_from_db()
    return record.state


def _post_submission(
    user: User, submission: Submission, digest: str, record: SubmissionRecord | None
) -> None:
    form_id = submission.form_id
    form = _fetch_open_structure(user, form_id).form
    questions = index_questions(form)
    check_answers_fit(submission, form, questions)
    fields = encode_submission(submission, questions)

    record_id = _claim_record(user, submission, digest, record)
    record_query = SubmissionRecord.objects.filter(pk=record_id)
    # If this raises or the process dies, the record stays unknown until it is reconciled.
    outcome = post_response(form["responderUri"], fields)
    if outcome == "recorded":
        window_end = timezone.now() + WINDOW_MARGIN
        record_query.update(state=DeliveryState.DELIVERED, window_end=window_end)
        invalidate_overview(user.pk, form_id)
        return

    record_query.update(state=DeliveryState.UNSENT)
    invalidate_structure(user.pk, form_id)
    match outcome:
        case "closed":
            raise FormClosedError(form_id)
        case "signInRequired":
            raise FormRestrictedError(form_id, ["signInRequired"])
        case "deleted":
            raise FormNotFoundError(form_id)
        case "rejected":
            raise explain_rejection(submission, _fetch_open_structure(user, form_id))


def _fetch_open_structure(user: User, form_id: str) -> FormStructure:
    structure = fetch_structure(user, form_id)
    if structure.rules["blockers"]:
        raise FormRestrictedError(form_id, structure.rules["blockers"])
    if structure.rules["isClosed"]:
        raise FormClosedError(form_id)
    return structure


def _claim_record(
    user: User, submission: Submission, digest: str, record: SubmissionRecord | None
) -> int:
    """Commit the record as unknown and return its id. Of concurrent requests, one succeeds."""
    now = timezone.now()
    attempt = {
        "state": DeliveryState.UNKNOWN,
        "digest": digest,
        "window_start": now - WINDOW_MARGIN,
        "window_end": now + timedelta(seconds=POST_TIMEOUT_SECONDS) + WINDOW_MARGIN,
    }
    if record is None:
        try:
            return user.submission_records.create(local_id=submission.local_id, **attempt).pk
        except IntegrityError as error:
            raise ReconciliationPendingError(POST_TIMEOUT_SECONDS) from error
    unsent_query = SubmissionRecord.objects.filter(pk=record.pk, state=DeliveryState.UNSENT)
    if unsent_query.update(**attempt) == 0:
        raise ReconciliationPendingError(POST_TIMEOUT_SECONDS)
    return record.pk
