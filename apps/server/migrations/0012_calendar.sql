-- A term is rolled over at most once.
CREATE TABLE term_rollovers (
    from_term_id uuid PRIMARY KEY REFERENCES terms ON DELETE CASCADE,
    to_term_id uuid NOT NULL REFERENCES terms ON DELETE CASCADE,
    applied_at timestamptz NOT NULL
);

CREATE TABLE closures (
    id uuid PRIMARY KEY,
    tenant_id uuid NOT NULL REFERENCES tenants,
    name text NOT NULL,
    starts_on date NOT NULL,
    ends_on date NOT NULL CHECK (ends_on >= starts_on),
    updated_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX closures_by_date ON closures (tenant_id, starts_on);

-- Replaces the bundled holiday on `original_date`.
CREATE TABLE holiday_corrections (
    tenant_id uuid NOT NULL REFERENCES tenants,
    original_date date NOT NULL,
    -- NULL if the tenant does not observe the holiday.
    date date,
    name text NOT NULL,
    updated_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    PRIMARY KEY (tenant_id, original_date)
);
