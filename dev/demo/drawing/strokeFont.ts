import type { Point } from "./Bitmap";

/**
 * Each glyph is a list of strokes, and each stroke a run of "xy" digit pairs. Capitals span y = 0
 * to 6, lowercase letters start at y = 2, and descenders end at y = 9.
 */
// prettier-ignore
const GLYPHS: Record<string, string> = {
  a: "33120306263532 323546", b: "0006 031233352605", c: "331203061635", d: "33120306263533 3036",
  e: "042433120306 062635", f: "30101216 0323", g: "33120306263533 32382908", h: "0006 04123236",
  i: "0206 0000", j: "121809 1010", k: "0006 3204 0436", l: "000516", m: "0206 03122226 23324246",
  n: "0206 04123236", o: "221203063635332212", p: "0209 031233352605", q: "33120306263533 3239",
  r: "0206 041222", s: "32020335360606", t: "101526 0222", u: "02062634 3236", v: "0216 1632",
  w: "0216 1623 2336 3642", x: "0236 3206", y: "02062634 32382908", z: "0232 3206 0636",
  A: "0620 2046 1434", B: "0006 0030321313 1344453606", C: "41200105163645", D: "0006 0030433606",
  E: "0006 0040 0333 0646", F: "0006 0040 0333", G: "412001051646 4643 2343", H: "0006 4046 0343",
  I: "1016 0020 0626", J: "30362605", K: "0006 4003 0346", L: "0006 0636", M: "0600 0024 2440 4046",
  N: "0600 0046 4640", O: "201001051636454130 3020", P: "0006 0040423303", Q: "201001051636454130 3020 2447",
  R: "0006 0040423303 1346", S: "413000024446160505", T: "0040 2026", U: "0005163645 4540", V: "0026 2640",
  W: "0016 1632 3246 4660", X: "0046 4006", Y: "0023 4023 2326", Z: "0040 4006 0646",
  0: "2000031636332020", 1: "0110 1016", 2: "0120313306 0636", 3: "0030322313 1334360606", 4: "3004 0444 3036",
  5: "3000 0003 03323606", 6: "3001061636332304", 7: "0030 3016", 8: "2000023436060432301010", 9: "31200002041332 303516",
  ".": "0606", ",": "1607", ":": "0303 0606", "-": "0434", "+": "0444 2226", "=": "0333 0535",
  "(": "100317", ")": "001307", ">": "0234 3406", "<": "3204 0436", "/": "3007", "'": "0001",
  "?": "0120321314 1616", "%": "4006 0101 4545", "*": "0234 3204 2125", _: "0737",
};

const SPACE_WIDTH = 2;

/** Rounds the corners of `points` by Chaikin's method, and keeps both ends. */
function smoothStroke(points: Point[]): Point[] {
  const cutPoints = points.slice(1).flatMap((end, index) => {
    const start = points[index] ?? end;
    return [0.25, 0.75].map((ratio) => ({
      x: start.x + (end.x - start.x) * ratio,
      y: start.y + (end.y - start.y) * ratio,
    }));
  });
  return [...points.slice(0, 1), ...cutPoints, ...points.slice(-1)];
}

function parseStroke(stroke: string): Point[] {
  return [...stroke.matchAll(/(\d)(\d)/g)].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
}

/** Returns the outline of `character` in grid units. A character without a glyph is a space. */
export function getGlyph(character: string): { strokes: Point[][]; width: number } {
  const strokes = GLYPHS[character]?.split(" ").map(parseStroke);
  if (!strokes) return { strokes: [], width: SPACE_WIDTH };
  return {
    strokes: strokes.map((stroke) => smoothStroke(smoothStroke(stroke))),
    width: Math.max(...strokes.flat().map((point) => point.x)),
  };
}
