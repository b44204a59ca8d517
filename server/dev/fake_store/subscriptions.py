from dataclasses import dataclass
from datetime import datetime, timedelta

from dev.fake_google.state import get_current_time

REMAINING_TIME_BY_STATE = {
    "active": timedelta(days=30),
    "notRenewing": timedelta(days=10),
    "grace": timedelta(days=3),
    "pending": timedelta(0),
    "refunded": timedelta(0),
    "onHold": timedelta(days=-1),
    "expired": timedelta(days=-1),
}


@dataclass
class FakeSubscription:
    state: str
    expires_at: datetime
    product_id: str = "pro_monthly"
    is_acknowledged: bool = False
    linked_purchase_token: str | None = None
    apple_environment: str = "Production"

    def change_state(self, state: str) -> None:
        self.state = state
        self.expires_at = get_current_time() + REMAINING_TIME_BY_STATE[state]


_subscriptions_by_token: dict[str, FakeSubscription] = {}


def find_subscription(token: str) -> FakeSubscription | None:
    """Every token of the shape `<state>.<anything>` exists, and starts in that state."""
    state = token.partition(".")[0]
    if state not in REMAINING_TIME_BY_STATE:
        return None
    expires_at = get_current_time() + REMAINING_TIME_BY_STATE[state]
    return _subscriptions_by_token.setdefault(token, FakeSubscription(state, expires_at))
