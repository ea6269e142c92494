// Draws the icons in assets/. Run it after changing the mark: node scripts/draw-icons.js
const path = require("node:path");
const sharp = require("sharp");

const TEAL = "#108F7A";

/** A sheet of paper whose corner turns into radio waves, on a 100-unit square. */
function mark(scale) {
  return `<g transform="translate(50 50) scale(${scale}) translate(-51 -50)" fill="none" stroke="#fff"
      stroke-width="6" stroke-linecap="round" stroke-linejoin="round">
    <path d="M41 31h-9a7 7 0 0 0-7 7v33a7 7 0 0 0 7 7h27a7 7 0 0 0 7-7V60" />
    <path d="M54 34a13 13 0 0 1 13 13M54 22a25 25 0 0 1 25 25" />
    <circle cx="54.5" cy="46.5" r="3.5" fill="#fff" stroke="none" />
  </g>`;
}

const tile = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${TEAL}" />`;

const ICONS = [
  ["icon", 1024, tile(0) + mark(1)],
  // Android's masks keep only the middle two thirds.
  ["adaptive-icon", 1024, mark(0.68)],
  ["splash-icon", 512, tile(24) + mark(1)],
  ["favicon", 64, tile(24) + mark(1.1)],
];

for (const [name, size, shapes] of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${shapes}</svg>`;
  sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(path.join(__dirname, "../assets", `${name}.png`));
}
