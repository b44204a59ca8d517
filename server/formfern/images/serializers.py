from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from formfern.core.serializers import Serializer


@extend_schema_field(OpenApiTypes.BINARY)
class BinaryFileField(serializers.FileField):
    pass


class ImageUploadSerializer(Serializer):
    image = BinaryFileField(help_text="JPEG, PNG, WebP or GIF; at most 10 MB and 50 megapixels.")


class UploadedImageSerializer(Serializer):
    uri = serializers.CharField(help_text="Valid for 15 minutes, as the `image.uri` of an item.")
