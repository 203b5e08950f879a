import { type ApiClient, getData } from "./api";
import { Bitmap, type Color, type Point } from "./drawing/Bitmap";
import { getGlyph } from "./drawing/strokeFont";

const PAPER: Color = [246, 241, 226];
const RULE: Color = [184, 200, 224];
const MARGIN: Color = [226, 160, 160];
const INK: Color = [32, 52, 132];
const WHITEBOARD: Color = [243, 246, 245];
const BLACK_MARKER: Color = [40, 44, 52];
const RED_MARKER: Color = [192, 52, 48];

const LINE_HEIGHT = 58;
const LETTER_GAP = 1.4;
const BASELINE = 6;
const SLANT = 0.18;

interface Pen {
  color: Color;
  /** Pixels per glyph grid unit. */
  scale: number;
}

function measureText(text: string, { scale }: Pen): number {
  return (
    Array.from(text).reduce((sum, letter) => sum + getGlyph(letter).width + LETTER_GAP, 0) * scale
  );
}

/** Writes `text` with its baseline starting at `origin`. Letters vary in size and height. */
function drawText(bitmap: Bitmap, text: string, origin: Point, pen: Pen): void {
  let left = origin.x;
  for (const letter of text) {
    const { strokes, width } = getGlyph(letter);
    const scale = pen.scale * (1 + 0.07 * Math.sin(left * 1.7 + origin.y));
    const baseline = origin.y + 1.4 * Math.sin(left * 0.045 + origin.y);
    for (const stroke of strokes) {
      const points = stroke.map(({ x, y }) => ({
        x: left + (x + (BASELINE - y) * SLANT) * scale,
        y: baseline + (y - BASELINE) * scale,
      }));
      bitmap.drawPolyline(points, pen.scale / 3, pen.color);
    }
    left += (width + LETTER_GAP) * pen.scale;
  }
}

function drawLine(bitmap: Bitmap, start: Point, end: Point, radius: number, color: Color): void {
  bitmap.drawPolyline([start, end], radius, color);
}

/** Returns a PNG of ruled paper. It fits 18 `lines` of 34 characters. */
export function drawHandwrittenPage(lines: readonly string[]): Buffer {
  const bitmap = new Bitmap(900, 1200, PAPER);
  const firstRuleY = 2 * LINE_HEIGHT;
  for (let y = firstRuleY; y < bitmap.height; y += LINE_HEIGHT) {
    drawLine(bitmap, { x: 0, y }, { x: bitmap.width, y }, 0.8, RULE);
  }
  drawLine(bitmap, { x: 84, y: 0 }, { x: 84, y: bitmap.height }, 0.8, MARGIN);
  for (const [index, line] of lines.entries()) {
    const origin = { x: 102, y: firstRuleY + index * LINE_HEIGHT - 5 };
    drawText(bitmap, line, origin, { color: INK, scale: 5.2 });
  }
  return bitmap.encodePng();
}

function drawEllipse(bitmap: Bitmap, center: Point, radiusX: number, radiusY: number): void {
  const points = Array.from({ length: 66 }, (_, index) => ({
    x: center.x + radiusX * Math.cos(index / 10),
    y: center.y + (radiusY + index / 12) * Math.sin(index / 10),
  }));
  bitmap.drawPolyline(points, 2.2, BLACK_MARKER);
}

function drawArrow(bitmap: Bitmap, start: Point, end: Point): void {
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  drawLine(bitmap, start, end, 2.2, RED_MARKER);
  for (const spread of [-0.5, 0.5]) {
    const x = end.x - 22 * Math.cos(angle + spread);
    const y = end.y - 22 * Math.sin(angle + spread);
    drawLine(bitmap, end, { x, y }, 2.2, RED_MARKER);
  }
}

/** Returns a PNG of a whiteboard flow chart. It fits 6 `steps` of 11 characters. */
export function drawDiagram(title: string, steps: readonly string[]): Buffer {
  const bitmap = new Bitmap(1200, 900, WHITEBOARD);
  const [radiusX, radiusY] = [150, 76];
  const pen = { color: INK, scale: 6 };
  drawText(bitmap, title, { x: 70, y: 140 }, { color: BLACK_MARKER, scale: 9 });

  // Three steps run left to right, and the rest return below them.
  const getCenter = (index: number): Point =>
    index < 3 ? { x: 205 + index * 395, y: 370 } : { x: 205 + (5 - index) * 395, y: 680 };
  for (const [index, step] of steps.entries()) {
    const center = getCenter(index);
    drawEllipse(bitmap, center, radiusX, radiusY);
    drawText(bitmap, step, { x: center.x - measureText(step, pen) / 2, y: center.y + 16 }, pen);
    if (index === 0) continue;
    const previous = getCenter(index - 1);
    const insetX = Math.sign(center.x - previous.x) * (radiusX + 14);
    const insetY = Math.sign(center.y - previous.y) * (radiusY + 18);
    drawArrow(
      bitmap,
      { x: previous.x + insetX, y: previous.y + insetY },
      { x: center.x - insetX, y: center.y - insetY },
    );
  }
  return bitmap.encodePng();
}

/** Resolves with the attachment id. */
export async function uploadPhoto(api: ApiClient, image: Buffer): Promise<string> {
  const formData = new FormData();
  formData.append("file", new Blob([new Uint8Array(image)]));
  const { attachmentId } = await getData(
    // The generated schema types a binary part as a string, so the serializer supplies the file.
    api.POST("/attachments", { body: { file: "" }, bodySerializer: () => formData }),
  );
  return attachmentId;
}
