"""Subscriptions and deletion requests."""

from alembic import op

revision = "0005"
down_revision = "0004"

TABLES = """
CREATE TABLE subscription (
    store text CHECK (store IN ('app_store', 'play_store')),
    purchase_id text,
    org_id uuid NOT NULL REFERENCES organization ON DELETE CASCADE,
    product_id text NOT NULL,
    expires_at timestamptz NOT NULL,
    is_revoked boolean NOT NULL,
    replaced_purchase_id text,
    needs_acknowledgement boolean NOT NULL,
    checked_at timestamptz NOT NULL,
    PRIMARY KEY (store, purchase_id)
);
CREATE INDEX subscription_org_idx ON subscription (org_id);
CREATE INDEX subscription_replaced_idx ON subscription (replaced_purchase_id);

CREATE TABLE deletion_request (
    id uuid PRIMARY KEY,
    org_id uuid,
    member_id uuid,
    account_id text REFERENCES account ON DELETE SET NULL,
    closes_business boolean NOT NULL,
    status text NOT NULL CHECK (status IN ('open', 'done')),
    requested_at timestamptz NOT NULL,
    completed_at timestamptz,
    FOREIGN KEY (org_id, member_id) REFERENCES member (org_id, id) MATCH FULL
);
CREATE UNIQUE INDEX deletion_request_member_idx ON deletion_request (org_id, member_id)
    WHERE status = 'open';
CREATE UNIQUE INDEX deletion_request_account_idx ON deletion_request (account_id)
    WHERE status = 'open' AND member_id IS NULL;
"""

# The application role has no privilege on subscription. It deletes a request on reactivation.
POLICIES = """
ALTER TABLE subscription ENABLE ROW LEVEL SECURITY;

ALTER TABLE deletion_request ENABLE ROW LEVEL SECURITY;
GRANT SELECT, DELETE ON deletion_request TO rokad_app;
CREATE POLICY tenant ON deletion_request AS RESTRICTIVE USING (org_id = (SELECT current_org_id()));
CREATE POLICY read ON deletion_request FOR SELECT
    USING ((SELECT is_admin()) OR member_id = (SELECT current_member_id()));
CREATE POLICY cancel ON deletion_request FOR DELETE USING ((SELECT is_admin()) AND status = 'open');
"""

# An admin who has only declined cash requests has no records, and can be deleted. No later erasure
# would find their name in those alerts.
ALERT_CLEANUP = """
CREATE FUNCTION delete_sent_notifications() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    DELETE FROM notification WHERE org_id = OLD.org_id AND actor_member_id = OLD.id;
    RETURN NULL;
END $$;
CREATE TRIGGER delete_sent_notifications AFTER DELETE ON member
    FOR EACH ROW WHEN (OLD.role = 'admin') EXECUTE FUNCTION delete_sent_notifications();
"""


def upgrade() -> None:
    for statements in (TABLES, POLICIES, ALERT_CLEANUP):
        op.execute(statements)


def downgrade() -> None:
    op.execute("DROP FUNCTION delete_sent_notifications CASCADE")
    op.execute("DROP TABLE deletion_request, subscription")
