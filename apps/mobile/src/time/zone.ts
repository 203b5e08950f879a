/** A wall-clock reading: `YYYY-MM-DD` and `HH:mm`. */
export interface LocalDateTime {
  date: string;
  time: string;
}

export const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const formattersByZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
      hour12: false,
    });
    formattersByZone.set(timeZone, formatter);
  }
  return formatter;
}

export function toLocalDateTime(instant: Date | string, timeZone: string): LocalDateTime {
  // Reads digits from `format`, because Hermes on iOS implements `formatToParts` only in part.
  const text = getFormatter(timeZone).format(new Date(instant));
  const [month = "", day = "", year = "", hour = "", minute = ""] = text.match(/\d+/g) ?? [];
  // With `hour12: false`, some engines write the first hour of the day as 24.
  const paddedHour = String(Number(hour) % 24).padStart(2, "0");
  return { date: `${year}-${month}-${day}`, time: `${paddedHour}:${minute}` };
}

function parseAsUtc({ date, time }: LocalDateTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

/** `timestamp` must be a whole minute. */
function getOffsetMs(timestamp: number, timeZone: string): number {
  return parseAsUtc(toLocalDateTime(new Date(timestamp), timeZone)) - timestamp;
}

/**
 * Returns the RFC 3339 instant of a wall-clock reading. Around a daylight-saving change, a repeated
 * time means its first occurrence and a skipped time moves forward by the length of the gap.
 */
export function toInstant(local: LocalDateTime, timeZone: string): string {
  const wallClock = parseAsUtc(local);
  const offsetBefore = getOffsetMs(wallClock - DAY_MS, timeZone);
  const offsetAfter = getOffsetMs(wallClock + DAY_MS, timeZone);
  const offset = [offsetBefore, offsetAfter].find(
    (candidate) => getOffsetMs(wallClock - candidate, timeZone) === candidate,
  );
  return new Date(wallClock - (offset ?? offsetBefore)).toISOString();
}

/** Returns the last millisecond of the minute, because a due time covers its whole minute. */
export function toEndOfMinuteInstant(local: LocalDateTime, timeZone: string): string {
  return new Date(Date.parse(toInstant(local, timeZone)) + MINUTE_MS - 1).toISOString();
}
