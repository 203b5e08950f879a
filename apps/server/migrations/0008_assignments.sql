CREATE TABLE assignments (
    id uuid PRIMARY KEY,
    tenant_id uuid NOT NULL,
    course_id uuid NOT NULL,
    title text NOT NULL,
    instructions text NOT NULL,
    due_at timestamptz NOT NULL,
    max_marks integer NOT NULL CONSTRAINT assignments_max_marks_check CHECK (max_marks BETWEEN 1 AND 1000),
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    UNIQUE (tenant_id, id),
    FOREIGN KEY (tenant_id, course_id) REFERENCES courses (tenant_id, id),
    FOREIGN KEY (tenant_id, created_by) REFERENCES users (tenant_id, id)
);
CREATE INDEX assignments_by_course ON assignments (course_id, due_at);

-- `late` and `status` are not stored: they follow from `submitted_at` and `marks`.
CREATE TABLE submissions (
    id uuid PRIMARY KEY,
    tenant_id uuid NOT NULL,
    assignment_id uuid NOT NULL,
    student_id uuid NOT NULL,
    text text NOT NULL,
    submitted_at timestamptz NOT NULL,
    marks numeric(6, 2) CHECK (marks >= 0),
    feedback text,
    updated_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    UNIQUE (tenant_id, id),
    UNIQUE (assignment_id, student_id),
    FOREIGN KEY (tenant_id, assignment_id) REFERENCES assignments (tenant_id, id) ON DELETE CASCADE,
    FOREIGN KEY (tenant_id, student_id) REFERENCES users (tenant_id, id)
);
CREATE INDEX submissions_by_student ON submissions (student_id, assignment_id);

CREATE TABLE submission_attachments (
    tenant_id uuid NOT NULL,
    submission_id uuid NOT NULL,
    attachment_id uuid NOT NULL,
    position integer NOT NULL CHECK (position BETWEEN 1 AND 5),
    PRIMARY KEY (submission_id, position),
    FOREIGN KEY (tenant_id, submission_id) REFERENCES submissions (tenant_id, id) ON DELETE CASCADE,
    FOREIGN KEY (tenant_id, attachment_id) REFERENCES attachments (tenant_id, id)
);
CREATE INDEX submission_attachments_by_attachment ON submission_attachments (attachment_id);

-- The enabled students who owe a course's work, each once: those who take it on `today`, or on
-- its nearest day if it has ended or not yet begun.
CREATE FUNCTION list_course_students(course uuid, today date) RETURNS TABLE (student_id uuid, section_id uuid)
LANGUAGE sql STABLE AS $$
    SELECT DISTINCT ON (e.student_id) e.student_id, e.section_id
    FROM enrollments e
    JOIN courses c ON c.id = e.course_id
    JOIN users u ON u.id = e.student_id
    WHERE e.course_id = course AND NOT u.disabled
      AND e.period @> greatest(lower(c.period), least(today, upper(c.period) - 1))
    ORDER BY e.student_id, e.section_id
$$;

CREATE VIEW unreferenced_attachments AS
SELECT id FROM attachments a
WHERE NOT EXISTS (SELECT FROM content_attachments WHERE attachment_id = a.id)
  AND NOT EXISTS (SELECT FROM submission_attachments WHERE attachment_id = a.id);
