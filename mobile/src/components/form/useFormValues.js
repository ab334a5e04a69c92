import { useWatch } from 'react-hook-form';

/** Returns `[values, changeValues]` of `form`, for inputs that change several fields at once. */
export const useFormValues = (form) => {
  const values = useWatch({ control: form.control });
  const { isSubmitted } = form.formState;
  const changeValues = (changes) => {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name, value, { shouldDirty: true });
    }
    if (isSubmitted) form.trigger();
  };
  return [values, changeValues];
};
