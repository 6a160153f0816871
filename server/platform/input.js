import { LIMITS } from "#core/common/limits.js";
import { validateInput } from "#core/common/validation.js";
import { createFieldProblem, createProblem } from "./problems.js";

/** Rejects what no schema should see: deep nesting, text PostgreSQL cannot store, and keys of Object.prototype. */
const checkStructure = (value, key, depth) => {
  if (typeof value === "string" && (value.includes("\0") || !value.isWellFormed())) {
    throw createFieldProblem(key, "invalid_characters");
  }
  if (value === null || typeof value !== "object") return;
  if (depth > LIMITS.jsonDepth) throw createFieldProblem(key, "invalid");
  if (Array.isArray(value)) {
    for (const element of value) checkStructure(element, key, depth + 1);
    return;
  }
  for (const childKey of Object.keys(value)) {
    if (childKey in Object.prototype) throw createFieldProblem(childKey, "invalid");
    checkStructure(childKey, key, depth);
    checkStructure(value[childKey], childKey, depth + 1);
  }
};

/** Returns `input` cast by the yup `schema`, or throws 422 with an entry per invalid field. */
export const parseInput = (schema, input) => {
  checkStructure(input, "body", 0);
  const { value, errors } = validateInput(schema, input);
  if (errors) throw createProblem("invalid_input", { errors });
  return value;
};
