"""Loads the test logins and their Drives from the repository's `dev/seed/` directory."""

import itertools
import json
import random
from datetime import timedelta
from pathlib import Path

from dev.fake_google.forms import store_form
from dev.fake_google.oauth import add_account
from dev.fake_google.responses import record_response
from dev.fake_google.state import (
    ANYONE_RESPONDER_PERMISSION,
    GoogleState,
    Json,
    StoredForm,
    get_current_time,
)

SEED_DIRECTORY = Path(__file__).resolve().parents[3] / "dev" / "seed"
RESPONSE_PERIOD = timedelta(days=10)


def build_seeded_state() -> GoogleState:
    state = GoogleState()
    for account in _read_json(SEED_DIRECTORY / "accounts.json")["accounts"]:
        add_account(state, account["email"], account["name"])
        for path in sorted((SEED_DIRECTORY / "forms").glob("*.json")):
            _store_seed_form(state, account["email"], _read_json(path))
    return state


def _store_seed_form(state: GoogleState, email: str, seed: Json) -> None:
    """A seed with its own `ownerEmail` is one that `email` can see but not edit."""
    stored = store_form(state, seed.get("ownerEmail", email), seed["form"])
    stored.viewer_emails = [email]
    stored.responder_permissions = [ANYONE_RESPONDER_PERMISSION]
    stored.web_settings = seed.get("webSettings", {})
    stored.modified_at -= timedelta(hours=seed["hoursSinceEdit"])
    _generate_responses(stored, seed)


def _generate_responses(stored: StoredForm, seed: Json) -> None:
    """In `answerWeights`, `|` joins ticked options and an empty key skips the question."""
    generator = random.Random(0)
    name_parts = _read_json(SEED_DIRECTORY / "names.json")
    names = list(map(" ".join, itertools.product(name_parts["given"], name_parts["family"])))
    for index, name in enumerate(generator.sample(names, seed.get("responseCount", 0))):
        answers = {}
        for question_id, weights in seed["answerWeights"].items():
            [answer] = generator.choices(list(weights), list(weights.values()))
            answers[question_id] = answer.format(name=name).split("|") if answer else []
        record_response(
            stored,
            answers,
            email=seed.get("emailPattern", "").format(number=index + 1),
            time=get_current_time() - RESPONSE_PERIOD * generator.random(),
        )


def _read_json(path: Path) -> Json:
    content: Json = json.loads(path.read_bytes())
    return content
