from rest_framework import serializers

from formfern.core.serializers import MAX_ID_LENGTH, Serializer

MAX_PUSH_TOKEN_LENGTH = 4_096


class WatchRequestSerializer(Serializer):
    formId = serializers.SlugField(max_length=MAX_ID_LENGTH)
    pushToken = serializers.CharField(max_length=MAX_PUSH_TOKEN_LENGTH)


class WatchRegistrationSerializer(Serializer):
    id = serializers.UUIDField()
    formId = serializers.CharField(source="watch.form_id")
    expiresAt = serializers.DateTimeField(source="watch.expires_at")
