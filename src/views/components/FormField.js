import { useController } from 'react-hook-form';

/** Binds `Input`, which takes `value`, `onChange` and `error`, to the field `name` of the enclosing form. */
const FormField = ({ control, name, Input, ...inputProps }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <Input
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...inputProps}
    />
  );
};

export default FormField;
