"""The data files that list roles by name must agree with the role vocabulary."""

import pytest

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.vocabulary.credentials import load_credentials
from rolelane.ai.vocabulary.roles import load_families, load_roles

LEVELS = load_data_file("vocabulary/levels.toml")
TRAITS = load_data_file("vocabulary/role_traits.toml")
GENERAL_TITLES = load_data_file("vocabulary/general_titles.toml")
ROLE_LISTS = {
    **LEVELS["role_levels"],
    **{name: text for name, text in LEVELS["titles"].items() if name.endswith("_roles")},
    **TRAITS["traits"],
    **TRAITS["synonyms"]["included_roles"],
    "synonyms": ", ".join([TRAITS["synonyms"]["broad_roles"], *TRAITS["synonyms"]["groups"]]),
    **{name: ", ".join(roles.values()) for name, roles in GENERAL_TITLES.items()},
}


@pytest.mark.parametrize("name", ROLE_LISTS)
def test_listed_roles_exist(name):
    assert set(split_list(ROLE_LISTS[name])) - {*load_roles(), *load_families()} == set()


def test_roles_of_credentials_exist():
    roles = {role for item in load_credentials().values() for role in item.roles + item.shown_by}

    assert roles - set(load_roles()) == set()


def test_included_credentials_exist():
    names = {name for item in load_credentials().values() for name in item.includes}

    assert names - set(load_credentials()) == set()


def test_markets_of_general_titles_exist():
    markets = {
        entry.get("market") for entry in load_data_file("vocabulary/industries.toml").values()
    }

    assert {market for roles in GENERAL_TITLES.values() for market in roles} - markets == set()
