import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Avatar from "#atoms/Avatar";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { countDaysBetween } from "#core/common/time.js";
import { useFormat } from "#src/hooks/useFormat.js";
import { useToday } from "#src/hooks/useNow.js";
import MessageBubble from "./MessageBubble.jsx";
import { styles } from "./styles.js";

const WEEKDAY_LABEL_DAY_COUNT = 180;

const DayDivider = ({ date }) => {
  const { t } = useTranslation();
  const { formatDate, timezone } = useFormat();
  const ageInDays = countDaysBetween(date, useToday({ timezone }));
  const recentLabels = [t("today"), t("messages.yesterday")];
  return (
    <Text variant="label" align="center" style={styles.divider}>
      {recentLabels[ageInDays] ?? formatDate(date, ageInDays < WEEKDAY_LABEL_DAY_COUNT ? "long" : "medium")}
    </Text>
  );
};

/** One result of buildTimelineRows. Other props go to MessageBubble. */
const MessageRow = ({ message, date, startsDay, startsUnread, startsGroup, isOwn, showsSender, ...bubbleProps }) => {
  const { t } = useTranslation();
  const hasAvatarColumn = showsSender && !isOwn;
  return (
    <View>
      {startsDay && <DayDivider date={date} />}
      {startsUnread && (
        <Row style={styles.divider}>
          <View style={styles.rule} />
          <Text variant="label" color="action">
            {t("messages.newMessages")}
          </Text>
          <View style={styles.rule} />
        </Row>
      )}
      <Row
        align="flex-start"
        justify={isOwn ? "flex-end" : "flex-start"}
        style={startsGroup ? styles.groupStart : styles.continuation}
      >
        {hasAvatarColumn && (
          <View style={styles.avatar}>{startsGroup && <Avatar name={message.fromName} size={32} />}</View>
        )}
        <MessageBubble
          message={message}
          isOwn={isOwn}
          startsGroup={startsGroup}
          showsName={hasAvatarColumn && startsGroup}
          {...bubbleProps}
        />
      </Row>
    </View>
  );
};

export default memo(MessageRow);
