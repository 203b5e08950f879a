-- The token that the current one replaced. It works until its successor is used, so that a client
-- that never received the successor stays signed in.
ALTER TABLE sessions ADD COLUMN previous_refresh_token_hash bytea UNIQUE;

ALTER TABLE users ADD COLUMN search_text text COLLATE "C" NOT NULL
    GENERATED ALWAYS AS (lower(name || E'\n' || coalesce(email, '') || E'\n' || coalesce(roll_number, ''))) STORED;

CREATE TYPE setup_code_purpose AS ENUM ('invitation', 'handout', 'reset');

CREATE TABLE setup_codes (
    user_id uuid NOT NULL REFERENCES users,
    purpose setup_code_purpose NOT NULL,
    code_hash bytea NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, purpose)
);

-- Mail that has not been sent. Each message carries one setup code and is erased with it.
CREATE TABLE mail_outbox (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id uuid NOT NULL,
    purpose setup_code_purpose NOT NULL,
    subject text NOT NULL,
    body text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL,
    UNIQUE (user_id, purpose),
    FOREIGN KEY (user_id, purpose) REFERENCES setup_codes ON DELETE CASCADE
);
-- Password resets go ahead of a bulk of invitations.
CREATE INDEX mail_outbox_by_priority ON mail_outbox (purpose DESC, next_attempt_at);

-- Throttling counters. A key is the hash of an action with an account, an address or both.
CREATE TABLE attempt_counters (
    key bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    window_ends_at timestamptz NOT NULL
);
