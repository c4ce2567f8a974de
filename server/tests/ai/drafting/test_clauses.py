import pytest
from hypothesis import given
from hypothesis import strategies as st

from rolelane.ai.drafting.grammar.articles import add_indefinite_article
from rolelane.ai.drafting.grammar.lines import convert_line
from rolelane.ai.drafting.grammar.sentences import split_sentences
from rolelane.ai.drafting.grammar.shorthand import expand_shorthand
from rolelane.ai.drafting.names import format_organization, format_title
from rolelane.ai.drafting.resume_sections import convert_self_description


@pytest.mark.parametrize(
    ("line", "expected_text"),
    [
        ("Cut refunds by 12%.", "I cut refunds by 12%"),
        ("Successfully ran 3 audits", "I successfully ran 3 audits"),
        ("Planned, Built and Tested 4 kiosks", "I planned, built and tested 4 kiosks"),
        ("Re-engineered the intake form", "I re-engineered the intake form"),
        ("Fixed 2 ovens, waste fell by half", "I fixed 2 ovens, and waste fell by half"),
        ("Ran 3 tastings, sales up 9%", "I ran 3 tastings, increasing sales by 9%"),
        ("Ran 3 tastings, driving sales up 9%", "I ran 3 tastings, driving sales up 9%"),
        ("Moved the tills which cut queues", "I moved the tills, which cut queues"),
        ("Laminated 200 menus", "I laminated 200 menus"),
        ("Inspect and repair pumps", "I inspected and repaired pumps"),
        ("Oversees the bakery and hires its staff", "I oversaw the bakery and hired its staff"),
        ("Prepares rotas and reports", "I prepared rotas and reports"),
        (
            "Greets guests, books rooms and handles keys",
            "I greeted guests, booked rooms and handled keys",
        ),
        ("Handle returns and stock shelves", "it was my job to handle returns and stock shelves"),
        ("Running the night desk", "I ran the night desk"),
        ("Responsible for two wards", "I was responsible for two wards"),
        ("Promoted to shift lead", "I was promoted to shift lead"),
        ("Promoted summer events", "I promoted summer events"),
        ("Calibration of lab scales", "my responsibilities included the calibration of lab scales"),
        ("Payroll administration", "my responsibilities included payroll administration"),
        ("Duties included filing and billing", "my responsibilities included filing and billing"),
        ("Search: Rewrote the ranker", "I rewrote the ranker"),
        ("I was the only chef on Sundays", "I was the only chef on Sundays"),
        ("Opened two shops; hired 9 people", "I opened two shops and hired 9 people"),
        ("Lead nurse on the night shift", "I served as lead nurse on the night shift"),
        ("Served guests, dealt with refunds", "I served guests and dealt with refunds"),
        (
            "Answers calls, greets guests, sorts mail",
            "I answered calls, greeted guests and sorted mail",
        ),
        (
            "Weekly cash reporting to owners",
            "my responsibilities included weekly cash reporting to owners",
        ),
        ("Administered 90 Linux VMs", "I administered 90 Linux VMs"),
        ("Written 12 test plans", "I wrote 12 test plans"),
        ("Coached 2 clerks, both promoted", "I coached 2 clerks, both of whom were promoted"),
        (
            "Ear checks, injections, EKGs",
            "my responsibilities included ear checks, injections and EKGs",
        ),
        ("On-call for two wards", "I was on-call for two wards"),
        ("Self-published 3 guides", "I self-published 3 guides"),
        ("Cut waste 20% in a year", "I cut waste by 20% in a year"),
        ("Grew sales with 20% fewer ads", "I grew sales with 20% fewer ads"),
        ("Ran the grill, 200 covers a night", "I ran the grill (200 covers a night)"),
        ("Worked w/ buyers & Pine & Co", "I worked with buyers and Pine & Co"),
    ],
)
def test_line_of_a_past_role_becomes_a_first_person_clause(line, expected_text):
    assert convert_line(line, is_current=False).text == expected_text


