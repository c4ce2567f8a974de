"""The data files that list roles by name must agree with the role vocabulary."""

import pytest

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.vocabulary.credentials import load_credentials
from rolelane.ai.vocabulary.roles import load_roles

LEVELS = load_data_file("vocabulary/levels.toml")
INDUSTRIES = load_data_file("eligibility/industry_experience.toml")
ROLE_LISTS = {
    **LEVELS["role_levels"],
    **{
        name: text
        for name, text in (LEVELS["titles"] | INDUSTRIES).items()
        if name.endswith("_roles")
    },
    **{name: ", ".join(roles.values()) for name, roles in INDUSTRIES["general_titles"].items()},
}


@pytest.mark.parametrize("name", ROLE_LISTS)
def test_listed_roles_exist(name):
    assert set(split_list(ROLE_LISTS[name])) - set(load_roles()) == set()


def test_roles_of_credentials_exist():
    roles = {role for item in load_credentials().values() for role in item.roles + item.shown_by}

    assert roles - set(load_roles()) == set()


def test_included_credentials_exist():
    names = {name for item in load_credentials().values() for name in item.includes}

    assert names - set(load_credentials()) == set()
