CREATE TYPE attendance_status AS ENUM ('present', 'absent', 'late');

-- The two totals tables hold this table's foreign keys: every record is counted in both by the
-- triggers below, so a reference is checked once per totals row and not once per record.
CREATE TABLE attendance_records (
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    tenant_id uuid NOT NULL,
    course_id uuid NOT NULL,
    section_id uuid NOT NULL,
    student_id uuid NOT NULL,
    marked_by uuid NOT NULL,
    marked_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    date date NOT NULL,
    status attendance_status NOT NULL,
    note text,
    -- `status` is included so that reports count a date range from the index alone.
    PRIMARY KEY (course_id, date, student_id) INCLUDE (status)
);
CREATE INDEX attendance_records_by_student ON attendance_records (student_id, date);

CREATE TABLE attendance_student_totals (
    tenant_id uuid NOT NULL,
    student_id uuid NOT NULL,
    course_id uuid NOT NULL,
    attended_count integer NOT NULL,
    total_count integer NOT NULL,
    PRIMARY KEY (student_id, course_id, tenant_id),
    FOREIGN KEY (tenant_id, student_id) REFERENCES users (tenant_id, id),
    FOREIGN KEY (tenant_id, course_id) REFERENCES courses (tenant_id, id)
) WITH (fillfactor = 50);
CREATE INDEX attendance_student_totals_by_course ON attendance_student_totals (course_id);

CREATE TABLE attendance_sheet_totals (
    tenant_id uuid NOT NULL,
    course_id uuid NOT NULL,
    section_id uuid NOT NULL,
    date date NOT NULL,
    attended_count integer NOT NULL,
    total_count integer NOT NULL,
    PRIMARY KEY (course_id, date, section_id, tenant_id),
    FOREIGN KEY (tenant_id, course_id) REFERENCES courses (tenant_id, id),
    FOREIGN KEY (tenant_id, section_id) REFERENCES sections (tenant_id, id)
);
CREATE INDEX attendance_sheet_totals_by_date ON attendance_sheet_totals (tenant_id, date);

-- Adds `changed_records` to both totals tables (`weight` 1) or subtracts them (`weight` -1).
CREATE FUNCTION add_attendance_totals(changed_records attendance_records[], weight integer) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    IF changed_records IS NULL THEN
        RETURN;
    END IF;

    INSERT INTO attendance_student_totals AS t
    SELECT tenant_id, student_id, course_id, weight * count(*) FILTER (WHERE status <> 'absent'), weight * count(*)
    FROM unnest(changed_records)
    GROUP BY student_id, course_id, tenant_id
    ORDER BY student_id, course_id
    ON CONFLICT (student_id, course_id, tenant_id) DO UPDATE
    SET attended_count = t.attended_count + excluded.attended_count, total_count = t.total_count + excluded.total_count;

    INSERT INTO attendance_sheet_totals AS t
    SELECT tenant_id, course_id, section_id, date, weight * count(*) FILTER (WHERE status <> 'absent'), weight * count(*)
    FROM unnest(changed_records)
    GROUP BY course_id, date, section_id, tenant_id
    ON CONFLICT (course_id, date, section_id, tenant_id) DO UPDATE
    SET attended_count = t.attended_count + excluded.attended_count, total_count = t.total_count + excluded.total_count;
END $$;

CREATE FUNCTION update_attendance_totals() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP <> 'INSERT' THEN
        PERFORM add_attendance_totals(array_agg(r::attendance_records), -1) FROM old_records r;
    END IF;
    IF TG_OP <> 'DELETE' THEN
        PERFORM add_attendance_totals(array_agg(r::attendance_records), 1) FROM new_records r;
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER attendance_inserted AFTER INSERT ON attendance_records
    REFERENCING NEW TABLE AS new_records
    FOR EACH STATEMENT EXECUTE FUNCTION update_attendance_totals();
CREATE TRIGGER attendance_updated AFTER UPDATE ON attendance_records
    REFERENCING OLD TABLE AS old_records NEW TABLE AS new_records
    FOR EACH STATEMENT EXECUTE FUNCTION update_attendance_totals();
CREATE TRIGGER attendance_deleted AFTER DELETE ON attendance_records
    REFERENCING OLD TABLE AS old_records
    FOR EACH STATEMENT EXECUTE FUNCTION update_attendance_totals();

-- Rounds half up to one decimal in exact arithmetic; NULL without records.
CREATE FUNCTION get_attendance_percentage(attended_count bigint, total_count bigint) RETURNS double precision
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN round(100.0 * attended_count / nullif(total_count, 0), 1);

-- Compares the exact fraction, not the rounded percentage.
CREATE FUNCTION is_below_minimum(attended_count bigint, total_count bigint, minimum integer) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN 100 * attended_count < minimum * total_count;

-- The students on the sheet of one course, date and set of sections: the enabled members on that
-- date, and anyone already recorded there. Each appears once, with the record that they have for
-- the course and date, whichever section it was saved under. `status` is NULL without a record.
CREATE FUNCTION list_sheet_rows(course uuid, section_ids uuid[], on_date date)
RETURNS TABLE (student_id uuid, name text, roll_number text, section_id uuid, recorded_section_id uuid,
               status attendance_status, note text, updated_at timestamptz)
LANGUAGE sql STABLE
BEGIN ATOMIC
    SELECT u.id, u.name, u.roll_number, coalesce(m.section_id, r.section_id), r.section_id,
           r.status, r.note, r.updated_at
    FROM (
        SELECT DISTINCT ON (student_id) student_id, section_id FROM section_memberships sm
        WHERE section_id = ANY(section_ids) AND period @> on_date
          -- A first membership has no start date. One that was created after the course ended is a
          -- later cohort's, unless the section had nobody else, as when a past term is being entered.
          AND (created_on < (SELECT coalesce(upper(c.period), 'infinity') FROM courses c WHERE c.id = course)
               OR NOT EXISTS (SELECT FROM enrollments e WHERE e.course_id = course AND e.section_id = sm.section_id))
        ORDER BY student_id, is_primary DESC
    ) m
    FULL JOIN (SELECT * FROM attendance_records WHERE course_id = course AND date = on_date) r USING (student_id)
    JOIN users u ON u.id = student_id
    WHERE r.section_id = ANY(section_ids) OR (m.section_id IS NOT NULL AND NOT u.disabled);
END;

CREATE TYPE changed_field AS ENUM ('attendance_status', 'marks');

CREATE TABLE change_log (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    tenant_id uuid NOT NULL,
    field changed_field NOT NULL,
    -- The attendance record or the submission.
    record_id uuid NOT NULL,
    -- The class date of an attendance record.
    date date,
    course_id uuid NOT NULL,
    student_id uuid NOT NULL,
    actor_id uuid NOT NULL,
    changed_at timestamptz NOT NULL,
    old_value text,
    new_value text NOT NULL,
    FOREIGN KEY (tenant_id, course_id) REFERENCES courses (tenant_id, id),
    FOREIGN KEY (tenant_id, student_id) REFERENCES users (tenant_id, id),
    FOREIGN KEY (tenant_id, actor_id) REFERENCES users (tenant_id, id)
);
CREATE INDEX change_log_by_student ON change_log (student_id, id);
CREATE INDEX change_log_by_course ON change_log (course_id, id);
