CREATE TYPE notice_target AS ENUM ('content', 'assignment', 'submission', 'attendance', 'timetable', 'announcement');

CREATE TABLE notices (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    tenant_id uuid NOT NULL,
    user_id uuid NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    target_type notice_target NOT NULL,
    target_id text NOT NULL,
    read boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (tenant_id, user_id) REFERENCES users (tenant_id, id)
);
CREATE INDEX notices_by_user ON notices (user_id, created_at, id);
