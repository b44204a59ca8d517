from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db.models import Q

from formfern.accounts.models import User
from formfern.billing.grants import DEFAULT_GRANT_DAY_COUNT, grant_entitlement

MAX_DAY_COUNT = 36_500


class Command(BaseCommand):
    help = "Grant Pro to accounts that have signed in at least once."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("accounts", nargs="+", help="email addresses or Google account ids")
        parser.add_argument(
            "--days",
            type=int,
            default=DEFAULT_GRANT_DAY_COUNT,
            help="duration from now (default: %(default)s); 0 ends an earlier grant",
        )

    def handle(self, *args: object, accounts: list[str], days: int, **options: object) -> None:
        if not 0 <= days <= MAX_DAY_COUNT:
            raise CommandError(f"--days must be between 0 and {MAX_DAY_COUNT}, got {days}")
        users = [_find_user(account.strip()) for account in accounts]
        for user in users:
            expires_at = grant_entitlement(user, days).expires_at
            self.stdout.write(f"{user.email}: the grant ends at {expires_at:%Y-%m-%d %H:%M} UTC")


def _find_user(account: str) -> User:
    users = list(User.objects.filter(Q(email__iexact=account) | Q(provider_user_id=account)))
    if not users:
        raise CommandError(f"account={account!r} has never signed in")
    if len(users) > 1:
        account_ids = ", ".join(user.provider_user_id for user in users)
        raise CommandError(f"account={account!r} is ambiguous; pass one of the ids {account_ids}")
    return users[0]
