from fnmatch import fnmatch

from django.db.models.signals import post_save
from django.dispatch import receiver

from formfern.accounts.models import User
from formfern.billing.grants import grant_entitlement

PRO_LOGIN_PATTERN = "pro*@example.com"


@receiver(post_save, sender=User)
def grant_pro_to_test_login(instance: User, created: bool, **kwargs: object) -> None:
    if created and fnmatch(instance.email, PRO_LOGIN_PATTERN):
        grant_entitlement(instance)
