import fc from "fast-check";

import { splitLinks } from "./links";

function listHrefs(text: string) {
  return splitLinks(text).flatMap(({ href }) => href ?? []);
}

test.each([
  ["Read https://example.com/a?b=1.", "https://example.com/a?b=1"],
  ["Read (www.example.com)", "https://www.example.com"],
  ["Write to meera@example.com", "mailto:meera@example.com"],
])("finds the link in %s", (text, expectedHref) => {
  expect(listHrefs(text)).toEqual([expectedHref]);
});

test.each(["file:///notes.txt", "ftp://example.com/notes", "javascript:alert(1)"])(
  "leaves %s as plain text",
  (text) => {
    expect(listHrefs(text)).toEqual([]);
  },
);

test("the segments add up to the original text", () => {
  const word = fc.oneof(fc.string({ unit: "grapheme" }), fc.webUrl(), fc.emailAddress());
  fc.assert(
    fc.property(fc.array(word, { maxLength: 4 }), (words) => {
      const text = words.join(" ");
      const segmentTexts = splitLinks(text).map((segment) => segment.text);
      expect(segmentTexts.join("")).toBe(text);
    }),
    { seed: 1 },
  );
});
