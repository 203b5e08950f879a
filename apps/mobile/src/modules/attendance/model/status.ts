import type { AttendanceStatus } from "@/api/schema";
import type { Tone } from "@/theme/palette";

export const STATUSES: AttendanceStatus[] = ["present", "absent", "late"];

export const STATUS_LABELS: Record<AttendanceStatus, string> = {
  present: "Present",
  absent: "Absent",
  late: "Late",
};

export const STATUS_TONES: Record<AttendanceStatus, Tone> = {
  present: "primary",
  absent: "danger",
  late: "warning",
};
