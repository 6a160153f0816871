import { useState } from "react";
import { useTranslation } from "react-i18next";
import Card from "#atoms/Card";
import Column from "#atoms/Column";
import IconButton from "#atoms/IconButton";
import IconTile from "#atoms/IconTile";
import ProgressBar from "#atoms/ProgressBar";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import PasteDialog from "../PasteDialog/PasteDialog.jsx";

/** The picked files or pasted cells. `progress` is `{ step, fraction }` while they are sent and read. */
const SourceCard = ({ source: { files, text }, progress, onEditText, onClear }) => {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const stepLabel = progress && t(`imports.steps.${progress.step}`);
  return (
    <Card>
      <Row>
        <IconTile icon={files ? "document-text-outline" : "clipboard-outline"} />
        <Column gap={0} grow>
          <Text variant="title" numberOfLines={2}>
            {files ? files.map((file) => file.name).join(", ") : t("imports.pastedCells")}
          </Text>
          {progress && <Text variant="caption">{stepLabel}</Text>}
        </Column>
        {!files && <IconButton icon="create-outline" label={t("edit")} onPress={() => setIsEditing(true)} />}
        <IconButton icon="close" label={t("imports.startOver")} onPress={onClear} />
      </Row>
      {progress && <ProgressBar label={stepLabel} value={progress.fraction} />}
      {isEditing && <PasteDialog text={text} onSubmit={onEditText} onClose={() => setIsEditing(false)} />}
    </Card>
  );
};

export default SourceCard;
