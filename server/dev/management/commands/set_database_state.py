from django.core.management.base import BaseCommand, CommandParser

from dev.database import set_database_availability


class Command(BaseCommand):
    help = "Start or end a simulated outage of the database that DATABASE_URL names."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("state", choices=["up", "down"])

    def handle(self, *args: object, state: str, **options: object) -> None:
        set_database_availability(is_available=state == "up")
