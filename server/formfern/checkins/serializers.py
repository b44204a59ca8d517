from rest_framework import serializers

from formfern.core.serializers import MAX_ID_LENGTH, Serializer, UuidField

MAX_CHECK_INS_PER_REQUEST = 250
# The largest time that a JavaScript Date holds, and the largest exact JavaScript integer.
MAX_TIME_MS = 8_640_000_000_000_000
MAX_CURSOR = 2**53 - 1


class CheckInChangeSerializer(Serializer):
    checkInId = UuidField(
        source="check_in_id", help_text="For a walk-in, the localId of its submission."
    )
    guestId = serializers.CharField(
        source="guest_id",
        max_length=MAX_ID_LENGTH,
        help_text="A responseId, or the first localId of a walk-in.",
    )
    checkedInAtMs = serializers.IntegerField(
        source="checked_in_at_ms", min_value=0, max_value=MAX_TIME_MS
    )
    isUndone = serializers.BooleanField(source="is_undone", help_text="Once true, it stays true.")
    isWalkIn = serializers.BooleanField(source="is_walk_in")


class CheckInSerializer(CheckInChangeSerializer):
    responseId = serializers.CharField(
        source="response_id",
        allow_blank=True,
        help_text="The response that Google made of a walk-in. Empty until it is found.",
    )


class CheckInSyncSerializer(Serializer):
    checkIns = serializers.ListField(
        child=CheckInChangeSerializer(), max_length=MAX_CHECK_INS_PER_REQUEST
    )
    cursor = serializers.IntegerField(
        min_value=0, max_value=MAX_CURSOR, help_text="From the previous reply, or 0."
    )


class CheckInBatchSerializer(Serializer):
    checkIns = CheckInSerializer(source="page.check_ins", many=True)
    cursor = serializers.IntegerField(source="page.cursor")
    hasMore = serializers.BooleanField(source="page.has_more")
    hasLinkingFailed = serializers.BooleanField(
        source="has_linking_failed",
        help_text="Google could not be read, so a delivered walk-in may lack its responseId.",
    )
