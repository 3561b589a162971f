CREATE TABLE accounts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    provider text NOT NULL,
    subject text NOT NULL,
    display_name text NOT NULL DEFAULT '',
    language text NOT NULL DEFAULT 'en' CONSTRAINT accounts_language_check CHECK (language IN ('en', 'hi')),
    role text NOT NULL DEFAULT 'resident' CONSTRAINT accounts_role_check CHECK (role IN ('resident', 'moderator')),
    created_at timestamptz NOT NULL DEFAULT now(),
    deletion_requested_at timestamptz
);

-- Partial, so that signing in after a deletion request creates a new account.
CREATE UNIQUE INDEX accounts_identity_key ON accounts (provider, subject) WHERE deletion_requested_at IS NULL;
CREATE INDEX accounts_deletion_index ON accounts (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

CREATE TABLE sessions (
    token_hash bytea PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_account_index ON sessions (account_id);
CREATE INDEX sessions_expiry_index ON sessions (expires_at);
