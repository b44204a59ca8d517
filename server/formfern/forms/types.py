"""The API's form model. `item_serializers.py` validates it and declares its OpenAPI schema."""

from datetime import datetime
from typing import Literal, NotRequired, TypedDict

EmailCollection = Literal["off", "typed", "verified"]
PublishState = Literal["published", "unpublished", "legacy"]
ChoiceType = Literal["radio", "checkbox", "dropdown"]
RatingIcon = Literal["star", "heart", "thumbUp"]
JumpAction = Literal["next", "restart", "submit", "section"]
UnsupportedType = Literal["video", "fileUpload", "unknown"]
FeedbackName = Literal["feedbackGeneral", "feedbackRight", "feedbackWrong"]


class Image(TypedDict):
    uri: str
    altText: str


class Jump(TypedDict):
    action: JumpAction
    sectionId: str | None


class Option(TypedDict):
    value: str
    isOther: bool
    jump: Jump | None
    image: Image | None


class BaseQuestion(TypedDict):
    questionId: str
    points: int
    feedbackGeneral: str
    linkedFeedback: NotRequired[list[FeedbackName]]


class ShortQuestion(BaseQuestion):
    type: Literal["short"]
    correctAnswers: list[str]


class ParagraphQuestion(BaseQuestion):
    type: Literal["paragraph"]


class ChoiceQuestion(BaseQuestion):
    type: ChoiceType
    options: list[Option]
    shuffle: bool
    correctAnswers: list[str]
    feedbackRight: str
    feedbackWrong: str


class ScaleQuestion(BaseQuestion):
    type: Literal["scale"]
    scaleLow: int
    scaleHigh: int
    lowLabel: str
    highLabel: str


class RatingQuestion(BaseQuestion):
    type: Literal["rating"]
    ratingMax: int
    ratingIcon: RatingIcon


class DateQuestion(BaseQuestion):
    type: Literal["date"]
    includeYear: bool
    includeTime: bool


class TimeQuestion(BaseQuestion):
    type: Literal["time"]
    isDuration: bool


Question = (
    ShortQuestion
    | ParagraphQuestion
    | ChoiceQuestion
    | ScaleQuestion
    | RatingQuestion
    | DateQuestion
    | TimeQuestion
)


class GridRow(TypedDict):
    questionId: str
    title: str
    points: int
    correctAnswers: list[str]
    isOptional: NotRequired[bool]


class GridQuestion(TypedDict):
    type: Literal["grid"]
    gridRows: list[GridRow]
    gridColumns: list[str]
    gridMultiple: bool


class BaseItem(TypedDict):
    itemId: str
    title: str
    description: str


class QuestionItem(BaseItem):
    kind: Literal["question"]
    required: bool
    image: Image | None
    question: Question


class GridItem(BaseItem):
    kind: Literal["grid"]
    required: bool
    image: Image | None
    question: GridQuestion


class SectionItem(BaseItem):
    kind: Literal["section"]


class TextItem(BaseItem):
    kind: Literal["text"]


class ImageItem(BaseItem):
    kind: Literal["image"]
    image: Image


class UnsupportedItem(BaseItem):
    kind: Literal["unsupported"]
    unsupportedType: UnsupportedType
    questionId: str | None
    points: int


Item = QuestionItem | GridItem | SectionItem | TextItem | ImageItem | UnsupportedItem


class FormDraft(TypedDict):
    title: str
    description: str
    isQuiz: bool
    emailCollection: EmailCollection
    items: list[Item]


class PublishSettings(TypedDict):
    publishState: PublishState
    acceptingResponses: bool


class Form(FormDraft, PublishSettings):
    formId: str
    revisionId: str
    responderUri: str
    editorUri: str


class FormOverview(Form):
    responseCount: int
    modifiedAt: datetime | None
