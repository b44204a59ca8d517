"""The shape of a form and its items.

The product's limits are not checked here, because a form made in Google's web editor can exceed
them and must still be editable.
"""

from typing import get_args

from rest_framework import serializers

from formfern.core.serializers import MAX_ID_LENGTH, Serializer, TextField, build_union_field
from formfern.forms import types
from formfern.forms.fields import BoundedListField


class ImageSerializer(Serializer):
    uri = TextField()
    altText = TextField()


class JumpSerializer(Serializer):
    action = serializers.ChoiceField(get_args(types.JumpAction))
    sectionId = serializers.CharField(
        max_length=MAX_ID_LENGTH,
        allow_null=True,
        help_text="The target's itemId when action is `section`, otherwise null.",
    )


class OptionSerializer(Serializer):
    value = TextField(help_text="Empty when isOther is true.")
    isOther = serializers.BooleanField()
    jump = JumpSerializer(allow_null=True)
    image = ImageSerializer(allow_null=True)


class BaseQuestionSerializer(Serializer):
    questionId = TextField(max_length=MAX_ID_LENGTH, help_text="Empty until Google assigns it.")
    points = serializers.IntegerField()
    feedbackGeneral = TextField()
    linkedFeedback = BoundedListField(
        child=serializers.ChoiceField(get_args(types.FeedbackName)),
        required=False,
        help_text="The feedback fields that also hold links or videos. Absent if there are none.",
    )


class ShortQuestionSerializer(BaseQuestionSerializer):
    type = serializers.ChoiceField(["short"])
    correctAnswers = BoundedListField(child=TextField())


class ParagraphQuestionSerializer(BaseQuestionSerializer):
    type = serializers.ChoiceField(["paragraph"])


class ChoiceQuestionSerializer(BaseQuestionSerializer):
    type = serializers.ChoiceField(get_args(types.ChoiceType))
    options = BoundedListField(child=OptionSerializer())
    shuffle = serializers.BooleanField()
    correctAnswers = BoundedListField(child=TextField())
    feedbackRight = TextField()
    feedbackWrong = TextField()


class ScaleQuestionSerializer(BaseQuestionSerializer):
    type = serializers.ChoiceField(["scale"])
    scaleLow = serializers.IntegerField()
    scaleHigh = serializers.IntegerField()
    lowLabel = TextField()
    highLabel = TextField()


class RatingQuestionSerializer(BaseQuestionSerializer):
    type = serializers.ChoiceField(["rating"])
    ratingMax = serializers.IntegerField()
    ratingIcon = serializers.ChoiceField(get_args(types.RatingIcon))


class DateQuestionSerializer(BaseQuestionSerializer):
    type = serializers.ChoiceField(["date"])
    includeYear = serializers.BooleanField()
    includeTime = serializers.BooleanField()


class TimeQuestionSerializer(BaseQuestionSerializer):
    type = serializers.ChoiceField(["time"])
    isDuration = serializers.BooleanField()


QuestionField = build_union_field(
    "Question",
    "type",
    {
        "short": ShortQuestionSerializer,
        "paragraph": ParagraphQuestionSerializer,
        "radio": ChoiceQuestionSerializer,
        "checkbox": ChoiceQuestionSerializer,
        "dropdown": ChoiceQuestionSerializer,
        "scale": ScaleQuestionSerializer,
        "rating": RatingQuestionSerializer,
        "date": DateQuestionSerializer,
        "time": TimeQuestionSerializer,
    },
)


class GridRowSerializer(Serializer):
    questionId = TextField(max_length=MAX_ID_LENGTH, help_text="Empty until Google assigns it.")
    title = TextField()
    points = serializers.IntegerField()
    correctAnswers = BoundedListField(child=TextField())
    isOptional = serializers.BooleanField(
        required=False, help_text="Present only on an optional row of an otherwise required grid."
    )


class GridQuestionSerializer(Serializer):
    type = serializers.ChoiceField(["grid"])
    gridRows = BoundedListField(child=GridRowSerializer())
    gridColumns = BoundedListField(child=TextField())
    gridMultiple = serializers.BooleanField()


class BaseItemSerializer(Serializer):
    itemId = TextField(max_length=MAX_ID_LENGTH)
    title = TextField()
    description = TextField()


class AnswerableItemSerializer(BaseItemSerializer):
    # The metaclass moves this field out of the class, so it does not shadow Field.required.
    required = serializers.BooleanField()  # type: ignore[assignment]
    image = ImageSerializer(allow_null=True)


class QuestionItemSerializer(AnswerableItemSerializer):
    kind = serializers.ChoiceField(["question"])
    question = QuestionField()


class GridItemSerializer(AnswerableItemSerializer):
    kind = serializers.ChoiceField(["grid"])
    question = GridQuestionSerializer()


class SectionItemSerializer(BaseItemSerializer):
    kind = serializers.ChoiceField(["section"])


class TextItemSerializer(BaseItemSerializer):
    kind = serializers.ChoiceField(["text"])


class ImageItemSerializer(BaseItemSerializer):
    kind = serializers.ChoiceField(["image"])
    image = ImageSerializer()


class UnsupportedItemSerializer(BaseItemSerializer):
    kind = serializers.ChoiceField(["unsupported"])
    unsupportedType = serializers.ChoiceField(get_args(types.UnsupportedType))
    questionId = TextField(max_length=MAX_ID_LENGTH, allow_null=True)
    points = serializers.IntegerField()


ItemField = build_union_field(
    "Item",
    "kind",
    {
        "question": QuestionItemSerializer,
        "grid": GridItemSerializer,
        "section": SectionItemSerializer,
        "text": TextItemSerializer,
        "image": ImageItemSerializer,
        "unsupported": UnsupportedItemSerializer,
    },
)


class PublishStateSerializer(Serializer):
    publishState = serializers.ChoiceField(
        get_args(types.PublishState),
        help_text="A `legacy` form has no publish settings that Google's API can read or change.",
    )
    acceptingResponses = serializers.BooleanField()


class FormSerializer(PublishStateSerializer):
    formId = serializers.CharField()
    revisionId = serializers.CharField()
    responderUri = serializers.CharField()
    editorUri = serializers.CharField(help_text="The form in Google's web editor.")
    title = TextField()
    description = TextField()
    isQuiz = serializers.BooleanField()
    emailCollection = serializers.ChoiceField(get_args(types.EmailCollection))
    items = serializers.ListField(child=ItemField(), help_text="An item's position is its index.")
