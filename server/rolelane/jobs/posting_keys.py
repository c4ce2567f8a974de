"""The canonical form of an apply URL, which identifies a posting across feeds and pasted links."""

import re
from urllib.parse import parse_qsl, quote, unquote, urlencode, urlsplit

from rolelane.ai.text import tokenize_text

MAX_URL_LENGTH = 2000
DEFAULT_PORTS = (None, 80, 443)
TRACKING_PARAMETER_PREFIXES = ("utm_", "lever-", "mc_")
TRACKING_PARAMETERS = frozenset(
    {"gh_src", "source", "src", "referrer", "trk", "trackingid", "fbclid", "gclid", "msclkid"}
)
HOST_ALIASES = {
    "job-boards.greenhouse.io": "boards.greenhouse.io",
    "job-boards.eu.greenhouse.io": "boards.greenhouse.io",
    "boards.eu.greenhouse.io": "boards.greenhouse.io",
}
# On these hosts the path alone identifies the posting.
PATH_KEYED_HOSTS = ("jobs.lever.co", "jobs.eu.lever.co", "jobs.ashbyhq.com", "apply.workable.com")
FORM_PATH_SUFFIX_PATTERN = re.compile(r"(?<=.)/(apply|application)$")
GREENHOUSE_PATH_PATTERN = re.compile(r"/jobs/(\d+)$")
# A browser reads a backslash as a slash, so it would open another host than `urlsplit` reports.
FORBIDDEN_CHARACTER_PATTERN = re.compile(r"[\x00-\x20\x7f\\]")


def is_web_url(url: str) -> bool:
    """Return whether `url` is an absolute http or https URL without credentials."""
    try:
        parts = urlsplit(url)
        has_valid_port = parts.port != 0
    except ValueError:
        return False
    return (
        parts.scheme in ("http", "https")
        and bool(parts.hostname)
        and has_valid_port
        and parts.username is None
        and not FORBIDDEN_CHARACTER_PATTERN.search(url)
        and len(build_posting_key(url).encode()) <= MAX_URL_LENGTH
    )


def get_host_name(url: str) -> str:
    return (urlsplit(url).hostname or "").removeprefix("www.")


def find_board_company(url: str) -> str | None:
    """Return the employer's name if `url` is on a shared host whose paths start with it."""
    host = HOST_ALIASES.get(get_host_name(url), get_host_name(url))
    slug = urlsplit(url).path.strip("/").partition("/")[0]
    if host not in (*PATH_KEYED_HOSTS, "boards.greenhouse.io", "jobs.smartrecruiters.com"):
        return None
    if slug == "embed":
        slug = dict(parse_qsl(urlsplit(url).query)).get("for", "")
    return " ".join(tokenize_text(unquote(slug))).title() or None


def build_posting_key(url: str) -> str:
    """Return `url` without its scheme, tracking parameters, anchor and form suffix."""
    parts = urlsplit(url)
    host = HOST_ALIASES.get(get_host_name(url), get_host_name(url))
    path = FORM_PATH_SUFFIX_PATTERN.sub("", quote(unquote(parts.path)).rstrip("/"))
    parameters = sorted(
        (name, value)
        for name, value in parse_qsl(parts.query, keep_blank_values=True)
        if host not in PATH_KEYED_HOSTS and not _is_tracking_parameter(name.lower())
    )
    if greenhouse_id := _find_greenhouse_id(host, path, dict(parameters)):
        return f"boards.greenhouse.io/jobs/{quote(greenhouse_id)}"
    port = "" if parts.port in DEFAULT_PORTS else f":{parts.port}"
    query = f"?{urlencode(parameters)}" if parameters else ""
    # Single-page sites put the posting's route or ID in the fragment.
    is_route = any(character == "/" or character.isdigit() for character in parts.fragment)
    fragment = f"#{parts.fragment}" if is_route else ""
    return f"{host}{port}{path}{query}{fragment}"


def _is_tracking_parameter(name: str) -> bool:
    return name in TRACKING_PARAMETERS or name.startswith(TRACKING_PARAMETER_PREFIXES)


def _find_greenhouse_id(host: str, path: str, parameters: dict[str, str]) -> str | None:
    """Greenhouse serves one posting on its board, in an embed and on the employer's own site."""
    if host != "boards.greenhouse.io":
        return parameters.get("gh_jid")
    path_match = GREENHOUSE_PATH_PATTERN.search(path)
    return path_match[1] if path_match else parameters.get("token")
