-- A deleted route or bus keeps its row, which boardings refer to.
CREATE TABLE routes (
    id uuid PRIMARY KEY,
    tenant_id uuid NOT NULL REFERENCES tenants,
    name text COLLATE natural_order NOT NULL,
    -- In travel order.
    stop_names text[] NOT NULL,
    updated_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    deleted_at timestamptz,
    UNIQUE (tenant_id, id)
);
CREATE UNIQUE INDEX routes_name_key ON routes (tenant_id, lower(name)) WHERE deleted_at IS NULL;

ALTER TABLE users ADD FOREIGN KEY (tenant_id, route_id) REFERENCES routes (tenant_id, id);
CREATE INDEX users_by_route ON users (route_id) WHERE route_id IS NOT NULL;

CREATE TABLE buses (
    id uuid PRIMARY KEY,
    tenant_id uuid NOT NULL,
    route_id uuid NOT NULL,
    number text COLLATE natural_order NOT NULL,
    qr_secret text NOT NULL,
    updated_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    deleted_at timestamptz,
    UNIQUE (tenant_id, id),
    FOREIGN KEY (tenant_id, route_id) REFERENCES routes (tenant_id, id)
);
CREATE UNIQUE INDEX buses_number_key ON buses (tenant_id, lower(number)) WHERE deleted_at IS NULL;
CREATE INDEX buses_by_route ON buses (route_id);

-- A device left on a bus. Its token reads that bus's code and nothing else.
CREATE TABLE bus_displays (
    id uuid PRIMARY KEY,
    tenant_id uuid NOT NULL,
    bus_id uuid NOT NULL,
    token_hash bytea NOT NULL UNIQUE,
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    last_seen_at timestamptz NOT NULL,
    FOREIGN KEY (tenant_id, bus_id) REFERENCES buses (tenant_id, id),
    FOREIGN KEY (tenant_id, created_by) REFERENCES users (tenant_id, id)
);
CREATE INDEX bus_displays_by_bus ON bus_displays (bus_id);

-- The time after a boarding in which the same student cannot board the same bus again.
CREATE FUNCTION get_repeat_period(scanned_at timestamptz) RETURNS tsrange
LANGUAGE sql IMMUTABLE
RETURN tsrange(scanned_at AT TIME ZONE 'UTC', (scanned_at AT TIME ZONE 'UTC') + interval '10 minutes');

CREATE TABLE boardings (
    id uuid PRIMARY KEY,
    tenant_id uuid NOT NULL,
    bus_id uuid NOT NULL,
    route_id uuid NOT NULL,
    student_id uuid NOT NULL,
    scanned_at timestamptz NOT NULL,
    date date NOT NULL,
    manual boolean NOT NULL DEFAULT false,
    FOREIGN KEY (tenant_id, bus_id) REFERENCES buses (tenant_id, id),
    FOREIGN KEY (tenant_id, route_id) REFERENCES routes (tenant_id, id),
    FOREIGN KEY (tenant_id, student_id) REFERENCES users (tenant_id, id),
    CONSTRAINT boardings_repeat EXCLUDE USING gist (student_id WITH =, bus_id WITH =, get_repeat_period(scanned_at) WITH &&)
);
CREATE INDEX boardings_by_student ON boardings (student_id, scanned_at);
CREATE INDEX boardings_by_bus ON boardings (bus_id, date);
CREATE INDEX boardings_by_date ON boardings (tenant_id, date);
