from celery import shared_task

from formfern.billing import purchases


@shared_task
def refresh_stale_entitlements() -> None:
    for entitlement_id in purchases.list_stale_entitlements().values_list("pk", flat=True):
        refresh_entitlement.delay(entitlement_id)


@shared_task
def refresh_entitlement(entitlement_id: int) -> None:
    if entitlement := purchases.list_stale_entitlements().filter(pk=entitlement_id).first():
        purchases.refresh_entitlement(entitlement)
