"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision: str = "0001"
down_revision: str | None = None


def upgrade() -> None:
    op.create_table(
        "delivery_receipts",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("provider_id", sa.String(length=64), nullable=False),
        sa.Column(
            "state",
            sa.Enum("queued", "sent", "delivered", "failed", "cancelled", name="messagestate"),
            nullable=False,
        ),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_delivery_receipts_provider_id"), "delivery_receipts", ["provider_id"], unique=False
    )
    op.create_index(
        op.f("ix_delivery_receipts_received_at"), "delivery_receipts", ["received_at"], unique=False
    )
    op.create_table(
        "gateway_heartbeats",
        sa.Column("id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("seen_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "outgoing_mails",
        sa.Column("id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("recipient", sa.String(length=254), nullable=False),
        sa.Column("subject", sa.String(length=255), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("state", sa.Enum("queued", "sent", "failed", name="mailstate"), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("next_attempt_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_outgoing_mails_expires_at"), "outgoing_mails", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_outgoing_mails_recipient"), "outgoing_mails", ["recipient"], unique=False
    )
    op.create_index(
        op.f("ix_outgoing_mails_state_next_attempt_at"),
        "outgoing_mails",
        ["state", "next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "password_resets",
        sa.Column("email", sa.String(length=254), nullable=False),
        sa.Column("code_hash", sa.String(length=64), nullable=False),
        sa.Column("failed_attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("email"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_password_resets_expires_at"), "password_resets", ["expires_at"], unique=False
    )
    op.create_table(
        "teams",
        sa.Column("id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("name", sa.String(length=50), nullable=False),
        sa.Column("sender_number", sa.String(length=20), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "work_teams",
        sa.Column("id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("team_id", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.String(length=50), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_work_teams_team_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "invitations",
        sa.Column("id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("team_id", sa.BigInteger(), nullable=False),
        sa.Column("email", sa.String(length=254), nullable=False),
        sa.Column(
            "role", sa.Enum("admin", "operator", "collaborator", name="role"), nullable=False
        ),
        sa.Column("work_team_id", sa.BigInteger(), nullable=True),
        sa.Column("project_ids", sa.JSON(), nullable=False),
        sa.Column("mail_id", sa.BigInteger(), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("code_hash", sa.String(length=64), nullable=False),
        sa.Column("failed_attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["mail_id"],
            ["outgoing_mails.id"],
            name=op.f("fk_invitations_mail_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_invitations_team_id")),
        sa.ForeignKeyConstraint(
            ["work_team_id"],
            ["work_teams.id"],
            name=op.f("fk_invitations_work_team_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email", "team_id", name=op.f("uq_invitations_email_team_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_invitations_expires_at"), "invitations", ["expires_at"], unique=False)
    op.create_table(
        "members",
        sa.Column("id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("email", sa.String(length=254), nullable=True),
        sa.Column("display_name", sa.String(length=50), nullable=False),
        sa.Column("password_hash", sa.String(length=128), nullable=True),
        sa.Column("token_version", sa.BigInteger(), nullable=False),
        sa.Column("team_id", sa.BigInteger(), nullable=True),
        sa.Column("role", sa.Enum("admin", "operator", "collaborator", name="role"), nullable=True),
        sa.Column("work_team_id", sa.BigInteger(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("deleted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_members_team_id")),
        sa.ForeignKeyConstraint(
            ["work_team_id"], ["work_teams.id"], name=op.f("fk_members_work_team_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email", name=op.f("uq_members_email")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "former_work_team_memberships",
        sa.Column("member_id", sa.BigInteger(), nullable=False),
        sa.Column("work_team_id", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_former_work_team_memberships_member_id")
        ),
        sa.PrimaryKeyConstraint("member_id", "work_team_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "projects",
        sa.Column("id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("team_id", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.String(length=50), nullable=False),
        sa.Column("season", sa.String(length=50), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("work_team_id", sa.BigInteger(), nullable=True),
        sa.Column(
            "import_state",
            sa.Enum("none", "processing", "ready", "failed", name="importstate"),
            nullable=False,
        ),
        sa.Column("import_error", sa.String(length=40), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("request_id", sa.String(length=64), nullable=True),
        sa.Column("created_by", sa.BigInteger(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by"], ["members.id"], name=op.f("fk_projects_created_by")
        ),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_projects_team_id")),
        sa.ForeignKeyConstraint(
            ["work_team_id"],
            ["work_teams.id"],
            name=op.f("fk_projects_work_team_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "refresh_token_chains",
        sa.Column("id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("member_id", sa.BigInteger(), nullable=False),
        sa.Column("token_version", sa.BigInteger(), nullable=False),
        sa.Column("used_token_hash", sa.String(length=64), nullable=True),
        sa.Column("unused_token_hash", sa.String(length=64), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_refresh_token_chains_member_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_refresh_token_chains_expires_at"),
        "refresh_token_chains",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "import_jobs",
        sa.Column("id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("project_id", sa.BigInteger(), nullable=False),
        sa.Column("team_id", sa.BigInteger(), nullable=False),
        sa.Column("file_name", sa.String(length=255), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "processing",
                "needsMapping",
                "previewReady",
                "confirmed",
                "superseded",
                "failed",
                name="jobstate",
            ),
            nullable=False,
        ),
        sa.Column("step", sa.Enum("preview", "confirm", name="jobstep"), nullable=False),
        sa.Column("member_id", sa.BigInteger(), nullable=False),
        sa.Column("queued_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("remove_missing", sa.Boolean(), nullable=False),
        sa.Column("column_map", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("report", sa.JSON(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_import_jobs_project_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_import_jobs_project_id_created_at"),
        "import_jobs",
        ["project_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_import_jobs_state_queued_at"), "import_jobs", ["state", "queued_at"], unique=False
    )
    op.create_table(
        "message_templates",
        sa.Column("project_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("received", "scheduled", "started", "completed", name="parcelstatus"),
            nullable=False,
        ),
        sa.Column("body", sa.String(length=2000), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_message_templates_project_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("project_id", "status"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "outgoing_messages",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("project_id", sa.BigInteger(), nullable=False),
        sa.Column("parcel_id", sa.BigInteger(), nullable=False),
        sa.Column("event_id", sa.String(length=64), nullable=False),
        sa.Column(
            "status",
            sa.Enum("received", "scheduled", "started", "completed", name="parcelstatus"),
            nullable=False,
        ),
        sa.Column("occurred_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("template_body", sa.String(length=2000), nullable=False),
        sa.Column(
            "state",
            sa.Enum("queued", "sent", "delivered", "failed", "cancelled", name="messagestate"),
            nullable=False,
        ),
        sa.Column(
            "error",
            sa.Enum(
                "invalid number",
                "invalid length",
                "expired",
                "rejected",
                "undelivered",
                "delivery unknown",
                name="failurereason",
            ),
            nullable=True,
        ),
        sa.Column("withdrawn", sa.Boolean(), server_default="0", nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("queued_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("send_after", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("attempts", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("submitted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("to_phone", sa.String(length=13), nullable=True),
        sa.Column("owner_name", sa.String(length=255), nullable=True),
        sa.Column("body", sa.String(length=2000), nullable=True),
        sa.Column("provider_id", sa.String(length=64), nullable=True),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_outgoing_messages_project_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "parcel_id", "status", "event_id", name="uq_outgoing_messages_parcel_id_status_event_id"
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        "ix_outgoing_messages_project_id", "outgoing_messages", ["project_id"], unique=False
    )
    op.create_index(
        op.f("ix_outgoing_messages_provider_id"), "outgoing_messages", ["provider_id"], unique=False
    )
    op.create_index(
        "ix_outgoing_messages_state_project_id",
        "outgoing_messages",
        ["state", "project_id"],
        unique=False,
    )
    op.create_index(
        "ix_outgoing_messages_state_project_id_send_after",
        "outgoing_messages",
        ["state", "project_id", "send_after"],
        unique=False,
    )
    op.create_table(
        "parcels",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("project_id", sa.BigInteger(), nullable=False),
        sa.Column("team_id", sa.BigInteger(), nullable=False),
        sa.Column("parcel_no", sa.String(length=100), nullable=False),
        sa.Column("display_label", sa.String(length=255), nullable=False),
        sa.Column("crop", sa.String(length=255), nullable=True),
        sa.Column("owner_name", sa.String(length=255), nullable=False),
        sa.Column("owner_phone", sa.String(length=13), nullable=True),
        sa.Column("imported_phone", sa.String(length=13), nullable=True),
        sa.Column("area_m2", sa.Numeric(precision=16, scale=2), nullable=False),
        sa.Column("geometry", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("centroid_lat", sa.Double(), nullable=False),
        sa.Column("centroid_lng", sa.Double(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("received", "scheduled", "started", "completed", name="parcelstatus"),
            server_default="received",
            nullable=False,
        ),
        sa.Column("assignee_id", sa.BigInteger(), nullable=True),
        sa.Column("assigned_team_id", sa.BigInteger(), nullable=True),
        sa.Column("note", sa.String(length=1000), server_default="", nullable=False),
        sa.Column("note_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("updated_by", sa.BigInteger(), nullable=False),
        sa.Column("version", sa.BigInteger(), server_default="1", nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("removed", sa.Boolean(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_parcels_project_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "project_id", "parcel_no", name=op.f("uq_parcels_project_id_parcel_no")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index("ix_parcels_revision", "parcels", ["project_id", "revision"], unique=False)
    op.create_index(
        "ix_parcels_totals",
        "parcels",
        ["project_id", "removed", "assignee_id", "assigned_team_id", "status", "area_m2"],
        unique=False,
    )
    op.create_table(
        "project_collaborators",
        sa.Column("project_id", sa.BigInteger(), nullable=False),
        sa.Column("member_id", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_project_collaborators_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_project_collaborators_project_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("project_id", "member_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "former_assignments",
        sa.Column("parcel_id", sa.BigInteger(), nullable=False),
        sa.Column("holder_id", sa.BigInteger(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["parcel_id"],
            ["parcels.id"],
            name=op.f("fk_former_assignments_parcel_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("parcel_id", "holder_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "processed_items",
        sa.Column("member_id", sa.BigInteger(), nullable=False),
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("parcel_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "result",
            sa.Enum("applied", "superseded", "rejected", name="itemresult"),
            nullable=False,
        ),
        sa.Column(
            "reason",
            sa.Enum(
                "higherStatus",
                "laterChange",
                "laterNote",
                "malformedItem",
                "parcelNotFound",
                "notAssigned",
                "invalidTransition",
                "duplicateId",
                "eventNotFound",
                "notLatestEvent",
                "undoExpired",
                name="itemreason",
            ),
            nullable=True,
        ),
        sa.Column("message_already_sent", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["parcel_id"],
            ["parcels.id"],
            name=op.f("fk_processed_items_parcel_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", "id", "parcel_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "status_events",
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("id", sa.String(length=64), nullable=False),
        sa.Column("parcel_id", sa.BigInteger(), nullable=False),
        sa.Column("project_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "from_status",
            sa.Enum("received", "scheduled", "started", "completed", name="parcelstatus"),
            nullable=True,
        ),
        sa.Column(
            "to_status",
            sa.Enum("received", "scheduled", "started", "completed", name="parcelstatus"),
            nullable=False,
        ),
        sa.Column("member_id", sa.BigInteger(), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("synced_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("occurred_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("notifies", sa.Boolean(), server_default="1", nullable=False),
        sa.Column("applied", sa.Boolean(), server_default="1", nullable=False),
        sa.Column("undone", sa.Boolean(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["parcel_id"],
            ["parcels.id"],
            name=op.f("fk_status_events_parcel_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("sequence"),
        sa.UniqueConstraint("parcel_id", "id", name=op.f("uq_status_events_parcel_id_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
