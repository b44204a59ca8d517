from django.core.management.base import BaseCommand

from dev.database import drop_database


class Command(BaseCommand):
    help = "Drop the database that DATABASE_URL names."
    requires_system_checks = []

    def handle(self, *args: object, **options: object) -> None:
        drop_database()
