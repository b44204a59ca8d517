"""Creates and drops the database that DATABASE_URL names."""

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


def _connect_to_maintenance_database() -> psycopg.Connection:
    params = {**connection.get_connection_params(), "dbname": "postgres"}
    try:
        return psycopg.connect(**params, autocommit=True)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise CommandError(f"start PostgreSQL or set DATABASE_URL ({reason})") from error
