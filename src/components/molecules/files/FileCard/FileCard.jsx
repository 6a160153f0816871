import { useTranslation } from "react-i18next";
import Column from "#atoms/Column";
import IconButton from "#atoms/IconButton";
import IconTile from "#atoms/IconTile";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { styles } from "./styles.js";

/** The card of a folder, file or link. Falsy `details` are skipped. */
const FileCard = ({ name, icon, tone, details, onOpen, onEdit, children }) => {
  const { t } = useTranslation();
  return (
    <Row gap={0} style={styles.card}>
      <Touchable onPress={onOpen} style={styles.main}>
        <IconTile icon={icon} tone={tone} />
        <Column gap={2} grow>
          <Text variant="title" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {details.filter(Boolean).join(" · ")}
          </Text>
          {children}
        </Column>
      </Touchable>
      {onEdit && (
        <IconButton icon="ellipsis-vertical" color="muted" label={t("files.editNamed", { name })} onPress={onEdit} />
      )}
    </Row>
  );
};

export default FileCard;
