import { find } from "linkifyjs";

const ALLOWED_SCHEME = /^(https?|mailto):/i;

interface TextSegment {
  /** The index of the segment's first character in the whole text. */
  start: number;
  text: string;
  /** Null for plain text. */
  href: string | null;
}

/** Splits `text` into plain segments and web or mail links. Any other scheme stays plain text. */
export function splitLinks(text: string): TextSegment[] {
  const links = find(text, { defaultProtocol: "https" }).filter(({ href }) =>
    ALLOWED_SCHEME.test(href),
  );
  const segments: TextSegment[] = [];
  let start = 0;
  for (const link of links) {
    segments.push(
      { start, text: text.slice(start, link.start), href: null },
      { start: link.start, text: link.value, href: link.href },
    );
    start = link.end;
  }
  segments.push({ start, text: text.slice(start), href: null });
  return segments.filter((segment) => segment.text !== "");
}
