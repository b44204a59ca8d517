"""Hypothesis strategies for items as the web editor saves them, in Google's JSON."""

from hypothesis import strategies as st

from tests.forms.support import FEEDBACK_LINKS, GOOGLE_IMAGE, UPLOAD_ITEM, VIDEO_ITEM

SECTION_ID = "0000000a"


def build_record(fields, **optional_fields):
    return st.fixed_dictionaries(fields, optional=optional_fields)


texts = st.sampled_from(["Name", " padded ", "Two\nlines", "调查 🎉", "x" * 400])
labels = st.lists(
    st.sampled_from(["Tea", "Coffee ", "Água", "=1+1", "茶"]), min_size=1, max_size=4, unique=True
)
flags = st.just(True)
images = st.just(GOOGLE_IMAGE)
feedbacks = st.sampled_from(
    [
        {"text": "Good"},
        {"text": "Read on", "material": FEEDBACK_LINKS},
        {"material": FEEDBACK_LINKS},
    ]
)
jumps = st.sampled_from(
    [{"goToSectionId": SECTION_ID}, {"goToAction": "NEXT_SECTION"}, {"goToAction": "SUBMIT_FORM"}]
)
points = st.integers(1, 10)
keyless_gradings = build_record({"pointValue": points}, generalFeedback=feedbacks)


def build_answer_key(value, **feedback):
    answers = st.just({"answers": [{"value": value}]})
    return build_record({"pointValue": points, "correctAnswers": answers}, **feedback)


def build_question(kind, fields, grading=keyless_gradings):
    return build_record({kind: fields}, required=flags, grading=grading)


@st.composite
def draw_choice_question(draw):
    choice_type = draw(st.sampled_from(["RADIO", "CHECKBOX", "DROP_DOWN"]))
    options = [{"value": value} for value in draw(labels)]
    if draw(st.integers(0, 3)) == 3:
        options[-1]["image"] = GOOGLE_IMAGE
    if choice_type != "DROP_DOWN" and draw(st.booleans()):
        options.append({"isOther": True})
    if choice_type != "CHECKBOX" and draw(st.booleans()):
        options = [option | draw(jumps) for option in options]
    fields = build_record(
        {"type": st.just(choice_type), "options": st.just(options)}, shuffle=flags
    )
    answer_key = build_answer_key(options[0]["value"], whenRight=feedbacks, whenWrong=feedbacks)
    return draw(build_question("choiceQuestion", fields, answer_key | keyless_gradings))


@st.composite
def draw_question_group(draw):
    values = draw(labels)
    row_fields = draw(build_record({}, required=flags, grading=build_answer_key(values[0])))
    columns = {
        "type": draw(st.sampled_from(["RADIO", "CHECKBOX"])),
        "options": [{"value": value} for value in values],
    }
    return {
        "questions": [{"rowQuestion": {"title": title}, **row_fields} for title in draw(labels)],
        "grid": draw(build_record({"columns": st.just(columns)}, shuffleQuestions=flags)),
        **draw(build_record({}, image=images)),
    }


simple_questions = st.one_of(
    build_question("textQuestion", st.just({}), build_answer_key("Ada", generalFeedback=feedbacks)),
    build_question("textQuestion", st.just({"paragraph": True})),
    build_question(
        "scaleQuestion", build_record({"high": st.integers(2, 10)}, low=st.just(1), lowLabel=texts)
    ),
    build_question("ratingQuestion", st.just({"ratingScaleLevel": 5, "iconType": "HEART"})),
    build_question("dateQuestion", build_record({}, includeYear=flags, includeTime=flags)),
    build_question("timeQuestion", build_record({}, duration=flags)),
)
ITEM_CONTENTS = [
    ("questionItem", build_record({"question": draw_choice_question()}, image=images)),
    ("questionItem", build_record({"question": simple_questions}, image=images)),
    ("questionItem", st.just(UPLOAD_ITEM["questionItem"])),
    ("questionGroupItem", draw_question_group()),
    ("imageItem", build_record({"image": images})),
    ("videoItem", st.just(VIDEO_ITEM["videoItem"])),
    ("pageBreakItem", st.just({})),
    ("textItem", st.just({})),
]
ITEM_STRATEGIES = [
    build_record({kind: content}, title=texts, description=texts) for kind, content in ITEM_CONTENTS
]


@st.composite
def draw_google_items(draw):
    """One item of each kind and the section that jumps name, in a random order."""
    section = {"itemId": SECTION_ID, "pageBreakItem": {}}
    return draw(st.permutations([section, *map(draw, ITEM_STRATEGIES)]))
