"""Sites, expenses, receipt photos and expense history."""

from alembic import op

revision = "0002"
down_revision = "0001"

TABLES = """
CREATE TABLE site (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organization ON DELETE CASCADE,
    name text NOT NULL,
    active boolean NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (org_id, id)
);
CREATE UNIQUE INDEX site_name_idx ON site (org_id, lower(name));

CREATE TABLE expense (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    member_id uuid NOT NULL,
    amount numeric(12, 2) NOT NULL CHECK (amount > 0),
    category text NOT NULL
        CHECK (category IN ('travel', 'materials', 'food', 'tools', 'fuel', 'other')),
    date date NOT NULL,
    note text NOT NULL,
    site_id uuid,
    status text NOT NULL
        CHECK (status IN ('draft_local', 'pending', 'approved', 'rejected', 'withdrawn')),
    version integer NOT NULL,
    reject_reason text,
    reviewed_by uuid,
    reviewed_at timestamptz,
    submitted_at timestamptz,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, member_id) REFERENCES member (org_id, id),
    FOREIGN KEY (org_id, reviewed_by) REFERENCES member (org_id, id),
    FOREIGN KEY (org_id, site_id) REFERENCES site (org_id, id),
    CONSTRAINT expense_submitted_at_check CHECK ((status = 'draft_local') = (submitted_at IS NULL))
);
CREATE INDEX expense_date_idx ON expense (org_id, date, created_at, id)
    INCLUDE (member_id, status, category, site_id, amount);
CREATE INDEX expense_member_date_idx ON expense (org_id, member_id, date, created_at, id)
    INCLUDE (status, category, site_id, amount);
CREATE INDEX expense_status_date_idx ON expense (org_id, status, date, created_at, id)
    INCLUDE (member_id, amount);
CREATE INDEX expense_site_date_idx ON expense (org_id, site_id, date, created_at, id)
    WHERE site_id IS NOT NULL;
CREATE INDEX expense_category_date_idx ON expense (org_id, category, date, created_at, id);
CREATE INDEX expense_queue_idx ON expense (org_id, status, submitted_at, id);
CREATE INDEX expense_member_queue_idx ON expense (org_id, member_id, submitted_at, id);
CREATE INDEX expense_member_pending_idx ON expense (org_id, member_id)
    INCLUDE (status, date, amount) WHERE status = 'pending';
CREATE INDEX expense_reviewer_idx ON expense (org_id, reviewed_by) WHERE reviewed_by IS NOT NULL;
CREATE INDEX expense_draft_idx ON expense (updated_at) WHERE status = 'draft_local';
-- The planner then estimates an unknown org_id as the largest business, and not the average one.
-- Otherwise it takes org_id alone as selective, and scans a large business through any index.
ALTER TABLE expense ALTER org_id SET (n_distinct = 1);

CREATE TABLE receipt_photo (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    expense_id uuid NOT NULL,
    blob_path text NOT NULL,
    thumbnail_path text NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    uploaded boolean NOT NULL,
    content_hash text NOT NULL,
    position integer CHECK (position BETWEEN 0 AND 2),
    updated_at timestamptz NOT NULL,
    FOREIGN KEY (org_id, expense_id) REFERENCES expense (org_id, id) ON DELETE CASCADE
);
CREATE INDEX receipt_photo_expense_idx ON receipt_photo (expense_id, position);
CREATE INDEX receipt_photo_hash_idx ON receipt_photo (org_id, content_hash);
CREATE INDEX receipt_photo_unattached_idx ON receipt_photo (updated_at) WHERE position IS NULL;

CREATE TABLE expense_event (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    expense_id uuid NOT NULL,
    version integer NOT NULL,
    action text NOT NULL CHECK (action IN (
        'submitted', 'edited', 'resubmitted', 'approved', 'rejected', 'reopened', 'withdrawn'
    )),
    actor_member_id uuid NOT NULL,
    actor_name text NOT NULL,
    reason text,
    changes jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (expense_id, version),
    FOREIGN KEY (org_id, expense_id) REFERENCES expense (org_id, id) ON DELETE CASCADE,
    FOREIGN KEY (org_id, actor_member_id) REFERENCES member (org_id, id)
);
CREATE INDEX expense_event_actor_idx ON expense_event (org_id, actor_member_id);
"""

