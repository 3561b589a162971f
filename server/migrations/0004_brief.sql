-- One row per distinct request in a brief day. It belongs to no account.
CREATE TABLE briefs (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    request_key bytea NOT NULL CONSTRAINT briefs_request_key UNIQUE,
    event_ids uuid[] NOT NULL,
    -- Null while a replica generates it. Another may take over once started_at is old enough.
    content jsonb,
    started_at timestamptz NOT NULL
);

CREATE INDEX briefs_event_index ON briefs USING gin (event_ids);
CREATE INDEX briefs_start_index ON briefs (started_at);

-- A brief paraphrases its events, so it must not outlive them, or their owner's account.
CREATE FUNCTION delete_briefs_of_post() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM briefs WHERE event_ids @> ARRAY[OLD.id];
    RETURN NULL;
END
$$;

CREATE TRIGGER posts_delete_briefs AFTER DELETE ON posts
FOR EACH ROW EXECUTE FUNCTION delete_briefs_of_post();

CREATE TABLE brief_quotas (
    account_id uuid NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    day date NOT NULL,
    generation_count integer NOT NULL DEFAULT 0,
    regeneration_count integer NOT NULL DEFAULT 0,
    PRIMARY KEY (account_id, day)
);

CREATE TABLE gemini_usage (
    day date PRIMARY KEY,
    call_count bigint NOT NULL
);

CREATE TABLE brief_feedback (
    brief_id uuid NOT NULL REFERENCES briefs (id) ON DELETE CASCADE,
    account_id uuid NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    is_helpful boolean NOT NULL,
    reason text CONSTRAINT brief_feedback_reason_check CHECK (reason IS NULL OR NOT is_helpful),
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (brief_id, account_id)
);

CREATE INDEX brief_feedback_account_index ON brief_feedback (account_id);
