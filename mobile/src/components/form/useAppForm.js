import { toNestErrors } from '@hookform/resolvers';
import { commonErrors } from '@takkyu/core/common/errors.js';
import { validateInput } from '@takkyu/core/common/validation.js';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useFormat } from '../../i18n/useFormat';

export const SUBMIT_CANCELLED = Symbol('submit cancelled');

/**
 * react-hook-form with a schema from core/. A form submits successfully at most once.
 *
 * - `toInput(values)`, optional: maps form values to the schema's input.
 * - `onSubmit(input)`: receives the validated input. A rejection is shown in the form.
 * - `onSuccess(result, input)`, optional: runs after the leave guard is lifted, so it can navigate.
 *   It is skipped, and the form stays editable, if `onSubmit` resolves to `SUBMIT_CANCELLED`.
 */
export const useAppForm = ({ schema, defaultValues, toInput, onSubmit, onSuccess }) => {
  const { formatError, formatFieldError } = useFormat();
  const [submitError, setSubmitError] = useState(null);
  // A ref, because a second tap can arrive before React re-renders.
  const phase = useRef('editing');

  const listFormErrors = (fields = {}) =>
    Object.entries(fields).map(([path, fieldError]) => [
      path,
      { type: fieldError.code, message: formatFieldError(fieldError) },
    ]);

  const resolveValues = (values, _context, options) => {
    try {
      return { values: validateInput(schema, toInput ? toInput(values) : values), errors: {} };
    } catch (error) {
      if (!error.fields) throw error;
      const errors = toNestErrors(Object.fromEntries(listFormErrors(error.fields)), options);
      return { values: {}, errors };
    }
  };

  const form = useForm({ defaultValues, resolver: resolveValues });

  const submitInput = async (input) => {
    let result;
    try {
      result = await onSubmit(input);
    } catch (error) {
      listFormErrors(error.fields).forEach(([path, formError]) => form.setError(path, formError));
      setSubmitError(error);
      return;
    }
    // The phase is already "finished" if the user left the screen during the request.
    if (result === SUBMIT_CANCELLED || phase.current === 'finished') return;
    phase.current = 'finished';
    onSuccess?.(result, input);
  };

  const submitForm = async () => {
    if (phase.current !== 'editing') return;
    phase.current = 'submitting';
    setSubmitError(null);
    try {
      await form.handleSubmit(submitInput)();
    } finally {
      if (phase.current === 'submitting') phase.current = 'editing';
    }
  };

  const hasFieldErrors = Object.keys(form.formState.errors).length > 0;
  const shownError = submitError ?? (hasFieldErrors ? commonErrors.invalidInput() : null);

  return {
    ...form,
    submitForm,
    errorMessage: shownError && formatError(shownError),
    clearAllErrors: () => {
      form.clearErrors();
      setSubmitError(null);
    },
    isFinished: () => phase.current === 'finished',
    /** Lifts the leave guard without submitting, for example after a delete. */
    markFinished: () => {
      phase.current = 'finished';
    },
  };
};
