import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { AttendanceStatus, Register, RegisterRow } from "@/api/schema";
import { DataGrid } from "@/components/DataGrid";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { formatPercentage, getAttendanceTone } from "@/modules/attendance/model/percentage";
import { STATUS_LABELS, STATUS_TONES } from "@/modules/attendance/model/status";
import { makeStyles } from "@/theme/makeStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { sizes, spacing } from "@/theme/tokens";
import { getWeekday } from "@/time/calendar";
import { formatDate, formatDateRange, formatShortWeekday } from "@/time/format";

const TOTAL_COLUMN_WIDTH = 64;
const DATE_COLUMN_WIDTH = 48;

interface StatusCellProps {
  status: AttendanceStatus | null;
  /** Names the student and the date for screen readers. */
  label: string;
}

function StatusCell({ status, label }: StatusCellProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const tone = status && status !== "present" ? tones[STATUS_TONES[status]] : undefined;
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}, ${status ? STATUS_LABELS[status] : "Not marked"}`}
      style={[styles.cell, { backgroundColor: tone?.fill }]}
    >
      <Text variant={tone ? "captionStrong" : "caption"} color={tone ?? "secondary"}>
        {status ? STATUS_LABELS[status].charAt(0) : "—"}
      </Text>
    </View>
  );
}

interface RegisterGridProps {
  register: Register;
  courseId: string;
  onRefresh: () => Promise<unknown>;
}

export function RegisterGrid({ register, courseId, onRefresh }: RegisterGridProps): ReactElement {
  const styles = useStyles();
  const dateLabels = register.dates.map((date) => formatDate(date));

  const renderName = ({ studentId, name, rollNumber }: RegisterRow): ReactElement => (
    <Touchable
      role="button"
      onPress={() => router.push(`/students/${studentId}/attendance?courseId=${courseId}`)}
      style={styles.name}
    >
      <Text variant="captionStrong" numberOfLines={2}>
        {name}
      </Text>
      <Text variant="small" color="secondary" numberOfLines={1}>
        {rollNumber}
      </Text>
    </Touchable>
  );

  const renderCells = (student: RegisterRow): ReactElement => (
    <>
      <View style={[styles.cell, styles.total]}>
        <Text
          variant="captionStrong"
          color={getAttendanceTone(student)}
          maxFontSizeMultiplier={1.3}
        >
          {formatPercentage(student.percentage)}
        </Text>
      </View>
      {register.dates.map((date, index) => (
        <StatusCell
          key={date}
          status={student.statuses[index] ?? null}
          label={`${student.name}, ${dateLabels[index]}`}
        />
      ))}
    </>
  );

  return (
    <DataGrid
      items={register.students}
      getKey={(student) => student.studentId}
      pinnedHeading="Student"
      renderPinnedCell={renderName}
      cellsWidth={TOTAL_COLUMN_WIDTH + DATE_COLUMN_WIDTH * register.dates.length}
      headerCells={
        <>
          <View style={[styles.cell, styles.total]}>
            <Text variant="captionStrong">Total</Text>
          </View>
          {register.dates.map((date) => (
            <View key={date} accessible style={styles.cell}>
              <Text variant="small" color="secondary">
                {formatShortWeekday(getWeekday(date))}
              </Text>
              <Text variant="smallStrong" align="center">
                {formatDateRange(date, date)}
              </Text>
            </View>
          ))}
        </>
      }
      renderCells={renderCells}
      onRefresh={onRefresh}
    />
  );
}

const useStyles = makeStyles(() => ({
  name: { justifyContent: "center", minHeight: sizes.touchTarget },
  cell: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    width: DATE_COLUMN_WIDTH,
    paddingVertical: spacing.xs,
  },
  total: { width: TOTAL_COLUMN_WIDTH },
}));
