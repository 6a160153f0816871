import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Row from "#atoms/Row";
import { styles } from "./styles.js";

/** Passes "approve" or "decline" to `onDecide`. `name` is the person who asked. */
const DecisionButtons = ({ name, onDecide }) => {
  const { t } = useTranslation();
  const renderButton = (decision, label, variant) => (
    <Button
      grow
      variant={variant}
      label={label}
      accessibleLabel={`${label}: ${name}`}
      onPress={() => onDecide(decision)}
    />
  );
  return (
    <Row style={styles.buttons}>
      {renderButton("decline", t("schedule.requests.decline"), "secondary")}
      {renderButton("approve", t("schedule.requests.approve"), "primary")}
    </Row>
  );
};

export default DecisionButtons;
