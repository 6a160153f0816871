/** An error that is sent as application/problem+json. `details` become members of the body. */
export class Problem extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** The HTTP status of every declared problem code, across all modules. */
export const PROBLEM_CATALOGUE = new Map();

/**
 * Registers `{ code: [status, message] }` entries and returns `createProblem(code, details)` for them.
 * `message` is a string or a function of `details`. The app shows `errors.<code>` from the module's locale file.
 */
export const defineProblems = (definitions) => {
  for (const [code, [status]] of Object.entries(definitions)) {
    if (PROBLEM_CATALOGUE.has(code)) throw new Error(`Problem code "${code}" is declared twice`);
    PROBLEM_CATALOGUE.set(code, status);
  }
  return (code, details = {}) => {
    const [status, message] = definitions[code];
    return new Problem(status, code, typeof message === "function" ? message(details) : message, details);
  };
};

export const createProblem = defineProblems({
  malformed_request: [400, ({ reason }) => `The request could not be parsed: ${reason}`],
  not_signed_in: [401, "The bearer token is missing, expired or revoked"],
  permission_denied: [403, "The caller lacks the permission that this action requires"],
  out_of_scope: [403, "The node is outside the caller's scope"],
  not_found: [404, "No such record or route exists"],
  already_exists: [409, "A record with the same id or unique key already exists"],
  already_voided: [409, "The record is voided and cannot change"],
  record_locked: [409, "The record is submitted and cannot change"],
  payload_too_large: [413, "The request body exceeds the size limit"],
  invalid_input: [422, ({ errors }) => `Invalid fields: ${Object.keys(errors).slice(0, 20).join(", ")}`],
  value_out_of_range: [422, "A value, or a total computed from it, is outside the supported range"],
  restaurant_required: [422, "nodeId must identify an active restaurant"],
  too_many_requests: [429, "The rate limit was exceeded"],
  internal_error: [500, "The server failed to process the request"],
  service_unavailable: [503, "The database is unavailable; retry the request"],
});

/** A 422 for one field, shaped like a schema failure so that forms show it beside that field. */
export const createFieldProblem = (path, code, params = {}) =>
  createProblem("invalid_input", { errors: { [path]: { code, ...params } } });

/** Rethrows an error from reading a multipart body, as 400 when the body was malformed or cut short. */
export const throwMultipartProblem = (error) => {
  // The multipart parser's own errors have no code.
  const isMalformed = [undefined, "ERR_STREAM_PREMATURE_CLOSE", "ECONNRESET"].includes(error.code);
  throw isMalformed ? createProblem("malformed_request", { reason: error.message }) : error;
};

/** Returns `record`, or throws 404 when it is undefined. */
export const requireFound = (record) => {
  if (!record) throw createProblem("not_found");
  return record;
};
