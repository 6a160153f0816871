import { useTranslation } from "react-i18next";
import { View } from "react-native";
import BoardText from "../BoardText/BoardText.jsx";
import { useCanvasStyles } from "../DisplayBoard/canvas.js";
import { accents } from "../DisplayBoard/theme.js";
import Medallion from "../Medallion/Medallion.jsx";
import { styles as canvasStyles } from "./styles.js";

/** Shown when the feed has nothing else to show. */
const GreetingSlide = () => {
  const { t } = useTranslation();
  const styles = useCanvasStyles(canvasStyles);
  return (
    <View style={styles.slide}>
      <Medallion icon="restaurant" size={260} accent={accents.gold} />
      <BoardText role="heading" aria-level={2} numberOfLines={2} style={styles.title}>
        {t("display.board.greeting")}
      </BoardText>
      <BoardText numberOfLines={3} style={styles.hint}>
        {t("display.board.greetingHint")}
      </BoardText>
    </View>
  );
};

export default GreetingSlide;
