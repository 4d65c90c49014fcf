"""The application role, accounts, organizations, members and invites."""

from alembic import op

revision = "0001"
down_revision = None

# Roles belong to the cluster, so another database's migration may create this one concurrently.
ROLE = """
DO $$
BEGIN
    IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'rokad_app') THEN
        CREATE ROLE rokad_app NOLOGIN;
        GRANT rokad_app TO CURRENT_USER;
    ELSIF NOT pg_has_role('rokad_app', 'MEMBER') THEN
        GRANT rokad_app TO CURRENT_USER;
    END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
    NULL;
END $$;
GRANT USAGE ON SCHEMA public TO rokad_app;
"""

# An unset tenant is NULL, which no policy accepts. Policies wrap each call in a SELECT, so that
# it runs once per statement and not once per row.
TENANT_FUNCTIONS = """
CREATE FUNCTION current_org_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
    RETURN nullif(current_setting('rokad.org_id', true), '')::uuid;
CREATE FUNCTION current_member_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
    RETURN nullif(current_setting('rokad.member_id', true), '')::uuid;
CREATE FUNCTION is_admin() RETURNS boolean LANGUAGE sql STABLE PARALLEL SAFE
    RETURN coalesce(current_setting('rokad.member_role', true) = 'admin', false);
"""

TABLES = """
CREATE TABLE account (
    id text PRIMARY KEY,
    email text NOT NULL UNIQUE,
    language text NOT NULL CHECK (language IN ('en', 'hi')),
    created_at timestamptz NOT NULL
);

CREATE TABLE account_session (
    id uuid PRIMARY KEY,
    account_id text NOT NULL REFERENCES account ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX account_session_account_idx ON account_session (account_id);

CREATE TABLE sign_in_code (
    id uuid PRIMARY KEY,
    email text NOT NULL,
    code_hash text,
    language text NOT NULL CHECK (language IN ('en', 'hi')),
    client_ip text NOT NULL,
    attempt_count integer NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX sign_in_code_email_idx ON sign_in_code (email, created_at);
CREATE INDEX sign_in_code_client_ip_idx ON sign_in_code (client_ip, created_at);

CREATE TABLE organization (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    currency text NOT NULL CHECK (currency = 'INR'),
    default_threshold numeric(12, 2) NOT NULL CHECK (default_threshold >= 0),
    plan_status text NOT NULL CHECK (plan_status IN ('trial', 'active', 'expired')),
    trial_ends_at timestamptz NOT NULL,
    subscription_expires_at timestamptz,
    plan_extended_until timestamptz,
    closing_member_id uuid,
    created_at timestamptz NOT NULL
);

-- Every money write updates a balance; the spare room keeps that update out of the indexes.
CREATE TABLE member (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organization,
    user_id text REFERENCES account,
    email text,
    name text NOT NULL,
    phone text,
    role text NOT NULL CHECK (role IN ('admin', 'employee')),
    threshold numeric(12, 2) CHECK (threshold >= 0),
    active boolean NOT NULL,
    balance numeric(14, 2) NOT NULL DEFAULT 0,
    email_alerts boolean NOT NULL DEFAULT true,
    last_digest_at timestamptz,
    erased_at timestamptz,
    created_at timestamptz NOT NULL,
    UNIQUE (org_id, id),
    UNIQUE (org_id, email),
    UNIQUE (user_id, org_id),
    CONSTRAINT member_email_check CHECK (email IS NOT NULL OR erased_at IS NOT NULL),
    CONSTRAINT member_balance_check CHECK (role = 'employee' OR balance = 0)
) WITH (fillfactor = 70);
CREATE INDEX member_invited_idx ON member (email) WHERE user_id IS NULL;

CREATE TABLE invite (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organization ON DELETE CASCADE,
    member_id uuid REFERENCES member ON DELETE SET NULL,
    email text NOT NULL,
    sender_account_id text NOT NULL REFERENCES account ON DELETE CASCADE,
    sender_name text NOT NULL,
    language text NOT NULL CHECK (language IN ('en', 'hi')),
    attempt_count integer NOT NULL,
    next_attempt_at timestamptz,
    sent_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX invite_member_idx ON invite (member_id);
CREATE INDEX invite_email_idx ON invite (email, created_at);
CREATE INDEX invite_sender_idx ON invite (sender_account_id, created_at);
CREATE INDEX invite_pending_idx ON invite (next_attempt_at) WHERE next_attempt_at IS NOT NULL;
"""

# The application role has no privilege on account, account_session or sign_in_code.
POLICIES = """
ALTER TABLE organization ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE (name, default_threshold) ON organization TO rokad_app;
CREATE POLICY read ON organization FOR SELECT USING (id = (SELECT current_org_id()));
CREATE POLICY edit ON organization FOR UPDATE
    USING (id = (SELECT current_org_id()) AND (SELECT is_admin()));

ALTER TABLE member ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE, UPDATE (user_id, email, name, phone, threshold, active)
    ON member TO rokad_app;
CREATE POLICY tenant ON member AS RESTRICTIVE USING (org_id = (SELECT current_org_id()));
CREATE POLICY read ON member FOR SELECT
    USING ((SELECT is_admin()) OR id = (SELECT current_member_id()));
CREATE POLICY add ON member FOR INSERT WITH CHECK ((SELECT is_admin()) AND balance = 0);
-- USING lets employees lock their own row; WITH CHECK keeps them from changing it.
CREATE POLICY edit ON member FOR UPDATE
    USING ((SELECT is_admin()) OR id = (SELECT current_member_id()))
    WITH CHECK ((SELECT is_admin()));
CREATE POLICY remove ON member FOR DELETE USING ((SELECT is_admin()));

ALTER TABLE invite ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON invite TO rokad_app;
CREATE POLICY manage ON invite
    USING (org_id = (SELECT current_org_id()) AND (SELECT is_admin()))
    WITH CHECK (
        org_id = (SELECT current_org_id()) AND (SELECT is_admin())
        AND EXISTS (SELECT FROM member WHERE member.id = invite.member_id)
    );
"""

# The limits span businesses, so the count has to bypass the policies.
INVITE_COUNT = """
CREATE FUNCTION count_invites(
    sender_id text, address text, since timestamptz,
    OUT sender_count bigint, OUT address_count bigint
) LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT
        (SELECT count(*) FROM invite WHERE sender_account_id = sender_id AND created_at > since),
        (SELECT count(*) FROM invite WHERE email = address AND created_at > since)
$$;
REVOKE ALL ON FUNCTION count_invites FROM PUBLIC;
GRANT EXECUTE ON FUNCTION count_invites TO rokad_app;
"""


def upgrade() -> None:
    for statements in (ROLE, TENANT_FUNCTIONS, TABLES, POLICIES, INVITE_COUNT):
        op.execute(statements)


def downgrade() -> None:
    op.execute("DROP TABLE invite, member, organization, sign_in_code, account_session, account")
    op.execute("DROP FUNCTION count_invites, is_admin, current_member_id, current_org_id")
