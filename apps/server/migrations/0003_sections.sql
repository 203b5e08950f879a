-- A deleted section keeps its row, which attendance refers to.
CREATE TABLE sections (
    id uuid PRIMARY KEY,
    tenant_id uuid NOT NULL REFERENCES tenants,
    name text COLLATE natural_order NOT NULL,
    year integer NOT NULL CONSTRAINT sections_year_check CHECK (year BETWEEN 1 AND 9999),
    updated_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    deleted_at timestamptz,
    UNIQUE (tenant_id, id)
);
CREATE UNIQUE INDEX sections_name_key ON sections (tenant_id, lower(name), year) WHERE deleted_at IS NULL;

CREATE TABLE section_memberships (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    tenant_id uuid NOT NULL,
    student_id uuid NOT NULL,
    section_id uuid NOT NULL,
    -- True for the user's `sectionId`, false for one of the `additionalSectionIds`.
    is_primary boolean NOT NULL,
    -- A student's first memberships have no lower bound; open-ended ones have no upper bound.
    period daterange NOT NULL CHECK (NOT isempty(period)),
    created_on date NOT NULL,
    FOREIGN KEY (tenant_id, student_id) REFERENCES users (tenant_id, id),
    FOREIGN KEY (tenant_id, section_id) REFERENCES sections (tenant_id, id)
);
CREATE INDEX section_memberships_by_student ON section_memberships (student_id);
CREATE INDEX section_memberships_by_section ON section_memberships (section_id);

CREATE FUNCTION count_section_students(section uuid, on_date date) RETURNS bigint
LANGUAGE sql STABLE
RETURN (
    SELECT count(*) FROM section_memberships m JOIN users u ON u.id = m.student_id
    WHERE m.section_id = section AND m.period @> on_date AND NOT u.disabled
);
