from urllib.parse import parse_qsl, urlsplit

from formfern.google_api.oauth import REQUIRED_SCOPES
from tests.support.fake_google import OWNER_EMAIL

# The example pair of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"


def parse_redirect_query(response):
    return dict(parse_qsl(urlsplit(response["Location"]).query))


def request_authorization(client, **overrides):
    query = {
        "state": client.post("/auth/start").json()["state"],
        "redirect_uri": "app.formfern://oauth",
        "code_challenge": CODE_CHALLENGE,
        "code_challenge_method": "S256",
    }
    return client.get("/auth/authorize", {**query, **overrides})


def submit_consent(
    client, fake_google, email=OWNER_EMAIL, scopes=REQUIRED_SCOPES, decision="allow"
):
    """Follow the consent flow as a browser does, and return the server's redirect to the app."""
    fake_google.http.post("/_control/accounts", json={"email": email})
    consent_url = request_authorization(client)["Location"]
    fields = {"email": email, "scope": list(scopes), "decision": decision}
    return client.get(fake_google.http.post(consent_url, data=fields).headers["Location"])


def redeem_code(client, redirect, code_verifier=CODE_VERIFIER):
    code = parse_redirect_query(redirect)["code"]
    return client.post("/auth/callback", {"code": code, "codeVerifier": code_verifier})
