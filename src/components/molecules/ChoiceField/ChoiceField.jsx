import Chip from "#atoms/Chip";
import Field from "#atoms/Field";
import Row from "#atoms/Row";

/** Wrapping chips as a form field. With `multiple`, `value` is an array. */
const ChoiceField = ({ options, value, onChange, multiple = false, ...fieldProps }) => {
  const selectedValues = multiple ? (value ?? []) : [value];
  const toggleValue = (toggled) =>
    selectedValues.includes(toggled)
      ? selectedValues.filter((other) => other !== toggled)
      : [...selectedValues, toggled];
  return (
    <Field {...fieldProps}>
      <Row wrap role={multiple ? "group" : "radiogroup"} aria-label={fieldProps.label} style={{ rowGap: 0 }}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role={multiple ? "checkbox" : "radio"}
            label={option.label}
            icon={option.icon}
            selected={selectedValues.includes(option.value)}
            onPress={() => onChange(multiple ? toggleValue(option.value) : option.value)}
          />
        ))}
      </Row>
    </Field>
  );
};

export default ChoiceField;
