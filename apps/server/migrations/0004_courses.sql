CREATE TABLE terms (
    id uuid PRIMARY KEY,
    tenant_id uuid NOT NULL REFERENCES tenants,
    name text COLLATE natural_order NOT NULL,
    period daterange NOT NULL CHECK (NOT isempty(period) AND NOT lower_inf(period) AND NOT upper_inf(period)),
    updated_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    UNIQUE (tenant_id, id, period)
);
CREATE UNIQUE INDEX terms_name_key ON terms (tenant_id, lower(name));

-- A deleted course keeps its row, which attendance refers to.
CREATE TABLE courses (
    id uuid PRIMARY KEY,
    tenant_id uuid NOT NULL REFERENCES tenants,
    code text COLLATE natural_order NOT NULL,
    title text COLLATE natural_order NOT NULL,
    term_id uuid,
    -- The term's dates, or unbounded without a term. Foreign keys cascade a change from the term
    -- to its courses and on to their slots, where the overlap constraints check it again.
    period daterange NOT NULL DEFAULT '(,)',
    updated_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    deleted_at timestamptz,
    UNIQUE (tenant_id, id),
    UNIQUE (id, period),
    CONSTRAINT courses_term_fkey FOREIGN KEY (tenant_id, term_id, period)
        REFERENCES terms (tenant_id, id, period) ON UPDATE CASCADE,
    CHECK (term_id IS NOT NULL OR period = '(,)')
);
CREATE UNIQUE INDEX courses_code_key ON courses (tenant_id, term_id, lower(code)) NULLS NOT DISTINCT
    WHERE deleted_at IS NULL;

CREATE TABLE course_faculty (
    tenant_id uuid NOT NULL,
    course_id uuid NOT NULL,
    faculty_id uuid NOT NULL,
    PRIMARY KEY (course_id, faculty_id),
    FOREIGN KEY (tenant_id, course_id) REFERENCES courses (tenant_id, id),
    FOREIGN KEY (tenant_id, faculty_id) REFERENCES users (tenant_id, id)
);
CREATE INDEX course_faculty_by_faculty ON course_faculty (faculty_id);

CREATE TABLE course_sections (
    tenant_id uuid NOT NULL,
    course_id uuid NOT NULL,
    section_id uuid NOT NULL,
    PRIMARY KEY (course_id, section_id),
    FOREIGN KEY (tenant_id, course_id) REFERENCES courses (tenant_id, id),
    FOREIGN KEY (tenant_id, section_id) REFERENCES sections (tenant_id, id)
);
CREATE INDEX course_sections_by_section ON course_sections (section_id);

-- Who takes which course, through which section, on which dates. A student appears once per
-- membership. A new student's membership has no start date, so courses that had ended before it
-- was created are left out.
CREATE VIEW enrollments AS
SELECT m.tenant_id, m.student_id, cs.course_id, m.section_id, m.period * c.period AS period
FROM section_memberships m
JOIN course_sections cs ON cs.section_id = m.section_id
JOIN courses c ON c.id = cs.course_id
WHERE m.period && c.period AND (upper_inf(c.period) OR m.created_on < upper(c.period));

CREATE TYPE term_status AS ENUM ('current', 'upcoming', 'past');

-- An empty `period` is past.
CREATE FUNCTION get_term_status(period daterange, today date) RETURNS term_status
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE
    WHEN period @> today THEN 'current'::term_status
    WHEN lower(period) > today THEN 'upcoming'::term_status
    ELSE 'past'::term_status
END;
