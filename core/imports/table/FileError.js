/** A fault that prevents any preview. The server sends it as the problem `code` with `details`. */
export class FileError extends Error {
  constructor(code, details) {
    super(`The import cannot be read: ${code}`);
    this.code = code;
    this.details = details;
  }
}
