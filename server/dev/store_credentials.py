"""Generated keys and certificates that the server and the fake stores share. None is a secret."""

import hashlib
from datetime import UTC, datetime

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from dev.environment import FAKES_URL

APPLICATION_ID = "app.formfern"
# Apple's verifier requires these marker extensions.
SIGNING_CERTIFICATE_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_CERTIFICATE_OID = "1.2.840.113635.100.6.2.1"
DER_NULL = b"\x05\x00"

PrivateKey = ec.EllipticCurvePrivateKey | rsa.RSAPrivateKey


def derive_key(name: str) -> ec.EllipticCurvePrivateKey:
    """Return the same key for `name` in every process."""
    private_value = int.from_bytes(hashlib.sha224(name.encode()).digest())
    return ec.derive_private_key(private_value, ec.SECP256R1())


APP_STORE_API_KEY = derive_key("api")
APP_STORE_SIGNING_KEY = derive_key("signing")


def encode_private_key(key: PrivateKey) -> str:
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def build_service_account() -> dict[str, str]:
    key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    return {
        "client_email": "play@formfern-development.iam.gserviceaccount.com",
        "private_key": encode_private_key(key),
        "token_uri": f"{FAKES_URL}/androidpublisher/token",
    }


def create_certificate_builder(
    name: str, issuer_name: str, key: PrivateKey
) -> x509.CertificateBuilder:
    return (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={name}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer_name}"))
        .public_key(key.public_key())
        .serial_number(1)
        .not_valid_before(datetime(2020, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(2100, 1, 1, tzinfo=UTC))
    )


def build_certificate_chain(root_name: str = "root") -> list[bytes]:
    """Return the fake App Store's signing, intermediate and root certificates in DER."""
    return [
        _issue_certificate("signing", "intermediate", SIGNING_CERTIFICATE_OID, is_authority=False),
        _issue_certificate("intermediate", root_name, INTERMEDIATE_CERTIFICATE_OID),
        _issue_certificate(root_name, root_name, None),
    ]


def _issue_certificate(
    name: str, issuer_name: str, marker_oid: str | None, *, is_authority: bool = True
) -> bytes:
    key, issuer_key = derive_key(name), derive_key(issuer_name)
    key_id = x509.SubjectKeyIdentifier.from_public_key(key.public_key())
    issuer_key_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key())
    key_usage = x509.KeyUsage(
        digital_signature=True,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        encipher_only=False,
        decipher_only=False,
    )
    builder = (
        create_certificate_builder(name, issuer_name, key)
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(key_id, critical=False)
        .add_extension(issuer_key_id, critical=False)
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), DER_NULL)
        builder = builder.add_extension(marker, critical=False)
    certificate = builder.sign(issuer_key, hashes.SHA256())
    return certificate.public_bytes(serialization.Encoding.DER)
