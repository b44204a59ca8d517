"""A form's current questions and responder rules."""

from dataclasses import dataclass

from django.core.cache import cache

from formfern.accounts.google_credentials import get_google_client
from formfern.accounts.models import User
from formfern.core.cache import build_user_key
from formfern.forms.types import Form
from formfern.google_api.forms import fetch_form
from formfern.google_api.responder_page import ResponderPage, fetch_responder_page
from formfern.submissions.questions import index_questions
from formfern.submissions.types import Blocker, ResponderRules

CACHE_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class FormStructure:
    form: Form
    rules: ResponderRules


def fetch_structure(user: User, form_id: str) -> FormStructure:
    """Read the responder page, and the form too unless it is cached and the page is unchanged.

    Google confirms a post while it drops the answers to deleted or moved questions, so the cached
    form alone would lose answers after an edit on the web. The page costs no API quota.
    """
    cache_key = _build_cache_key(user.pk, form_id)
    cached_form, cached_fingerprint = cache.get(cache_key, (None, None))
    form = cached_form or fetch_form(get_google_client(user), form_id)
    page = fetch_responder_page(form)
    if page.fingerprint != cached_fingerprint:
        # A form that was read just now is stale too, if an edit landed before the page was read.
        if cached_form or _has_other_items(page, form):
            form = fetch_form(get_google_client(user), form_id)
        cache.set(cache_key, (form, page.fingerprint), CACHE_TIMEOUT_SECONDS)
    return FormStructure(form, _build_rules(form, page))


def invalidate_structure(user_id: int, form_id: str) -> None:
    cache.delete(_build_cache_key(user_id, form_id))


def _build_cache_key(user_id: int, form_id: str) -> str:
    return build_user_key(user_id, "structure", form_id)


def _has_other_items(page: ResponderPage, form: Form) -> bool:
    return page.access == "open" and (
        page.item_ids != [item["itemId"] for item in form["items"]]
        or not page.question_ids.issuperset(index_questions(form))
    )


def _build_rules(form: Form, page: ResponderPage) -> ResponderRules:
    is_unpublished = form["publishState"] == "unpublished"
    blockers = _list_form_blockers(form) + page.blockers
    # An unpublished form and every other blocker also ask for sign-in, and name the real cause.
    if page.access == "signInRequired" and not is_unpublished and not blockers:
        blockers = ["signInRequired"]
    return {
        "isClosed": is_unpublished or page.access == "closed",
        "blockers": blockers,
        "afterSectionJumps": page.after_section_jumps,
        "validationRules": page.validation_rules,
    }


def _list_form_blockers(form: Form) -> list[Blocker]:
    blockers: list[Blocker] = []
    if form["emailCollection"] == "verified":
        blockers.append("verifiedEmail")
    if any(item.get("unsupportedType") == "fileUpload" for item in form["items"]):
        blockers.append("fileUpload")
    return blockers
