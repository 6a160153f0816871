import { useController } from "react-hook-form";
import TextField from "#atoms/TextField";

/** Binds the field component `as` to the path `name` of a useSchemaForm `form`. */
const FormField = ({ form, name, as: Input = TextField, onChange, ...props }) => {
  const { field, fieldState } = useController({ control: form.control, name });
  const handleChange = (value) => {
    field.onChange(value);
    onChange?.(value);
  };
  return <Input value={field.value} error={fieldState.error?.message} onChange={handleChange} {...props} />;
};

export default FormField;
