// Renders the app icons from src/assets/mark.svg. Run it with `node dev/drawIcons.js` after changing the mark.
import { readFile } from "node:fs/promises";
import sharp from "sharp";

const mark = await readFile("src/assets/mark.svg", "utf8");

const addBackground = (cornerRadius) =>
  mark.replace(
    /viewBox="[^"]+">/,
    `viewBox="-17 -15 134 134"><linearGradient id="fill" x2="1" y2="1"><stop stop-color="#455CB0"/><stop offset="1" stop-color="#0F6C95"/></linearGradient><rect x="-17" y="-15" width="134" height="134" rx="${cornerRadius}" fill="url(#fill)"/>`,
  );

for (const [outputPath, size, svg] of [
  ["src/assets/mark.png", 1024, mark],
  ["src/assets/icon.png", 1024, addBackground(0)],
  ["src/assets/favicon.png", 64, addBackground(28)],
  ["public/icon-192.png", 192, addBackground(0)],
  ["public/icon-512.png", 512, addBackground(0)],
]) {
  await sharp(Buffer.from(svg), { density: 600 }).resize(size).png({ compressionLevel: 9 }).toFile(outputPath);
}
