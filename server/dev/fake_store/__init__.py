"""Fakes of the Google Play Developer API and the App Store Server API."""

from dev.fake_store import app_store, google_play

routes = [*google_play.routes, *app_store.routes]
