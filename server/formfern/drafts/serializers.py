from rest_framework import serializers

from formfern.core.serializers import Serializer, TextField
from formfern.forms.item_serializers import ItemField


class DraftRequestSerializer(Serializer):
    text = serializers.CharField(min_length=10, max_length=1_000)


class DraftSerializer(Serializer):
    title = TextField()
    description = TextField()
    isQuiz = serializers.BooleanField()
    items = serializers.ListField(child=ItemField())
