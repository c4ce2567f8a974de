import pytest

from tests.batches.helpers import save_preferences
from tests.support.users import grant_premium


@pytest.fixture
def premium_client(user, applicant_client):
    """Sends requests as a Premium user who has confirmed their preferences."""
    grant_premium(user)
    save_preferences(applicant_client)
    return applicant_client
