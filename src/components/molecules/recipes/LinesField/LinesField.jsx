import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Field from "#atoms/Field";
import SectionCard from "#molecules/SectionCard";
import LineDialog from "../LineDialog/LineDialog.jsx";
import LineRow from "../LineRow/LineRow.jsx";

/** Returns the list's own message, or else the first one of its lines with that line's name. */
const describeError = (error, costedLines) => {
  if (!error || error.message) return error?.message;
  const [index, lineErrors] = Object.entries(error).find(([, value]) => value);
  return `${costedLines[index]?.name}: ${Object.values(lineErrors)[0].message}`;
};

/** The `lines` of a recipe form. Each is added or changed in a dialog. */
const LinesField = ({ form, costedLines, ingredients }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: "lines" });
  const [editedIndex, setEditedIndex] = useState(null);
  const lines = field.value;
  const replaceEditedLine = (replacements) => {
    field.onChange([...lines.slice(0, editedIndex), ...replacements, ...lines.slice(editedIndex + 1)]);
    setEditedIndex(null);
  };

  return (
    <Field hideLabel error={describeError(fieldState.error, costedLines)}>
      <SectionCard title={t("recipes.ingredients")}>
        {costedLines.map((line, index) => (
          <LineRow key={index} line={line} onPress={() => setEditedIndex(index)} />
        ))}
        <Button
          variant="plain"
          icon="add"
          label={t("recipes.addIngredient")}
          onPress={() => setEditedIndex(lines.length)}
        />
      </SectionCard>
      {editedIndex !== null && (
        <LineDialog
          line={lines[editedIndex]}
          ingredients={ingredients}
          onSave={(line) => replaceEditedLine([line])}
          onRemove={() => replaceEditedLine([])}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Field>
  );
};

export default LinesField;
