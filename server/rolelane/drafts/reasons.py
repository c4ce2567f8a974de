"""What the user reads when a question gets no draft."""

from rolelane.ai.drafting.request import NoDraftReason

REASON_MESSAGES = {
    NoDraftReason.PERSONAL_FACT: "Only you know this one, so we won't guess.",
    NoDraftReason.LEGAL: "This is a legal question, so the answer has to come from you.",
    NoDraftReason.DEMOGRAPHIC: "This is personal. Only you decide whether and how to answer.",
    NoDraftReason.CONSENT: "Only you can agree to this.",
    NoDraftReason.HUMAN_TEST: "This question checks for a real person, so it's yours to answer.",
    NoDraftReason.AI_FORBIDDEN: "This employer asks for your own words, without AI.",
    NoDraftReason.PERSONAL_STORY: (
        "This asks for a story that your resume doesn't tell, and we won't make one up."
    ),
    NoDraftReason.OPINION: "This asks what you think or feel, and your resume can't tell us that.",
    NoDraftReason.UNSUPPORTED_LANGUAGE: (
        "We draft in English only, so this one is best in your own words."
    ),
    NoDraftReason.UNRECOGNIZED: "We aren't sure what this question asks, so we left it for you.",
    NoDraftReason.JOB_REQUIRED: "This answer depends on the job. Open a job to get a draft.",
    NoDraftReason.NO_EVIDENCE: (
        "Your profile and resume don't cover this. Answer it yourself, or add it to your profile."
    ),
    NoDraftReason.NO_MATCHING_OPTION: "Your resume doesn't settle which choice fits. Pick one.",
    NoDraftReason.LENGTH_LIMIT: "We couldn't write a good answer at the length this form asks for.",
    NoDraftReason.NO_SHORTER_DRAFT: "This is as short as we can make it.",
    NoDraftReason.NO_LONGER_DRAFT: "There's nothing more from your resume that fits here.",
    NoDraftReason.NO_OTHER_EXAMPLE: "Your resume has no other example for this question.",
}
