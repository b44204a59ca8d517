from uuid import uuid4

FORM_ID = "form-1"


def build_check_in(**fields):
    return {
        "checkInId": str(uuid4()),
        "guestId": "response-1",
        "checkedInAtMs": 1_800_000_000_000,
        "isUndone": False,
        "isWalkIn": False,
        **fields,
    }


def build_undo(check_in):
    return {**check_in, "isUndone": True}


def post_check_ins(client, check_ins=(), *, cursor=0, form_id=FORM_ID):
    body = {"checkIns": list(check_ins), "cursor": cursor}
    return client.post(f"/forms/{form_id}/checkIns", body)


def list_check_ins(client, **options):
    return post_check_ins(client, **options).json()["checkIns"]
