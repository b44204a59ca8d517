from rest_framework import serializers

from formfern.core.serializers import Serializer

MAX_CURSOR_LENGTH = 8_000


class ResponseQuerySerializer(Serializer):
    cursor = serializers.CharField(
        allow_blank=True,
        default="",
        max_length=MAX_CURSOR_LENGTH,
        help_text="From the previous reply. A missing or invalid cursor starts a full load.",
    )


class GradeSerializer(Serializer):
    score = serializers.FloatField()
    isCorrect = serializers.BooleanField(help_text="False for a wrong and for an ungraded answer.")


class FormResponseSerializer(Serializer):
    responseId = serializers.CharField()
    submittedAt = serializers.DateTimeField(
        help_text="UTC with six decimals, so that string order is the order of time."
    )
    answers = serializers.DictField(child=serializers.ListField(child=serializers.CharField()))
    totalScore = serializers.FloatField(required=False)
    email = serializers.CharField(required=False)
    grades = serializers.DictField(child=GradeSerializer(), required=False)


class ResponseBatchSerializer(Serializer):
    responses = FormResponseSerializer(many=True)
    cursor = serializers.CharField()
    cutoff = serializers.DateTimeField(
        help_text="The next load replaces every response submitted after this time."
    )
    hasMore = serializers.BooleanField(help_text="The load continues with `cursor`.")
    isReset = serializers.BooleanField(
        help_text="A full load starts with this batch, and replaces every earlier response."
    )
