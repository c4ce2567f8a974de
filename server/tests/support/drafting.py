"""An applicant, a job and shortcuts for tests of the built-in writer."""

from dataclasses import replace
from datetime import date

from rolelane.ai.applicant import Applicant, EducationEntry, JobContext, WorkEntry
from rolelane.ai.drafting.drafter import draft_answer
from rolelane.ai.drafting.request import DraftRequest, DraftSources

TODAY = date(2026, 7, 15)
CURRENT_ROLE = WorkEntry(
    title="Senior Software Engineer",
    company="Tidewater Labs",
    start="2023-07",
    current=True,
    summary="Rebuilt the invoice service in Python, cutting errors by 40%\n"
    "Migrated 12 services to Kubernetes\n"
    "Mentored 3 junior engineers",
)
EARLIER_ROLE = WorkEntry(
    title="Software Engineer",
    company="Bramble Books",
    start="2020-07",
    end="2023-06",
    summary="Built a React storefront used by 90,000 readers\n"
    "Automated stock reports with Python, saving 6 hours a week",
)
DEGREE = EducationEntry("University of Larkfield", "BSc", "Computer Science", "2016", "2020")
ENGINEER = Applicant(
    first_name="Noor",
    last_name="Halvorsen",
    skills=("Python", "Kubernetes", "React", "Terraform", "Teamwork"),
    work_items=(CURRENT_ROLE, EARLIER_ROLE),
    education=(DEGREE,),
)
JOB = JobContext(
    title="Backend Engineer (Remote)",
    company="Halden Freight, Inc.",
    description="You will write Python and Rust services that run on Kubernetes.",
)
COMMON_QUESTIONS = [
    "Cover letter",
    "Why us?",
    "Why this role?",
    "Why are you a strong candidate?",
    "What would you bring to the team?",
    "What do you want from your next job?",
    "Give us a short bio",
    "Share a career highlight",
    "Describe a system you designed",
    "Describe a hard problem you solved",
    "What are your top three skills?",
    "What is your tech stack?",
    "Describe your current responsibilities",
    "Feel free to add anything else here",
]


def build_applicant(**overrides):
    return replace(ENGINEER, **overrides)


def build_applicant_with_lines(*lines, **role_overrides):
    role = replace(CURRENT_ROLE, summary="\n".join(lines), **role_overrides)
    return build_applicant(work_items=(role,), skills=())


def request_draft(question_text, applicant=ENGINEER, job=JOB, saved_answers=(), **properties):
    sources = DraftSources(applicant, TODAY, job, tuple(saved_answers))
    return draft_answer(DraftRequest(question_text, **properties), sources)


def build_job(*sentences):
    return replace(JOB, description="\n".join(sentences))
