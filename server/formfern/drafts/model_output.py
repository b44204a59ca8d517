"""The JSON that the model is asked for. It is flatter than the form model, and so more reliable."""

from typing import Annotated, Any, Literal

import msgspec
from msgspec import Meta

MAX_QUESTION_COUNT = 50

QuestionType = Literal[
    "short", "paragraph", "radio", "checkbox", "dropdown", "scale", "rating", "date", "time", "grid"
]


class ModelQuestion(msgspec.Struct, rename="camel", forbid_unknown_fields=True):
    type: Annotated[QuestionType, Meta(extra_json_schema={"type": "string"})]
    title: Annotated[str, Meta(description="One line of at most 300 characters.")]
    required: bool
    options: Annotated[
        list[str], Meta(description="Distinct choices, or the columns of a grid. Otherwise empty.")
    ]
    rows: Annotated[list[str], Meta(description="The rows of a grid. Otherwise empty.")]
    maximum: Annotated[
        int, Meta(description="The top of a scale (2 to 10) or a rating (3 to 10). Otherwise 0.")
    ]
    low_label: Annotated[str, Meta(description="The label of 1 on a scale. Otherwise empty.")]
    high_label: Annotated[str, Meta(description="The label of a scale's top. Otherwise empty.")]
    points: Annotated[int, Meta(description="0 unless the question is graded in a quiz.")]
    correct_answers: Annotated[
        list[str],
        Meta(
            description="In a quiz: exact copies of the correct options, or the accepted "
            "spellings of a short answer. Otherwise empty."
        ),
    ]


class ModelDraft(msgspec.Struct, rename="camel", forbid_unknown_fields=True):
    title: str
    description: str
    is_quiz: bool
    questions: Annotated[list[ModelQuestion], Meta(min_length=1, max_length=MAX_QUESTION_COUNT)]


def build_output_schema() -> dict[str, Any]:
    """Strict structured output requires an object at the root, where msgspec puts a `$ref`."""
    definitions = msgspec.json.schema(ModelDraft)["$defs"]
    return {**definitions.pop(ModelDraft.__name__), "$defs": definitions}
