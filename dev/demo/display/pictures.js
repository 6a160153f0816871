import sharp from "sharp";
import { buildUpload } from "../../apiClient.js";

const repeatShape = (count, drawShape) => Array.from({ length: count }, (_, index) => drawShape(index)).join("");

const drawTaco = (x, y, angle) => {
  const drawArc = (count, radius, drawPiece) =>
    repeatShape(
      count,
      (index) =>
        `<g transform="rotate(${-78 + (156 * index) / (count - 1)}) translate(0 ${-radius})">${drawPiece(index)}</g>`,
    );
  return `<g transform="translate(${x} ${y}) rotate(${angle})">
    <path d="M-215 0a225 225 0 0 1 450 0z" fill="#D9982F"/>
    ${drawArc(11, 205, (index) => `<circle r="40" fill="${index % 2 ? "#5DB247" : "#3E9639"}"/>`)}
    ${drawArc(5, 200, () => `<rect x="-40" y="-26" width="80" height="52" rx="22" fill="#B8682A"/>`)}
    ${drawArc(8, 220, (index) => `<rect x="-13" y="-13" width="26" height="26" rx="7" fill="${["#E2412F", "#FFF6E6", "#8A3F9B"][index % 3]}"/>`)}
    <path d="M-205 14a198 198 0 0 1 396 0z" fill="#F7C65B" stroke="#F7C65B" stroke-width="16" stroke-linejoin="round"/>
    ${repeatShape(9, (index) => `<ellipse cx="${-130 + index * 31}" cy="${-28 - ((index * 47) % 95)}" rx="8" ry="5" fill="#D9982F"/>`)}
  </g>`;
};

const drawShelf = (y, colors) => `
  ${repeatShape(
    colors.length,
    (index) => `<g transform="translate(${150 + index * 180} ${y - 170})">
    <path d="M4 16h152l-12 154H16z" fill="#FFFFFF" opacity=".85"/>
    <path d="M13 52h134l-9 112H22z" fill="${colors[index]}"/>
    <rect width="160" height="22" rx="8" fill="#177E23"/>
    <rect x="42" y="84" width="76" height="48" rx="6" fill="#FFFFFF"/>
    <path d="M54 101h52M54 117h32" stroke="#384684" stroke-width="6" stroke-linecap="round"/>
  </g>`,
  )}
  <rect x="100" y="${y}" width="800" height="22" rx="8" fill="#7F8CA8"/>`;

const DRAWINGS = {
  tacos: `
    <rect width="1000" height="1000" fill="#F08A5D"/><circle cx="500" cy="470" r="400" fill="#F6A57C"/>
    <rect y="700" width="1000" height="300" fill="#134C67"/>
    <ellipse cx="500" cy="745" rx="450" ry="105" fill="#C9D3F5"/><ellipse cx="500" cy="728" rx="450" ry="100" fill="#FFFFFF"/>
    ${drawTaco(500, 590, 0)}${drawTaco(325, 715, -6)}${drawTaco(680, 735, 6)}
    <g transform="translate(470 775) rotate(-10)"><path d="M-70 0a70 62 0 0 0 140 0z" fill="#3E9639"/><path d="M-57 0a57 49 0 0 0 114 0z" fill="#C5E86C"/></g>`,
  walkIn: `
    <rect width="1000" height="1000" fill="#BFE7F8"/><rect y="900" width="1000" height="100" fill="#81A4D9"/>
    <path d="M112 70v870M888 70v870" stroke="#5B6488" stroke-width="22" stroke-linecap="round"/>
    ${drawShelf(300, ["#5DB247", "#E2412F", "#8A3F9B", "#C5E86C"])}
    ${drawShelf(560, ["#FFBC1B", "#F3E3C3", "#F08A2D", "#3E9639"])}
    ${drawShelf(820, ["#F2A7A0", "#B8682A", "#C93A3F", "#F7C65B"])}`,
};

/** Renders the drawing `name` as a JPEG, uploads it as `client`, and returns its media URL. */
export const uploadPicture = async (client, name) => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="1000">${DRAWINGS[name]}</svg>`;
  const jpeg = await sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
  return (await client.post("/media", buildUpload(`${name}.jpg`, jpeg))).url;
};
