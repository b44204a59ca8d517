from formfern.billing.grants import grant_entitlement


def grant_pro(user):
    grant_entitlement(user)


def expire_pro(user):
    grant_entitlement(user, day_count=0)
