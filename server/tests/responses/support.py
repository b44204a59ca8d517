from datetime import timedelta

from django.utils import timezone

QUESTION_ID = "0000000a"


def build_google_response(response_id, value="Tea", *, age=timedelta(hours=1), **fields):
    time = (timezone.now() - age).isoformat().replace("+00:00", "Z")
    return {
        "responseId": response_id,
        "createTime": time,
        "lastSubmittedTime": time,
        "answers": {QUESTION_ID: {"textAnswers": {"answers": [{"value": value}]}}},
        **fields,
    }


def build_google_responses(count):
    return [build_google_response(f"r{index:05}") for index in range(count)]


class ResponseReplica:
    """Follows the cursor protocol as the app does, and keeps the batches of the latest load."""

    def __init__(self, api_client, form_id):
        self.api_client = api_client
        self.path = f"/forms/{form_id}/responses"
        self.cursor = ""
        self.cutoff = ""
        self.responses_by_id = {}
        self.batches = []

    def fetch_batch(self):
        if not self.batches or not self.batches[-1]["hasMore"]:
            self._start_load()
        reply = self.api_client.get(self.path, {"cursor": self.cursor})
        assert reply.status_code == 200
        batch = reply.json()
        if batch["isReset"]:
            self.responses_by_id = {}
        self.responses_by_id |= {row["responseId"]: row for row in batch["responses"]}
        self.cursor, self.cutoff = batch["cursor"], batch["cutoff"]
        self.batches.append(batch)
        return batch

    def load_responses(self):
        while self.fetch_batch()["hasMore"]:
            pass

    def list_ids(self):
        return sorted(self.responses_by_id)

    def list_downloaded_ids(self):
        return sorted(row["responseId"] for batch in self.batches for row in batch["responses"])

    def was_reset(self):
        return any(batch["isReset"] for batch in self.batches)

    def _start_load(self):
        self.batches = []
        self.responses_by_id = {
            response_id: row
            for response_id, row in self.responses_by_id.items()
            if row["submittedAt"] <= self.cutoff
        }
