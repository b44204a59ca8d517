from typing import Annotated, get_args

import msgspec
from rest_framework import serializers

from formfern.core.serializers import MAX_TEXT_LENGTH, Serializer, TextField, UuidField
from formfern.forms.item_serializers import JumpSerializer
from formfern.google_api.errors import ProviderRejectedError
from formfern.submissions import types
from formfern.submissions.errors import SubmissionRejectedError

MAX_ANSWER_COUNT = 10_000
MAX_VALUES_PER_ANSWER = 2_000
MAX_PAGE_HISTORY_LENGTH = 1_000
MAX_EMAIL_LENGTH = 320

AnswerValue = Annotated[str, msgspec.Meta(max_length=MAX_TEXT_LENGTH, pattern=r"^[^\x00]*\Z")]
AnswerValues = Annotated[list[AnswerValue], msgspec.Meta(max_length=MAX_VALUES_PER_ANSWER)]
Answers = Annotated[dict[str, AnswerValues], msgspec.Meta(max_length=MAX_ANSWER_COUNT)]


class ValidationRuleSerializer(Serializer):
    type = serializers.ChoiceField(get_args(types.ValidationRuleType))
    arguments = serializers.ListField(child=TextField())
    message = TextField(help_text="The owner's own error text, or empty.")


class AfterSectionJumpSerializer(Serializer):
    sectionId = serializers.CharField(
        allow_null=True, help_text="The itemId of the section that is left. Null on the first page."
    )
    jump = JumpSerializer()


class ResponderRulesSerializer(Serializer):
    isClosed = serializers.BooleanField(
        help_text="Google hides the jumps and validation rules of a closed or unpublished form."
    )
    blockers = serializers.ListField(child=serializers.ChoiceField(get_args(types.Blocker)))
    afterSectionJumps = AfterSectionJumpSerializer(many=True)
    validationRules = serializers.DictField(
        child=ValidationRuleSerializer(many=True), help_text="By question id."
    )


class AnswersField(serializers.DictField):
    """`child` declares the schema. msgspec validates it, many times faster than nested fields."""

    child = serializers.ListField(child=TextField(), max_length=MAX_VALUES_PER_ANSWER)

    def to_internal_value(self, data: object) -> dict[str, list[str]]:
        """Omit blank and repeated values, which Google does not record."""
        try:
            answers = msgspec.convert(data, Answers)
        except msgspec.ValidationError as error:
            raise serializers.ValidationError(str(error)) from error
        return {
            question_id: recorded_values
            for question_id, values in answers.items()
            if (recorded_values := [value for value in dict.fromkeys(values) if value.strip()])
        }


class SubmissionSerializer(Serializer):
    localId = UuidField(help_text="A repeat of a localId records nothing more.")
    answers = AnswersField(help_text="Values by question id.")
    pageHistory = serializers.ListField(
        child=serializers.IntegerField(min_value=0),
        min_length=1,
        max_length=MAX_PAGE_HISTORY_LENGTH,
        help_text="The indexes of the visited sections, in order. The first page is 0.",
    )
    email = serializers.CharField(max_length=MAX_EMAIL_LENGTH, allow_blank=True, default="")


class SubmissionReceiptSerializer(Serializer):
    localId = UuidField()
    status = serializers.ChoiceField(["delivered"])


class SubmissionPendingSerializer(Serializer):
    localId = UuidField()
    status = serializers.ChoiceField(["pending"])
    retryAfterSeconds = serializers.IntegerField()


class SubmissionProblemSerializer(Serializer):
    reason = serializers.ChoiceField(get_args(types.ProblemReason))
    questionId = TextField(allow_null=True)
    questionTitle = TextField(help_text="Empty when the form no longer has the question.")
    ruleMessage = TextField()


class SubmissionRejectionSerializer(Serializer):
    code = serializers.ChoiceField(
        [SubmissionRejectedError.default_code, ProviderRejectedError.default_code]
    )
    message = serializers.CharField()
    problem = SubmissionProblemSerializer(required=False)
