-- The polling state of one catalog row. The id is a hash of the row, so an edited row starts afresh.
CREATE TABLE feeds (
    id bigint PRIMARY KEY,
    url text NOT NULL,
    -- Completed polls. A replica leases a feed only at the count that it saw when choosing it.
    poll_count bigint NOT NULL DEFAULT 0,
    leased_until timestamptz,
    next_poll_at timestamptz NOT NULL,
    -- The publisher's Retry-After, which binds `poll-feeds` too.
    retry_after_at timestamptz,
    failure_count integer NOT NULL DEFAULT 0,
    last_error text,
    last_success_at timestamptz,
    etag text,
    last_modified text,
    body_hash bigint,
    item_hashes bigint[] NOT NULL DEFAULT '{}'
);

CREATE TABLE headlines (
    id bigint PRIMARY KEY,
    -- The feed that listed the article first. Only that feed may revise it.
    feed_id bigint NOT NULL,
    guid_hash bigint,
    language text NOT NULL CONSTRAINT headlines_language_check CHECK (language IN ('en', 'hi')),
    source_name text NOT NULL,
    title text NOT NULL,
    summary text NOT NULL,
    link text NOT NULL,
    topic text,
    published_at timestamptz NOT NULL,
    fetched_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE INDEX headlines_guid_index ON headlines (guid_hash) WHERE guid_hash IS NOT NULL;
CREATE INDEX headlines_expiry_index ON headlines (expires_at);

-- The cities in which a headline happens. language and published_at repeat the headline's values,
-- which never change, so that one index range yields a city's list.
CREATE TABLE headline_cities (
    headline_id bigint NOT NULL REFERENCES headlines (id) ON DELETE CASCADE,
    city text NOT NULL,
    state text NOT NULL,
    language text NOT NULL,
    published_at timestamptz NOT NULL,
    -- The id of the story's first report. Null until the headline has been grouped.
    story_id bigint,
    PRIMARY KEY (headline_id, city, state)
);

CREATE INDEX headline_cities_list_index ON headline_cities (city, state, language, published_at DESC);

-- One row per city and language. Replicas reload their copy of a list when its revision changes.
CREATE TABLE headline_lists (
    city text NOT NULL,
    state text NOT NULL,
    language text NOT NULL,
    revision bigint NOT NULL DEFAULT 0,
    needs_grouping boolean NOT NULL DEFAULT true,
    PRIMARY KEY (city, state, language)
);
