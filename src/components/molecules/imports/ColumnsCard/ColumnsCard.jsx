import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Column from "#atoms/Column";
import Grid from "#atoms/Grid";
import SwitchField from "#atoms/SwitchField";
import Text from "#atoms/Text";
import InlineMessage from "#molecules/InlineMessage";
import SectionCard from "#molecules/SectionCard";
import ColumnsDialog from "../ColumnsDialog/ColumnsDialog.jsx";

/** The columns that are read from the files of one `layout`. */
const ColumnsCard = ({ layout, fields, missingColumns, showsFiles, onCorrect }) => {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <SectionCard title={t("imports.columns.title")} padded>
      {showsFiles && (
        <Text variant="strong" numberOfLines={2}>
          {layout.files.join(", ")}
        </Text>
      )}
      {[...new Set(missingColumns.map(({ field }) => field))].map((field) => (
        <InlineMessage
          key={field}
          tone="danger"
          text={t("imports.columns.missing", { field: t(`imports.fields.${field}`) })}
        />
      ))}
      <Grid columns={[2, 3, 4]}>
        {layout.columns
          .filter((column) => column.isUsed)
          .map(({ header, field }) => (
            <Column key={header} gap={0}>
              <Text variant="title">{t(`imports.fields.${field}`)}</Text>
              <Text variant="caption" numberOfLines={2}>
                {t("imports.columns.source", { header })}
              </Text>
            </Column>
          ))}
      </Grid>
      {!layout.isHeaderRecognized && (
        <SwitchField
          label={t("imports.columns.hasHeader")}
          value={layout.hasHeader}
          onChange={(hasHeader) => onCorrect({ hasHeader })}
        />
      )}
      <Button
        variant="secondary"
        icon="swap-horizontal"
        label={t("imports.columns.change")}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <ColumnsDialog
          columns={layout.columns}
          fields={fields}
          onCorrect={onCorrect}
          onClose={() => setIsEditing(false)}
        />
      )}
    </SectionCard>
  );
};

export default ColumnsCard;
