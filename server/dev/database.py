"""Creates, drops and disconnects the database that DATABASE_URL names."""

import psycopg
from django.core.management.base import CommandError
from django.db import connection
from psycopg import sql


def create_database_if_missing() -> None:
    name = connection.settings_dict["NAME"]
    with _connect_to_maintenance_database() as maintenance:
        if not maintenance.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            maintenance.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database() -> None:
    name = sql.Identifier(connection.settings_dict["NAME"])
    with _connect_to_maintenance_database() as maintenance:
        maintenance.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def set_database_availability(*, is_available: bool) -> None:
    """An unavailable database drops its connections and refuses new ones, as in an outage."""
    name = connection.settings_dict["NAME"]
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    with _connect_to_maintenance_database() as maintenance:
        maintenance.execute(statement.format(sql.Identifier(name), is_available))
        if not is_available:
            maintenance.execute(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = %s", [name]
            )


def _connect_to_maintenance_database() -> psycopg.Connection:
    params = {**connection.get_connection_params(), "dbname": "postgres"}
    try:
        return psycopg.connect(**params, autocommit=True)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise CommandError(f"start PostgreSQL or set DATABASE_URL ({reason})") from error
