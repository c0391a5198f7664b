// Usage: node render.js NAME. Writes the picture to stdout as a JPEG.
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

/** Each picture is NAME.svg with minibus.svg drawn over it at these positions, in pixels. */
const PICTURES = {
  sunrise: [{ left: 270, top: 340, width: 660 }],
  train: [],
  market: [{ left: 90, top: 640, width: 720 }],
  night: [{ left: 300, top: 370, width: 600 }],
};

function readSvg(name) {
  return readFile(new URL(`${name}.svg`, import.meta.url));
}

const [pictureName] = process.argv.slice(2);
const minibusSvg = await readSvg('minibus');
const overlays = await Promise.all(
  PICTURES[pictureName].map(async ({ width, ...position }) => ({
    ...position,
    input: await sharp(minibusSvg).resize({ width }).toBuffer(),
  })),
);
sharp(await readSvg(pictureName))
  .composite(overlays)
  .jpeg({ quality: 95 })
  .pipe(process.stdout);
