from redis import Redis


def test_ready_when_both_stores_respond(anonymous_client):
    assert anonymous_client.get("/ready").json == {"status": "ok"}


def test_healthy_but_not_ready_without_redis(app, anonymous_client, monkeypatch, tmp_path):
    missing_server = Redis.from_url(f"unix://{tmp_path}/redis.sock")
    monkeypatch.setitem(app.extensions, "redis", missing_server)

    assert anonymous_client.get("/health").status_code == 200
    assert anonymous_client.get("/ready").status_code == 503
