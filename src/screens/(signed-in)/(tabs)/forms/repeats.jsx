import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Row from "#atoms/Row";
import ReasonDialog from "#molecules/ReasonDialog";
import RecordCard from "#molecules/RecordCard";
import RecordList from "#molecules/RecordList";
import Screen from "#shell/Screen";
import { useFormat } from "#src/hooks/useFormat.js";
import { NODE_ICONS } from "#src/hooks/useNodeOptions.js";
import { withPermission } from "#src/shell/withPermission.jsx";
import { useSelectedNode, useSession } from "#src/store/session.js";
import { useRepeatAction, useRepeats } from "./api.js";
import { openAssignScreen } from "./navigation.js";

const describeDays = ({ frequency, weekdays, monthDay }, { t, format }) => {
  if (frequency === "daily") return t("forms.frequencies.daily");
  if (frequency === "monthly") return t("forms.repeats.monthDay", { day: monthDay });
  return [...weekdays]
    .sort()
    .map((weekday) => format.formatWeekday(weekday, "ddd"))
    .join(", ");
};

const RepeatsScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { nodes } = useSession().scope;
  const query = useRepeats(useSelectedNode().id);
  const runAction = useRepeatAction();
  const [stoppedRepeat, setStoppedRepeat] = useState(null);
  const addAction = {
    icon: "add",
    label: t("forms.repeats.add"),
    onPress: () => openAssignScreen({ frequency: "daily" }),
  };

  const renderRepeat = (repeat) => {
    // A repeat that is inherited from above the user's scope has no node here, and is read-only.
    const node = nodes.find(({ id }) => id === repeat.nodeId);
    const times = [...repeat.times].sort().map(format.formatTimeOfDay);
    return (
      <RecordCard
        title={repeat.title}
        subtitle={`${describeDays(repeat, { t, format })} · ${times.join(", ")}`}
        tags={[
          { icon: NODE_ICONS[node?.type ?? "organization"], label: node?.name ?? t("forms.templates.inherited") },
          ...(repeat.assigneeNames.length > 0 ? repeat.assigneeNames : [t("forms.anyone")]).map((label) => ({
            label,
            icon: "person-outline",
            tone: "action",
          })),
        ]}
      >
        {node && (
          <Row justify="flex-end">
            <Button
              variant="plain"
              label={t("forms.repeats.stop")}
              accessibleLabel={`${t("forms.repeats.stop")}: ${repeat.title}`}
              onPress={() => setStoppedRepeat(repeat)}
            />
            <Button
              variant="secondary"
              label={t("edit")}
              accessibleLabel={`${t("edit")}: ${repeat.title}`}
              onPress={() => openAssignScreen({ repeatId: repeat.id })}
            />
          </Row>
        )}
      </RecordCard>
    );
  };
  return (
    <Screen title={t("forms.repeats.title")} nodePicker="any" width="form" scroll={false} actions={[addAction]}>
      <RecordList
        query={query}
        empty={{ icon: "repeat-outline", text: t("forms.repeats.empty"), action: addAction }}
        renderCard={renderRepeat}
      />
      {stoppedRepeat && (
        <ReasonDialog
          title={stoppedRepeat.title}
          message={t("forms.repeats.stopHint")}
          confirmLabel={t("forms.repeats.stop")}
          onConfirm={(reason) => runAction(stoppedRepeat.id, "void", { reason })}
          onClose={() => setStoppedRepeat(null)}
        />
      )}
    </Screen>
  );
};

export default withPermission("forms.assign", RepeatsScreen);
