from collections import defaultdict

import pytest

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.text import tokenize_text
from rolelane.ai.vocabulary import find_roles, find_skills, normalize_company
from rolelane.ai.vocabulary.industries import count_industry_phrases, find_industries
from rolelane.ai.vocabulary.roles import find_named_roles, load_roles, tokenize_title
from rolelane.ai.vocabulary.title_forms import is_plain_title, is_vague_title
from rolelane.ai.vocabulary.work_terms import find_work_terms


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Sr. Software Dev", ["Software engineer"]),
        ("Software Engineer, Frontend", ["Frontend engineer"]),
        ("Director of Software Engineering", ["Engineering manager"]),
        ("Manager, Accounting", ["Accounting manager"]),
        ("Account Manager", ["Account manager"]),
        ("RN - Night Shift", ["Registered nurse"]),
        ("LPN Clinic Nurse", ["Licensed practical nurse"]),
        ("Nurse Recruiter", ["Recruiter"]),
        ("Executive Assistant to the CFO", ["Executive assistant"]),
        ("Truck Technician/Mechanic", ["Diesel mechanic"]),
        ("Cashier/Barista", ["Cashier", "Barista"]),
        ("Marketing Intern", ["Marketing specialist"]),
        ("Certified Registered Nurse Anesthetist", ["Nurse anesthetist"]),
        ("Factory Laborer", ["Production worker"]),
        ("Care Co-ordinator", ["Case manager"]),
        ("Staffing Coordinator RN", ["Registered nurse"]),
        ("Nurse - LPN - Nights", ["Licensed practical nurse"]),
        ("Project Manager, Construction", ["Construction project manager"]),
        ("RN Recruiter", ["Recruiter"]),
        ("Medical Assistant/LPN", ["Medical assistant", "Licensed practical nurse"]),
        ("Epic Beaker Application Analyst", ["Clinical applications analyst"]),
        ("Middle Office Manager", ["Operations analyst"]),
        ("Specimen Accessioner", ["Specimen processor"]),
        ("Bagger", ["Bagger"]),
        ("Rebar Fabricator", ["Ironworker"]),
        ("Packaging Machine Mechanic", ["Maintenance technician"]),
        ("Driver Trainer", []),
        ("Sommelier", []),
    ],
)
def test_find_roles(title, expected):
    assert find_roles(title) == expected


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Director of Sales and Service", ("Sales manager",)),
        ("Manager, Accounting", ("Accounting manager",)),
        ("Product Launch Manager", ()),
        ("Marketing Intern", ()),
    ],
)
def test_inferred_role_is_not_a_named_role(title, expected):
    assert find_named_roles(title) == expected


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Senior Cook, Nights", True),
        ("Marketing Intern", True),
        ("Cruise Ship Cook", False),
        ("Project Manager, Procurement", False),
        ("Sommelier", False),
    ],
)
def test_is_plain_title(title, expected):
    assert is_plain_title(title) is expected


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Product Launch Manager", True),
        ("Sommelier", True),
        ("Network Operations Engineer", False),
        ("Senior Developer", False),
    ],
)
def test_is_vague_title(title, expected):
    assert is_vague_title(title) is expected


@pytest.mark.parametrize(
    ("title", "company", "description", "expected"),
    [
        ("Hotel Cook", "Acme", "", {"hotel"}),
        ("Cook", "Lakeside University", "", {"university"}),
        ("Cook", "Acme", "We are a nonprofit.", {"nonprofit"}),
        ("Cook", "Acme", "Join our resort. The hotel has 90 beds.", {"hotel"}),
        ("Cook", "Acme", "We offer health insurance and hotel discounts.", set()),
        ("Vet Tech", "Acme", "", set()),
    ],
)
def test_find_industries(title, company, description, expected):
    phrases = count_industry_phrases(tokenize_text(description))

    assert find_industries(title, company, phrases) == expected


def test_shift_in_the_title_overrides_those_in_the_description():
    description_tokens = tokenize_text("We also hire for the night shift.")

    assert find_work_terms("Cook, Day Shift", description_tokens) == {"day shift", "full time"}


def test_each_role_is_found_by_its_name():
    assert [name for name in load_roles() if find_roles(name) != [name]] == []


def test_no_title_belongs_to_two_roles():
    roles_by_title = defaultdict(set)
    for role in load_roles().values():
        for title in role.titles:
            roles_by_title[" ".join(tokenize_title(title))].add(role.name)

    assert {title: roles for title, roles in roles_by_title.items() if len(roles) > 1} == {}


def test_data_files_refer_only_to_existing_roles_and_families():
    roles = load_roles().values()
    implied_roles = load_data_file("query_planning/implied_roles.toml")
    name_lists = [
        *load_data_file("vocabulary/studies.toml").values(),
        *load_data_file("vocabulary/levels.toml")["role_levels"].values(),
        *load_data_file("vocabulary/titles.toml")["sectors"].values(),
        *implied_roles["peers"],
        *implied_roles["skills"],
        *(
            names
            for table in ("peers", "broad_titles", "last_resort", "career_changes")
            for names in implied_roles[table].values()
        ),
        *(table["families"] for table in load_data_file("vocabulary/branches.toml").values()),
    ]
    names = {name for name_list in name_lists for name in split_list(name_list)}
    names |= {name for role in roles for name in (*role.related, role.parent) if name}

    assert names - set(load_roles()) - {role.family for role in roles} == set()


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("React Native and JavaScript", ["React Native", "JavaScript"]),
        ("k8s, Postgres", ["Kubernetes", "PostgreSQL"]),
        ("Services in Go, C++ or C", ["Go", "C++", "C"]),
        ("Built a design system", ["design systems"]),
        ("Wound care and MIG welding", ["wound care", "MIG welding"]),
        ("excel", ["Excel"]),
        ("Go the extra mile and excel at it", []),
        ("A Series C company that funds R&D", []),
        ("I'm a nurse", []),
    ],
)
def test_find_skills(text, expected):
    assert find_skills(text) == expected


@pytest.mark.parametrize("name", ["ACME", "Acme, Inc.", "The Acme Co.", "Acme GmbH & Co. KG"])
def test_legal_forms_of_a_company_share_a_key(name):
    assert normalize_company(name) == "acme"
