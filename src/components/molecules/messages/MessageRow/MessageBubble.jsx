import { openBrowserAsync } from "expo-web-browser";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Gradient from "#atoms/Gradient";
import Icon from "#atoms/Icon";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { extractLinks } from "#core/messages/links.js";
import { useFormat } from "#src/hooks/useFormat.js";
import { styles } from "./styles.js";

const PHOTO_SIZE = { width: 236, height: 177 };

const DeliveryStatus = ({ message: { entry, at }, color }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const isPending = entry?.status === "waiting";
  const unsentText = isPending ? t("messages.unsent.pending") : t("messages.unsent.title");
  return (
    <Row gap={3} style={styles.status}>
      {entry && <Icon name={isPending ? "time-outline" : "alert-circle"} size={13} color={color} />}
      <Text variant="caption" color={color}>
        {entry ? unsentText : formatTime(at)}
      </Text>
    </Row>
  );
};

/** `Photo` is the component that shows a media URL. `onSelect` receives the message's id. */
const MessageBubble = ({ message, isOwn, startsGroup, showsName, isHighlighted = false, Photo, onSelect }) => {
  const { t } = useTranslation();
  const isFilled = isOwn && !message.deleted;
  const secondaryColor = isFilled ? "inverse" : "muted";
  const linkColor = isFilled ? "inverse" : "action";
  return (
    <View
      style={[
        styles.bubble,
        startsGroup && (isOwn ? styles.ownTail : styles.otherTail),
        isHighlighted && styles.highlighted,
      ]}
    >
      {isFilled && <Gradient name={message.entry?.problem ? "danger" : "primary"} style={StyleSheet.absoluteFill} />}
      {showsName && (
        <Text variant="label" color="action" numberOfLines={1} style={styles.name}>
          {message.fromName}
        </Text>
      )}
      {Boolean(message.imageUrl) && (
        <View style={[styles.photo, showsName && styles.photoBelowName]}>
          <Photo url={message.imageUrl} label={t("messages.photo")} {...PHOTO_SIZE} />
        </View>
      )}
      <Touchable
        onPress={onSelect && !message.deleted ? () => onSelect(message.id) : undefined}
        style={[styles.content, Boolean(message.imageUrl) && { width: PHOTO_SIZE.width }]}
      >
        {message.deleted && (
          <Text color="muted" style={styles.deleted}>
            {t("messages.deleted")}
          </Text>
        )}
        {Boolean(message.text) && (
          <Text color={isFilled ? "inverse" : "body"} style={styles.text}>
            {message.text}
          </Text>
        )}
        <DeliveryStatus message={message} color={secondaryColor} />
      </Touchable>
      {extractLinks(message.text).map(({ url, host }) => (
        <Touchable key={url} role="link" onPress={() => openBrowserAsync(url)} style={styles.link}>
          <Icon name="open-outline" size={16} color={linkColor} />
          <Text variant="label" color={linkColor} numberOfLines={1}>
            {t("messages.openLink", { host })}
          </Text>
        </Touchable>
      ))}
    </View>
  );
};

export default MessageBubble;
