def exhaust_user_limit(limit, user):
    """Use with the `frozen_clock` fixture, so that the window of `limit` cannot end."""
    for _ in range(limit.max_count):
        limit.count_user_call(user.pk)
