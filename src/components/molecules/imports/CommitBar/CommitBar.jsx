import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import CheckboxField from "#atoms/CheckboxField";
import Column from "#atoms/Column";
import Text from "#atoms/Text";
import { useAction } from "#src/hooks/useAction.js";

const findBlocker = ({ missingColumns, questions, locations }) => {
  if (missingColumns.length > 0) return "columns";
  if (questions.some((question) => !question.answer)) return "questions";
  return locations.some((location) => location.nodeId === undefined) ? "locations" : "rows";
};

/** `isStale` is true while a corrected preview is on its way. */
const CommitBar = ({ preview, isStale, onCommit }) => {
  const { t } = useTranslation();
  const [skipProblemRows, setSkipProblemRows] = useState(false);
  const [commitPreview, isCommitting] = useAction(() => onCommit({ skipProblemRows }));
  const { kind, ready, rowCounts, summary } = preview;
  const label = ready ? t(`imports.kinds.${kind}.commit`, { count: summary.count }) : t("import");

  return (
    <Column gap={6} grow>
      {!ready && (
        <Text color="warning" align="center">
          {t(`imports.blockers.${findBlocker(preview)}`)}
        </Text>
      )}
      {ready && rowCounts.problem > 0 && (
        <CheckboxField
          label={t("imports.skipProblemRows", { count: rowCounts.problem })}
          value={skipProblemRows}
          onChange={setSkipProblemRows}
        />
      )}
      <Button
        label={isCommitting ? t("imports.steps.saving") : label}
        loading={isCommitting || isStale}
        disabled={!ready || (rowCounts.problem > 0 && !skipProblemRows)}
        onPress={commitPreview}
      />
    </Column>
  );
};

export default CommitBar;
