import { getData } from "../api";
import { mapConcurrently } from "../concurrency";
import type { DemoContext } from "../context";
import { drawDiagram, drawHandwrittenPage, uploadPhoto } from "../photos";

interface DemoItem {
  title: string;
  body: string;
  daysAgo: number;
  drawPhotos?: () => Buffer[];
}

const ITEMS_BY_COURSE_CODE: Record<string, DemoItem[]> = {
  CS301: [
    {
      title: "Syllabus and assessment",
      body: "We cover processes, scheduling, synchronisation, memory and file systems.\n\nAssignments count for 30%, the mid-term for 20% and the final exam for 50%.\n\nThe textbook is free to read at https://pages.cs.wisc.edu/~remzi/OSTEP/\n\nOffice hours are on Wednesdays, 15:00–16:30, in B-112. For anything else, write to os.course@example.edu.",
      daysAgo: 54,
    },
    {
      title: "Processes and their states",
      body: "The board from today's class. A process that waits for I/O goes back to Ready, never straight to Running.\n\nRead chapters 4 and 5, and try fork() yourself: https://man7.org/linux/man-pages/man2/fork.2.html",
      daysAgo: 33,
      drawPhotos: () => [
        drawDiagram("Life of a process", [
          "New",
          "Ready",
          "Running",
          "Waiting",
          "Ready",
          "Running",
        ]),
      ],
    },
    {
      title: "CPU scheduling: worked examples",
      body: "The same three processes under FCFS and SJF. Work out round robin with a quantum of 4 ms before the next class, and compare the average waiting times.",
      daysAgo: 6,
      drawPhotos: () => [
        drawHandwrittenPage([
          "First come, first served",
          "",
          "Bursts: P1 = 24, P2 = 3, P3 = 3",
          "Order: P1 -> P2 -> P3",
          "",
          "P1 waits 0 ms",
          "P2 waits 24 ms",
          "P3 waits 27 ms",
          "",
          "Average = (0 + 24 + 27) / 3",
          "        = 17 ms",
          "",
          "Convoy effect: short jobs are",
          "stuck behind one long job.",
        ]),
        drawHandwrittenPage([
          "Shortest job first",
          "",
          "Order: P2 -> P3 -> P1",
          "",
          "P2 waits 0 ms",
          "P3 waits 3 ms",
          "P1 waits 6 ms",
          "",
          "Average = (0 + 3 + 6) / 3 = 3 ms",
          "",
          "Optimal, but P1 can starve.",
        ]),
      ],
    },
    {
      title: "Reading for next week: locks",
      body: "Read chapter 28 up to test-and-set. Come with an answer to this: why is turning off interrupts not enough on a multicore machine?",
      daysAgo: 1,
    },
  ],
  CS302: [
    {
      title: "Setting up PostgreSQL",
      body: "Install it from https://www.postgresql.org/download/ and work through part I of the tutorial before the first lab.",
      daysAgo: 49,
    },
    {
      title: "Normal forms on one page",
      body: "Keep this beside you for the normalisation worksheet.",
      daysAgo: 2,
      drawPhotos: () => [
        drawHandwrittenPage([
          "Normal forms",
          "",
          "1NF: every value is atomic",
          "2NF: no partial dependency",
          "3NF: no transitive dependency",
          "BCNF: each determinant is a key",
          "",
          "R(id, dept, building)",
          "id -> dept, dept -> building",
          "",
          "Split into R1(id, dept)",
          "and R2(dept, building)",
        ]),
      ],
    },
  ],
  CS303: [
    {
      title: "TCP connection states",
      body: "The client's side of a connection, from the handshake to the close. The full diagram is in section 3.3.2 of https://www.rfc-editor.org/rfc/rfc9293",
      daysAgo: 4,
      drawPhotos: () => [
        drawDiagram("TCP client", [
          "Closed",
          "SYN sent",
          "Established",
          "FIN wait",
          "Time wait",
          "Closed",
        ]),
      ],
    },
  ],
  MA201: [
    {
      title: "Practice problems: Bayes' theorem",
      body: "1. A test finds 99% of cases and has 5% false positives. One person in 200 is ill. What does a positive result mean?\n\n2. Two of three coins are fair and one has two heads. You pick one and toss heads twice. Which coin is it likely to be?",
      daysAgo: 9,
    },
  ],
  CS351: [
    {
      title: "Before your first lab",
      body: "Install Wireshark from https://www.wireshark.org and bring your lab record. Capture only your own machine's traffic.",
      daysAgo: 52,
    },
  ],
  CS401: [
    {
      title: "The phases of a compiler",
      body: "We build one phase every two weeks, starting with the lexer. Read along at https://craftinginterpreters.com",
      daysAgo: 47,
      drawPhotos: () => [
        drawDiagram("Compiler phases", [
          "Lexer",
          "Parser",
          "Type check",
          "IR",
          "Optimiser",
          "Code gen",
        ]),
      ],
    },
  ],
};

export default async function loadContent({
  courses,
  calendar,
  getClient,
  sql,
}: DemoContext): Promise<void> {
  await mapConcurrently(Object.entries(ITEMS_BY_COURSE_CODE), async ([code, items]) => {
    const course = Object.values(courses).find((candidate) => candidate.code === code);
    if (!course) throw new Error(`The demo has no course with code ${code}.`);
    const api = await getClient(course.faculty);
    for (const { title, body, daysAgo, drawPhotos } of items) {
      const photos = drawPhotos?.() ?? [];
      const attachmentIds = await Promise.all(photos.map((photo) => uploadPhoto(api, photo)));
      const { id } = await getData(
        api.POST("/content", { body: { courseId: course.id, title, body, attachmentIds } }),
      );
      await sql.query(
        `WITH backdated_notices AS (
           UPDATE notices SET created_at = $2, read = $3 WHERE target_id = $1::uuid::text
         )
         UPDATE content_items SET created_at = $2, updated_at = $2 WHERE id = $1`,
        [id, calendar.getInstant(-daysAgo, "15:40"), daysAgo > 1],
      );
    }
  });
}
