"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("run_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("exhausted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
    )
    op.create_index(
        op.f("ix_jobs_kind_run_at"),
        "jobs",
        ["kind", "run_at"],
        unique=False,
        postgresql_where=sa.text("exhausted_at IS NULL"),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("resets_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
    )
    op.create_index(op.f("ix_rate_limit_counters_resets_at"), "rate_limit_counters", ["resets_at"], unique=False)
    op.create_table(
        "rooms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rooms")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("contact", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("contact", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(op.f("ix_sign_in_codes_expires_at"), "sign_in_codes", ["expires_at"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("public_id", sa.Text(), nullable=False),
        sa.Column("nickname", sa.Text(), nullable=False),
        sa.Column("avatar_media_key", sa.Uuid(), nullable=True),
        sa.Column("avatar_color_index", sa.Integer(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("role", sa.Enum("user", "moderator", name="role", native_enum=False, length=32), nullable=False),
        sa.Column("language", sa.Enum("en", "zh", name="language", native_enum=False, length=32), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("terms_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
        sa.UniqueConstraint("public_id", name=op.f("uq_users_public_id")),
    )
    op.create_index(op.f("ix_users_avatar_media_key"), "users", ["avatar_media_key"], unique=False)
    op.create_index(
        "ix_users_moderators", "users", ["role"], unique=False, postgresql_where=sa.text("role = 'moderator'")
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_users")),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("building", "ready", "failed", name="exportstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("progress_percent", sa.Integer(), nullable=False),
        sa.Column("byte_size", sa.BigInteger(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_exports_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_exports")),
        sa.UniqueConstraint("user_id", name=op.f("uq_exports_user_id")),
    )
    op.create_index(op.f("ix_exports_expires_at"), "exports", ["expires_at"], unique=False)
    op.create_table(
        "follows",
        sa.Column("follower_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("follower_id <> author_id", name=op.f("ck_follows_distinct_users")),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_follows_author_id")),
        sa.ForeignKeyConstraint(["follower_id"], ["users.id"], name=op.f("fk_follows_follower_id")),
        sa.PrimaryKeyConstraint("follower_id", "author_id", name=op.f("pk_follows")),
    )
    op.create_index(op.f("ix_follows_author_id"), "follows", ["author_id"], unique=False)
    op.create_table(
        "friend_requests",
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("sender_id <> recipient_id", name=op.f("ck_friend_requests_distinct_users")),
        sa.ForeignKeyConstraint(["recipient_id"], ["users.id"], name=op.f("fk_friend_requests_recipient_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_friend_requests_sender_id")),
        sa.PrimaryKeyConstraint("sender_id", "recipient_id", name=op.f("pk_friend_requests")),
    )
    op.create_index(
        op.f("ix_friend_requests_recipient_id_created_at"),
        "friend_requests",
        ["recipient_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "friendships",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("friend_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("user_id <> friend_id", name=op.f("ck_friendships_distinct_users")),
        sa.ForeignKeyConstraint(["friend_id"], ["users.id"], name=op.f("fk_friendships_friend_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_friendships_user_id")),
        sa.PrimaryKeyConstraint("user_id", "friend_id", name=op.f("pk_friendships")),
    )
    op.create_table(
        "intimate_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("holder_user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "child",
                "futureChild",
                "partner",
                "parent",
                "friend",
                name="intimateaccountkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("is_child_offer_dismissed", sa.Boolean(), nullable=False),
        sa.Column("intimacy", sa.Integer(), nullable=False),
        sa.Column("entry_count", sa.Integer(), nullable=False),
        sa.Column("activation_code", sa.Text(), nullable=True),
        sa.Column("activation_code_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("activated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_deleted_by_owner", sa.Boolean(), nullable=False),
        sa.Column("is_deleted_by_holder", sa.Boolean(), nullable=False),
        sa.CheckConstraint("due_date IS NULL OR kind = 'futureChild'", name=op.f("ck_intimate_accounts_due_date")),
        sa.CheckConstraint(
            "intimacy = 0 OR (intimacy > 0 AND kind = 'partner')", name=op.f("ck_intimate_accounts_intimacy")
        ),
        sa.CheckConstraint(
            "(activation_code IS NULL) = (activation_code_expires_at IS NULL)",
            name=op.f("ck_intimate_accounts_code_expiry"),
        ),
        sa.CheckConstraint(
            "(holder_user_id IS NULL) = (activated_at IS NULL)", name=op.f("ck_intimate_accounts_activation_time")
        ),
        sa.CheckConstraint(
            "closed_at IS NULL OR activated_at IS NOT NULL", name=op.f("ck_intimate_accounts_closed_after_activation")
        ),
        sa.CheckConstraint("owner_id <> holder_user_id", name=op.f("ck_intimate_accounts_distinct_parties")),
        sa.ForeignKeyConstraint(["holder_user_id"], ["users.id"], name=op.f("fk_intimate_accounts_holder_user_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_intimate_accounts_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_intimate_accounts")),
        sa.UniqueConstraint("activation_code", name=op.f("uq_intimate_accounts_activation_code")),
    )
    op.create_index(op.f("ix_intimate_accounts_holder_user_id"), "intimate_accounts", ["holder_user_id"], unique=False)
    op.create_index(
        op.f("ix_intimate_accounts_owner_id_holder_user_id"),
        "intimate_accounts",
        ["owner_id", "holder_user_id"],
        unique=False,
    )
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "payment",
                "cardRefund",
                "walletRefund",
                "envelopeClaim",
                "envelopeExpiry",
                "withdrawal",
                "payout",
                "payoutReversal",
                "forfeiture",
                name="entrykind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "debit_kind",
            sa.Enum(
                "gateway",
                "order",
                "wallet",
                "withdrawal",
                "forfeited",
                name="accountkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("debit_id", sa.Uuid(), nullable=False),
        sa.Column(
            "credit_kind",
            sa.Enum(
                "gateway",
                "order",
                "wallet",
                "withdrawal",
                "forfeited",
                name="accountkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("credit_id", sa.Uuid(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("wallet_user_id", sa.Uuid(), nullable=True),
        sa.Column("counterparty_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount_cents > 0", name=op.f("ck_ledger_entries_amount")),
        sa.ForeignKeyConstraint(["counterparty_id"], ["users.id"], name=op.f("fk_ledger_entries_counterparty_id")),
        sa.ForeignKeyConstraint(["wallet_user_id"], ["users.id"], name=op.f("fk_ledger_entries_wallet_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
        sa.UniqueConstraint("kind", "debit_id", "credit_id", name=op.f("uq_ledger_entries_kind_debit_id_credit_id")),
    )
    op.create_index(
        op.f("ix_ledger_entries_wallet_user_id_id"),
        "ledger_entries",
        ["wallet_user_id", "id"],
        unique=False,
        postgresql_where=sa.text("wallet_user_id IS NOT NULL"),
    )
    op.create_table(
        "letters",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column(
            "recipient_kind",
            sa.Enum(
                "friend",
                "self",
                "intimateAccount",
                "address",
                "link",
                "open",
                name="recipientkind",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("recipient_user_id", sa.Uuid(), nullable=True),
        sa.Column("intimate_account_id", sa.Uuid(), nullable=True),
        sa.Column("recipient_name", sa.Text(), nullable=False),
        sa.Column(
            "trigger",
            sa.Enum("none", "tapSeal", "animation", "music", name="openingtrigger", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "paper",
            sa.Enum("cream", "ruled", "airmail", "blossom", "kraft", name="paper", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "stamp",
            sa.Enum(
                "sunset",
                "moon",
                "lighthouse",
                "plum",
                "waxwing",
                "kite",
                "lantern",
                "whale",
                "teapot",
                "train",
                name="stamp",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "draft", "scheduled", "delivered", "opened", "failed", name="letterstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("content_revision", sa.Integer(), server_default="0", nullable=False),
        sa.Column("sent_revision", sa.Integer(), nullable=True),
        sa.Column("is_undeliverable", sa.Boolean(), nullable=False),
        sa.Column("is_removed", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("excerpt", sa.Text(), nullable=False),
        sa.Column("element_kinds", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("send_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(state IN ('delivered', 'opened')) = (delivered_at IS NOT NULL)", name=op.f("ck_letters_delivery_time")
        ),
        sa.CheckConstraint("state <> 'scheduled' OR send_at IS NOT NULL", name=op.f("ck_letters_schedule_time")),
        sa.CheckConstraint(
            "state IN ('draft', 'failed') OR recipient_kind IS NOT NULL", name=op.f("ck_letters_recipient")
        ),
        sa.ForeignKeyConstraint(["recipient_user_id"], ["users.id"], name=op.f("fk_letters_recipient_user_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_letters_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_letters")),
    )
    op.create_index(
        "ix_letters_drafts",
        "letters",
        ["sender_id", "id"],
        unique=False,
        postgresql_where=sa.text("state IN ('draft', 'failed')"),
    )
    op.create_index(
        "ix_letters_due", "letters", ["send_at"], unique=False, postgresql_where=sa.text("state = 'scheduled'")
    )
    op.create_index(op.f("ix_letters_recipient_user_id"), "letters", ["recipient_user_id"], unique=False)
    op.create_index(
        "ix_letters_scheduled",
        "letters",
        ["sender_id", "send_at", "id"],
        unique=False,
        postgresql_where=sa.text("state = 'scheduled'"),
    )
    op.create_index(op.f("ix_letters_sender_id"), "letters", ["sender_id"], unique=False)
    op.create_table(
        "media",
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind", sa.Enum("image", "audio", "video", name="mediakind", native_enum=False, length=32), nullable=False
        ),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("byte_size", sa.Integer(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("duration_seconds", sa.Double(), nullable=True),
        sa.Column("waveform", postgresql.ARRAY(sa.SmallInteger()), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("was_referenced", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_media_owner_id")),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_checked_at"), "media", ["checked_at"], unique=False)
    op.create_index(op.f("ix_media_owner_id"), "media", ["owner_id"], unique=False)
    op.create_table(
        "moderation_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("moderator_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "remove",
                "restore",
                "suspend",
                "liftSuspension",
                "curate",
                "uncurate",
                "addHistoricalLetter",
                "withdrawHistoricalLetter",
                name="actionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "target_type",
            sa.Enum(
                "post",
                "comment",
                "worry",
                "answer",
                "letter",
                "roomMessage",
                "user",
                name="reporttargettype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["moderator_id"], ["users.id"], name=op.f("fk_moderation_actions_moderator_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_actions")),
    )
    op.create_index(op.f("ix_moderation_actions_created_at"), "moderation_actions", ["created_at"], unique=False)
    op.create_table(
        "moderation_cases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "post",
                "comment",
                "worry",
                "answer",
                "letter",
                "roomMessage",
                "user",
                name="reporttargettype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("is_author_anonymous", sa.Boolean(), nullable=False),
        sa.Column("reported_text", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("open", "actioned", "dismissed", name="reportstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("reporter_count", sa.Integer(), nullable=False),
        sa.Column(
            "suspension_reason",
            sa.Enum(
                "spam",
                "harassment",
                "sexualOrViolent",
                "privacy",
                "selfHarm",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_moderation_cases_author_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_cases")),
        sa.UniqueConstraint("target_type", "target_id", name=op.f("uq_moderation_cases_target_type_target_id")),
    )
    op.create_index(
        "ix_cases_decided",
        "moderation_cases",
        ["updated_at", "id"],
        unique=False,
        postgresql_where=sa.text("state <> 'open'"),
    )
    op.create_index(
        "ix_cases_open",
        "moderation_cases",
        ["reporter_count", "updated_at", "id"],
        unique=False,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        "ix_cases_suspended",
        "moderation_cases",
        ["updated_at", "id"],
        unique=False,
        postgresql_where=sa.text("suspension_reason IS NOT NULL"),
    )
    op.create_index(op.f("ix_moderation_cases_author_id"), "moderation_cases", ["author_id"], unique=False)
    op.create_table(
        "muted_push_categories",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "letters", "people", "money", "community", "rooms", name="pushcategory", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_muted_push_categories_user_id")),
        sa.PrimaryKeyConstraint("user_id", "category", name=op.f("pk_muted_push_categories")),
    )
    op.create_table(
        "room_members",
        sa.Column("room_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("joined_sequence", sa.Integer(), nullable=False),
        sa.Column("read_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["room_id"], ["rooms.id"], name=op.f("fk_room_members_room_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_room_members_user_id")),
        sa.PrimaryKeyConstraint("room_id", "user_id", name=op.f("pk_room_members")),
    )
    op.create_index(op.f("ix_room_members_user_id"), "room_members", ["user_id"], unique=False)
    op.create_table(
        "room_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("room_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "visibility",
            sa.Enum("visible", "underReview", "removed", name="visibility", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_room_messages_author_id")),
        sa.ForeignKeyConstraint(["room_id"], ["rooms.id"], name=op.f("fk_room_messages_room_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_room_messages")),
        sa.UniqueConstraint("room_id", "sequence", name=op.f("uq_room_messages_room_id_sequence")),
    )
    op.create_index(op.f("ix_room_messages_author_id"), "room_messages", ["author_id"], unique=False)
    op.create_table(
        "step_days",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("step_count", sa.Integer(), nullable=False),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("step_count BETWEEN 0 AND 200000", name=op.f("ck_step_days_step_count_range")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_step_days_user_id")),
        sa.PrimaryKeyConstraint("user_id", "local_date", name=op.f("pk_step_days")),
    )
    op.create_table(
        "step_sharing_opt_outs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_step_sharing_opt_outs_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_step_sharing_opt_outs")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "wallets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("balance_cents", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("balance_cents >= 0", name=op.f("ck_wallets_balance")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_wallets_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_wallets")),
    )
    op.create_table(
        "withdrawals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("pending", "paid", "failed", name="withdrawalstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("account_name", sa.Text(), nullable=False),
        sa.Column("account_number", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("settled_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("amount_cents > 0", name=op.f("ck_withdrawals_amount")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_withdrawals_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_withdrawals")),
    )
    op.create_index(op.f("ix_withdrawals_user_id_created_at"), "withdrawals", ["user_id", "created_at"], unique=False)
    op.create_table(
        "worries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("is_resolved", sa.Boolean(), nullable=False),
        sa.Column("answer_count", sa.Integer(), nullable=False),
        sa.Column("priority", sa.Integer(), sa.Computed("-answer_count", persisted=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "visibility",
            sa.Enum("visible", "underReview", "removed", name="visibility", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_worries_author_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_worries")),
    )
    op.create_index(op.f("ix_worries_author_id"), "worries", ["author_id"], unique=False)
    op.create_index(op.f("ix_worries_created_at_id"), "worries", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_worries_priority_created_at_id"),
        "worries",
        ["priority", "created_at", "id"],
        unique=False,
        postgresql_where="NOT is_resolved",
    )
    op.create_table(
        "answers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("worry_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("is_by_worry_author", sa.Boolean(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("is_thanked", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "visibility",
            sa.Enum("visible", "underReview", "removed", name="visibility", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_answers_author_id")),
        sa.ForeignKeyConstraint(["worry_id"], ["worries.id"], name=op.f("fk_answers_worry_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_answers")),
    )
    op.create_index(op.f("ix_answers_author_id"), "answers", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_answers_worry_id_created_at_id"), "answers", ["worry_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "gallery_posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("openLetter", "sharedLetter", "historical", name="postkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("letter_id", sa.Uuid(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("excerpt", sa.Text(), nullable=False),
        sa.Column(
            "stamp",
            sa.Enum(
                "sunset",
                "moon",
                "lighthouse",
                "plum",
                "waxwing",
                "kite",
                "lantern",
                "whale",
                "teapot",
                "train",
                name="stamp",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("like_count", sa.Integer(), nullable=False),
        sa.Column("comment_count", sa.Integer(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("curated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_taken_down", sa.Boolean(), nullable=False),
        sa.Column(
            "visibility",
            sa.Enum("visible", "underReview", "removed", name="visibility", native_enum=False, length=32),
            nullable=False,
        ),
        sa.CheckConstraint("(kind = 'historical') = (letter_id IS NULL)", name=op.f("ck_gallery_posts_letter")),
        sa.CheckConstraint("like_count >= 0 AND comment_count >= 0", name=op.f("ck_gallery_posts_counts")),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_gallery_posts_author_id")),
        sa.ForeignKeyConstraint(
            ["letter_id"], ["letters.id"], name=op.f("fk_gallery_posts_letter_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gallery_posts")),
        sa.UniqueConstraint("letter_id", name=op.f("uq_gallery_posts_letter_id")),
    )
    op.create_index("ix_gallery_posts_author", "gallery_posts", ["author_id", "published_at", "id"], unique=False)
    op.create_index(
        "ix_gallery_posts_curated",
        "gallery_posts",
        ["curated_at", "id"],
        unique=False,
        postgresql_where=sa.text("curated_at IS NOT NULL"),
    )
    op.create_index("ix_gallery_posts_latest", "gallery_posts", ["published_at", "id"], unique=False)
    op.create_table(
        "gifts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sku", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("name_zh", sa.Text(), nullable=False),
        sa.Column("description_en", sa.Text(), nullable=False),
        sa.Column("description_zh", sa.Text(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("image_media_key", sa.Uuid(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("price_cents > 0", name=op.f("ck_gifts_price")),
        sa.ForeignKeyConstraint(["image_media_key"], ["media.key"], name=op.f("fk_gifts_image_media_key")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gifts")),
        sa.UniqueConstraint("sku", name=op.f("uq_gifts_sku")),
    )
    op.create_index(
        "ix_gifts_catalogue", "gifts", ["price_cents", "id"], unique=False, postgresql_where=sa.text("is_active")
    )
    op.create_index(op.f("ix_gifts_image_media_key"), "gifts", ["image_media_key"], unique=False)
    op.create_table(
        "heart_counters",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("heart_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["intimate_accounts.id"], name=op.f("fk_heart_counters_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_heart_counters_user_id")),
        sa.PrimaryKeyConstraint("account_id", "user_id", name=op.f("pk_heart_counters")),
    )
    op.create_table(
        "hidden_worries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("worry_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_hidden_worries_user_id")),
        sa.ForeignKeyConstraint(
            ["worry_id"], ["worries.id"], name=op.f("fk_hidden_worries_worry_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "worry_id", name=op.f("pk_hidden_worries")),
    )
    op.create_index(op.f("ix_hidden_worries_worry_id"), "hidden_worries", ["worry_id"], unique=False)
    op.create_table(
        "important_days",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("is_lunar", sa.Boolean(), nullable=False),
        sa.Column("repeat", sa.Enum("none", "yearly", name="dayrepeat", native_enum=False, length=32), nullable=False),
        sa.Column("lead_days", sa.Integer(), nullable=False),
        sa.Column("friend_id", sa.Uuid(), nullable=True),
        sa.Column("intimate_account_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "friend_id IS NULL OR intimate_account_id IS NULL", name=op.f("ck_important_days_one_recipient")
        ),
        sa.CheckConstraint("lead_days IN (0, 1, 3, 7)", name=op.f("ck_important_days_lead_days")),
        sa.ForeignKeyConstraint(["friend_id"], ["users.id"], name=op.f("fk_important_days_friend_id")),
        sa.ForeignKeyConstraint(
            ["intimate_account_id"],
            ["intimate_accounts.id"],
            name=op.f("fk_important_days_intimate_account_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_important_days_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_important_days")),
    )
    op.create_index(
        op.f("ix_important_days_intimate_account_id"), "important_days", ["intimate_account_id"], unique=False
    )
    op.create_index(op.f("ix_important_days_user_id_id"), "important_days", ["user_id", "id"], unique=False)
    op.create_table(
        "intimate_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("letter", "note", "photo", name="intimateentrykind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("letter_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("media_key", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(kind = 'letter') = (letter_id IS NOT NULL)", name=op.f("ck_intimate_entries_letter")),
        sa.CheckConstraint("(kind = 'photo') = (media_key IS NOT NULL)", name=op.f("ck_intimate_entries_photo")),
        sa.ForeignKeyConstraint(
            ["account_id"], ["intimate_accounts.id"], name=op.f("fk_intimate_entries_account_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_intimate_entries_author_id")),
        sa.ForeignKeyConstraint(["letter_id"], ["letters.id"], name=op.f("fk_intimate_entries_letter_id")),
        sa.ForeignKeyConstraint(["media_key"], ["media.key"], name=op.f("fk_intimate_entries_media_key")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_intimate_entries")),
        sa.UniqueConstraint("letter_id", name=op.f("uq_intimate_entries_letter_id")),
    )
    op.create_index(
        op.f("ix_intimate_entries_account_id_created_at_id"),
        "intimate_entries",
        ["account_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_intimate_entries_media_key"), "intimate_entries", ["media_key"], unique=False)
    op.create_table(
        "letter_elements",
        sa.Column("letter_id", sa.Uuid(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "text",
                "photo",
                "audio",
                "video",
                "handwriting",
                "sticker",
                name="elementkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("media_key", sa.Uuid(), nullable=True),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["letter_id"], ["letters.id"], name=op.f("fk_letter_elements_letter_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["media_key"], ["media.key"], name=op.f("fk_letter_elements_media_key")),
        sa.PrimaryKeyConstraint("letter_id", "sort_index", name=op.f("pk_letter_elements")),
    )
    op.create_index(op.f("ix_letter_elements_media_key"), "letter_elements", ["media_key"], unique=False)
    op.create_table(
        "letter_links",
        sa.Column("letter_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=True),
        sa.Column("is_taken_down", sa.Boolean(), nullable=False),
        sa.CheckConstraint("token IS NULL OR NOT is_taken_down", name=op.f("ck_letter_links_taken_down")),
        sa.ForeignKeyConstraint(
            ["letter_id"], ["letters.id"], name=op.f("fk_letter_links_letter_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("letter_id", name=op.f("pk_letter_links")),
        sa.UniqueConstraint("token", name=op.f("uq_letter_links_token")),
    )
    op.create_table(
        "letter_search_texts",
        sa.Column("letter_id", sa.Uuid(), nullable=False),
        sa.Column("normalized_text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["letter_id"], ["letters.id"], name=op.f("fk_letter_search_texts_letter_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("letter_id", name=op.f("pk_letter_search_texts")),
    )
    op.create_table(
        "mailbox_entries",
        sa.Column("letter_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_sent", sa.Boolean(), nullable=False),
        sa.Column("is_received", sa.Boolean(), nullable=False),
        sa.Column("is_unread", sa.Boolean(), nullable=False),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["letter_id"], ["letters.id"], name=op.f("fk_mailbox_entries_letter_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_mailbox_entries_user_id")),
        sa.PrimaryKeyConstraint("letter_id", "user_id", name=op.f("pk_mailbox_entries")),
    )
    op.create_index("ix_mailbox_all", "mailbox_entries", ["user_id", "delivered_at", "letter_id"], unique=False)
    op.create_index(
        "ix_mailbox_received",
        "mailbox_entries",
        ["user_id", "delivered_at", "letter_id"],
        unique=False,
        postgresql_where=sa.text("is_received"),
    )
    op.create_index(
        "ix_mailbox_sent",
        "mailbox_entries",
        ["user_id", "delivered_at", "letter_id"],
        unique=False,
        postgresql_where=sa.text("is_sent"),
    )
    op.create_index(
        "ix_mailbox_unread", "mailbox_entries", ["user_id"], unique=False, postgresql_where=sa.text("is_unread")
    )
    op.create_table(
        "push_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("user_session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_session_id"], ["user_sessions.id"], name=op.f("fk_push_tokens_user_session_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_push_tokens")),
    )
    op.create_index(op.f("ix_push_tokens_user_session_id"), "push_tokens", ["user_session_id"], unique=False)
    op.create_table(
        "reports",
        sa.Column("case_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "harassment",
                "sexualOrViolent",
                "privacy",
                "selfHarm",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("details", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("open", "actioned", "dismissed", name="reportstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["case_id"], ["moderation_cases.id"], name=op.f("fk_reports_case_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.PrimaryKeyConstraint("case_id", "reporter_id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "visibility",
            sa.Enum("visible", "underReview", "removed", name="visibility", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_comments_author_id")),
        sa.ForeignKeyConstraint(
            ["post_id"], ["gallery_posts.id"], name=op.f("fk_comments_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
    )
    op.create_index(op.f("ix_comments_author_id"), "comments", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_comments_post_id_created_at_id"), "comments", ["post_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "historical_letters",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("author_name", sa.Text(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["post_id"], ["gallery_posts.id"], name=op.f("fk_historical_letters_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("post_id", name=op.f("pk_historical_letters")),
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("gift", "physical", "envelope", name="orderkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "paid",
                "shipped",
                "delivered",
                "failed",
                "refunded",
                name="orderstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("letter_id", sa.Uuid(), nullable=True),
        sa.Column("gift_id", sa.Uuid(), nullable=True),
        sa.Column("address", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("carrier", sa.Text(), nullable=True),
        sa.Column("tracking_number", sa.Text(), nullable=True),
        sa.Column(
            "failure_reason",
            sa.Enum("declined", "timedOut", "cancelled", name="failurereason", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "refund_reason",
            sa.Enum("removed", "latePayment", "fulfillmentFailed", name="refundreason", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "refund_destination",
            sa.Enum("card", "wallet", name="refunddestination", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("fulfillment_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("shipped_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("refunded_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("(kind = 'gift') = (gift_id IS NOT NULL)", name=op.f("ck_orders_gift")),
        sa.CheckConstraint("(state = 'refunded') = (refunded_at IS NOT NULL)", name=op.f("ck_orders_refund_time")),
        sa.CheckConstraint("(state IN ('pending', 'failed')) = (paid_at IS NULL)", name=op.f("ck_orders_payment_time")),
        sa.CheckConstraint("amount_cents > 0", name=op.f("ck_orders_amount")),
        sa.ForeignKeyConstraint(["gift_id"], ["gifts.id"], name=op.f("fk_orders_gift_id")),
        sa.ForeignKeyConstraint(["letter_id"], ["letters.id"], name=op.f("fk_orders_letter_id"), ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_orders_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint("letter_id", "kind", name=op.f("uq_orders_letter_id_kind")),
    )
    op.create_index(
        "ix_orders_pending", "orders", ["created_at"], unique=False, postgresql_where=sa.text("state = 'pending'")
    )
    op.create_index(op.f("ix_orders_user_id_created_at_id"), "orders", ["user_id", "created_at", "id"], unique=False)
    op.create_table(
        "post_likes",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["post_id"], ["gallery_posts.id"], name=op.f("fk_post_likes_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_post_likes_user_id")),
        sa.PrimaryKeyConstraint("post_id", "user_id", name=op.f("pk_post_likes")),
    )
    op.create_index(op.f("ix_post_likes_user_id"), "post_likes", ["user_id"], unique=False)
    op.create_table(
        "red_envelopes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "unpaid",
                "paid",
                "active",
                "exhausted",
                "expired",
                "refunded",
                name="redenvelopestate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_reward", sa.Boolean(), nullable=False),
        sa.Column("greeting", sa.Text(), nullable=False),
        sa.Column("total_cents", sa.Integer(), nullable=False),
        sa.Column("share_count", sa.Integer(), nullable=False),
        sa.Column("remaining_cents", sa.Integer(), nullable=False),
        sa.Column("remaining_count", sa.Integer(), nullable=False),
        sa.Column("refunded_cents", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("state <> 'active' OR expires_at IS NOT NULL", name=op.f("ck_red_envelopes_expiry_time")),
        sa.CheckConstraint(
            "remaining_cents >= 0 AND remaining_cents + refunded_cents <= total_cents",
            name=op.f("ck_red_envelopes_balance"),
        ),
        sa.CheckConstraint("remaining_count BETWEEN 0 AND share_count", name=op.f("ck_red_envelopes_remaining_count")),
        sa.CheckConstraint("share_count BETWEEN 1 AND total_cents", name=op.f("ck_red_envelopes_share_count")),
        sa.ForeignKeyConstraint(["id"], ["orders.id"], name=op.f("fk_red_envelopes_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_red_envelopes")),
    )
    op.create_index(
        "ix_red_envelopes_active",
        "red_envelopes",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_table(
        "red_envelope_claimants",
        sa.Column("envelope_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["envelope_id"], ["red_envelopes.id"], name=op.f("fk_red_envelope_claimants_envelope_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_red_envelope_claimants_user_id")),
        sa.PrimaryKeyConstraint("envelope_id", "user_id", name=op.f("pk_red_envelope_claimants")),
    )
    op.create_index(op.f("ix_red_envelope_claimants_user_id"), "red_envelope_claimants", ["user_id"], unique=False)
    op.create_table(
        "red_envelope_claims",
        sa.Column("envelope_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("claimed_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount_cents > 0", name=op.f("ck_red_envelope_claims_amount")),
        sa.ForeignKeyConstraint(["envelope_id"], ["red_envelopes.id"], name=op.f("fk_red_envelope_claims_envelope_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_red_envelope_claims_user_id")),
        sa.PrimaryKeyConstraint("envelope_id", "user_id", name=op.f("pk_red_envelope_claims")),
    )
    op.create_table(
        "worry_rewards",
        sa.Column("envelope_id", sa.Uuid(), nullable=False),
        sa.Column("worry_id", sa.Uuid(), nullable=False),
        sa.Column("answer_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["answer_id"], ["answers.id"], name=op.f("fk_worry_rewards_answer_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["envelope_id"], ["red_envelopes.id"], name=op.f("fk_worry_rewards_envelope_id")),
        sa.ForeignKeyConstraint(
            ["worry_id"], ["worries.id"], name=op.f("fk_worry_rewards_worry_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("envelope_id", name=op.f("pk_worry_rewards")),
    )
    op.create_index(op.f("ix_worry_rewards_answer_id"), "worry_rewards", ["answer_id"], unique=False)
    op.create_index(op.f("ix_worry_rewards_worry_id"), "worry_rewards", ["worry_id"], unique=False)
