import { View } from "react-native";
import Icon from "#atoms/Icon";
import BoardText from "../BoardText/BoardText.jsx";
import { useCanvasStyles } from "../DisplayBoard/canvas.js";
import { styles as canvasStyles } from "./styles.js";

/** The pill that names a slide or a column. `accent` is a light colour. */
const SlideLabel = ({ icon, text, accent }) => {
  const styles = useCanvasStyles(canvasStyles);
  return (
    <View style={[styles.pill, { backgroundColor: accent }]}>
      <Icon name={icon} size={styles.text.fontSize} color="night" />
      <BoardText role="heading" aria-level={2} style={styles.text}>
        {text}
      </BoardText>
    </View>
  );
};

export default SlideLabel;
