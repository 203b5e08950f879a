import type { CourseCode } from "../base/catalogue";

export interface DemoAssignment {
  courseCode: CourseCode;
  title: string;
  instructions: string;
  dueDayOffset: number;
  dueTime: string;
  maxMarks: number;
  /** The share of students who submitted. */
  submittedFraction: number;
  /** The share of submissions that are graded, in roll-number order. */
  gradedFraction: number;
  answers: [string, ...string[]];
  /** The lines of each handwritten page. */
  pages?: string[][];
  /** The test student's submission. Without it she has not submitted. */
  ownWork?: { marks?: number; feedback?: string; isLate?: boolean };
}

export const FEEDBACK_COMMENTS = [
  "Clear and complete.",
  "Right method. Check the arithmetic in the last step.",
  "Good start, but state your assumptions.",
  null,
];

export const DEMO_ASSIGNMENTS: DemoAssignment[] = [
  {
    courseCode: "CS301",
    title: "System calls and processes",
    instructions: "Trace what happens when a shell runs `ls | wc`. Name each system call.",
    dueDayOffset: -30,
    dueTime: "23:59",
    maxMarks: 10,
    submittedFraction: 0.96,
    gradedFraction: 1,
    answers: [
      "The shell calls pipe and forks twice. Each child redirects one end with dup2, closes both ends and calls execve.",
      "pipe, fork, dup2, close, execve, and then the shell waits for both children.",
    ],
    ownWork: { marks: 9, feedback: "Very clear. The parent must close the pipe too." },
  },
  {
    courseCode: "CS301",
    title: "Semaphores: readers and writers",
    instructions: "Solve the readers and writers problem so that no writer starves.",
    dueDayOffset: -16,
    dueTime: "17:00",
    maxMarks: 20,
    submittedFraction: 0.93,
    gradedFraction: 1,
    answers: [
      "A waiting writer holds a third semaphore, so new readers queue behind it.",
      "Readers and writers pass one FIFO semaphore first, which keeps the order of arrival.",
    ],
    pages: [
      ["Writer:", "wait(queue)", "wait(resource)", "signal(queue)", "write()", "signal(resource)"],
    ],
    ownWork: {
      marks: 17.5,
      feedback:
        "Correct, and the argument about starvation convinces. Show the readers' exit section as well.",
    },
  },
  {
    courseCode: "CS301",
    title: "Page replacement worksheet",
    instructions:
      "For the references 7 0 1 2 0 3 0 4 2 3 0 3 2 and three frames, count the page faults under FIFO, LRU and OPT. Photograph your working.",
    dueDayOffset: -2,
    dueTime: "23:59",
    maxMarks: 10,
    submittedFraction: 0.85,
    gradedFraction: 0.4,
    answers: [
      "FIFO has 10 faults, LRU 9 and OPT 7. LRU does better because page 0 is reused early.",
      "FIFO 10, LRU 9, OPT 7. OPT evicts the page whose next use is furthest away.",
      "I count 10 faults for FIFO, 10 for LRU and 7 for OPT.",
    ],
    pages: [
      ["FIFO, 3 frames", "7 0 1 2 0 3 0 4 2 3 0 3 2", "F F F F - F F F F F F - -", "Faults = 10"],
      [
        "LRU, 3 frames",
        "F F F F - F - F F F F - -",
        "Faults = 9",
        "",
        "OPT",
        "F F F F - F - F - - F - -",
        "Faults = 7",
      ],
    ],
    ownWork: {},
  },
  {
    courseCode: "CS301",
    title: "Scheduler simulation",
    instructions:
      "Simulate round robin with quanta of 2, 4 and 8 ms on the workload from the lecture. Report the mean waiting time and explain the trend.",
    dueDayOffset: 3,
    dueTime: "17:00",
    maxMarks: 20,
    submittedFraction: 0.1,
    gradedFraction: 0,
    answers: [
      "The mean wait falls from 14.2 ms to 11.6 ms as the quantum grows, but response time suffers.",
    ],
  },
  {
    courseCode: "CS302",
    title: "ER model for a library",
    instructions: "Model books, copies, members and loans. Give the keys and cardinalities.",
    dueDayOffset: -20,
    dueTime: "23:59",
    maxMarks: 10,
    submittedFraction: 0.95,
    gradedFraction: 1,
    answers: [
      "Copy is a weak entity of Book. Loan links a Copy to a Member and holds the due date.",
    ],
    ownWork: {
      marks: 7.5,
      feedback: "Good model. A loan needs its date in the key.",
      isLate: true,
    },
  },
  {
    courseCode: "CS302",
    title: "Normalisation worksheet",
    instructions:
      "Find the highest normal form of R(student, course, department, building) and decompose it to BCNF.",
    dueDayOffset: 0,
    dueTime: "23:59",
    maxMarks: 10,
    submittedFraction: 0.6,
    gradedFraction: 0,
    answers: ["The relation is in 2NF but not 3NF, because department determines building."],
  },
  {
    courseCode: "CS303",
    title: "Subnetting exercises",
    instructions: "Divide 192.168.8.0/22 among labs of 400, 200, 100 and 50 hosts.",
    dueDayOffset: -1,
    dueTime: "17:00",
    maxMarks: 15,
    submittedFraction: 0.8,
    gradedFraction: 0,
    answers: ["192.168.8.0/23, 192.168.10.0/24, 192.168.11.0/25 and 192.168.11.128/26."],
  },
  {
    courseCode: "MA201",
    title: "Problem set 4: Bayes' theorem",
    instructions: "Solve problems 4.1 to 4.8. Show every step.",
    dueDayOffset: 6,
    dueTime: "09:00",
    maxMarks: 25,
    submittedFraction: 0.05,
    gradedFraction: 0,
    answers: ["In 4.1 the probability of disease after a positive test is only 0.16."],
  },
  {
    courseCode: "CS401",
    title: "LL(1) parsing table",
    instructions: "Compute FIRST and FOLLOW for the expression grammar and build its table.",
    dueDayOffset: -9,
    dueTime: "23:59",
    maxMarks: 15,
    submittedFraction: 0.95,
    gradedFraction: 1,
    answers: ["After removing left recursion no cell has two entries, so the grammar is LL(1)."],
  },
  {
    courseCode: "CS401",
    title: "Three-address code",
    instructions: "Translate the loop from the lecture and mark its basic blocks.",
    dueDayOffset: 8,
    dueTime: "23:59",
    maxMarks: 15,
    submittedFraction: 0,
    gradedFraction: 0,
    answers: ["The loop has four basic blocks."],
  },
];
