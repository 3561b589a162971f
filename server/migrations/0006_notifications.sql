CREATE TABLE notification_preferences (
    account_id uuid PRIMARY KEY REFERENCES accounts (id) ON DELETE CASCADE,
    breaking boolean NOT NULL,
    daily_brief boolean NOT NULL,
    brief_time text NOT NULL,
    events boolean NOT NULL
);

-- One per session, so signing out or deleting the account ends its notifications.
CREATE TABLE installations (
    session_token_hash bytea PRIMARY KEY REFERENCES sessions (token_hash) ON DELETE CASCADE,
    push_token uuid NOT NULL,
    city text NOT NULL,
    state text NOT NULL,
    -- Notifications up to this id were queued before the subscription and are never delivered.
    start_cursor bigint NOT NULL
);

CREATE TABLE notices (
    id uuid PRIMARY KEY,
    author_id uuid NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    city text NOT NULL,
    state text NOT NULL,
    text_en text,
    text_hi text,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    withdrawn_at timestamptz,
    CONSTRAINT notices_text_check CHECK (coalesce(text_en, text_hi) IS NOT NULL)
);

CREATE INDEX notices_expiry_index ON notices (expires_at);
CREATE INDEX notices_author_index ON notices (author_id);

-- The outbox. A row refers to its notice or post, whose current state decides at read time whether
-- it is delivered. A story is copied, because its headlines are pruned independently.
CREATE TABLE notifications (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    city text NOT NULL,
    state text NOT NULL,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    notice_id uuid REFERENCES notices (id) ON DELETE CASCADE,
    post_id uuid REFERENCES posts (id) ON DELETE CASCADE,
    story_id bigint,
    story_language text,
    story_headline_id bigint,
    story_title text,
    story_link text,
    story_source_name text,
    CONSTRAINT notifications_subject_check CHECK (num_nonnulls(notice_id, post_id, story_id) = 1),
    CONSTRAINT notifications_story_check
        CHECK (num_nonnulls(story_id, story_language, story_headline_id, story_title, story_link, story_source_name) IN (0, 6)),
    CONSTRAINT notifications_notice_key UNIQUE (notice_id),
    CONSTRAINT notifications_post_key UNIQUE (post_id, city, state),
    CONSTRAINT notifications_story_key UNIQUE (story_id, city, state)
);

CREATE INDEX notifications_city_index ON notifications (city, state, id);

-- The candidates for a breaking story.
CREATE INDEX headlines_topic_index ON headlines (published_at) WHERE topic IS NOT NULL;
