CREATE TYPE category AS ENUM (
    'food', 'grocery', 'shopping', 'health', 'beauty', 'fitness',
    'education', 'services', 'culture', 'community', 'other'
);
CREATE TYPE post_kind AS ENUM ('offer', 'event');
CREATE TYPE post_status AS ENUM ('pending', 'live', 'paused', 'rejected', 'hidden', 'expired');
CREATE TYPE report_reason AS ENUM ('spam', 'misleading', 'offensive', 'other');
CREATE TYPE decision_action AS ENUM ('approve', 'reject', 'hide', 'auto_hide', 'restore', 'dismiss');

-- Mercator projection in kilometres at the equator. It is conformal, so over a post's radius the
-- planar distance times cos(lat) equals the haversine distance to within 0.1%. This lets the
-- built-in GiST point index order by distance, with no extension.
CREATE FUNCTION project_to_plane(lat float8, lon float8) RETURNS point
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN point(6371.0 * radians(lon), 6371.0 * asinh(tan(radians(lat))));

CREATE TABLE businesses (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL UNIQUE REFERENCES accounts (id) ON DELETE CASCADE,
    name text NOT NULL,
    category category NOT NULL,
    phone text NOT NULL,
    location_label text NOT NULL,
    lat float8 NOT NULL,
    lon float8 NOT NULL,
    rules_accepted_at timestamptz,
    created_at timestamptz NOT NULL
);

CREATE TABLE blocked_businesses (
    account_id uuid NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    business_id uuid NOT NULL REFERENCES businesses (id) ON DELETE CASCADE,
    PRIMARY KEY (account_id, business_id)
);
CREATE INDEX blocked_businesses_business ON blocked_businesses (business_id);

-- A row is written before its objects and deleted after them, so no stored object is untracked.
CREATE TABLE post_images (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    created_at timestamptz NOT NULL
);
CREATE INDEX post_images_owner ON post_images (owner_id);

CREATE TABLE posts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    business_id uuid NOT NULL REFERENCES businesses (id) ON DELETE CASCADE,
    idempotency_key text NOT NULL,
    kind post_kind NOT NULL,
    category category NOT NULL,
    title text NOT NULL,
    description text NOT NULL,
    address text NOT NULL,
    image_id uuid UNIQUE REFERENCES post_images (id) ON DELETE SET NULL,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    -- A copy of the business's location, so that the nearby index covers live posts only.
    lat float8 NOT NULL,
    lon float8 NOT NULL,
    position point NOT NULL GENERATED ALWAYS AS (project_to_plane(lat, lon)) STORED,
    radius_km integer NOT NULL CHECK (radius_km BETWEEN 1 AND 10),
    status post_status NOT NULL DEFAULT 'pending',
    -- The moderator's reason while the post is rejected or hidden.
    status_reason text,
    -- True from an automatic hiding until a moderator's decision or an edit.
    is_auto_hidden boolean NOT NULL DEFAULT false,
    revision integer NOT NULL DEFAULT 1,
    -- The revision that a moderator restored. Reports no longer hide it automatically.
    restored_revision integer,
    folded_view_count integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    UNIQUE (business_id, idempotency_key),
    CHECK (ends_at > starts_at)
);
CREATE INDEX posts_live_position ON posts USING gist (position) WHERE status = 'live';
CREATE INDEX posts_expiry ON posts (ends_at) WHERE status IN ('pending', 'live', 'paused');
CREATE INDEX posts_review ON posts (status, updated_at) WHERE status IN ('pending', 'hidden');

-- Rows of past days are folded into posts.folded_view_count and deleted.
CREATE TABLE post_views (
    post_id uuid NOT NULL REFERENCES posts (id) ON DELETE CASCADE,
    account_id uuid NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    day date NOT NULL,
    PRIMARY KEY (post_id, day, account_id)
);
CREATE INDEX post_views_account ON post_views (account_id);

CREATE TABLE post_reports (
    post_id uuid NOT NULL REFERENCES posts (id) ON DELETE CASCADE,
    revision integer NOT NULL,
    reporter_id uuid NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    reason report_reason NOT NULL,
    -- True until a moderator decides on the post.
    is_open boolean NOT NULL DEFAULT true,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (post_id, revision, reporter_id)
);
CREATE INDEX post_reports_reporter ON post_reports (reporter_id, created_at);
CREATE INDEX post_reports_open ON post_reports (post_id) WHERE is_open;

-- The audit log. It outlives posts and accounts, so post_id has no foreign key.
CREATE TABLE moderation_decisions (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    post_id uuid NOT NULL,
    revision integer NOT NULL,
    action decision_action NOT NULL,
    owner_id uuid REFERENCES accounts (id) ON DELETE SET NULL,
    moderator_id uuid REFERENCES accounts (id) ON DELETE SET NULL,
    post_title text,
    reason text,
    created_at timestamptz NOT NULL
);
CREATE INDEX moderation_decisions_post ON moderation_decisions (post_id);
CREATE INDEX moderation_decisions_owner ON moderation_decisions (owner_id);
CREATE INDEX moderation_decisions_moderator ON moderation_decisions (moderator_id);

-- The account purge may set columns to NULL. Every other change to the audit log is refused.
CREATE FUNCTION protect_moderation_decision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'UPDATE' AND to_jsonb(OLD) @> jsonb_strip_nulls(to_jsonb(NEW)) THEN
        RETURN NEW;
    END IF;
    RAISE EXCEPTION 'moderation_decisions is append-only: % of row % refused', TG_OP, OLD.id;
END
$$;
CREATE TRIGGER moderation_decisions_append_only
    BEFORE UPDATE OR DELETE ON moderation_decisions
    FOR EACH ROW EXECUTE FUNCTION protect_moderation_decision();
