const ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

/** Makes `value` safe as HTML text or as a quoted attribute value. */
export const escapeHtml = (value) => String(value ?? "").replace(/[&<>"']/g, (character) => ENTITIES[character]);

/** Builds a page for printHtml. `title` is escaped here; `css` and `bodyHtml` are inserted as they are. */
export const buildHtmlDocument = ({ title, css, bodyHtml }) => `<!doctype html>
<html><head><meta charset="utf-8"><title>${escapeHtml(title)}</title>
<style>body { font: 12px/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; } ${css}</style>
</head><body>${bodyHtml}</body></html>`;
