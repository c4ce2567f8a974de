"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "employer_hosts",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("available_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_employer_hosts")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
        sa.UniqueConstraint("email", name=op.f("uq_sign_in_codes_email")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_expires_at"), "sign_in_codes", ["expires_at"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("email_verified", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "plan",
            sa.Enum("free", "premium", name="plan", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("premium_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ai_apps_used", sa.Integer(), nullable=False),
        sa.Column("applicant_version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_id", name=op.f("uq_users_auth_id")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "ai_search_pages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("job_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ai_search_pages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ai_search_pages")),
    )
    op.create_index(
        op.f("ix_ai_search_pages_user_id"), "ai_search_pages", ["user_id"], unique=False
    )
    op.create_table(
        "answers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("question_text", sa.LargeBinary(), nullable=False),
        sa.Column("answer", sa.LargeBinary(), nullable=False),
        sa.Column(
            "source",
            sa.Enum("user", "ai_draft", name="answersource", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("employer", sa.Text(), nullable=True),
        sa.Column(
            "scope",
            sa.Enum(
                "job",
                "employer",
                "country",
                "global",
                name="answerscope",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("scope_key", sa.Text(), nullable=False),
        sa.Column("scope_label", sa.Text(), nullable=True),
        sa.Column("question_key", sa.Text(), nullable=False),
        sa.Column("rules_version", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_answers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_answers")),
    )
    op.create_index(op.f("ix_answers_user_id"), "answers", ["user_id"], unique=False)
    op.create_table(
        "apply_prefs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("levels", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("locations", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("remote", sa.Text(), nullable=False),
        sa.Column("roles", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("excluded_companies", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("accept_privacy_notices", sa.Boolean(), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_apply_prefs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_apply_prefs")),
        sa.UniqueConstraint("user_id", name=op.f("uq_apply_prefs_user_id")),
    )
    op.create_index(op.f("ix_apply_prefs_user_id"), "apply_prefs", ["user_id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "batches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "running",
                "paused",
                "done",
                "failed",
                name="batchstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "pause_reason",
            sa.Enum(
                "user",
                "monthly_limit",
                "plan_lapsed",
                name="pausereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("stopped", sa.Boolean(), nullable=False),
        sa.Column("target", sa.Integer(), nullable=False),
        sa.Column("sent", sa.Integer(), nullable=False),
        sa.Column("counts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("waiting_job_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_batches_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_batches")),
    )
    op.create_index(op.f("ix_batches_user_id"), "batches", ["user_id"], unique=False)
    op.create_index(
        "uq_batches_unfinished",
        "batches",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.create_table(
        "education",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("school", sa.Text(), nullable=False),
        sa.Column("degree", sa.Text(), nullable=False),
        sa.Column("field", sa.Text(), nullable=False),
        sa.Column("start", sa.Text(), nullable=True),
        sa.Column("end", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_education_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_education")),
    )
    op.create_index(op.f("ix_education_user_id"), "education", ["user_id"], unique=False)
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("source_id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("company", sa.Text(), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("remote", sa.Boolean(), nullable=False),
        sa.Column(
            "level",
            sa.Enum(
                "intern",
                "junior",
                "mid",
                "senior",
                "lead",
                "executive",
                name="level",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("apply_url", sa.Text(), nullable=False),
        sa.Column("posting_key", sa.Text(), nullable=False),
        sa.Column("posted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("feed_name", sa.Text(), nullable=True),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("missing_from_feed", sa.Boolean(), nullable=False),
        sa.Column("company_key", sa.Text(), nullable=False),
        sa.Column("title_key", sa.Text(), nullable=False),
        sa.Column("roles", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("skills", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("countries", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("place_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("required_years", sa.Integer(), nullable=True),
        sa.Column("title_vector", postgresql.TSVECTOR(), nullable=False),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_jobs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
        sa.UniqueConstraint("user_id", "posting_key", name=op.f("uq_jobs_user_id_posting_key")),
        postgresql_with={"toast_tuple_target": 1200},
    )
    op.create_index(op.f("ix_jobs_posted_at_id"), "jobs", ["posted_at", "id"], unique=False)
    op.create_index(
        op.f("ix_jobs_posting_key"),
        "jobs",
        ["posting_key"],
        unique=True,
        postgresql_where=sa.text("user_id IS NULL"),
    )
    op.create_index(
        op.f("ix_jobs_search_vector"),
        "jobs",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "match_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("job_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("reasons", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_match_runs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_match_runs")),
    )
    op.create_index(op.f("ix_match_runs_user_id"), "match_runs", ["user_id"], unique=False)
    op.create_table(
        "profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("first_name", sa.Text(), nullable=False),
        sa.Column("last_name", sa.Text(), nullable=False),
        sa.Column("preferred_name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("street_address", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("postal_code", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("links", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("skills", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("work_auth", sa.LargeBinary(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_profiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_profiles")),
    )
    op.create_table(
        "stored_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("mime_type", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_stored_files_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stored_files")),
    )
    op.create_index(op.f("ix_stored_files_user_id"), "stored_files", ["user_id"], unique=False)
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("provider_customer_id", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "past_due",
                "canceled",
                name="subscriptionstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("period_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint("user_id", name=op.f("uq_subscriptions_user_id")),
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)
    op.create_table(
        "work_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("company", sa.Text(), nullable=False),
        sa.Column("start", sa.Text(), nullable=True),
        sa.Column("end", sa.Text(), nullable=True),
        sa.Column("current", sa.Boolean(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_work_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_work_items")),
    )
    op.create_index(op.f("ix_work_items_user_id"), "work_items", ["user_id"], unique=False)
    op.create_table(
        "applications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("posting_key", sa.Text(), nullable=False),
        sa.Column("request_id", sa.Text(), nullable=True),
        sa.Column("batch_id", sa.Uuid(), nullable=True),
        sa.Column("auto_submit", sa.Boolean(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "queued",
                "filling",
                "needs_input",
                "ready",
                "submitting",
                "submitted",
                "failed",
                name="applicationstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("group_rank", sa.Integer(), nullable=False),
        sa.Column(
            "error_code",
            sa.Enum(
                "missing_values",
                "missing_resume",
                "form_changed",
                "value_rejected",
                "login_wall",
                "captcha",
                "ambiguous_button",
                "emailed_code",
                "no_form",
                "form_rejected",
                "unsupported_field",
                "unconfirmed",
                "closed",
                "unreachable",
                "blocked_address",
                "timeout",
                "interrupted",
                "batch_stopped",
                name="errorcode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("timeline", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("field_records", sa.LargeBinary(), nullable=False),
        sa.Column("filled_fields", sa.Integer(), nullable=False),
        sa.Column("total_fields", sa.Integer(), nullable=False),
        sa.Column("draft_count", sa.Integer(), nullable=False),
        sa.Column("missing_count", sa.Integer(), nullable=False),
        sa.Column("has_unread_steps", sa.Boolean(), nullable=False),
        sa.Column("work_entry_count", sa.Integer(), nullable=False),
        sa.Column("education_entry_count", sa.Integer(), nullable=False),
        sa.Column("applicant_version", sa.Integer(), nullable=False),
        sa.Column("found_by_ai", sa.Boolean(), nullable=False),
        sa.Column("employer_host", sa.Text(), nullable=False),
        sa.Column("queue_priority", sa.Integer(), nullable=False),
        sa.Column("queue_round", sa.BigInteger(), nullable=True),
        sa.Column("claim_token", sa.Uuid(), nullable=True),
        sa.Column("claim_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("interruption_count", sa.Integer(), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("provisional", sa.Boolean(), nullable=False),
        sa.Column(
            "submit_mode",
            sa.Enum("user", "app", name="submitmode", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("submit_pressed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("confirmation_file_key", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["batch_id"], ["batches.id"], name=op.f("fk_applications_batch_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["confirmation_file_key"],
            ["stored_files.id"],
            name=op.f("fk_applications_confirmation_file_key"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["job_id"], ["jobs.id"], name=op.f("fk_applications_job_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_applications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_applications")),
        sa.UniqueConstraint(
            "user_id", "posting_key", name=op.f("uq_applications_user_id_posting_key")
        ),
    )
    op.create_index(op.f("ix_applications_batch_id"), "applications", ["batch_id"], unique=False)
    op.create_index(
        op.f("ix_applications_claim_expires_at"),
        "applications",
        ["claim_expires_at"],
        unique=False,
        postgresql_where=sa.text("claim_expires_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_applications_confirmation_file_key"),
        "applications",
        ["confirmation_file_key"],
        unique=False,
    )
    op.create_index(op.f("ix_applications_job_id"), "applications", ["job_id"], unique=False)
    op.create_index(
        op.f("ix_applications_lease_expires_at"),
        "applications",
        ["lease_expires_at"],
        unique=False,
        postgresql_where=sa.text("lease_expires_at IS NOT NULL"),
    )
    op.create_index(
        "ix_applications_list",
        "applications",
        ["user_id", "group_rank", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("removed_at IS NULL"),
    )
    op.create_index(
        "ix_applications_queue",
        "applications",
        ["queue_priority", "queue_round", "created_at"],
        unique=False,
        postgresql_where=sa.text("queue_round IS NOT NULL"),
    )
    op.create_index(
        "ix_applications_unsent",
        "applications",
        ["user_id", "applicant_version"],
        unique=False,
        postgresql_where=sa.text("state IN ('ready', 'needs_input') AND removed_at IS NULL"),
    )
    op.create_index(op.f("ix_applications_user_id"), "applications", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_applications_user_id_queue_priority_queue_round"),
        "applications",
        ["user_id", "queue_priority", "queue_round"],
        unique=False,
        postgresql_where=sa.text("queue_round IS NOT NULL"),
    )
    op.create_table(
        "resumes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("file_key", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("mime_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("text", sa.LargeBinary(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("parsed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["file_key"], ["stored_files.id"], name=op.f("fk_resumes_file_key"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_resumes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_resumes")),
        sa.UniqueConstraint("user_id", name=op.f("uq_resumes_user_id")),
    )
    op.create_index(op.f("ix_resumes_user_id"), "resumes", ["user_id"], unique=False)
    op.create_table(
        "unticked_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["job_id"], ["jobs.id"], name=op.f("fk_unticked_jobs_job_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_unticked_jobs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_unticked_jobs")),
        sa.UniqueConstraint("job_id", "user_id", name=op.f("uq_unticked_jobs_job_id_user_id")),
    )
    op.create_index(op.f("ix_unticked_jobs_user_id"), "unticked_jobs", ["user_id"], unique=False)
    op.create_table(
        "fill_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("has_pending_press", sa.Boolean(), nullable=False),
        sa.Column("page_values", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["applications.id"],
            name=op.f("fk_fill_sessions_application_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_fill_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fill_sessions")),
    )
    op.create_index(
        op.f("ix_fill_sessions_application_id"), "fill_sessions", ["application_id"], unique=False
    )
    op.create_index(
        op.f("ix_fill_sessions_expires_at"), "fill_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_fill_sessions_user_id"), "fill_sessions", ["user_id"], unique=False)
    op.create_table(
        "open_questions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("field_id", sa.Text(), nullable=False),
        sa.Column("question_key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["applications.id"],
            name=op.f("fk_open_questions_application_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_open_questions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_open_questions")),
    )
    op.create_index(
        op.f("ix_open_questions_application_id"), "open_questions", ["application_id"], unique=False
    )
    op.create_index(op.f("ix_open_questions_user_id"), "open_questions", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_open_questions_user_id_question_key_application_id"),
        "open_questions",
        ["user_id", "question_key", "application_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_open_questions_user_id_question_key_application_id"), table_name="open_questions"
    )
    op.drop_index(op.f("ix_open_questions_user_id"), table_name="open_questions")
    op.drop_index(op.f("ix_open_questions_application_id"), table_name="open_questions")
    op.drop_table("open_questions")
    op.drop_index(op.f("ix_fill_sessions_user_id"), table_name="fill_sessions")
    op.drop_index(op.f("ix_fill_sessions_expires_at"), table_name="fill_sessions")
    op.drop_index(op.f("ix_fill_sessions_application_id"), table_name="fill_sessions")
    op.drop_table("fill_sessions")
    op.drop_index(op.f("ix_unticked_jobs_user_id"), table_name="unticked_jobs")
    op.drop_table("unticked_jobs")
    op.drop_index(op.f("ix_resumes_user_id"), table_name="resumes")
    op.drop_table("resumes")
    op.drop_index(
        op.f("ix_applications_user_id_queue_priority_queue_round"),
        table_name="applications",
        postgresql_where=sa.text("queue_round IS NOT NULL"),
    )
    op.drop_index(op.f("ix_applications_user_id"), table_name="applications")
    op.drop_index(
        "ix_applications_unsent",
        table_name="applications",
        postgresql_where=sa.text("state IN ('ready', 'needs_input') AND removed_at IS NULL"),
    )
    op.drop_index(
        "ix_applications_queue",
        table_name="applications",
        postgresql_where=sa.text("queue_round IS NOT NULL"),
    )
    op.drop_index(
        "ix_applications_list",
        table_name="applications",
        postgresql_where=sa.text("removed_at IS NULL"),
    )
    op.drop_index(
        op.f("ix_applications_lease_expires_at"),
        table_name="applications",
        postgresql_where=sa.text("lease_expires_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_applications_job_id"), table_name="applications")
    op.drop_index(op.f("ix_applications_confirmation_file_key"), table_name="applications")
    op.drop_index(
        op.f("ix_applications_claim_expires_at"),
        table_name="applications",
        postgresql_where=sa.text("claim_expires_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_applications_batch_id"), table_name="applications")
    op.drop_table("applications")
    op.drop_index(op.f("ix_work_items_user_id"), table_name="work_items")
    op.drop_table("work_items")
    op.drop_index(op.f("ix_subscriptions_user_id"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_stored_files_user_id"), table_name="stored_files")
    op.drop_table("stored_files")
    op.drop_table("profiles")
    op.drop_index(op.f("ix_match_runs_user_id"), table_name="match_runs")
    op.drop_table("match_runs")
    op.drop_index(op.f("ix_jobs_search_vector"), table_name="jobs", postgresql_using="gin")
    op.drop_index(
        op.f("ix_jobs_posting_key"), table_name="jobs", postgresql_where=sa.text("user_id IS NULL")
    )
    op.drop_index(op.f("ix_jobs_posted_at_id"), table_name="jobs")
    op.drop_table("jobs")
    op.drop_index(op.f("ix_education_user_id"), table_name="education")
    op.drop_table("education")
    op.drop_index(
        "uq_batches_unfinished",
        table_name="batches",
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.drop_index(op.f("ix_batches_user_id"), table_name="batches")
    op.drop_table("batches")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_apply_prefs_user_id"), table_name="apply_prefs")
    op.drop_table("apply_prefs")
    op.drop_index(op.f("ix_answers_user_id"), table_name="answers")
    op.drop_table("answers")
    op.drop_index(op.f("ix_ai_search_pages_user_id"), table_name="ai_search_pages")
    op.drop_table("ai_search_pages")
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_codes_expires_at"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_table("employer_hosts")
