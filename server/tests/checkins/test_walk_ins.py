import pytest
from django.utils import timezone

from tests.checkins.support import build_check_in, build_undo, list_check_ins, post_check_ins
from tests.submissions.support import NAME_ID, add_form, build_submission, post_submission

LISTING_PATH = "/responses$"


@pytest.fixture
def form_id(fake_google, time_machine):
    time_machine.move_to(timezone.now())
    return add_form(fake_google)


def build_walk_in(submission):
    local_id = submission["localId"]
    return build_check_in(checkInId=local_id, guestId=local_id, isWalkIn=True)


def deliver_walk_in(client, form_id):
    submission = build_submission({NAME_ID: ["Amara"]})
    post_submission(client, form_id, submission)
    return build_walk_in(submission)


def list_response_ids(fake_google, form_id):
    return [row["responseId"] for row in fake_google.get_stored_form(form_id).responses]


def fetch_linked_ids(client, form_id, walk_ins=()):
    reply = post_check_ins(client, walk_ins, form_id=form_id).json()
    return [row["responseId"] for row in reply["checkIns"]]


def test_delivered_walk_in_is_linked_to_its_response(api_client, fake_google, form_id):
    walk_in = deliver_walk_in(api_client, form_id)
    expected = list_response_ids(fake_google, form_id)
    fake_google.add_response(form_id, {NAME_ID: ["Bao"]})

    assert fetch_linked_ids(api_client, form_id, [walk_in]) == expected


def test_link_reaches_a_phone_that_read_the_walk_in_earlier(api_client, fake_google, form_id):
    submission = build_submission()
    reply = post_check_ins(api_client, [build_walk_in(submission)], form_id=form_id).json()

    post_submission(api_client, form_id, submission)

    [change] = list_check_ins(api_client, form_id=form_id, cursor=reply["cursor"])
    assert [change["responseId"]] == list_response_ids(fake_google, form_id)


def test_identical_walk_ins_get_one_response_each(api_client, fake_google, form_id):
    walk_ins = [deliver_walk_in(api_client, form_id) for _ in range(3)]
    post_check_ins(api_client, walk_ins[:1], form_id=form_id)

    linked_ids = fetch_linked_ids(api_client, form_id, walk_ins[1:])

    assert sorted(linked_ids) == sorted(list_response_ids(fake_google, form_id))


@pytest.mark.parametrize("rsvp_age_seconds", [1, 3_000])
def test_identical_earlier_rsvp_is_not_linked(
    api_client, fake_google, form_id, time_machine, rsvp_age_seconds
):
    fake_google.add_response(form_id, {NAME_ID: ["Amara"]})
    time_machine.shift(rsvp_age_seconds)

    linked_ids = fetch_linked_ids(api_client, form_id, [deliver_walk_in(api_client, form_id)])

    assert linked_ids == list_response_ids(fake_google, form_id)[1:]


def test_walk_in_is_linked_when_the_reply_of_google_was_lost(api_client, fake_google, form_id):
    fake_google.add_fault(path_pattern="formResponse", status=500, is_after_handling=True)

    linked_ids = fetch_linked_ids(api_client, form_id, [deliver_walk_in(api_client, form_id)])

    assert linked_ids == list_response_ids(fake_google, form_id)


def test_response_that_google_lists_late_is_linked(api_client, fake_google, form_id):
    walk_in = deliver_walk_in(api_client, form_id)
    responses = fake_google.get_stored_form(form_id).responses
    response = responses.pop()
    post_check_ins(api_client, [walk_in], form_id=form_id)

    responses.append(response)

    assert fetch_linked_ids(api_client, form_id) == [response["responseId"]]


def test_search_for_a_deleted_response_ends(api_client, fake_google, form_id, time_machine):
    walk_in = deliver_walk_in(api_client, form_id)
    fake_google.get_stored_form(form_id).responses.clear()
    time_machine.shift(120)
    post_check_ins(api_client, [walk_in], form_id=form_id)

    post_check_ins(api_client, form_id=form_id)

    assert len(fake_google.list_requests(LISTING_PATH)) == 1


def test_linked_and_undelivered_walk_ins_cause_no_google_call(api_client, fake_google, form_id):
    post_check_ins(api_client, [deliver_walk_in(api_client, form_id)], form_id=form_id)
    fake_google.clear_requests()

    post_check_ins(api_client, [build_walk_in(build_submission())], form_id=form_id)

    assert fake_google.list_requests() == []


def test_undo_keeps_the_link(api_client, fake_google, form_id):
    walk_in = deliver_walk_in(api_client, form_id)
    post_check_ins(api_client, [walk_in], form_id=form_id)

    linked_ids = fetch_linked_ids(api_client, form_id, [build_undo(walk_in)])

    assert linked_ids == list_response_ids(fake_google, form_id)


def test_check_ins_merge_while_google_is_down(api_client, fake_google, form_id):
    walk_in = deliver_walk_in(api_client, form_id)
    fake_google.add_fault(path_pattern=LISTING_PATH, status=503, count=None)

    reply = post_check_ins(api_client, [walk_in], form_id=form_id).json()

    assert reply["checkIns"] == [{**walk_in, "responseId": ""}]
    assert reply["hasLinkingFailed"]


def test_second_account_learns_no_response_id(api_client, other_api_client, form_id):
    walk_in = deliver_walk_in(api_client, form_id)

    assert fetch_linked_ids(other_api_client, form_id, [walk_in]) == [""]
