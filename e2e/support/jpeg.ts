import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

export interface JpegOptions {
  /** The camera's date, as `YYYY-MM-DD` or `YYYY-MM-DD HH:MM:SS`. Without it there are no tags. */
  taken?: string;
  width?: number;
  height?: number;
  /** The EXIF orientation, 1 to 8. */
  orientation?: number;
}

/** A small landscape, sky above and ground below, whose bytes differ on every call. */
export function makeJpeg(options: JpegOptions = {}): Promise<Buffer> {
  const { taken, width = 640, height = 480, orientation } = options;
  const noise = [...Buffer.from(randomUUID().replaceAll('-', ''), 'hex')];
  const trees = noise.map(
    (value, index) =>
      `<circle cx="${index * 6.5}" cy="${58 + value / 8}" r="4" fill="hsl(${value},45%,32%)"/>`,
  );
  const picture = sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 100 100" preserveAspectRatio="none">
        <rect width="100" height="55" fill="#9cc7f0"/>
        <rect y="55" width="100" height="45" fill="hsl(${noise[0]! / 2},40%,45%)"/>${trees.join('')}
      </svg>`,
    ),
  );
  if (taken) {
    const [day = '', time = '12:00:00'] = taken.split(' ');
    picture.withExif({
      IFD0: { Make: 'Canon', Model: 'Canon PowerShot A70' },
      IFD2: { DateTimeOriginal: `${day.replaceAll('-', ':')} ${time}` },
    });
  }
  if (orientation) picture.withMetadata({ orientation });
  return picture.jpeg().toBuffer();
}

export interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** A generated JPEG in the form that a file chooser takes. */
export async function jpegFile(name: string, options?: JpegOptions): Promise<PickedFile> {
  return { name, mimeType: 'image/jpeg', buffer: await makeJpeg(options) };
}
