const drawText = (text, fontSize, y) => `BT /F1 ${fontSize} Tf 72 ${y} Td (${text.replace(/[\\()]/g, "\\$&")}) Tj ET`;

/** Returns a one-page PDF with `title` above `lines`. The text must be ASCII, since offsets count characters. */
export const buildPdf = (title, lines) => {
  const content = [drawText(title, 24, 720), ...lines.map((line, index) => drawText(line, 13, 676 - index * 24))].join(
    "\n",
  );
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
    "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>",
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
  ];

  let body = "%PDF-1.4\n";
  let crossReferences = "0000000000 65535 f \n";
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, "0")} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const entryCount = objects.length + 1;
  return `${body}xref\n0 ${entryCount}\n${crossReferences}trailer\n<< /Size ${entryCount} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
};
