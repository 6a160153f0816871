import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Icon from "#atoms/Icon";
import IconButton from "#atoms/IconButton";
import Logo from "#atoms/Logo";
import { useFormat } from "#src/hooks/useFormat.js";
import BoardText from "../BoardText/BoardText.jsx";
import { useCanvasStyles } from "../DisplayBoard/canvas.js";
import { accents } from "../DisplayBoard/theme.js";
import { styles as canvasStyles } from "./styles.js";

/** `restaurant` is undefined until the first feed has loaded. */
const BoardHeader = ({ restaurant, now, isOffline, onOpenMenu }) => {
  const { t } = useTranslation();
  const styles = useCanvasStyles(canvasStyles);
  const { formatDate, formatTime } = useFormat(restaurant);
  return (
    <View style={styles.header}>
      <Logo size={styles.logo.width} color={accents.sky} />
      <View style={styles.titles}>
        <BoardText style={styles.name}>{restaurant?.name ?? "Trivet"}</BoardText>
        <View style={styles.details}>
          {isOffline && (
            <View role="status" style={styles.badge}>
              <Icon name="cloud-offline" size={styles.badgeText.fontSize} color="night" />
              <BoardText style={styles.badgeText}>{t("display.board.offline")}</BoardText>
            </View>
          )}
          {restaurant && <BoardText style={styles.date}>{formatDate(now, isOffline ? "short" : "long")}</BoardText>}
        </View>
      </View>
      {restaurant && <BoardText style={styles.clock}>{formatTime(now)}</BoardText>}
      {onOpenMenu && (
        <IconButton
          icon="ellipsis-vertical"
          color="pale"
          label={t("display.menu.title")}
          onPress={onOpenMenu}
          style={styles.menu}
        />
      )}
    </View>
  );
};

export default BoardHeader;
