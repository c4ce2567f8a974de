from dataclasses import replace

import pytest

from rolelane.ai.drafting.postings.posting import Posting
from tests.support.drafting import JOB


def read_posting(description):
    return Posting(replace(JOB, description=description))


@pytest.mark.parametrize(
    ("description", "expected_duties"),
    [
        ("- Manage our cold rooms.", ["manage your cold rooms"]),
        ("Prepares the weekly rota.", ["prepare the weekly rota"]),
        ("You will be responsible for training new bakers.", ["train new bakers"]),
        ("The role involves training new bakers.", ["train new bakers"]),
        ("We are looking for a chef to run our canteen.", ["run your canteen"]),
        ("Work closely with buyers to plan seasonal menus.", ["plan seasonal menus"]),
        ("Duties:\nSourcing fresh fish.", ["source fresh fish"]),
        ("Inspect each delivery, including frozen goods.", ["inspect each delivery"]),
        ("Inspect each\ndelivery of flour.", ["inspect each delivery of flour"]),
        (
            "Inspect each delivery of fresh eggs to protect the guests who trust us.",
            ["inspect each delivery of fresh eggs"],
        ),
    ],
)
def test_duty_is_reworded_for_citation(description, expected_duties):
    assert [duty.text for duty in read_posting(description).duties] == expected_duties


@pytest.mark.parametrize("separator", [".", "", " ", " • ", ";"])
def test_list_without_line_breaks_is_split(separator):
    posting = read_posting(f"Inspect each delivery{separator}Greet every guest.")

    assert [duty.text for duty in posting.duties] == ["inspect each delivery", "greet every guest"]


@pytest.mark.parametrize(
    "description",
    [
        "Routes have many stops in town.",
        "Order forms for outbound goods are checked daily.",
        "Inspect each delivery of fl...",
        "Make each order form simple and easy to use for us.",
        "Enter visit details into the system.",
        "Manage all aspects of the bakery effectively.",
        "Build reports in the QXT portal.",
        "Install new pumps or modifies old pumps.",
        "Teach from anywhere.",
        "Join a friendly team.",
        "Help us choose what you bake.",
        "Build Your Future Here.",
        "Inspect each delivery of fl",
        "Perform additional duties as assigned.",
        "Benefits:\nChoose from three pension plans.",
        "React, Redux and plain forms on the frontend.",
        "Present, polite and quick at the counter.",
        "Ensure that the accounts are in line with the budget.",
    ],
)
def test_sentence_is_no_citable_duty(description):
    assert read_posting(description).duties == []


@pytest.mark.parametrize(
    ("description", "expected_fact"),
    [
        ("Our mission is to move freight by rail.", "your mission to move freight by rail"),
        (
            "We're on a mission to cool our planet's ports.",
            "your mission to cool the planet's ports",
        ),
        ("Halden builds and sells river barges.", "that you build and sell river barges"),
        (
            "At Halden, we're building electric river barges.",
            "that you're building electric river barges",
        ),
        ("Halden Freight specializes in cold rail freight.", "your focus on cold rail freight"),
        (
            "Founded in 1990, Halden is a carrier of chilled food.",
            "that you're a carrier of chilled food",
        ),
        (
            "Elm Ward is a 20-bed unit for stroke care.",
            "the chance to join a 20-bed unit for stroke care",
        ),
        (
            "We provide audit temps. Our client is a maker of kayaks.",
            "the chance to join a maker of kayaks",
        ),
    ],
)
def test_employer_description_is_reworded_as_a_reason(description, expected_fact):
    assert read_posting(description).employer_facts[0].text == expected_fact


@pytest.mark.parametrize(
    "description",
    [
        "Everyone at Halden is a builder of useful barges.",
        "We serve millions of users and thousands of businesses.",
        "Halden is a growing company.",
        "We provide innovative solutions.",
        "We provide dental cover and paid leave to employees.",
        "Halden Freight is an equal opportunity employer in Norway.",
        "Your mission is to keep our barges afloat.",
        "Bring our mission to millions of sailors.",
        "Our mission to clean the rivers began in Oslo.",
    ],
)
def test_sentence_is_no_reason_to_join_the_employer(description):
    assert read_posting(description).employer_facts == []
