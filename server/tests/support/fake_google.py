import re

import httpx

from dev.environment import FAKES_URL
from dev.fake_google.faults import Fault
from dev.fake_google.state import GoogleState
from tests.support.google_json import build_google_form

OWNER_EMAIL = "owner@example.com"


class FakeGoogle:
    """Sets up and inspects the running fake."""

    http = httpx.Client(base_url=FAKES_URL, timeout=60)

    def __init__(self, app):
        self.app = app

    @property
    def state(self):
        return self.app.state.google

    def reset_state(self):
        self.app.state.google = GoogleState()
        self.app.state.injector.faults.clear()
        self.clear_requests()

    def add_form(self, form=None, **options):
        """Store `form` (Google's JSON) and return its id. `options` are `/_control/forms` keys."""
        body = {"ownerEmail": OWNER_EMAIL, "form": form or build_google_form(), **options}
        return self.http.post("/_control/forms", json=body).raise_for_status().json()["formId"]

    def edit_form(self, form_id, **fields):
        """Replace top-level `fields` and the revision id, as the web editor does."""
        self.http.patch(f"/_control/forms/{form_id}", json=fields).raise_for_status()

    def add_response(self, form_id, answers=None):
        body = {"answers": answers or {}}
        self.http.post(f"/_control/forms/{form_id}/responses", json=body).raise_for_status()

    def get_stored_form(self, form_id):
        return self.state.forms_by_id[form_id]

    def add_fault(self, **fields):
        self.app.state.injector.faults.append(Fault(**fields))

    def list_requests(self, path_pattern=""):
        requests = list(self.app.state.injector.requests)
        return [request for request in requests if re.search(path_pattern, request.path)]

    def clear_requests(self):
        self.app.state.injector.requests.clear()
