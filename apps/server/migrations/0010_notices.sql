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
CREATE INDEX notices_unread_by_user ON notices (user_id) WHERE NOT read;

-- Notices that have not been published with NOTIFY yet. NOTIFY holds a global lock through the
-- commit, so the transaction that creates notices only adds a row here. A crash empties the table,
-- but it also disconnects every listener, after which clients catch up.
CREATE UNLOGGED TABLE notice_outbox (notice_ids uuid[] NOT NULL);

CREATE TABLE announcements (
    id uuid PRIMARY KEY,
    tenant_id uuid NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    -- The audience as it was named when the announcement was sent.
    audience_name text NOT NULL,
    recipient_count integer NOT NULL,
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (tenant_id, created_by) REFERENCES users (tenant_id, id)
);

-- One row per reminder sent. A changed due time is a new key, and so a new reminder.
CREATE TABLE assignment_reminders (
    assignment_id uuid NOT NULL REFERENCES assignments ON DELETE CASCADE,
    due_at timestamptz NOT NULL,
    student_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (assignment_id, due_at, student_id)
);

CREATE TABLE job_runs (
    name text PRIMARY KEY,
    started_at timestamptz NOT NULL
);

CREATE FUNCTION is_notice_target_available(target_type notice_target, target_id text) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
    CASE target_type
        WHEN 'content' THEN
            RETURN EXISTS (
                SELECT FROM content_items i JOIN courses c ON c.id = i.course_id
                WHERE i.id = target_id::uuid AND c.deleted_at IS NULL
            );
        WHEN 'assignment' THEN RETURN EXISTS (SELECT FROM assignments WHERE id = target_id::uuid);
        WHEN 'submission' THEN RETURN EXISTS (SELECT FROM submissions WHERE id = target_id::uuid);
        WHEN 'attendance' THEN RETURN EXISTS (SELECT FROM courses WHERE id = target_id::uuid AND deleted_at IS NULL);
        ELSE RETURN true;
    END CASE;
END
$$;

CREATE FUNCTION find_notice_assignment(target_type notice_target, target_id text) RETURNS uuid
LANGUAGE plpgsql STABLE AS $$
BEGIN
    CASE target_type
        WHEN 'assignment' THEN RETURN target_id::uuid;
        WHEN 'submission' THEN RETURN (SELECT assignment_id FROM submissions WHERE id = target_id::uuid);
        ELSE RETURN NULL;
    END CASE;
END
$$;

-- Tells every replica to close the WebSockets of sessions that no longer authenticate.
CREATE FUNCTION notify_revoked_sessions() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    CASE TG_TABLE_NAME
        WHEN 'sessions' THEN
            PERFORM pg_notify('revoked_sessions', OLD.user_id || ',' || OLD.id);
        WHEN 'users' THEN
            PERFORM pg_notify('revoked_sessions', user_id || ',' || id) FROM sessions WHERE user_id = OLD.id;
        WHEN 'tenants' THEN
            PERFORM pg_notify('revoked_sessions', s.user_id || ',' || s.id)
            FROM sessions s JOIN users u ON u.id = s.user_id WHERE u.tenant_id = OLD.id;
    END CASE;
    RETURN NULL;
END
$$;
CREATE TRIGGER sessions_deleted AFTER DELETE ON sessions
    FOR EACH ROW EXECUTE FUNCTION notify_revoked_sessions();
CREATE TRIGGER users_disabled AFTER UPDATE OF disabled ON users
    FOR EACH ROW WHEN (NEW.disabled AND NOT OLD.disabled) EXECUTE FUNCTION notify_revoked_sessions();
CREATE TRIGGER tenants_deactivated AFTER UPDATE OF active ON tenants
    FOR EACH ROW WHEN (OLD.active AND NOT NEW.active) EXECUTE FUNCTION notify_revoked_sessions();
