import i18n from "#src/locales/i18n.js";

/** Translates a Problem by its code. The problem's members are available to the text as parameters. */
export const describeProblem = (problem) =>
  i18n.t([`errors.${problem?.code}`, "errors.unexpected"], { replace: problem, count: problem?.count });

/** Translates one entry of a problem's `errors`. */
export const describeFieldError = (error) =>
  i18n.t([`fieldErrors.${error.code}`, "fieldErrors.invalid"], { replace: error });

/** Like describeProblem, for places that show no form: a validation failure is described by its first field error. */
export const describeFailure = (problem) => {
  const [fieldError] = Object.values(problem?.errors ?? {});
  return fieldError ? describeFieldError(fieldError) : describeProblem(problem);
};
