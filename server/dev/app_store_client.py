from appstoreserverlibrary.api_client import AppStoreServerAPIClient

from dev.environment import FAKES_URL


class LocalAppStoreClient(AppStoreServerAPIClient):
    """Apple's client has no option for its base URL."""

    def _get_full_url(self, path: str) -> str:
        environment = "Sandbox" if "sandbox" in self._base_url else "Production"
        return f"{FAKES_URL}/{environment}{path}"
