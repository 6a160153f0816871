import CheckboxField from "#atoms/CheckboxField";
import Column from "#atoms/Column";
import Field from "#atoms/Field";
import Grid from "#atoms/Grid";

/** One checkbox for each of `assignees` (`{ id, name }`), under the label and any error. `value` holds their ids. */
const AssigneesField = ({ assignees, value, onChange, ...fieldProps }) => (
  <Column gap={4}>
    <Field {...fieldProps} />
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
  </Column>
);

export default AssigneesField;
