CREATE TABLE slots (
    id uuid PRIMARY KEY,
    tenant_id uuid NOT NULL,
    course_id uuid NOT NULL,
    faculty_id uuid NOT NULL,
    day integer NOT NULL CONSTRAINT slots_day_check CHECK (day BETWEEN 1 AND 7),
    times timerange NOT NULL CHECK (NOT isempty(times)),
    room text COLLATE natural_order NOT NULL,
    -- The course's period.
    period daterange NOT NULL,
    created_on date NOT NULL,
    updated_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    UNIQUE (tenant_id, id),
    UNIQUE (id, day, times, period),
    FOREIGN KEY (tenant_id, course_id) REFERENCES courses (tenant_id, id),
    FOREIGN KEY (course_id, period) REFERENCES courses (id, period) ON UPDATE CASCADE,
    CONSTRAINT slots_faculty_fkey FOREIGN KEY (course_id, faculty_id) REFERENCES course_faculty,
    CONSTRAINT slots_faculty_overlap EXCLUDE USING gist (faculty_id WITH =, day WITH =, times WITH &&, period WITH &&),
    CONSTRAINT slots_room_overlap EXCLUDE USING gist (lower(room) WITH =, tenant_id WITH =, day WITH =, times WITH &&, period WITH &&)
);
CREATE INDEX slots_by_course ON slots (course_id);
CREATE INDEX slots_by_faculty ON slots (faculty_id, day);

-- The sections that attend a slot. The slot's time is repeated here for the overlap constraint.
CREATE TABLE slot_sections (
    slot_id uuid NOT NULL,
    section_id uuid NOT NULL,
    course_id uuid NOT NULL,
    -- True for the slot's `sectionId`, false for one of the `additionalSectionIds`.
    is_primary boolean NOT NULL,
    day integer NOT NULL,
    times timerange NOT NULL,
    period daterange NOT NULL,
    PRIMARY KEY (slot_id, section_id),
    FOREIGN KEY (slot_id, day, times, period) REFERENCES slots (id, day, times, period)
        ON UPDATE CASCADE ON DELETE CASCADE,
    CONSTRAINT slot_sections_section_fkey FOREIGN KEY (course_id, section_id) REFERENCES course_sections,
    CONSTRAINT slot_sections_overlap EXCLUDE USING gist (section_id WITH =, day WITH =, times WITH &&, period WITH &&)
);
CREATE INDEX slot_sections_by_section ON slot_sections (section_id, day);
