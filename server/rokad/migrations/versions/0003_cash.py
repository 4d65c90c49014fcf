"""Cash rows, their receipt confirmations, and cash requests."""

from alembic import op

revision = "0003"
down_revision = "0002"

TABLES = """
CREATE TABLE cash_assignment (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    member_id uuid NOT NULL,
    kind text NOT NULL CHECK (kind IN ('assignment', 'return')),
    amount numeric(12, 2) NOT NULL CHECK (amount <> 0),
    date date NOT NULL,
    note text NOT NULL,
    original_id uuid,
    revision integer NOT NULL,
    created_by uuid NOT NULL,
    created_by_name text NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (org_id, id),
    UNIQUE (original_id, revision),
    FOREIGN KEY (org_id, member_id) REFERENCES member (org_id, id),
    FOREIGN KEY (org_id, created_by) REFERENCES member (org_id, id),
    FOREIGN KEY (org_id, original_id) REFERENCES cash_assignment (org_id, id),
    CONSTRAINT cash_assignment_revision_check CHECK ((original_id IS NULL) = (revision = 0)),
    CONSTRAINT cash_assignment_sign_check
        CHECK (original_id IS NOT NULL OR (kind = 'assignment') = (amount > 0))
);
CREATE INDEX cash_assignment_date_idx ON cash_assignment (org_id, date, created_at, id)
    INCLUDE (member_id, kind, amount);
CREATE INDEX cash_assignment_member_date_idx
    ON cash_assignment (org_id, member_id, date, created_at, id) INCLUDE (kind, amount);
CREATE INDEX cash_assignment_creator_idx ON cash_assignment (org_id, created_by);
-- As on expense, this makes the planner estimate an unknown org_id as the largest business.
ALTER TABLE cash_assignment ALTER org_id SET (n_distinct = 1);

CREATE TABLE cash_receipt (
    cash_assignment_id uuid,
    revision integer,
    org_id uuid NOT NULL,
    confirmed_at timestamptz NOT NULL,
    PRIMARY KEY (cash_assignment_id, revision),
    FOREIGN KEY (org_id, cash_assignment_id)
        REFERENCES cash_assignment (org_id, id) ON DELETE CASCADE
);

CREATE TABLE cash_request (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    member_id uuid NOT NULL,
    amount numeric(12, 2) NOT NULL CHECK (amount > 0),
    note text NOT NULL,
    status text NOT NULL CHECK (status IN ('open', 'fulfilled', 'declined', 'cancelled')),
    cash_assignment_id uuid,
    created_at timestamptz NOT NULL,
    closed_at timestamptz,
    FOREIGN KEY (org_id, member_id) REFERENCES member (org_id, id),
    FOREIGN KEY (org_id, cash_assignment_id) REFERENCES cash_assignment (org_id, id)
);
CREATE INDEX cash_request_member_idx ON cash_request (org_id, member_id);
CREATE UNIQUE INDEX cash_request_open_idx ON cash_request (org_id, member_id) WHERE status = 'open';
"""

# SECURITY DEFINER, because the application role may not write member.balance.
BALANCE_TRIGGER = """
CREATE FUNCTION apply_cash_to_balance() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    UPDATE member SET balance = balance + coalesce(NEW.amount, 0) - coalesce(OLD.amount, 0)
    WHERE id = coalesce(NEW.member_id, OLD.member_id);
    RETURN NULL;
END $$;
CREATE TRIGGER maintain_balance AFTER INSERT OR DELETE OR UPDATE OF amount ON cash_assignment
    FOR EACH ROW EXECUTE FUNCTION apply_cash_to_balance();
"""

POLICIES = """
ALTER TABLE cash_assignment ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON cash_assignment TO rokad_app;
CREATE POLICY tenant ON cash_assignment AS RESTRICTIVE USING (org_id = (SELECT current_org_id()));
CREATE POLICY read ON cash_assignment FOR SELECT
    USING ((SELECT is_admin()) OR member_id = (SELECT current_member_id()));
CREATE POLICY add ON cash_assignment FOR INSERT
    WITH CHECK ((SELECT is_admin()) AND created_by = (SELECT current_member_id()));

-- The subqueries run under the policies of cash_assignment. OFFSET 0 keeps each a lookup by id.
ALTER TABLE cash_receipt ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON cash_receipt TO rokad_app;
CREATE POLICY follow_cash_assignment ON cash_receipt
    USING (EXISTS (SELECT FROM cash_assignment WHERE id = cash_assignment_id OFFSET 0))
    WITH CHECK (EXISTS (
        SELECT FROM cash_assignment
        WHERE id = cash_assignment_id AND member_id = (SELECT current_member_id()) OFFSET 0
    ));

ALTER TABLE cash_request ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (status, cash_assignment_id, closed_at) ON cash_request TO rokad_app;
CREATE POLICY tenant ON cash_request AS RESTRICTIVE USING (org_id = (SELECT current_org_id()));
CREATE POLICY read ON cash_request FOR SELECT
    USING ((SELECT is_admin()) OR member_id = (SELECT current_member_id()));
CREATE POLICY add ON cash_request FOR INSERT WITH CHECK (
    NOT (SELECT is_admin()) AND member_id = (SELECT current_member_id()) AND status = 'open'
);
CREATE POLICY close ON cash_request FOR UPDATE
    USING (status = 'open' AND ((SELECT is_admin()) OR member_id = (SELECT current_member_id())))
    WITH CHECK ((SELECT is_admin()) OR status = 'cancelled');
"""


def upgrade() -> None:
    for statements in (TABLES, BALANCE_TRIGGER, POLICIES):
        op.execute(statements)


def downgrade() -> None:
    op.execute("DROP TABLE cash_request, cash_receipt, cash_assignment")
    op.execute("DROP FUNCTION apply_cash_to_balance")
