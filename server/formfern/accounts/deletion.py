from formfern.accounts.google_credentials import revoke_google_grant
from formfern.accounts.models import User


def delete_account(user: User) -> None:
    """Revoke first: if that fails, the tokens are still stored and the user can retry."""
    revoke_google_grant(user)
    user.delete()
