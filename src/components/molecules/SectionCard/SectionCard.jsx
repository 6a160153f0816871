import { Children } from "react";
import { View } from "react-native";
import Gradient from "#atoms/Gradient";
import Text from "#atoms/Text";
import { styles } from "./styles.js";

/** A gradient heading over divided rows. With `padded`, the children are spaced like a form instead. */
const SectionCard = ({ title, total, padded = false, children }) => (
  <View style={styles.card}>
    {Boolean(title) && (
      <Gradient style={styles.heading}>
        <Text variant="label" color="inverse" role="heading" aria-level={2} grow style={styles.title}>
          {title}
        </Text>
        {total !== undefined && (
          <Text variant="strong" color="inverse">
            {total}
          </Text>
        )}
      </Gradient>
    )}
    {padded ? (
      <View style={styles.padded}>{children}</View>
    ) : (
      Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && styles.divided}>
          {child}
        </View>
      ))
    )}
  </View>
);

export default SectionCard;
