import structlog
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

pytest_plugins = [
    "tests.support.app",
    "tests.support.users",
    "tests.support.sockets",
    "tests.support.ai",
    "tests.support.employer_site",
    "tests.support.worker",
    "tests.support.populated_account",
]

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    max_examples=50,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.too_slow, HealthCheck.function_scoped_fixture],
)
hypothesis_settings.load_profile("seeded")

# The default exception formatter takes seconds to render one traceback.
structlog.configure(
    processors=[structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)]
)
