"""Finds the question that keeps a submission from fitting its form, and the reason."""

from collections.abc import Mapping

from formfern.forms.types import Form
from formfern.submissions.errors import SubmissionRejectedError
from formfern.submissions.questions import FlatQuestion, index_questions
from formfern.submissions.structure import FormStructure
from formfern.submissions.types import ProblemReason, Submission
from formfern.submissions.validation_rules import evaluate_rule


def check_answers_fit(
    submission: Submission, form: Form, questions: Mapping[str, FlatQuestion]
) -> None:
    """Refuse a submission of which Google could record only a part and still confirm it."""
    for question_id, values in submission.answers.items():
        question = questions.get(question_id)
        if question is None:
            raise SubmissionRejectedError("questionRemoved", question_id)
        if reason := _find_mismatch(question, values, submission.page_history):
            raise SubmissionRejectedError(reason, question_id, question.title)
    last_section_index = sum(item["kind"] == "section" for item in form["items"])
    if max(submission.page_history) > last_section_index:
        raise SubmissionRejectedError("sectionsChanged")
    if submission.email and form["emailCollection"] != "typed":
        raise SubmissionRejectedError("emailNotCollected")
    if not submission.email and form["emailCollection"] == "typed":
        raise SubmissionRejectedError("emailRequired")


def explain_rejection(submission: Submission, structure: FormStructure) -> SubmissionRejectedError:
    """Return the likely cause of Google's rejection, whose reply names none."""
    questions = index_questions(structure.form)
    try:
        check_answers_fit(submission, structure.form, questions)
    except SubmissionRejectedError as error:
        return error
    for question_id, question in questions.items():
        is_visited = question.section_index in submission.page_history
        if question.is_required and is_visited and question_id not in submission.answers:
            return SubmissionRejectedError("answerRequired", question_id, question.title)

    unevaluated_errors = []
    for question_id, values in submission.answers.items():
        for rule in structure.rules["validationRules"].get(question_id, []):
            title = questions[question_id].title
            rule_error = SubmissionRejectedError("ruleBroken", question_id, title, rule["message"])
            is_satisfied = evaluate_rule(rule, values)
            if is_satisfied is None:
                unevaluated_errors.append(rule_error)
            elif not is_satisfied:
                return rule_error
    if len(unevaluated_errors) == 1:
        return unevaluated_errors[0]
    return SubmissionRejectedError("ruleBroken" if unevaluated_errors else "unknown")


def _find_mismatch(
    question: FlatQuestion, values: list[str], page_history: list[int]
) -> ProblemReason | None:
    answer_format = question.answer_format
    if question.section_index not in page_history:
        return "sectionsChanged"
    if len(values) > 1 and not answer_format.allows_multiple:
        return "questionChanged"
    if answer_format.component_pattern and not answer_format.component_pattern.fullmatch(values[0]):
        return "questionChanged"
    max_unlisted_count = 1 if answer_format.has_other_option else 0
    if len(answer_format.list_unlisted_values(values)) > max_unlisted_count:
        return "optionRemoved"
    return None
