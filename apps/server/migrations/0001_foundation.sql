CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Orders digit runs by value (1, 2, 10) and folds case beyond ASCII in any database locale.
CREATE COLLATION natural_order (provider = icu, locale = 'und-u-kn-true');

CREATE TYPE timerange AS RANGE (subtype = time);

-- A row's next `updated_at`. Clients use it as a version, so it advances even if the clock does not.
CREATE FUNCTION get_next_version(previous timestamptz) RETURNS timestamptz
LANGUAGE sql VOLATILE
RETURN greatest(clock_timestamp(), previous + interval '1 microsecond');

CREATE TABLE tenants (
    id uuid PRIMARY KEY,
    code text NOT NULL UNIQUE CHECK (code = upper(code)),
    name text COLLATE natural_order NOT NULL,
    api_base_url text NOT NULL,
    country text NOT NULL CHECK (country ~ '^[A-Z]{2}$'),
    region text,
    time_zone text NOT NULL,
    attendance_minimum integer NOT NULL DEFAULT 75 CHECK (attendance_minimum BETWEEN 0 AND 100),
    active boolean NOT NULL DEFAULT true,
    -- False for a directory entry whose data lives in another deployment.
    served_here boolean NOT NULL DEFAULT true,
    updated_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
