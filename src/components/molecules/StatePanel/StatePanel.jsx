import { View } from "react-native";
import Column from "#atoms/Column";
import Gradient from "#atoms/Gradient";
import Icon from "#atoms/Icon";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { styles } from "./styles.js";

/** `tone` is "primary", "good", "warning" or "danger". The children are "light" or "glass" buttons. */
const StatePanel = ({ tone, icon, title, subtitle, children }) => (
  <Gradient name={tone} style={styles.panel}>
    <Row gap={14}>
      <View style={styles.icon}>
        <Icon name={icon} size={30} color="inverse" />
      </View>
      <Column gap={2} grow aria-live="polite">
        <Text variant="figure" color="inverse">
          {title}
        </Text>
        {Boolean(subtitle) && <Text color="inverse">{subtitle}</Text>}
      </Column>
    </Row>
    {children}
  </Gradient>
);

export default StatePanel;
