import { useController } from 'react-hook-form';
import TextBox from './TextBox';

/** Binds an input component, by default TextBox, to the field `name` of `form`. */
const Field = ({ form, name, as: Input = TextBox, ...inputProps }) => {
  const { field, fieldState } = useController({ control: form.control, name });
  const validateIfEdited = () => {
    if (fieldState.isDirty) form.trigger(name);
  };
  return (
    <Input
      inputRef={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      onBlur={validateIfEdited}
      {...inputProps}
    />
  );
};

export default Field;