@pytest.mark.parametrize(
    ("line", "expected_text"),
    [
        ("I look after 40 accounts", "I look after 40 accounts"),
        ("Last year I won 3 tenders", "I won 3 tenders"),
        ("Full responsibility for 2 sites", "I have full responsibility for 2 sites"),
        ("Lead annual planning", "I lead annual planning"),
        ("Oversees the bakery", "I oversee the bakery"),
        ("Responsible for two wards", "I am responsible for two wards"),
        ("Running the night desk", "I run the night desk"),
        ("Opened two shops", "I opened two shops"),
    ],
)
def test_line_of_a_current_role_keeps_its_tense(line, expected_text):
    assert convert_line(line, is_current=True).text == expected_text


@pytest.mark.parametrize(
    ("line", "expected_text"),
    [
        ("Led migration of billing system", "I led the migration of the billing system"),
        ("Grew qualified pipeline by 20%", "I grew the qualified pipeline by 20%"),
        ("Built internal tool used by 40 agents", "I built an internal tool used by 40 agents"),
        ("Built search service", "I built a search service"),
        ("Delivered friendly service", "I delivered friendly service"),
        ("Cared for adults on 20-bed ward", "I cared for adults on a 20-bed ward"),
        ("Built audit logging for 3 apps", "I built audit logging for 3 apps"),
        ("Wrote tests for billing system", "I wrote tests for the billing system"),
        ("Rewrote slowest report", "I rewrote the slowest report"),
        ("Kept a clean and organized store", "I kept a clean and organized store"),
        ("Ensured smooth workflow", "I ensured smooth workflow"),
        ("Built secure bootloader", "I built a secure bootloader"),
        ("Built secure firmware", "I built secure firmware"),
        ("Added tests to billing system", "I added tests to the billing system"),
        ("Launched weekly podcast, now 9k fans", "I launched a weekly podcast (now 9k fans)"),
        ("Worked nights in 9-bed ICU", "I worked nights in a 9-bed ICU"),
        ("Wrote an app that replaced paper log", "I wrote an app that replaced a paper log"),
        ("Moved stock using electric forklift", "I moved stock using an electric forklift"),
        ("Helped build internal tool", "I helped build an internal tool"),
        ("Ran the point of sale system", "I ran the point of sale system"),
        ("Built iOS and Android app", "I built an iOS and Android app"),
        ("Led rewrite of refund service", "I led the rewrite of the refund service"),
        ("Met with top 5 buyers", "I met with the top 5 buyers"),
        ("Wrote alerts for shipping platform", "I wrote alerts for the shipping platform"),
        ("Wrote APIs for game with 9M fans", "I wrote APIs for a game with 9M fans"),
        ("Led Rails 5 to 7 upgrade", "I led the Rails 5 to 7 upgrade"),
        ("Automated weekly sales digest", "I automated the weekly sales digest"),
        ("Set up yoga and balance class", "I set up a yoga and balance class"),
        ("Led 4 people in rebuilding tax engine", "I led 4 people in rebuilding the tax engine"),
        ("Won 9 of last 12 tenders", "I won 9 of the last 12 tenders"),
        ("Reported to CEO on largest client", "I reported to the CEO on the largest client"),
        ("Built flag system enabling safe tests", "I built a flag system enabling safe tests"),
        ("Fixed 3 bugs in job scheduler", "I fixed 3 bugs in the job scheduler"),
        ("Kept vans in good condition", "I kept vans in good condition"),
        ("Managed team of 6", "I managed a team of 6"),
        ("Achieved 18% increase in renewals", "I achieved an 18% increase in renewals"),
        ("Organized team building events", "I organized team building events"),
        ("Coached platform and data teams", "I coached platform and data teams"),
        ("Delivered 3 stores on budget", "I delivered 3 stores on budget"),
        ("Built a reliable, automated pipeline", "I built a reliable, automated pipeline"),
    ],
)
def test_article_is_added_only_where_one_is_missing(line, expected_text):
    assert convert_line(line, is_current=False).text == expected_text


