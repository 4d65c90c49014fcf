"""Notifications, device tokens, and the events that drive live updates."""

from alembic import op

revision = "0004"
down_revision = "0003"

TABLES = """
CREATE TABLE notification (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    recipient_member_id uuid NOT NULL,
    type text NOT NULL CHECK (type IN (
        'expense_submitted', 'expense_updated', 'expense_approved', 'expense_rejected',
        'expense_reopened', 'expense_withdrawn', 'low_balance', 'cash_assigned', 'cash_returned',
        'cash_corrected', 'cash_requested', 'cash_request_declined', 'deletion_requested'
    )),
    ref_id uuid NOT NULL,
    read boolean NOT NULL DEFAULT false,
    actor_member_id uuid NOT NULL,
    actor_name text NOT NULL,
    member_id uuid NOT NULL,
    member_name text NOT NULL,
    amount numeric(14, 2),
    category text CHECK (category IN ('travel', 'materials', 'food', 'tools', 'fuel', 'other')),
    reason text,
    emailed_at timestamptz,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (org_id, recipient_member_id) REFERENCES member (org_id, id) ON DELETE CASCADE,
    FOREIGN KEY (org_id, member_id) REFERENCES member (org_id, id) ON DELETE CASCADE
);
CREATE INDEX notification_recipient_idx
    ON notification (org_id, recipient_member_id, created_at, id);
CREATE INDEX notification_member_idx ON notification (org_id, member_id);
CREATE INDEX notification_unread_idx ON notification (org_id, recipient_member_id) WHERE NOT read;
CREATE INDEX notification_digest_idx ON notification (created_at)
    WHERE NOT read AND emailed_at IS NULL;

CREATE TABLE device_token (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    member_id uuid NOT NULL,
    session_id uuid NOT NULL REFERENCES account_session ON DELETE CASCADE,
    token text NOT NULL,
    platform text NOT NULL CHECK (platform IN ('android', 'ios')),
    updated_at timestamptz NOT NULL,
    UNIQUE (member_id, token),
    FOREIGN KEY (org_id, member_id) REFERENCES member (org_id, id) ON DELETE CASCADE
);
CREATE INDEX device_token_session_idx ON device_token (session_id);
CREATE INDEX device_token_token_idx ON device_token (token);
"""

POLICIES = """
ALTER TABLE notification ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE (read) ON notification TO rokad_app;
CREATE POLICY own ON notification USING (
    org_id = (SELECT current_org_id()) AND recipient_member_id = (SELECT current_member_id())
);

ALTER TABLE device_token ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE, DELETE ON device_token TO rokad_app;
CREATE POLICY own ON device_token
    USING (org_id = (SELECT current_org_id()) AND member_id = (SELECT current_member_id()));
"""

# SECURITY DEFINER, because an employee can neither see the admins nor write their notifications.
NOTIFY_FUNCTION = """
CREATE FUNCTION create_notifications(
    subject_id uuid, actor_id uuid, to_subject boolean, to_admins boolean, alert_type text,
    alert_ref_id uuid, alert_amount numeric, alert_category text, alert_reason text,
    alert_time timestamptz
) RETURNS SETOF notification
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    IF current_setting('role') = 'rokad_app' AND (
        actor_id = current_member_id() AND (is_admin() OR subject_id = actor_id)
    ) IS NOT TRUE THEN
        RAISE insufficient_privilege USING MESSAGE = 'The member may not send this notification';
    END IF;
    RETURN QUERY
    INSERT INTO notification (
        id, org_id, recipient_member_id, type, ref_id, actor_member_id, actor_name, member_id,
        member_name, amount, category, reason, created_at
    )
    SELECT
        gen_random_uuid(), subject.org_id, recipient.id, alert_type, alert_ref_id, actor.id,
        actor.name, subject.id, subject.name, alert_amount, alert_category, alert_reason, alert_time
    FROM member AS subject
    JOIN member AS actor ON actor.org_id = subject.org_id AND actor.id = actor_id
    JOIN member AS recipient ON recipient.org_id = subject.org_id AND recipient.active
    WHERE subject.id = subject_id
        AND ((to_subject AND recipient.id = subject_id) OR (to_admins AND recipient.role = 'admin'))
    -- Skips a recipient who is being deleted, whose foreign key would fail the whole write.
    FOR KEY SHARE OF recipient
    RETURNING *;
END $$;
REVOKE ALL ON FUNCTION create_notifications FROM PUBLIC;
GRANT EXECUTE ON FUNCTION create_notifications TO rokad_app;

-- An address's previous owner must stop getting the member's alerts.
CREATE FUNCTION delete_device_tokens() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    DELETE FROM device_token WHERE member_id = OLD.id;
    RETURN NULL;
END $$;
CREATE TRIGGER delete_device_tokens AFTER UPDATE OF user_id ON member
    FOR EACH ROW WHEN (OLD.user_id IS DISTINCT FROM NEW.user_id)
    EXECUTE FUNCTION delete_device_tokens();
"""

# Events carry ids only. PostgreSQL delivers them at commit, and drops them on rollback.
EVENT_TRIGGERS = """
CREATE FUNCTION publish_notification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('rokad_events', json_build_object(
        'kind', 'notification', 'id', NEW.id, 'recipient_member_id', NEW.recipient_member_id
    )::text);
    RETURN NULL;
END $$;
CREATE TRIGGER publish AFTER INSERT ON notification
    FOR EACH ROW EXECUTE FUNCTION publish_notification();

CREATE FUNCTION publish_revocation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('rokad_events', json_build_object('kind', TG_ARGV[0], 'id', OLD.id)::text);
    RETURN NULL;
END $$;
CREATE TRIGGER publish_deletion AFTER DELETE ON account_session
    FOR EACH ROW EXECUTE FUNCTION publish_revocation('session_ended');
CREATE TRIGGER publish_deletion AFTER DELETE ON member
    FOR EACH ROW EXECUTE FUNCTION publish_revocation('membership_ended');
CREATE TRIGGER publish_revocation AFTER UPDATE OF active, user_id ON member
    FOR EACH ROW WHEN (OLD.user_id IS NOT NULL AND (
        (OLD.active AND NOT NEW.active) OR OLD.user_id IS DISTINCT FROM NEW.user_id
    ))
    EXECUTE FUNCTION publish_revocation('membership_ended');
CREATE TRIGGER publish_closure AFTER UPDATE OF closing_member_id ON organization
    FOR EACH ROW WHEN (NEW.closing_member_id IS NOT NULL)
    EXECUTE FUNCTION publish_revocation('business_closing');
"""


def upgrade() -> None:
    for statements in (TABLES, POLICIES, NOTIFY_FUNCTION, EVENT_TRIGGERS):
        op.execute(statements)


def downgrade() -> None:
    op.execute(
        "DROP FUNCTION create_notifications, delete_device_tokens, publish_notification,"
        " publish_revocation CASCADE"
    )
    op.execute("DROP TABLE device_token, notification")
