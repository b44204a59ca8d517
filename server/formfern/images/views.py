import mimetypes

from django.http import Http404, HttpRequest, HttpResponse
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from formfern.core.views import AuthenticatedView
from formfern.images.serializers import ImageUploadSerializer, UploadedImageSerializer
from formfern.images.storage import read_image
from formfern.images.uploads import upload_image


class ImageUploadView(AuthenticatedView):
    parser_classes = [MultiPartParser]

    @extend_schema(
        operation_id="uploadImage",
        request=ImageUploadSerializer,
        responses={201: UploadedImageSerializer},
    )
    def post(self, request: Request) -> Response:
        body = ImageUploadSerializer.parse_input(request.data)
        return Response({"uri": upload_image(self.user.pk, body["image"])}, status=201)


@require_safe
@never_cache
def serve_image(request: HttpRequest, file_name: str) -> HttpResponse:
    """Google fetches this without a session. The unguessable file name is the credential."""
    content = read_image(file_name)
    if content is None:
        raise Http404
    return HttpResponse(content, content_type=mimetypes.guess_type(file_name)[0])
