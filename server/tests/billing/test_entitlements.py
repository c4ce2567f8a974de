from concurrent.futures import ThreadPoolExecutor

import pytest

from rolelane.billing.entitlements import count_ai_application
from rolelane.database import db
from tests.support.users import create_client, create_user, grant_premium


@pytest.mark.parametrize(("used_count", "expected"), [(14, True), (15, False)])
def test_free_user_has_ai_access_below_the_limit(app, used_count, expected):
    client = create_client(create_user(ai_apps_used=used_count))

    assert client.get("/plan").json["hasAiAccess"] is expected


@pytest.mark.parametrize(("initial_count", "expected_count"), [(0, 8), (12, 15)])
def test_concurrent_applications_are_counted_up_to_the_limit(app, initial_count, expected_count):
    user = create_user(ai_apps_used=initial_count)

    def count_in_own_transaction(user_id):
        with app.app_context():
            count_ai_application(user_id)
            db.session.commit()

    with ThreadPoolExecutor() as executor:
        list(executor.map(count_in_own_transaction, [user.id] * 8))

    assert create_client(user).get("/plan").json["aiAppsUsed"] == expected_count


def test_premium_application_is_not_counted(user, client):
    grant_premium(user)

    count_ai_application(user.id)
    db.session.commit()

    assert client.get("/plan").json["aiAppsUsed"] == 0
