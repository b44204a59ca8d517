"""Builders for the API's form model, and a client that edits a form as the app does."""

import copy
import json

from dev.fake_google.items import list_item_questions
from formfern.google_api.form_decoding import decode_item
from tests.support.google_json import build_question_item

GOOGLE_IMAGE = {
    "contentUri": "https://lh3.googleusercontent.com/map",
    "altText": "Map",
    "properties": {"alignment": "CENTER", "width": 320},
}
VIDEO_ITEM = {"title": "Intro", "videoItem": {"video": {"youtubeUri": "https://youtu.be/intro"}}}
UPLOAD_ITEM = build_question_item("Essay", fileUploadQuestion={"folderId": "1f", "maxFiles": 1})
FEEDBACK_LINKS = [{"link": {"uri": "https://example.com/atlas", "displayText": "Atlas"}}]


def build_item(google_item, item_id="local-1"):
    """Return the new item that the app would send for `google_item`."""
    google_item = copy.deepcopy(google_item)
    for question in list_item_questions(google_item):
        question.setdefault("questionId", "")
    return decode_item({"itemId": item_id, **google_item})


def build_option(value, **fields):
    return {"value": value, "isOther": False, "jump": None, "image": None, **fields}


def build_grid_row(title):
    return {"questionId": "", "title": title, "points": 0, "correctAnswers": []}


class FormEditor:
    """Holds the last confirmed form, and sends each edit with its revision."""

    def __init__(self, api_client, fake_google, google_form):
        self.api_client = api_client
        self.fake_google = fake_google
        self.form_id = fake_google.add_form(google_form)
        self.form = api_client.get(f"/forms/{self.form_id}").json()
        self.original_items = self.get_google_items()
        fake_google.clear_requests()

    def send_edits(self, *edits):
        body = {"revisionId": self.form["revisionId"], "edits": edits}
        response = self.api_client.post(f"/forms/{self.form_id}/batchUpdate", body)
        if response.status_code == 200:
            self.form = response.json()
        return response

    def create_item(self, item, index=0):
        return self.send_edits({"type": "createItem", "index": index, "item": item})

    def update_item(self, index=0, **fields):
        item = self.form["items"][index]
        return self.send_edits(
            {
                "type": "updateItem",
                "index": index,
                "previousItem": item,
                "updatedItem": item | fields,
            }
        )

    def update_question(self, index=0, **fields):
        return self.update_item(index, question=self.get_question(index) | fields)

    def move_item(self, from_index, to_index):
        item_id = self.form["items"][from_index]["itemId"]
        return self.send_edits(
            {"type": "moveItem", "itemId": item_id, "fromIndex": from_index, "toIndex": to_index}
        )

    def get_question(self, index=0):
        return copy.deepcopy(self.form["items"][index]["question"])

    def get_google_form(self):
        return copy.deepcopy(self.fake_google.get_stored_form(self.form_id).form)

    def get_google_items(self):
        return self.get_google_form().get("items", [])

    def get_google_question(self, index=0):
        return self.get_google_items()[index]["questionItem"]["question"]

    def list_google_titles(self):
        return [item["title"] for item in self.get_google_items()]

    def get_last_update_mask(self):
        body = json.loads(self.fake_google.list_requests("batchUpdate")[-1].body)
        return body["requests"][0]["updateItem"]["updateMask"]
