from typing import Any

import psycopg
from django.core.management import BaseCommand, CommandError, call_command
from django.db import connection
from psycopg import sql

from accounts.models import User
from dev.seed import PEOPLE, TEAM_NAME, build_email, seed_team


class Command(BaseCommand):
    help = "Creates the database of DATABASE_URL if it is missing, migrates it and seeds it once."

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            create_database_if_missing()
        except psycopg.Error as error:
            reason = str(error).splitlines()[0]
            raise CommandError(
                f"Start PostgreSQL, or set DATABASE_URL to a server that accepts you ({reason})"
            ) from error
        call_command("migrate", verbosity=0)
        if not User.objects.exists():
            seed_team()

        self.stdout.write(f"Test logins for {TEAM_NAME} (each emailed code is printed here):")
        for name, person in PEOPLE.items():
            self.stdout.write(f"  {build_email(name):<20}{person.role.value}")


def create_database_if_missing() -> None:
    parameters = connection.get_connection_params()
    name = parameters["dbname"]
    parameters.update(dbname="postgres", connect_timeout=5)
    with psycopg.connect(**parameters, autocommit=True) as server:
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
