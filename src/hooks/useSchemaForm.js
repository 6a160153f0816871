import { useRef, useState } from "react";
import { set, useForm } from "react-hook-form";
import { validateInput } from "#core/common/validation.js";
import { describeFieldError, describeProblem } from "#src/utils/problems.js";

const convertFieldError = (error) => ({ type: error.code, message: describeFieldError(error) });

const createResolver = (schema) => (input) => {
  const { value = {}, errors = {} } = validateInput(schema, input);
  const nestedErrors = {};
  for (const [path, error] of Object.entries(errors)) set(nestedErrors, path, convertFieldError(error));
  return { values: value, errors: nestedErrors };
};

/**
 * A react-hook-form form that validates with the same yup `schema` as the server.
 * `onSubmit(values)` may reject with a Problem: its field errors go beside their fields, and its text to `errorText`.
 * Adds `submit`, `isSubmitting`, `isDirty` and `errorText` to the result of useForm.
 */
export const useSchemaForm = ({ schema, defaultValues, onSubmit }) => {
  const form = useForm({ defaultValues, resolver: createResolver(schema) });
  const [problem, setProblem] = useState(null);
  const { isSubmitting, isDirty, errors } = form.formState;
  // A ref, because `onSubmit` usually navigates away before the next render.
  const submittedInputRef = useRef(null);
  const serializeInput = () => JSON.stringify(form.getValues());
  const hasUnsavedInput = () => submittedInputRef.current !== serializeInput();

  const submitValues = async (values) => {
    setProblem(null);
    submittedInputRef.current = serializeInput();
    try {
      await onSubmit(values);
    } catch (failure) {
      for (const [path, error] of Object.entries(failure.errors ?? {})) form.setError(path, convertFieldError(error));
      setProblem(failure);
      submittedInputRef.current = null;
      if (failure instanceof Error) console.error(failure);
    }
  };
  const submit = () => form.handleSubmit(submitValues, () => setProblem({ code: "invalid_input" }))();

  const isCorrected = problem?.code === "invalid_input" && Object.keys(errors).length === 0;
  const errorText = problem && !isCorrected ? describeProblem(problem) : null;
  return { ...form, submit, isSubmitting, isDirty, hasUnsavedInput, problem, errorText };
};
