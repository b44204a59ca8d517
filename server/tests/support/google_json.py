"""Builders for forms in Google's JSON."""


def build_google_form(items=(), title="Club signup", **fields):
    return {
        "info": {"title": title},
        "items": list(items),
        "publishSettings": {"publishState": {"isPublished": True, "isAcceptingResponses": True}},
        **fields,
    }


def build_google_quiz(items):
    return build_google_form(items, settings={"quizSettings": {"isQuiz": True}})


def build_question_item(title, **question):
    return {"title": title, "questionItem": {"question": question}}


def build_short_item(title="Name", **question):
    return build_question_item(title, textQuestion={}, **question)


def build_choice_item(title="Drink", options=("Tea", "Coffee"), choice_type="RADIO", **question):
    """Each option is a value, or an option in Google's JSON."""
    options = [{"value": option} if isinstance(option, str) else option for option in options]
    return build_question_item(
        title, choiceQuestion={"type": choice_type, "options": options}, **question
    )


def build_grid_item(
    title="Rate us", rows=("Food", "Venue"), columns=("Good", "Bad"), choice_type="RADIO"
):
    return {
        "title": title,
        "questionGroupItem": {
            "questions": [{"rowQuestion": {"title": row}} for row in rows],
            "grid": {
                "columns": {"type": choice_type, "options": [{"value": value} for value in columns]}
            },
        },
    }


def build_grading(points, *correct_answers):
    answers = [{"value": value} for value in correct_answers]
    return {"pointValue": points, "correctAnswers": {"answers": answers}}
