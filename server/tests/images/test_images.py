from io import BytesIO
from threading import Thread
from urllib.parse import urlsplit
from wsgiref.simple_server import make_server

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.core.handlers.wsgi import WSGIHandler
from django.utils import timezone
from PIL import ExifTags, Image

from formfern.images.storage import IMAGE_LIFETIME
from formfern.images.tasks import delete_expired_images
from formfern.images.uploads import MAX_UPLOAD_BYTES, UPLOAD_RATE_LIMIT
from tests.forms.support import FormEditor
from tests.support.google_json import build_google_form, build_short_item
from tests.support.rate_limits import exhaust_user_limit

ROTATE_CLOCKWISE_ORIENTATION = 6


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path
    return tmp_path


@pytest.fixture
def public_server(settings):
    """Serves the API on a real port, from which the fake Google can fetch an image."""
    with make_server("127.0.0.1", 0, WSGIHandler()) as server:
        settings.PUBLIC_URL = f"http://127.0.0.1:{server.server_port}"
        Thread(target=server.serve_forever).start()
        yield
        server.shutdown()


@pytest.fixture
def editor(api_client, fake_google, public_server):
    return FormEditor(api_client, fake_google, build_google_form([build_short_item()]))


def encode_image(size=(40, 20), image_format="JPEG", mode="RGB", color=0, **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def post_image(client, content):
    file = SimpleUploadedFile("photo.jpg", content)
    return client.post("/images", {"image": file}, format="multipart").json()


def fetch_uri(client, uri):
    return client.get(urlsplit(uri).path)


def round_trip_image(client, content):
    return Image.open(BytesIO(fetch_uri(client, post_image(client, content)["uri"]).content))


def test_image_is_served_without_a_session(api_client, anonymous_client):
    response = fetch_uri(anonymous_client, post_image(api_client, encode_image())["uri"])

    assert (response.status_code, response["Content-Type"]) == (200, "image/jpeg")


def test_orientation_is_applied(api_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE_ORIENTATION

    assert round_trip_image(api_client, encode_image((40, 20), exif=exif)).size == (20, 40)


def test_orientation_is_applied_despite_a_malformed_tag(api_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE_ORIENTATION
    exif[ExifTags.Base.Artist] = "not a number"
    malformed_exif = exif.tobytes().replace(
        ExifTags.Base.Artist.to_bytes(2), ExifTags.Base.XResolution.to_bytes(2)
    )

    assert round_trip_image(api_client, encode_image(exif=malformed_exif)).size == (20, 40)


@pytest.mark.parametrize(("image_format", "mode"), [("JPEG", "RGB"), ("PNG", "RGBA")])
def test_metadata_is_stripped(api_client, image_format, mode):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    metadata = {"exif": exif, "comment": b"private", "xmp": b"private"}
    uri = post_image(api_client, encode_image((40, 20), image_format, mode, **metadata))["uri"]

    assert b"private" not in fetch_uri(api_client, uri).content


def test_large_photo_is_scaled_down(api_client):
    assert round_trip_image(api_client, encode_image((4_000, 3_000))).size == (1_480, 1_110)


def test_transparency_is_kept(api_client):
    content = encode_image(image_format="PNG", mode="RGBA", color=(10, 20, 30, 40))

    assert round_trip_image(api_client, content).getpixel((0, 0)) == (10, 20, 30, 40)


@pytest.mark.parametrize(
    ("image_format", "mode", "gray"),
    [
        ("JPEG", "CMYK", (0, 0, 0, 127)),
        ("PNG", "I;16", 32_768),
        ("GIF", "L", 128),
        ("WEBP", "RGB", (128, 128, 128)),
    ],
)
def test_color_survives_conversion(api_client, image_format, mode, gray):
    image = round_trip_image(api_client, encode_image((40, 20), image_format, mode, gray))

    assert image.getpixel((0, 0)) == pytest.approx((128, 128, 128), abs=2)


@pytest.mark.parametrize(
    "content",
    [b"<svg></svg>", encode_image((400, 400))[:1_000], encode_image(image_format="TIFF")],
    ids=["text", "truncated", "unsupported format"],
)
def test_unreadable_file_is_refused(api_client, content):
    assert post_image(api_client, content)["code"] == "image_invalid"


def test_file_above_the_size_limit_is_refused(api_client):
    assert post_image(api_client, bytes(MAX_UPLOAD_BYTES + 1))["code"] == "image_too_large"


def test_image_above_the_pixel_limit_is_refused(api_client):
    content = encode_image((10_000, 5_001), "PNG", mode="1")

    assert post_image(api_client, content)["code"] == "image_too_large"


def test_upload_past_the_rate_limit_is_refused(api_client, user, frozen_clock):
    exhaust_user_limit(UPLOAD_RATE_LIMIT, user)

    assert post_image(api_client, encode_image())["code"] == "rate_limited"


def test_second_account_gets_another_address_for_the_same_image(api_client, other_api_client):
    content = encode_image()

    assert post_image(api_client, content)["uri"] != post_image(other_api_client, content)["uri"]


def test_address_expires_before_the_sweep(api_client, time_machine):
    uri = post_image(api_client, encode_image())["uri"]

    time_machine.move_to(timezone.now() + IMAGE_LIFETIME)

    assert fetch_uri(api_client, uri).status_code == 404


def test_sweep_deletes_only_expired_images(api_client, media_root, time_machine):
    post_image(api_client, encode_image())
    time_machine.move_to(timezone.now() + IMAGE_LIFETIME)
    recent_uri = post_image(api_client, encode_image())["uri"]

    delete_expired_images()

    [remaining_file] = media_root.glob("images/*")
    assert recent_uri.endswith(remaining_file.name)


def test_sweep_before_the_first_upload_does_nothing(media_root):
    delete_expired_images()

    assert list(media_root.iterdir()) == []


def test_google_keeps_a_copy_of_an_attached_image(api_client, fake_google, editor):
    uri = post_image(api_client, encode_image())["uri"]

    editor.update_item(image={"uri": uri, "altText": "Map"})

    google_copy = fake_google.http.get(editor.form["items"][0]["image"]["uri"])
    assert google_copy.url != uri
    assert google_copy.content == fetch_uri(api_client, uri).content


def test_expired_address_is_refused_by_google(api_client, editor, time_machine):
    uri = post_image(api_client, encode_image())["uri"]
    time_machine.move_to(timezone.now() + IMAGE_LIFETIME)

    response = editor.update_item(image={"uri": uri, "altText": ""})

    assert response.json()["code"] == "provider_rejected"


def test_duplicate_of_an_image_item_keeps_the_image(api_client, editor):
    image = {"uri": post_image(api_client, encode_image())["uri"], "altText": "Map"}
    editor.create_item(
        {"kind": "image", "itemId": "", "title": "", "description": "", "image": image}
    )

    editor.create_item(editor.form["items"][0], index=1)

    original, duplicate, _ = editor.form["items"]
    assert duplicate["image"]["uri"] == original["image"]["uri"]
