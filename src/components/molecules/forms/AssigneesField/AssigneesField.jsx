import CheckboxField from "#atoms/CheckboxField";
import Field from "#atoms/Field";
import Grid from "#atoms/Grid";

/** One checkbox for each of `assignees` (`{ id, name }`). `value` is an array of their ids. */
const AssigneesField = ({ assignees, value, onChange, ...fieldProps }) => (
  <Field {...fieldProps}>
    <Grid columns={2} gap={0}>
      {assignees.map(({ id, name }) => (
        <CheckboxField
          key={id}
          label={name}
          value={value.includes(id)}
          // Deriving the ids from `assignees` drops those of users who are no longer eligible.
          onChange={(isChecked) =>
            onChange(
              assignees
                .map((assignee) => assignee.id)
                .filter((other) => (other === id ? isChecked : value.includes(other))),
            )
          }
        />
      ))}
    </Grid>
  </Field>
);

export default AssigneesField;
