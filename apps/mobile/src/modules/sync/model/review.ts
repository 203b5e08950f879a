import type { ValuePath, WriteField } from "@/sync/write";
import { formatDateWithYear } from "@/time/format";
import { toLocalDateTime } from "@/time/zone";

export const EMPTY_VALUE = "—";

export interface ReviewRow {
  label: string;
  userValue: string;
  /** Null when the field does not say where its server value is. */
  serverValue: string | null;
  isDifferent: boolean;
}

function getProperty(value: unknown, key: string): unknown {
  if (Array.isArray(value)) return value.map((element) => getProperty(element, key));
  return (value as Record<string, unknown> | null | undefined)?.[key];
}

function findElement(value: unknown, expected: Record<string, string>): unknown {
  if (!Array.isArray(value)) return undefined;
  return value.find((element) =>
    Object.entries(expected).every(([key, text]) => getProperty(element, key) === text),
  );
}

export function getValueAtPath(root: unknown, path: ValuePath): unknown {
  return path.reduce<unknown>(
    (value, segment) =>
      typeof segment === "string" ? getProperty(value, segment) : findElement(value, segment),
    root,
  );
}

function formatServerValue(value: unknown, field: WriteField, timeZone: string): string {
  if (Array.isArray(value)) {
    return value.map((element) => formatServerValue(element, field, timeZone)).join(", ");
  }
  const text = String(value ?? "");
  if (field.valueLabels && Object.hasOwn(field.valueLabels, text)) {
    return field.valueLabels[text] ?? text;
  }
  if (text === "" || !field.format) return text;
  if (field.format === "date") return formatDateWithYear(text);
  const { date, time } = toLocalDateTime(text, timeZone);
  return `${formatDateWithYear(date)}, ${time}`;
}

/** Pairs what the user entered with the server's current `record`, differences first. */
export function buildReviewRows(
  fields: WriteField[],
  record: unknown,
  timeZone: string,
): ReviewRow[] {
  const rows = fields.flatMap((field): ReviewRow[] => {
    const userValue = field.value || EMPTY_VALUE;
    const serverValue = field.serverPath
      ? formatServerValue(getValueAtPath(record, field.serverPath), field, timeZone) || EMPTY_VALUE
      : null;
    const isDifferent = serverValue !== null && serverValue !== userValue;
    if (field.isDefault && !isDifferent) return [];
    return [{ label: field.label, userValue, serverValue, isDifferent }];
  });
  return [...rows.filter((row) => row.isDifferent), ...rows.filter((row) => !row.isDifferent)];
}
