import { STATUS_CODES } from "node:http";
import { createProblem, Problem } from "./problems.js";

const PROBLEM_BY_SQLSTATE = {
  22003: "value_out_of_range",
  22008: "value_out_of_range",
  23503: "not_found",
  23505: "already_exists",
};
const PROBLEM_BY_STATUS = { 404: "not_found", 413: "payload_too_large", 429: "too_many_requests" };

// SQLSTATE classes: 08 connection, 40 deadlock or serialization, 53 resources, 55 state, 57 operator intervention.
const TRANSIENT_CODE = /^((08|40|53|55|57)\w{3}|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)$/;
// pg raises these without a code.
const TRANSIENT_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;

export const convertToProblem = (error) => {
  if (error instanceof Problem) return error;
  const code = PROBLEM_BY_SQLSTATE[error.code] ?? PROBLEM_BY_STATUS[error.statusCode];
  if (code) return createProblem(code);
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return createProblem("malformed_request", { reason: error.message });
  }
  const isTransient = TRANSIENT_CODE.test(error.code) || TRANSIENT_MESSAGE.test(error.message);
  return createProblem(isTransient ? "service_unavailable" : "internal_error");
};

/** Logs the code and stack only: the other members of a pg error can quote row values such as pay. */
export const logFailure = (log, error, source) => log.error({ source, code: error.code, stack: error.stack });

export const handleError = (error, request, reply) => {
  const { status, code, message, details } = convertToProblem(error);
  if (status >= 500) logFailure(request.log, error, `${request.method} ${request.routeOptions.url}`);
  return reply
    .code(status)
    .type("application/problem+json")
    .send({ ...details, title: STATUS_CODES[status], status, code, detail: message });
};
