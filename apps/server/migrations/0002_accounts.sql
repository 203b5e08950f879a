CREATE TYPE user_role AS ENUM ('student', 'faculty', 'admin');

-- A deleted user keeps an anonymised row, which attendance and boardings refer to.
CREATE TABLE users (
    id uuid PRIMARY KEY,
    tenant_id uuid NOT NULL REFERENCES tenants,
    auth_uid uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
    role user_role NOT NULL,
    name text COLLATE natural_order NOT NULL,
    email text,
    roll_number text COLLATE natural_order,
    route_id uuid,
    password_hash text,
    disabled boolean NOT NULL DEFAULT false,
    first_signed_in_at timestamptz,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    deleted_at timestamptz,
    UNIQUE (tenant_id, id),
    CONSTRAINT users_email_key UNIQUE (tenant_id, email),
    CHECK ((email IS NULL) = (deleted_at IS NOT NULL)),
    CHECK (deleted_at IS NULL OR disabled)
);
CREATE INDEX users_by_name ON users (tenant_id, name, id) WHERE deleted_at IS NULL;

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    refresh_token_hash bytea NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

-- The successful response to each write that carried an Idempotency-Key header.
CREATE TABLE idempotency_keys (
    user_id uuid NOT NULL REFERENCES users,
    key text NOT NULL,
    request_hash bytea NOT NULL,
    response_status smallint NOT NULL,
    -- NULL once erased because it described a user who has since been deleted.
    response_body text,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, key)
);
