from django.core.management import call_command
from django.core.management.base import BaseCommand

from dev.database import create_database_if_missing


class Command(BaseCommand):
    help = "Create the database if it is missing, and apply the migrations."
    requires_system_checks = []

    def handle(self, *args: object, **options: object) -> None:
        create_database_if_missing()
        call_command("migrate", verbosity=0)
