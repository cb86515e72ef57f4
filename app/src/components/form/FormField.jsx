import { useController } from 'react-hook-form';
import { TextField } from './TextField.jsx';

/** Binds a field to a form. `as` is any component that takes `value`, `onChange` and `error`. */
export function FormField({ form, name, as: Field = TextField, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field
      ref={field.ref}
      testID={`field-${name}`}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
