import { useTranslation } from "react-i18next";
import Column from "#atoms/Column";
import CountBadge from "#atoms/CountBadge";
import Icon from "#atoms/Icon";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { countDaysBetween, getBusinessDate } from "#core/common/time.js";
import { useFormat } from "#src/hooks/useFormat.js";
import { useToday } from "#src/hooks/useNow.js";
import ChannelAvatar from "../ChannelAvatar/ChannelAvatar.jsx";
import { styles } from "./styles.js";

const MessageTime = ({ at }) => {
  const { formatDate, formatTime, timezone } = useFormat();
  const ageInDays = countDaysBetween(getBusinessDate(at, { timezone }), useToday({ timezone }));
  const olderStyle = ageInDays < 365 ? "short" : "medium";
  return (
    <Text variant="caption" style={styles.time}>
      {ageInDays <= 0 ? formatTime(at) : formatDate(at, ageInDays < 7 ? "day" : olderStyle)}
    </Text>
  );
};

/** A channel with its last message and unread count, or with the search result `match` instead. */
const ChannelCard = ({ channel, match, userId, isSelected = false, onPress }) => {
  const { t } = useTranslation();
  const message = match ?? channel.lastMessage;
  const unreadCount = match ? 0 : channel.unreadCount;

  const describeMessage = ({ from, fromName, text, deleted }) => {
    if (deleted) return t("messages.deleted");
    const content = text.replace(/\s+/g, " ") || t("messages.photo");
    if (from === userId) return `${t("messages.you")}: ${content}`;
    return channel.type === "direct" ? content : `${fromName.split(" ")[0]}: ${content}`;
  };
  const preview = message ? describeMessage(message) : t("messages.noMessages");
  const labelParts = [
    channel.title,
    unreadCount > 0 && t("messages.unreadCount", { count: unreadCount }),
    channel.muted && t("messages.muted"),
    preview,
  ];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(", ")}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <ChannelAvatar channel={channel} />
      <Column gap={2} grow>
        <Row>
          <Text variant="title" numberOfLines={1} grow style={unreadCount > 0 && styles.unreadTitle}>
            {channel.title}
          </Text>
          {message && <MessageTime at={message.at} />}
        </Row>
        <Row gap={6}>
          <Text color={unreadCount > 0 ? "body" : "muted"} numberOfLines={match ? 3 : 1} grow>
            {preview}
          </Text>
          {channel.muted && <Icon name="notifications-off-outline" size={16} color="placeholder" />}
          <CountBadge count={unreadCount} style={channel.muted ? styles.mutedBadge : styles.badge} />
        </Row>
      </Column>
    </Touchable>
  );
};

export default ChannelCard;
