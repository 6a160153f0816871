import Button from "#atoms/Button";
import Column from "#atoms/Column";
import Icon from "#atoms/Icon";
import Text from "#atoms/Text";
import { styles } from "./styles.js";

/** `action` and `secondaryAction` are Button props, or falsy when the user may not act. */
const EmptyState = ({ icon, text, action, secondaryAction }) => (
  <Column align="center" style={styles.container}>
    <Icon name={icon} size={64} color="pale" />
    <Text color="muted" align="center" style={styles.text}>
      {text}
    </Text>
    {action && <Button {...action} />}
    {secondaryAction && <Button variant="plain" {...secondaryAction} />}
  </Column>
);

export default EmptyState;
