import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Card from "#atoms/Card";
import Icon from "#atoms/Icon";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import ListRow from "#molecules/ListRow";
import SectionCard from "#molecules/SectionCard";
import PasteDialog from "../PasteDialog/PasteDialog.jsx";
import { styles } from "./styles.js";

const SourcePicker = ({ kind, onChooseFiles, onPaste }) => {
  const { t } = useTranslation();
  const [isPasting, setIsPasting] = useState(false);
  return (
    <>
      <Card style={styles.card}>
        <Icon name="cloud-upload-outline" size={64} color="pale" />
        <Text variant="heading" align="center">
          {t(`imports.kinds.${kind}.prompt`)}
        </Text>
        <Text color="muted" align="center">
          {t("imports.formats")}
        </Text>
        <Row wrap justify="center">
          <Button icon="document-attach-outline" label={t("imports.chooseFiles")} onPress={onChooseFiles} />
          <Button
            variant="secondary"
            icon="clipboard-outline"
            label={t("imports.paste")}
            onPress={() => setIsPasting(true)}
          />
        </Row>
      </Card>
      <SectionCard>
        <ListRow icon="grid-outline" title={t("imports.help.columns")} subtitle={t(`imports.kinds.${kind}.columns`)} />
        <ListRow icon="eye-outline" title={t("imports.help.preview")} subtitle={t("imports.help.previewText")} />
        <ListRow icon="repeat-outline" title={t("imports.help.repeat")} subtitle={t(`imports.kinds.${kind}.repeat`)} />
      </SectionCard>
      {isPasting && <PasteDialog onSubmit={onPaste} onClose={() => setIsPasting(false)} />}
    </>
  );
};

export default SourcePicker;
