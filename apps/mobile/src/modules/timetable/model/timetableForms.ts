import { z } from "zod";

const MAX_ROOM_LENGTH = 120;
const MAX_NOTE_LENGTH = 500;

const timeAndRoomShape = {
  start: z.string().min(1, "Choose a start time."),
  end: z.string().min(1, "Choose an end time."),
  room: z
    .string()
    .trim()
    .min(1, "Enter a room.")
    .max(MAX_ROOM_LENGTH, `Use ${MAX_ROOM_LENGTH} characters or fewer.`),
  facultyId: z.string().min(1, "Choose a faculty member."),
};
const note = z.string().trim().max(MAX_NOTE_LENGTH, `Use ${MAX_NOTE_LENGTH} characters or fewer.`);
const TIME_ORDER_ERROR = { path: ["end"], message: "The end time must be after the start time." };

function isEndAfterStart({ start, end }: { start: string; end: string }): boolean {
  return end === "" || end > start;
}

export const slotSchema = z
  .object({
    ...timeAndRoomShape,
    courseId: z.string().min(1, "Choose a course."),
    sectionIds: z.array(z.string()).min(1, "Choose at least one section."),
    day: z.number(),
  })
  .refine(isEndAfterStart, TIME_ORDER_ERROR);
export type SlotValues = z.infer<typeof slotSchema>;

export const periodChangeSchema = z
  .object({ ...timeAndRoomShape, date: z.string(), note })
  .refine(isEndAfterStart, TIME_ORDER_ERROR);
export type PeriodChangeValues = z.infer<typeof periodChangeSchema>;

export const cancellationSchema = z.object({ note });
export type CancellationValues = z.infer<typeof cancellationSchema>;
