-- The overlap constraints are checked at commit. Until then a conflicting row can be queried, which
-- lets the server name the course, time and resource in its error.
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
    -- The first date on which attendance is expected: when the slot got its day, course and sections.
    created_on date NOT NULL,
    updated_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    UNIQUE (tenant_id, id),
    UNIQUE (id, day, times, period),
    FOREIGN KEY (tenant_id, course_id) REFERENCES courses (tenant_id, id),
    FOREIGN KEY (course_id, period) REFERENCES courses (id, period) ON UPDATE CASCADE,
    CONSTRAINT slots_faculty_fkey FOREIGN KEY (course_id, faculty_id) REFERENCES course_faculty,
    CONSTRAINT slots_faculty_overlap EXCLUDE USING gist (faculty_id WITH =, day WITH =, times WITH &&, period WITH &&)
        DEFERRABLE INITIALLY DEFERRED,
    CONSTRAINT slots_room_overlap EXCLUDE USING gist (lower(room) WITH =, tenant_id WITH =, day WITH =, times WITH &&, period WITH &&)
        DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX slots_by_day ON slots (tenant_id, day);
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
        DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX slot_sections_by_section ON slot_sections (section_id, day) INCLUDE (slot_id);

-- How the slot's class of `original_date` differs from the slot. NULL keeps the slot's value.
-- An undone change keeps its row, so that the period's version never goes back.
CREATE TABLE slot_changes (
    tenant_id uuid NOT NULL,
    slot_id uuid NOT NULL,
    course_id uuid NOT NULL,
    original_date date NOT NULL,
    date date NOT NULL,
    cancelled boolean NOT NULL,
    times timerange CHECK (NOT isempty(times)),
    room text COLLATE natural_order,
    faculty_id uuid,
    note text,
    is_active boolean NOT NULL GENERATED ALWAYS AS (
        cancelled OR date <> original_date OR times IS NOT NULL OR room IS NOT NULL OR faculty_id IS NOT NULL
    ) STORED,
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (slot_id, original_date),
    FOREIGN KEY (tenant_id, slot_id) REFERENCES slots (tenant_id, id) ON DELETE CASCADE,
    FOREIGN KEY (course_id, faculty_id) REFERENCES course_faculty ON DELETE SET NULL (faculty_id)
);
CREATE INDEX slot_changes_by_date ON slot_changes (tenant_id, date);
CREATE INDEX slot_changes_moved ON slot_changes (slot_id, date) WHERE date <> original_date;

CREATE TYPE period_status AS ENUM ('scheduled', 'changed', 'cancelled', 'moved');
CREATE TYPE section_label AS (id uuid, name text);

-- The first date from `from_date` on that falls on `day`.
CREATE FUNCTION get_next_weekday(day integer, from_date date) RETURNS date
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN from_date + (day - date_part('isodow', from_date)::integer + 7) % 7;

-- The dates in the bounded range `dates` that fall on `day`. Unlike generate_series, which the
-- planner takes for 1,000 rows, it declares a realistic row estimate.
CREATE FUNCTION list_weekday_dates(day integer, dates daterange) RETURNS SETOF date
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE COST 10 ROWS 1 AS $$
DECLARE
    next_date date := get_next_weekday(day, lower(dates));
BEGIN
    WHILE next_date < upper(dates) LOOP
        RETURN NEXT next_date;
        next_date := next_date + 7;
    END LOOP;
END $$;

-- The dated occurrences of a tenant's slots from `from_date` through `to_date`, with changes applied.
-- A class that was moved to another date appears twice: as 'moved' on its original date and as
-- 'changed' on the new one. The planner inlines this function, so a condition on `slot_id`,
-- `course_id` or a `slot_` column selects slots before they are expanded into dates.
CREATE FUNCTION list_periods(tenant uuid, from_date date, to_date date)
RETURNS TABLE (
    slot_id uuid, course_id uuid, created_on date, slot_times timerange, slot_room text, slot_faculty_id uuid,
    original_date date, date date, times timerange, room text, faculty_id uuid,
    status period_status, is_held boolean,
    change_date date, change_times timerange, note text, updated_at timestamptz
)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT s.id, s.course_id, s.created_on, s.times, s.room, s.faculty_id,
           o.original_date, o.date,
           CASE WHEN c.date = o.date THEN coalesce(c.times, s.times) ELSE s.times END,
           CASE WHEN c.date = o.date THEN coalesce(c.room, s.room) ELSE s.room END,
           CASE WHEN c.date = o.date THEN coalesce(c.faculty_id, s.faculty_id) ELSE s.faculty_id END,
           CASE WHEN c.cancelled THEN 'cancelled'::period_status
                WHEN c.date <> o.date THEN 'moved'
                WHEN c.is_active THEN 'changed'
                ELSE 'scheduled' END,
           coalesce(NOT c.cancelled AND c.date = o.date, true),
           CASE WHEN c.is_active THEN c.date END, coalesce(c.times, s.times), c.note,
           greatest(s.updated_at, c.updated_at)
    FROM slots s
    CROSS JOIN LATERAL (
        SELECT d, d FROM list_weekday_dates(s.day, s.period * daterange(from_date, to_date + 1)) d
        -- Saves the call for a slot whose weekday is not in the range.
        WHERE get_next_weekday(s.day, from_date) <= to_date
        UNION ALL
        SELECT m.original_date, m.date FROM slot_changes m
        WHERE m.slot_id = s.id AND m.date <> m.original_date AND m.date BETWEEN from_date AND to_date
          AND s.period @> m.original_date
    ) o (original_date, date)
    -- LIMIT keeps this an index lookup per period, not a hash of every change ever made.
    LEFT JOIN LATERAL (
        SELECT * FROM slot_changes WHERE slot_id = s.id AND original_date = o.original_date LIMIT 1
    ) c ON true
    -- Not `&&`, for which the planner would scan an overlap index in place of the caller's condition.
    WHERE s.tenant_id = tenant AND NOT isempty(s.period * daterange(from_date, to_date + 1))
$$;
