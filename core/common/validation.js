import { ValidationError } from "yup";

const BOUND_CODES = {
  min: { string: "too_short", number: "too_small", object: "too_few" },
  max: { string: "too_long", number: "too_large", object: "too_many" },
};
const BUILT_IN_CODES = {
  required: "required",
  optionality: "required",
  nullable: "required",
  email: "invalid_email",
  integer: "invalid_integer",
};

/** Maps a yup failure to `{ code, ...params }`, which the app translates. */
const describeFailure = ({ message, type, params }) => {
  if (params?.value === "") return { code: "required" };
  if (typeof message === "object") return message;
  if (/^[a-z_]+$/.test(message)) return { code: message };
  if (type in BOUND_CODES && type in params) {
    return { code: BOUND_CODES[type][typeof params.value], [type]: params[type] };
  }
  return { code: BUILT_IN_CODES[type] ?? "invalid" };
};

/** Returns `{ value }`, cast and without unknown keys, or `{ errors }` with the first failure of each path. */
export const validateInput = (schema, input) => {
  try {
    return { value: schema.validateSync(input, { abortEarly: false, stripUnknown: true, disableStackTrace: true }) };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const errors = {};
    for (const failure of error.inner.length > 0 ? error.inner : [error]) {
      errors[failure.path || "body"] ??= describeFailure(failure);
    }
    return { errors };
  }
};
