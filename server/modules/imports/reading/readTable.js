import { createReadStream } from "node:fs";
import { Readable } from "node:stream";
import AutoDetectDecoderStream from "autodetect-decoder-stream";
import Papa from "papaparse";
import { createTableBuilder } from "#core/imports/table/buildTable.js";
import { FileError } from "#core/imports/table/FileError.js";
import { removeQuotePadding } from "#core/imports/table/layout.js";

// The decoder detects the encoding from the first chunk. Detection takes about 40 bytes of memory per byte.
const CHUNK_BYTES = 512 * 1024;

/** Yields the file's text in chunks of whole lines that end in "\n". The last chunk may lack a line end. */
async function* readTextChunks(path, onBytesRead) {
  const bytes = createReadStream(path, { highWaterMark: CHUNK_BYTES });
  let remainder = "";
  for await (const chunk of bytes.compose(new AutoDetectDecoderStream())) {
    // A final "\r" waits for the next chunk, which may start with its "\n".
    const text = (remainder + chunk).replace(/\r\n|\r(?!$)/g, "\n");
    const endIndex = text.lastIndexOf("\n") + 1;
    remainder = text.slice(endIndex);
    if (text.length >= CHUNK_BYTES / 4) yield text.slice(0, endIndex);
    else remainder = text;
    onBytesRead(bytes.bytesRead);
  }
  yield remainder.replace(/\r$/, "");
}

/** Calls `addRow(cells, hasQuoteError)` for each row of the text in `chunks`. */
export const parseRows = (chunks, delimiter, addRow) =>
  new Promise((resolve, reject) => {
    const input = Readable.from(chunks, { highWaterMark: 1 }).map((chunk) => removeQuotePadding(chunk, delimiter));
    const step = ({ data, errors }) => addRow(data, errors.length > 0);
    Papa.parse(input, { delimiter, newline: "\n", step, complete: resolve, error: reject });
  });

async function* prependChunk(firstChunk, chunks) {
  yield firstChunk;
  yield* chunks;
}

/** Streams `file` (`{ name, path }`) into a table. `builderOptions` are those of createTableBuilder. */
export const readTable = async (file, { maxRowCount, onBytesRead, ...builderOptions }) => {
  const chunks = readTextChunks(file.path, onBytesRead);
  try {
    const { value: headText } = await chunks.next();
    const { table, addRow } = createTableBuilder({ ...builderOptions, fileName: file.name, headText });
    await parseRows(prependChunk(headText, chunks), table.delimiter, (cells, hasQuoteError) => {
      addRow(cells, hasQuoteError);
      if (table.lines.length > maxRowCount) {
        throw new FileError("import_too_many_rows", { max: builderOptions.definition.maxRowCount });
      }
    });
    return table;
  } finally {
    await chunks.return();
  }
};
