"""The API's model of a submission and of the rules that only the responder page shows."""

from dataclasses import dataclass
from typing import Literal, TypedDict
from uuid import UUID

from formfern.forms.types import Jump

Blocker = Literal[
    "signInRequired", "oneResponseOnly", "fileUpload", "verifiedEmail", "responseCopy"
]
ValidationRuleType = Literal[
    "numberGreaterThan",
    "numberAtLeast",
    "numberLessThan",
    "numberAtMost",
    "numberEqual",
    "numberNotEqual",
    "numberBetween",
    "numberNotBetween",
    "number",
    "wholeNumber",
    "textContains",
    "textNotContains",
    "email",
    "url",
    "patternContains",
    "patternNotContains",
    "patternMatches",
    "patternNotMatches",
    "lengthAtMost",
    "lengthAtLeast",
    "selectAtLeast",
    "selectAtMost",
    "selectExactly",
    "onePerColumn",
]
ProblemReason = Literal[
    "questionRemoved",
    "questionChanged",
    "optionRemoved",
    "sectionsChanged",
    "answerRequired",
    "emailRequired",
    "emailNotCollected",
    "ruleBroken",
    "unknown",
]


class ValidationRule(TypedDict):
    type: ValidationRuleType
    arguments: list[str]
    message: str


class AfterSectionJump(TypedDict):
    sectionId: str | None
    jump: Jump


class ResponderRules(TypedDict):
    isClosed: bool
    blockers: list[Blocker]
    afterSectionJumps: list[AfterSectionJump]
    validationRules: dict[str, list[ValidationRule]]


class SubmissionProblem(TypedDict):
    reason: ProblemReason
    questionId: str | None
    questionTitle: str
    ruleMessage: str


@dataclass(frozen=True, repr=False)
class Submission:
    """It has no generated repr, so that no log or traceback can show its answers."""

    local_id: UUID
    form_id: str
    # Non-blank values by question id. An unanswered question has no key.
    answers: dict[str, list[str]]
    page_history: list[int]
    email: str
