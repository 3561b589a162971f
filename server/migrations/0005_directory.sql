CREATE TABLE directory_entries (
    id uuid PRIMARY KEY,
    service_type text NOT NULL
        CONSTRAINT directory_entries_service_type_check CHECK (service_type IN ('police', 'hospital', 'fire', 'ambulance')),
    name text NOT NULL,
    name_hi text,
    phone text,
    address text,
    city text NOT NULL,
    state text NOT NULL,
    lat double precision,
    lon double precision,
    source text NOT NULL
        CONSTRAINT directory_entries_source_check CHECK (source IN ('hospital_directory', 'openstreetmap', 'sheet', 'moderator')),
    -- The OpenStreetMap element, such as node/123.
    source_id text,
    -- Set by a moderator only. An import changes no entry that is checked or deleted.
    checked_at timestamptz,
    -- A deleted entry stays, so that an import does not add it again.
    deleted_at timestamptz,
    -- The row before its first edit, by which an import recognizes a renamed or moved entry.
    original_listing jsonb,
    CONSTRAINT directory_entries_point_check CHECK ((lat IS NULL) = (lon IS NULL))
);

CREATE INDEX directory_entries_city_index ON directory_entries (city, state) WHERE deleted_at IS NULL;

-- One row, which tells every replica whether its cached directories are current.
CREATE TABLE directory_revision (revision bigint PRIMARY KEY);
INSERT INTO directory_revision VALUES (0);

CREATE FUNCTION advance_directory_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE directory_revision SET revision = revision + 1;
    RETURN NULL;
END;
$$;

CREATE TRIGGER directory_entries_revision_trigger
    AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON directory_entries
    FOR EACH STATEMENT EXECUTE FUNCTION advance_directory_revision();

CREATE TABLE personal_contacts (
    account_id uuid NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
    -- Chosen by the device, and therefore unique only within the account.
    id uuid NOT NULL,
    contact_type text NOT NULL
        CONSTRAINT personal_contacts_contact_type_check CHECK (contact_type IN ('family', 'police', 'hospital', 'fire', 'ambulance')),
    name text NOT NULL,
    phone text NOT NULL,
    PRIMARY KEY (account_id, id)
);
