"""An applicant's values, and visits that supply them."""

import hashlib

from rolelane.browser.forms import Attachment, FormRequest

FORM_TIMEOUT_SECONDS = 180
RESUME = Attachment(
    "Maya Okafor Résumé.pdf", "application/pdf", b"%PDF-1.7" + bytes(range(256)) * 40
)
RECEIVED_RESUME = {
    "name": RESUME.file_name,
    "size": len(RESUME.content),
    "sha256": hashlib.sha256(RESUME.content).hexdigest(),
}
RECEIVED_BASIC_FIELDS = {
    "first_name": "Maya",
    "last_name": "Okafor",
    "email": "maya@example.com",
    "phone": "+15035550142",
    "linkedin": "https://www.linkedin.com/in/maya-okafor",
}

VALUES_BY_KIND = {
    "first_name": "Maya",
    "last_name": "Okafor",
    "full_name": "Maya Okafor",
    "preferred_name": "May",
    "email": "maya@example.com",
    "phone": "+15035550142",
    "phone_country_code": "United States (+1)",
    "street_address": "18 Alder Street",
    "city": "Portland",
    "region": "Oregon",
    "postal_code": "97205",
    "country": "United States",
    "location": "Portland, Oregon, United States",
    "linkedin_url": "https://www.linkedin.com/in/maya-okafor",
    "github_url": "https://github.com/maya-okafor",
    "website_url": "https://maya.example",
    "resume_file": RESUME.file_name,
    "current_company": "Northwind Labs",
    "current_title": "Product Designer",
    "work_authorization": "Yes",
    "visa_sponsorship": "No",
}
ENTRY_VALUES_BY_KIND = {
    "work_company": ["Northwind Labs", "Orchard Mobility"],
    "work_title": ["Product Designer", "UX Designer"],
    "work_start_date": ["2022-03", "2019-09"],
    "work_end_date": [None, "2022-02"],
    "work_current": ["Yes", "No"],
    "work_summary": ["Redesigned checkout.", None],
    "education_school": ["Cascade University"],
    "education_degree": ["Bachelor of Arts"],
    "education_field": ["Graphic Design"],
    "education_start_date": ["2015-09"],
    "education_end_date": ["2019-06"],
}


def get_value(field, answers):
    if field.label in answers:
        return answers[field.label]
    if field.field_kind in ENTRY_VALUES_BY_KIND:
        return ENTRY_VALUES_BY_KIND[field.field_kind][field.entry_index or 0]
    return VALUES_BY_KIND.get(field.field_kind)


def build_request(answers, overrides):
    """`answers` maps a label to a value that replaces the applicant's, or to None for no value."""

    def get_values(fields):
        values = {field.field_id: get_value(field, answers or {}) for field in fields}
        return {field_id: value for field_id, value in values.items() if value}

    defaults = {
        "get_values": get_values,
        "get_file": lambda field: RESUME,
        "work_entry_count": 2,
        "education_entry_count": 1,
        "confirmation_timeout_seconds": 90,
    }
    return FormRequest(**defaults | overrides)


def fill_posting(browser, url, answers=None, timeout_seconds=FORM_TIMEOUT_SECONDS, **overrides):
    with browser.open_posting(url, timeout_seconds) as posting:
        return posting.fill_form(build_request(answers, overrides))


def submit_posting(browser, url, answers=None, record_press=lambda: None, **overrides):
    with browser.open_posting(url, FORM_TIMEOUT_SECONDS) as posting:
        return posting.submit_form(build_request(answers, overrides), record_press)


def get_field_result(result, label):
    (field_result,) = [item for item in result.fields if item.field.label == label]
    return field_result