# SECURITY DEFINER, because the application role may not write member.balance.
BALANCE_TRIGGER = """
CREATE FUNCTION apply_expense_to_balance() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    difference numeric := CASE WHEN OLD.status IN ('pending', 'approved') THEN OLD.amount ELSE 0 END
        - CASE WHEN NEW.status IN ('pending', 'approved') THEN NEW.amount ELSE 0 END;
BEGIN
    IF difference <> 0 THEN
        UPDATE member SET balance = balance + difference
        WHERE id = coalesce(NEW.member_id, OLD.member_id);
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER maintain_balance AFTER INSERT OR DELETE OR UPDATE OF amount, status ON expense
    FOR EACH ROW EXECUTE FUNCTION apply_expense_to_balance();
"""

POLICIES = """
ALTER TABLE site ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (name, active) ON site TO rokad_app;
CREATE POLICY tenant ON site AS RESTRICTIVE USING (org_id = (SELECT current_org_id()));
CREATE POLICY read ON site FOR SELECT USING (true);
CREATE POLICY add ON site FOR INSERT WITH CHECK ((SELECT is_admin()));
CREATE POLICY edit ON site FOR UPDATE USING ((SELECT is_admin()));

ALTER TABLE expense ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE (
    amount, category, date, note, site_id, status, version, reject_reason, reviewed_by,
    reviewed_at, submitted_at, updated_at
) ON expense TO rokad_app;
CREATE POLICY tenant ON expense AS RESTRICTIVE USING (org_id = (SELECT current_org_id()));
CREATE POLICY read ON expense FOR SELECT USING (
    member_id = (SELECT current_member_id()) OR ((SELECT is_admin()) AND status <> 'draft_local')
);
CREATE POLICY add ON expense FOR INSERT WITH CHECK (
    NOT (SELECT is_admin()) AND member_id = (SELECT current_member_id()) AND status = 'draft_local'
);
CREATE POLICY edit ON expense FOR UPDATE
    USING (
        member_id = (SELECT current_member_id())
        AND status IN ('draft_local', 'pending', 'rejected')
    )
    WITH CHECK (
        member_id = (SELECT current_member_id())
        AND status IN ('draft_local', 'pending', 'withdrawn')
    );
CREATE POLICY review ON expense FOR UPDATE
    USING ((SELECT is_admin()) AND status IN ('pending', 'approved', 'rejected'));

-- The subqueries run under the policies of expense. OFFSET 0 keeps each a lookup by id. Without
-- it the planner may hash all of the business's expenses.
CREATE FUNCTION can_edit_expense(expense_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SET search_path = public, pg_temp AS $$
BEGIN
    RETURN EXISTS (
        SELECT FROM expense
        WHERE id = expense_id AND member_id = current_member_id()
            AND status IN ('draft_local', 'pending', 'rejected')
    );
END $$;

ALTER TABLE receipt_photo ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE, UPDATE (position, updated_at) ON receipt_photo TO rokad_app;
CREATE POLICY tenant ON receipt_photo AS RESTRICTIVE USING (org_id = (SELECT current_org_id()));
CREATE POLICY read ON receipt_photo FOR SELECT
    USING (EXISTS (SELECT FROM expense WHERE expense.id = expense_id OFFSET 0));
CREATE POLICY add ON receipt_photo FOR INSERT WITH CHECK (can_edit_expense(expense_id));
CREATE POLICY edit ON receipt_photo FOR UPDATE USING (can_edit_expense(expense_id));
CREATE POLICY remove ON receipt_photo FOR DELETE USING (can_edit_expense(expense_id));

ALTER TABLE expense_event ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON expense_event TO rokad_app;
CREATE POLICY follow_expense ON expense_event
    USING (EXISTS (SELECT FROM expense WHERE expense.id = expense_id OFFSET 0))
    WITH CHECK (
        actor_member_id = (SELECT current_member_id())
        AND EXISTS (SELECT FROM expense WHERE expense.id = expense_id OFFSET 0)
    );
"""


def upgrade() -> None:
    for statements in (TABLES, BALANCE_TRIGGER, POLICIES):
        op.execute(statements)


def downgrade() -> None:
    op.execute("DROP TABLE expense_event, receipt_photo, expense, site")
    op.execute("DROP FUNCTION apply_expense_to_balance, can_edit_expense")
