from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from formfern.checkins import change_log, merging
from formfern.checkins.models import CheckIn
from formfern.checkins.serializers import MAX_CHECK_INS_PER_REQUEST
from tests.checkins.support import build_check_in, build_undo, list_check_ins, post_check_ins
from tests.support.billing import expire_pro
from tests.support.concurrency import call_concurrently


def test_check_in_is_returned_as_it_was_sent(api_client):
    check_in = build_check_in()

    post_check_ins(api_client, [check_in])

    assert list_check_ins(api_client) == [{**check_in, "responseId": ""}]


def test_repeated_check_in_is_no_change(api_client):
    check_in = build_check_in()
    cursor = post_check_ins(api_client, [check_in]).json()["cursor"]

    reply = post_check_ins(api_client, [check_in], cursor=cursor).json()

    assert (reply["checkIns"], reply["cursor"]) == ([], cursor)


def test_undo_reaches_a_phone_that_has_read_the_check_in(api_client):
    check_in = build_check_in()
    cursor = post_check_ins(api_client, [check_in, build_check_in()]).json()["cursor"]

    post_check_ins(api_client, [build_undo(check_in)])

    assert list_check_ins(api_client, cursor=cursor) == [{**build_undo(check_in), "responseId": ""}]


CHECK_INS = [build_check_in() for _ in range(4)]
CHANGES = st.sampled_from([*CHECK_INS, *map(build_undo, CHECK_INS)])


@settings(
    max_examples=40,
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(batches=st.lists(st.lists(CHANGES, max_size=5), max_size=4))
def test_check_in_is_undone_exactly_when_an_undo_was_sent_in_any_order(api_client, batches):
    form_id = uuid4().hex
    changes = [change for batch in batches for change in batch]
    undone_ids = {change["checkInId"] for change in changes if change["isUndone"]}

    for batch in batches:
        post_check_ins(api_client, batch, form_id=form_id)

    rows = list_check_ins(api_client, form_id=form_id)
    expected = {(change["checkInId"], change["checkInId"] in undone_ids) for change in changes}
    assert sorted((row["checkInId"], row["isUndone"]) for row in rows) == sorted(expected)


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_store_each_check_in_once_under_its_own_number(api_client):
    shared_check_in = build_check_in()

    call_concurrently(lambda: post_check_ins(api_client, [shared_check_in, build_check_in()]), 5)

    assert sorted(CheckIn.objects.values_list("sequence_number", flat=True)) == [1, 2, 3, 4, 5, 6]


def test_changes_are_paged(api_client, monkeypatch):
    monkeypatch.setattr(change_log, "PAGE_SIZE", 2)
    check_ins = [build_check_in(guestId=guest_id) for guest_id in "abc"]

    first = post_check_ins(api_client, check_ins).json()
    second = post_check_ins(api_client, cursor=first["cursor"]).json()

    assert (first["hasMore"], second["hasMore"]) == (True, False)
    assert [row["guestId"] for row in first["checkIns"] + second["checkIns"]] == ["a", "b", "c"]


def test_check_ins_of_another_form_are_not_returned(api_client):
    post_check_ins(api_client, [build_check_in()], form_id="form-2")

    assert list_check_ins(api_client) == []


def test_second_account_cannot_read_check_ins(api_client, other_api_client):
    post_check_ins(api_client, [build_check_in()])

    assert list_check_ins(other_api_client) == []


def test_second_account_cannot_undo_a_check_in(api_client, other_api_client):
    check_in = build_check_in()
    post_check_ins(api_client, [check_in])

    post_check_ins(other_api_client, [build_undo(check_in)])

    assert [row["isUndone"] for row in list_check_ins(api_client)] == [False]


def test_check_ins_are_accepted_after_pro_expires(api_client, user):
    expire_pro(user)

    assert len(post_check_ins(api_client, [build_check_in()]).json()["checkIns"]) == 1


def test_deleting_the_account_deletes_its_check_ins(api_client):
    post_check_ins(api_client, [build_check_in()])

    api_client.delete("/account")

    assert not CheckIn.objects.exists()


@pytest.mark.parametrize(("excess_count", "expected_status"), [(0, 200), (1, 400)])
def test_request_size_is_limited(api_client, excess_count, expected_status):
    check_ins = [build_check_in() for _ in range(MAX_CHECK_INS_PER_REQUEST + excess_count)]

    assert post_check_ins(api_client, check_ins).status_code == expected_status


def test_account_at_its_limit_cannot_add_a_check_in(api_client, monkeypatch):
    monkeypatch.setattr(merging, "MAX_CHECK_INS_PER_USER", 1)
    post_check_ins(api_client, [build_check_in()], form_id="form-2")

    response = post_check_ins(api_client, [build_check_in()])

    assert response.json()["code"] == "check_in_limit_reached"
    assert list_check_ins(api_client) == []


def test_account_at_its_limit_can_undo(api_client, monkeypatch):
    monkeypatch.setattr(merging, "MAX_CHECK_INS_PER_USER", 1)
    check_in = build_check_in()
    post_check_ins(api_client, [check_in])

    reply = post_check_ins(api_client, [build_undo(check_in)]).json()

    assert [row["isUndone"] for row in reply["checkIns"]] == [True]


@pytest.mark.parametrize(
    "fields",
    [
        {"checkInId": "1"},
        {"checkInId": False},
        {"guestId": ""},
        {"guestId": "a" * 201},
        {"guestId": "a\x00"},
        {"checkedInAtMs": -1},
        {"checkedInAtMs": 2**63},
    ],
)
def test_invalid_check_in_refuses_the_whole_request(api_client, fields):
    response = post_check_ins(api_client, [build_check_in(), build_check_in(**fields)])

    assert response.json()["code"] == "invalid_request"
    assert list_check_ins(api_client) == []


def test_overlong_form_id_is_refused(api_client):
    response = post_check_ins(api_client, [build_check_in()], form_id="f" * 201)

    assert response.json()["code"] == "invalid_request"
