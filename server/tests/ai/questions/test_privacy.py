import pytest

from rolelane.ai.questions.privacy import is_only_privacy_notice


@pytest.mark.parametrize(
    "label",
    [
        "Candidate Privacy Notice",
        "I have read and accept Halden Freight's privacy policy: https://halden.example/privacy",
        "I consent to the processing of my personal data for this application",
        "Ich habe die Datenschutzerklärung gelesen und akzeptiere diese",
        "J'accepte la politique de confidentialité",
        "He leído y acepto la política de privacidad",
    ],
)
def test_a_privacy_notice_is_recognized(label):
    assert is_only_privacy_notice(label)


@pytest.mark.parametrize(
    "label",
    [
        "I accept the privacy policy and the Arbitration Agreement",
        "I accept the privacy policy and want the newsletter",
        "I accept the privacy policy and an unpaid trial shift",
        "I agree that you keep my personal data for future roles",
        "I do not accept the privacy policy",
        "I certify that my answers are true",
        "Have you written a privacy policy?",
    ],
)
def test_any_other_request_is_not_a_privacy_notice(label):
    assert not is_only_privacy_notice(label)
