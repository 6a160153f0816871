import { buildHtmlDocument, escapeHtml } from "../common/html.js";

const CSS = `
  .tag { width: 60mm; padding: 5mm; border: 1px solid; border-radius: 4mm; text-align: center; overflow-wrap: anywhere; }
  h1 { margin: 0; font-size: 18px; }
  p { margin: 1mm 0; }
  img { width: 50mm; height: 50mm; }`;

/** Builds the printable tag. `lines` are shown under the title, and `qrCodeBase64` is a PNG. */
export const buildAssetTagHtml = ({ title, lines, caption, qrCodeBase64 }) => {
  const bodyHtml = `<div class="tag">
    <h1>${escapeHtml(title)}</h1>
    ${lines.map((line) => `<p>${escapeHtml(line)}</p>`).join("")}
    <img alt="" src="data:image/png;base64,${escapeHtml(qrCodeBase64)}">
    <p>${escapeHtml(caption)}</p>
  </div>`;
  return buildHtmlDocument({ title, css: CSS, bodyHtml });
};
