from formfern.core.errors import ApiError
from formfern.submissions.types import Blocker, ProblemReason, SubmissionProblem


class FormClosedError(ApiError):
    status_code = 409
    default_code = "form_closed"

    def __init__(self, form_id: str) -> None:
        super().__init__(f"{form_id=} is not accepting responses")


class FormRestrictedError(ApiError):
    status_code = 409
    default_code = "form_restricted"

    def __init__(self, form_id: str, blockers: list[Blocker]) -> None:
        super().__init__(f"{form_id=} accepts no anonymous response: {blockers=}")


class DeliveryAmbiguousError(ApiError):
    """Google holds a matching response that may or may not be this submission."""

    status_code = 409
    default_code = "delivery_ambiguous"


class SubmissionRejectedError(ApiError):
    """The answers do not fit the form. Nothing was recorded."""

    status_code = 422
    default_code = "submission_rejected"

    def __init__(
        self,
        reason: ProblemReason,
        question_id: str | None = None,
        question_title: str = "",
        rule_message: str = "",
    ) -> None:
        super().__init__(f"answers do not fit the form: {reason=}, {question_id=}")
        self.problem: SubmissionProblem = {
            "reason": reason,
            "questionId": question_id,
            "questionTitle": question_title,
            "ruleMessage": rule_message,
        }


class ReconciliationPendingError(Exception):
    """An earlier post has an unknown outcome, and it is too early to look for its response."""

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"outcome is unknown: {retry_after_seconds=}")
        self.retry_after_seconds = retry_after_seconds
