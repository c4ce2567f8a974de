import codecs
from pathlib import Path

import click
from flask.cli import AppGroup

from rolelane.jobs.importing.dates import DATE_ORDERS
from rolelane.jobs.importing.feeds import read_feed
from rolelane.jobs.importing.importer import FeedImport
from rolelane.jobs.importing.records import FeedError

jobs_commands = AppGroup("jobs", help="Manage the job board.")


def _parse_encoding(name: str) -> str:
    try:
        return codecs.lookup(name).name
    except LookupError as error:
        raise click.BadParameter(str(error)) from error


def _print_status(message: str) -> None:
    click.echo(message, err=True)


@jobs_commands.command("import")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--company", default="", help="The employer of postings that name none.")
@click.option("--feed", help="The name of a JSON Lines or CSV feed. Default: the file's stem.")
@click.option("--close-missing", is_flag=True, help="Close the feed's jobs that FILE lacks.")
@click.option("--encoding", type=_parse_encoding, default="utf-8-sig", metavar="NAME")
@click.option("--date-order", type=click.Choice(DATE_ORDERS), help="For dates like 01/02/2027.")
def import_jobs(
    file: Path,
    company: str,
    feed: str | None,
    close_missing: bool,
    encoding: str,
    date_order: str | None,
) -> None:
    """Import FILE: JSON Lines, CSV, or a Greenhouse, Lever or Ashby export.

    Valid records are stored even if others are rejected. The exit status is then 1.
    """
    feed_import = FeedImport(feed or file.stem, _print_status, company, date_order)
    counts = feed_import.counts
    try:
        records = read_feed(file, encoding, company)
        feed_import.store_records(records, lambda progress: _print_status(f"progress: {progress}"))
    except FeedError as error:
        raise click.ClickException(f"{file.name}: {error}") from error
    # A rejected record may be a job that is still open.
    is_complete = counts.rejected == 0 and counts.added + counts.updated > 0
    if close_missing and is_complete:
        feed_import.close_missing_jobs()
    click.echo(counts)
    if close_missing and not is_complete:
        raise click.ClickException("no job was closed: FILE is empty or has rejected records")
    if counts.rejected:
        raise click.exceptions.Exit(1)
