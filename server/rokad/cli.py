"""The operator's command line: `rokad --help`."""

import asyncio
import datetime as dt
from collections.abc import Awaitable, Callable, Iterator
from contextlib import aclosing, contextmanager
from typing import Annotated, TypeVar
from uuid import UUID

import typer
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.exc import ArgumentError, DBAPIError

import rokad.tables  # noqa: F401
from rokad.billing import service as billing_service
from rokad.core.clock import BUSINESS_TIME_ZONE
from rokad.core.errors import DomainError, NotFoundError
from rokad.core.fields import Email
from rokad.core.owner_session import open_owner_session
from rokad.core.runtime import Runtime
from rokad.core.settings import DatabaseSettings, Settings
from rokad.deletion import completion
from rokad.gateways.blob_store import BlobStoreError
from rokad.members import admin_accounts
from rokad.migrations.runner import upgrade_database
from rokad.organizations.responses import build_organization_response
from rokad.production import create_production_runtime

MAX_EXTENSION_DAYS = 3660

ResultT = TypeVar("ResultT")

app = typer.Typer(
    help="Operate a Rokad server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


def parse_email(value: str) -> str:
    try:
        return TypeAdapter[str](Email).validate_python(value)
    except ValidationError as error:
        raise typer.BadParameter(f"{value!r} is not an e-mail address") from error


EmailArgument = Annotated[str, typer.Argument(parser=parse_email)]


@app.command("migrate")
def migrate_database() -> None:
    """Bring the database in DATABASE_URL to the current schema."""
    with report_errors():
        upgrade_database(DatabaseSettings().database_url)
    typer.echo("The database schema is current.")


@app.command("list-deletions")
def list_deletion_requests() -> None:
    """List the open deletion requests, earliest deadline first."""

    async def print_requests(runtime: Runtime) -> None:
        open_requests = await completion.list_open_requests(runtime)
        print_row("ID", "DUE", "DELETES")
        for item in open_requests:
            is_overdue = item.request.due_at < runtime.clock.now()
            due_date = format_date(item.request.due_at) + (" OVERDUE" if is_overdue else "")
            print_row(item.request.id, due_date, describe_request(item))

    run_operation(print_requests)


@app.command("complete-deletion")
def complete_deletion_request(
    request_id: UUID,
    is_confirmed: Annotated[bool, typer.Option("--yes", help="Do not ask first.")] = False,
) -> None:
    """Erase the data of a deletion request. This cannot be undone."""
    open_request = run_operation(lambda runtime: completion.get_open_request(runtime, request_id))
    if not is_confirmed:
        typer.confirm(f"Permanently erase {describe_request(open_request)}?", abort=True)
    is_account_removed = run_operation(
        lambda runtime: completion.complete_request(runtime, request_id)
    )
    account_outcome = "was removed" if is_account_removed else "remains, since it has a membership"
    typer.echo(f"Request {request_id} is complete. The account {account_outcome}.")


@app.command("find-business")
def find_businesses(admin_email: EmailArgument) -> None:
    """List the businesses of an admin, with their ids and plans."""

    async def print_businesses(runtime: Runtime) -> None:
        async with open_owner_session(runtime.database) as session:
            organizations = await admin_accounts.list_admin_businesses(session, admin_email)
        if not organizations:
            raise NotFoundError(f"No admin has the address {admin_email}.")
        print_row("ID", "PLAN", "UNTIL", "NAME")
        for organization in organizations:
            plan = build_organization_response(organization, runtime.clock.now())
            end_time = max(plan.trial_ends_at, plan.subscription_expires_at or plan.trial_ends_at)
            print_row(plan.id, plan.plan_status, format_date(end_time), repr(plan.name))

    run_operation(print_businesses)


@app.command("extend-plan")
def extend_plan(
    organization_id: UUID, days: Annotated[int, typer.Option(min=1, max=MAX_EXTENSION_DAYS)]
) -> None:
    """Add days to the end of a business's trial or plan, or from today if it has expired."""
    duration = dt.timedelta(days=days)
    end_time = run_operation(
        lambda runtime: billing_service.extend_plan(runtime, organization_id, duration)
    )
    typer.echo(f"The plan is active until {format_date(end_time)}.")


@app.command("change-admin-email")
def change_admin_email(
    organization_id: UUID, old_email: EmailArgument, new_email: EmailArgument
) -> None:
    """Move an admin's membership to another address. The old address loses access at once."""

    async def change_email(runtime: Runtime) -> None:
        async with open_owner_session(runtime.database) as session:
            await admin_accounts.change_admin_email(
                session, organization_id, old_email, new_email, runtime.clock.now()
            )

    run_operation(change_email)
    typer.echo(f"The admin now signs in as {new_email}.")


def run_operation(operation: Callable[[Runtime], Awaitable[ResultT]]) -> ResultT:
    async def run_with_runtime() -> ResultT:
        async with aclosing(create_production_runtime(Settings())) as runtime:
            return await operation(runtime)

    with report_errors():
        return asyncio.run(run_with_runtime())


@contextmanager
def report_errors() -> Iterator[None]:
    """Ends the command with a message, and no traceback, for errors that the operator can fix."""
    try:
        yield
    except ValidationError as error:
        message = "; ".join(
            f"{'.'.join(map(str, item['loc'])).upper()}: {item['msg']}" for item in error.errors()
        )
    except ArgumentError as error:
        message = f"DATABASE_URL: {error}"
    except DBAPIError as error:
        message = f"PostgreSQL: {str(error.orig).splitlines()[0]}"
    except (DomainError, BlobStoreError, OSError) as error:
        message = str(error)
    else:
        return
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def describe_request(item: completion.OpenRequest) -> str:
    # `repr` keeps control characters in a business's name from reaching the terminal.
    if item.request.closes_business:
        return f"the whole business {item.business_name!r}, closed by {item.email}"
    if item.request.member_id:
        return f"the membership of {item.email} in {item.business_name!r}"
    return f"the account {item.email}"


def format_date(time: dt.datetime) -> str:
    return time.astimezone(BUSINESS_TIME_ZONE).date().isoformat()


def print_row(*cells: object) -> None:
    typer.echo("\t".join(map(str, cells)))
