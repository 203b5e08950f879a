import { RIVERSIDE_LOGINS } from "../institutions";
import type { Random } from "../random";

/** The start of the first section's roster: the test login, accents and a very long name. */
const FIXED_NAMES = [
  "Aarav Shah",
  RIVERSIDE_LOGINS.student.name,
  "Daniel Okafor",
  "Divya Pillai",
  "Farah Siddiqui",
  "José Álvarez",
  "Karthik Reddy",
  "Mei Lin",
  "Sai Venkata Naga Lakshmi Prasanna Chakravarthula",
];

const GIVEN_NAMES = `Aditi Aditya Akash Amrita Ananya Anjali Arjun Ayesha Bhavna Chetan Deepa Dev
  Faisal Gaurav Gayatri Harini Harsh Ishaan Ishita Jaspreet Jyoti Kabir Kiran Krish Lavanya Manish
  Maria Mohit Naveen Neha Nikhil Nisha Omar Pooja Pranav Rahul Rhea Rohan Sahil Sana Shreya
  Siddharth Sneha Tanvi Tenzin Thomas Uma Varun Vidya Yash Zoya`.split(/\s+/);

const FAMILY_NAMES = `Agarwal Ahmed Bhat Bose Chatterjee Chauhan Chopra Das Deshmukh Dutta Fernandes
  George Ghosh Gowda Gupta Hegde Jain Joshi Kapoor Kaur Krishnan Kumar Malhotra Mehta Mishra
  Mukherjee Naidu Pandey Patel Qureshi Saxena Sen Sharma Shetty Singh Thakur Varghese Verma
  Yadav`.split(/\s+/);

/** Returns distinct student names, more than the college needs. */
export function createStudentNames(random: Random): string[] {
  const names = GIVEN_NAMES.flatMap((given) => FAMILY_NAMES.map((family) => `${given} ${family}`));
  return [...FIXED_NAMES, ...random.shuffleItems(names)];
}

/** Turns "Dr. José Álvarez" into "jose.alvarez@DOMAIN". */
export function createEmail(name: string, domain: string): string {
  const localPart = name
    .replace(/^\w+\. /, "")
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^a-z0-9 ]/g, "")
    .replaceAll(" ", ".");
  return `${localPart}@${domain}`;
}
