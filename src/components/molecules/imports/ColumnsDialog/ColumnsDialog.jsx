import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Grid from "#atoms/Grid";
import { mergeMappings } from "#core/imports/mapping.js";
import Dialog from "#molecules/Dialog";
import SelectField from "#molecules/SelectField";

const IGNORED = "ignored";

/** Sets the meaning of each column. Only the changed ones are passed to `onCorrect`. */
const ColumnsDialog = ({ columns, fields, onCorrect, onClose }) => {
  const { t } = useTranslation();
  const [changes, setChanges] = useState({ columns: [] });
  const options = [IGNORED, ...fields].map((value) => ({ value, label: t(`imports.fields.${value}`) }));

  const applyChanges = () => {
    if (changes.columns.length > 0) onCorrect(changes);
    onClose();
  };

  const renderColumn = (column) => {
    const { header, sample } = column;
    const change = changes.columns.find((entry) => entry.header === header);
    const example = sample ? t("imports.columns.example", { sample: sample.slice(0, 60) }) : t("imports.columns.blank");
    return (
      <SelectField
        key={header}
        label={header}
        hint={column.field && !column.isUsed && !change ? t("imports.columns.unused") : example}
        options={options}
        value={(change ?? column).field ?? IGNORED}
        onChange={(value) =>
          setChanges(mergeMappings(changes, { columns: [{ header, field: value === IGNORED ? null : value }] }))
        }
      />
    );
  };

  const footer = (
    <>
      <Button variant="plain" label={t("cancel")} onPress={onClose} />
      <Button label={t("apply")} onPress={applyChanges} />
    </>
  );
  return (
    <Dialog title={t("imports.columns.change")} footer={footer} onClose={onClose}>
      <Grid>{columns.map(renderColumn)}</Grid>
    </Dialog>
  );
};

export default ColumnsDialog;
