from collections import defaultdict

import pytest

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.vocabulary import find_roles, find_skills, normalize_company
from rolelane.ai.vocabulary.roles import find_named_roles, load_roles, tokenize_title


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
    name_lists = [
        *load_data_file("vocabulary/studies.toml").values(),
        *load_data_file("vocabulary/levels.toml")["role_levels"].values(),
        *load_data_file("vocabulary/titles.toml")["sectors"].values(),
        *load_data_file("query_planning/peer_roles.toml")["groups"],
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
