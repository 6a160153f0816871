import { useTranslation } from "react-i18next";
import { View } from "react-native";
import IconTile from "#atoms/IconTile";
import Row from "#atoms/Row";
import Tag from "#atoms/Tag";
import ListRow from "#molecules/ListRow";
import { useFormat } from "#src/hooks/useFormat.js";
import { getItemTone, ITEM_TYPES } from "../itemTypes.js";
import TaskCheckbox from "../TaskCheckbox/TaskCheckbox.jsx";
import { useDescribeTiming } from "../useDescribeTiming.js";
import { styles } from "./styles.js";

/** One agenda item as seen from `nodeId`. A task that concerns one restaurant can be ticked in place. */
const AgendaRow = ({ item, nodeId, showsDate = false, onOpen, onToggle }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const describeTiming = useDescribeTiming();
  const { type, title, done, doneCount, restaurantCount, isOverdue } = item;
  const hasProgress = restaurantCount > 1;
  const details = [
    showsDate && item.startDate === item.endDate && formatDate(item.startDate, "weekday"),
    describeTiming(item),
    item.nodeId !== nodeId && item.nodeName,
  ];

  return (
    <Row gap={0}>
      <View style={styles.leading}>
        {item.restaurantId ? (
          <TaskCheckbox label={title} done={done} onToggle={onToggle} />
        ) : (
          <IconTile icon={ITEM_TYPES[type].icon} tone={getItemTone(item)} />
        )}
      </View>
      <View style={styles.main}>
        <ListRow
          title={t(`calendar.itemTitles.${type}`, { title })}
          subtitle={details.filter(Boolean).join(" · ")}
          onPress={onOpen}
        >
          {(isOverdue || hasProgress) && (
            <Row gap={6} wrap>
              {isOverdue && <Tag tone="danger" label={t("calendar.overdue")} />}
              {hasProgress && (
                <Tag tone={done ? "good" : "neutral"} label={t("calendar.progress", { doneCount, restaurantCount })} />
              )}
            </Row>
          )}
        </ListRow>
      </View>
    </Row>
  );
};

export default AgendaRow;
