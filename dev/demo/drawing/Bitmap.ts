import { crc32, deflateSync } from "node:zlib";

export interface Point {
  x: number;
  y: number;
}

export type Color = readonly [red: number, green: number, blue: number];

const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
/** Bit depth 8, RGB, and the default compression, filter and interlace methods. */
const PNG_FORMAT = Buffer.from([8, 2, 0, 0, 0]);

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const content = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), content, encodeUint32(crc32(content))]);
}

/** An RGB image, stored as PNG scanlines: each row starts with a zero filter byte. */
export class Bitmap {
  private readonly scanlines: Buffer;

  constructor(
    readonly width: number,
    readonly height: number,
    background: Color,
  ) {
    const row = Buffer.concat([Buffer.alloc(1), Buffer.alloc(width * 3, Buffer.from(background))]);
    this.scanlines = Buffer.alloc(row.length * height, row);
  }

  drawPolyline(points: readonly Point[], radius: number, color: Color): void {
    for (const [index, end] of points.entries()) {
      const start = points[index - 1] ?? end;
      const stepCount = Math.max(1, Math.ceil(Math.hypot(end.x - start.x, end.y - start.y)));
      for (let step = 1; step <= stepCount; step++) {
        const ratio = step / stepCount;
        const x = start.x + (end.x - start.x) * ratio;
        const y = start.y + (end.y - start.y) * ratio;
        this.drawDisc({ x, y }, radius, color);
      }
    }
  }

  encodePng(): Buffer {
    const header = Buffer.concat([encodeUint32(this.width), encodeUint32(this.height), PNG_FORMAT]);
    return Buffer.concat([
      PNG_SIGNATURE,
      encodeChunk("IHDR", header),
      encodeChunk("IDAT", deflateSync(this.scanlines, { level: 1 })),
      encodeChunk("IEND", Buffer.alloc(0)),
    ]);
  }

  private drawDisc(center: Point, radius: number, color: Color): void {
    for (let y = Math.floor(center.y - radius); y <= center.y + radius + 1; y++) {
      for (let x = Math.floor(center.x - radius); x <= center.x + radius + 1; x++) {
        const opacity = Math.min(1, radius + 0.3 - Math.hypot(x - center.x, y - center.y));
        if (opacity > 0) this.blendPixel(x, y, color, opacity);
      }
    }
  }

  private blendPixel(x: number, y: number, color: Color, opacity: number): void {
    if (x < 0 || x >= this.width || y < 0 || y >= this.height) return;
    const offset = y * (this.width * 3 + 1) + 1 + x * 3;
    for (const [channel, value] of color.entries()) {
      const current = this.scanlines[offset + channel] ?? 0;
      this.scanlines[offset + channel] = current + (value - current) * opacity;
    }
  }
}