@pytest.mark.parametrize(
    ("ending", "expected_ending"),
    [
        ("; waits down 30%", ", reducing waits by 30%"),
        ("; waits fell by half", ", and waits fell by half"),
        (" – 30% fewer queues", " (30% fewer queues)"),
        ("; audit them weekly with 2 clerks", ""),
        ("; oversee their upkeep", ", and I oversee their upkeep"),
        ("; serves 40 guests an hour", ""),
        ("; good feedback from staff", ""),
    ],
)
def test_second_part_of_a_line_is_joined_or_left_out(ending, expected_ending):
    clause = convert_line(f"Moved the tills{ending}", is_current=True)

    assert clause.text == f"I moved the tills{expected_ending}"


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("~40 hrs/wk", "about 40 hours per week"),
        ("2x/month", "twice a month"),
        ("waits 9 min → 4 min", "waits from 9 minutes to 4 minutes"),
        ("6 cardiac pts", "6 cardiac patients"),
        ("NPS up 6 pts", "NPS up 6 points"),
        ("day/night cover on example.org", "day/night cover on example.org"),
    ],
)
def test_shorthand_is_written_out(text, expected_text):
    assert expand_shorthand(text) == expected_text


@pytest.mark.parametrize(
    "line",
    [
        "Design system for two brands",
        "Monthly reports for the board",
        "Teaching Assistant for Algebra",
        "Stack: Python, Django",
        "Nonprofit organization for young carers",
        "Growing freight startup specializing in rail",
        "Quill is a publisher focusing on maps",
        "Python, Django and Redis",
        "Used by 300 schools",
        "Founded in 1990, the firm makes valves",
        "Experienced in handling complaints",
        "Reviewed contracts for the",
        "Covered several areas, including:",
        "MANAGED THE FRONT DESK",
        "Entwicklung von Werkzeugen für die Buchhaltung",
        "Organise les réunions et la paie",
        "管理五人团队 并完成迁移",
    ],
)
def test_line_that_cannot_be_converted_reliably_is_skipped(line):
    assert convert_line(line, is_current=False) is None


@given(
    st.lists(
        st.sampled_from(["Led", "runs", "and", "team", "of", "42", "7%", "to", "build,", "&"]),
        min_size=1,
    )
)
def test_conversion_keeps_every_number(words):
    clause = convert_line(" ".join(words), is_current=False)

    assert clause is None or clause.text.count("42") == words.count("42")


@pytest.mark.parametrize(
    ("sentence", "expected_text"),
    [
        ("Pastry chef with nine years in hotels.", "I'm a pastry chef with nine years in hotels."),
        (
            "Python developer with strong background in maps",
            "I'm a Python developer with a strong background in maps.",
        ),
        (
            "Over 4 years of retail experience in Leeds",
            "I have over 4 years of retail experience in Leeds.",
        ),
        ("Having 8 years of experience in tax", "I have 8 years of experience in tax."),
        ("Nine years in payroll.", "I have nine years of experience in payroll."),
        ("Ana is a chef with a love of bread.", None),
        ("Seeking a position with a growing firm.", None),
    ],
)
def test_resume_summary_becomes_a_self_description(sentence, expected_text):
    assert convert_self_description(sentence) == expected_text


@pytest.mark.parametrize(
    "expected_phrase",
    [
        "an analyst",
        "a UX designer",
        "an HR partner",
        "an MSc",
        "a RAG tool",
        "an 18% rise",
        "a user guide",
    ],
)
def test_indefinite_article_follows_pronunciation(expected_phrase):
    assert add_indefinite_article(expected_phrase.partition(" ")[2]) == expected_phrase


@pytest.mark.parametrize(
    ("title", "expected_phrase"),
    [
        ("Editor, Travel Desk", "an Editor"),
        ("Remote Data Analyst (m/f/d)", "a Data Analyst"),
        ("SENIOR QA TESTER", "a Senior QA Tester"),
        ("Head of Design", "Head of Design"),
        ("Kitchen Staff", "Kitchen Staff"),
    ],
)
def test_title_reads_as_part_of_a_sentence(title, expected_phrase):
    assert format_title(title) == expected_phrase


@pytest.mark.parametrize(
    ("name", "expected_phrase"),
    [("Halden Freight, Inc.", "Halden Freight"), ("City of Larkfield", "the City of Larkfield")],
)
def test_organization_reads_as_part_of_a_sentence(name, expected_phrase):
    assert format_organization(name) == expected_phrase


def test_abbreviation_does_not_end_a_sentence():
    sentences = ["I earned a B.S. From St. Anne's.", "I wrote it in C.", "It ran well."]

    assert split_sentences(" ".join(sentences)) == sentences
