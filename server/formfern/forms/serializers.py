from typing import get_args

from rest_framework import serializers

from formfern.core.serializers import MAX_ID_LENGTH, Serializer, TextField
from formfern.forms.fields import BoundedListField
from formfern.forms.item_serializers import ItemField, PublishStateSerializer
from formfern.forms.limits import MAX_TITLE_LENGTH
from formfern.forms.types import EmailCollection

MAX_NEW_FORM_ITEM_COUNT = 1_000
MAX_IMPORT_TEXT_LENGTH = 10_000


class FormCreationSerializer(Serializer):
    idempotencyKey = serializers.CharField(max_length=MAX_ID_LENGTH)
    title = TextField(max_length=MAX_TITLE_LENGTH)
    description = TextField(default="")
    isQuiz = serializers.BooleanField(default=False)
    emailCollection = serializers.ChoiceField(get_args(EmailCollection), default="off")
    items = BoundedListField(
        child=ItemField(),
        max_length=MAX_NEW_FORM_ITEM_COUNT,
        default=list,
        help_text="Ids are ignored, except that a jump names its section by itemId.",
    )


class PublishStateChangeSerializer(Serializer):
    acceptingResponses = serializers.BooleanField()


class FormOverviewSerializer(PublishStateSerializer):
    formId = serializers.CharField()
    title = TextField()
    isQuiz = serializers.BooleanField()
    responderUri = serializers.CharField()
    responseCount = serializers.IntegerField(help_text="Up to a minute old.")
    modifiedAt = serializers.DateTimeField(
        allow_null=True, help_text="Null when Drive does not show the form to this app."
    )


class DriveFormQuerySerializer(Serializer):
    q = serializers.CharField(max_length=200, allow_blank=True, default="")
    pageToken = serializers.CharField(max_length=4_000, allow_blank=True, default="")


class DriveFormSerializer(Serializer):
    formId = serializers.CharField(source="id")
    title = TextField(source="name")
    modifiedAt = serializers.DateTimeField(source="modified_time")


class DriveFormPageSerializer(Serializer):
    forms = DriveFormSerializer(many=True)
    nextPageToken = serializers.CharField(allow_null=True)
    canListAllForms = serializers.BooleanField(
        help_text="False when the list holds only the forms that this app created."
    )


class FormImportSerializer(Serializer):
    text = TextField(max_length=MAX_IMPORT_TEXT_LENGTH, help_text="Any text that holds a link.")
