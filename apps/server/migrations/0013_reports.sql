-- One row per class and section that was scheduled, has ended by `local_time`, and has no
-- attendance. A section counts as marked if it has a sheet for the course and date, or if all its
-- members were recorded on another section's sheet.
CREATE FUNCTION list_unmarked_classes(tenant uuid, from_date date, to_date date, local_time timestamp, non_teaching_dates date[])
RETURNS TABLE (slot_id uuid, course_id uuid, section_id uuid, faculty_id uuid, date date, times timerange)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT p.slot_id, p.course_id, ss.section_id, p.faculty_id, p.date, p.times
    FROM list_periods(tenant, from_date, to_date) p
    JOIN slot_sections ss ON ss.slot_id = p.slot_id
    WHERE p.is_held AND p.date >= p.created_on AND p.date + upper(p.times) <= local_time
      AND p.date <> ALL(non_teaching_dates)
      -- CASE fixes the order, so that members are read only for the few classes without a sheet.
      AND CASE
          WHEN (SELECT total_count FROM attendance_sheet_totals t
                WHERE t.course_id = p.course_id AND t.date = p.date AND t.section_id = ss.section_id) > 0 THEN false
          ELSE EXISTS (
              SELECT FROM section_memberships m
              WHERE m.section_id = ss.section_id AND m.period @> p.date
                AND NOT (SELECT disabled FROM users WHERE id = m.student_id)
                AND (SELECT status FROM attendance_records r
                     WHERE r.course_id = p.course_id AND r.date = p.date AND r.student_id = m.student_id) IS NULL
          )
      END
$$;

-- The totals of the saved sheets that a report's filter selects. A NULL `section` selects all sections.
CREATE FUNCTION list_report_sheets(tenant uuid, course_ids uuid[], section uuid, from_date date, to_date date)
RETURNS SETOF attendance_sheet_totals
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM attendance_sheet_totals
    WHERE tenant_id = tenant AND course_id = ANY(course_ids) AND (section IS NULL OR section_id = section)
      AND date BETWEEN from_date AND to_date AND total_count > 0
$$;

-- The date in `period` that is nearest to `target_date`.
CREATE FUNCTION clamp_date(target_date date, period daterange) RETURNS date
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN greatest(lower(period), least(target_date, upper(period) - 1));
