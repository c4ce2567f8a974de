from cryptography.fernet import Fernet, MultiFernet

from tests.support.users import save_profile


def test_data_opens_without_the_old_key_after_rotation(app, client, settings, monkeypatch):
    old_key = Fernet(settings.encryption_keys[0].get_secret_value())
    new_key = Fernet(Fernet.generate_key())
    save_profile(client)
    client.post("/answers", json={"questionText": "Notice period", "answer": "Two weeks"})
    expected = client.get("/export").json["records"]

    monkeypatch.setitem(app.extensions, "cipher", MultiFernet([new_key, old_key]))
    app.test_cli_runner().invoke(args=["keys", "rotate"], catch_exceptions=False)

    monkeypatch.setitem(app.extensions, "cipher", MultiFernet([new_key]))
    assert client.get("/export").json["records"] == expected


def test_missing_old_key_names_the_column(app, client, monkeypatch):
    monkeypatch.setitem(app.extensions, "cipher", MultiFernet([Fernet(Fernet.generate_key())]))

    result = app.test_cli_runner().invoke(args=["keys", "rotate"])

    assert "no key in ENCRYPTION_KEYS decrypts a value of profiles.work_auth" in result.output
