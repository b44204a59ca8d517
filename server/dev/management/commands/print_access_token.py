from django.core.management.base import BaseCommand, CommandError, CommandParser

from dev.logins import create_test_session
from formfern.google_api.errors import ProviderUnavailableError


class Command(BaseCommand):
    help = "Print an access token for a test login."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")

    def handle(self, *args: object, email: str, **options: object) -> None:
        try:
            self.stdout.write(create_test_session(email).access_token)
        except ProviderUnavailableError as error:
            raise CommandError("the fake Google is not running: start `npm run dev`") from error
