// Writes the POSIX ustar format: each file is a 512-byte header followed by its contents, padded to 512 bytes.
const BLOCK_BYTES = 512;
const MAX_PATH_BYTES = 100;
const MAX_FILE_BYTES = 8 ** 11 - 1;
const OFFSETS = { path: 0, mode: 100, uid: 108, gid: 116, size: 124, mtime: 136, checksum: 148, type: 156, magic: 257 };

export const TAR_TRAILER = Buffer.alloc(2 * BLOCK_BYTES);

const formatOctal = (value, digitCount) => value.toString(8).padStart(digitCount, "0");

const buildHeader = ({ path, size, modifiedAt }) => {
  if (Buffer.byteLength(path) > MAX_PATH_BYTES || size > MAX_FILE_BYTES) {
    throw new RangeError(`A ustar header cannot hold path "${path}" with size ${size}`);
  }
  const fields = {
    path,
    mode: formatOctal(0o600, 7),
    uid: formatOctal(0, 7),
    gid: formatOctal(0, 7),
    size: formatOctal(size, 11),
    mtime: formatOctal(Math.floor(modifiedAt.getTime() / 1000), 11),
    // The checksum is the sum of the header's bytes, with its own field counted as spaces.
    checksum: " ".repeat(8),
    type: "0",
    magic: "ustar\u000000",
  };
  const header = Buffer.alloc(BLOCK_BYTES);
  for (const [name, text] of Object.entries(fields)) header.write(text, OFFSETS[name]);
  const checksum = header.reduce((total, byte) => total + byte, 0);
  header.write(`${formatOctal(checksum, 6)}\0`, OFFSETS.checksum);
  return header;
};

/** Yields one archive member. The stream from `openContents()` must hold exactly `file.size` bytes. */
export async function* encodeTarFile(file, openContents) {
  yield buildHeader(file);
  yield* openContents();
  const lastBlockBytes = file.size % BLOCK_BYTES;
  if (lastBlockBytes > 0) yield Buffer.alloc(BLOCK_BYTES - lastBlockBytes);
}
