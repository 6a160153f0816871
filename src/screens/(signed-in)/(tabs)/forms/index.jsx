import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import { isAssignedTo } from "#core/forms/assignments.js";
import ActionTiles from "#molecules/ActionTiles";
import ChipBar from "#molecules/ChipBar";
import InlineMessage from "#molecules/InlineMessage";
import OptionDialog from "#molecules/OptionDialog";
import RecordList from "#molecules/RecordList";
import Screen from "#shell/Screen";
import AssignmentCard, {
  buildAssignmentColumns,
} from "#src/components/molecules/forms/AssignmentCard/AssignmentCard.jsx";
import RejectedAnswers from "#src/components/molecules/forms/RejectedAnswers/RejectedAnswers.jsx";
import StarterDialog from "#src/components/molecules/forms/StarterDialog/StarterDialog.jsx";
import { useFormat } from "#src/hooks/useFormat.js";
import { usePermission, useRestaurant, useSelectedNode, useSession } from "#src/store/session.js";
import { useTemplates, useWorklist } from "./api.js";
import { useRejectedEntries } from "./localForms.js";
import { openAssignScreen, openFillScreen, openRejectedEntry, openTemplateEditor, startForm } from "./navigation.js";
import { useFormList } from "./useFormList.js";

const StartDialog = ({ restaurant, templates, onClose }) => {
  const { t } = useTranslation();
  const assignments = useWorklist(restaurant.id).data?.data ?? [];
  const options = templates.map(({ id, title, fields }) => {
    const isAssigned = assignments.some(({ templateId }) => templateId === id);
    const detail = isAssigned ? t("forms.extraCopy") : t("forms.questionCount", { count: fields.length });
    return { value: id, label: title, hint: `${restaurant.name} · ${detail}` };
  });
  return (
    <OptionDialog
      title={t("forms.fillNow")}
      options={options}
      onSelect={(templateId) => startForm(templateId, restaurant.id)}
      onClose={onClose}
    />
  );
};

const FormsScreen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { user } = useSession();
  const node = useSelectedNode();
  const restaurant = useRestaurant();
  const canFill = usePermission("forms.fill");
  const canAssign = usePermission("forms.assign");
  const canEdit = usePermission("forms.edit");
  const { filter } = useLocalSearchParams();
  const statuses = ["open", "overdue", canAssign && "needsAction", "submitted"].filter(Boolean);
  const status = statuses.includes(filter) ? filter : "open";
  const [dialog, setDialog] = useState(null);
  const { query, records, isOpenList, isTruncated } = useFormList(node, status);
  const templates = useTemplates(restaurant.id).data ?? [];
  const rejectedEntries = useRejectedEntries();
  const closeDialog = () => setDialog(null);

  const openRecord = (record) => {
    const isFillable = canFill && !record.submittedAt && (record.hasDraft || isAssignedTo(record, user.id));
    if (isFillable) openFillScreen(record.id);
    else router.push(`/forms/results/${record.id}`);
  };
  const canStart = canFill && templates.length > 0 && restaurant.type === "restaurant";
  const startAction = canStart && {
    icon: "clipboard-outline",
    label: t("forms.fillNow"),
    onPress: () => setDialog("start"),
  };
  const assignAction = canAssign &&
    templates.length > 0 && { icon: "add", label: t("forms.assign.title"), onPress: openAssignScreen };
  const tiles = [
    startAction,
    { icon: "documents-outline", label: t("forms.templates.title"), onPress: () => router.push("/forms/templates") },
    canAssign && {
      icon: "repeat-outline",
      label: t("forms.repeats.title"),
      onPress: () => router.push("/forms/repeats"),
    },
    canAssign && { icon: "print-outline", label: t("forms.log.tile"), onPress: () => router.push("/forms/log") },
  ];
  const empty =
    canEdit && templates.length === 0
      ? {
          text: t("forms.templates.empty"),
          action: { label: t("forms.templates.create"), onPress: openTemplateEditor },
          secondaryAction: { label: t("forms.templates.useStarter"), onPress: () => setDialog("starters") },
        }
      : { text: t(`forms.empty.${status}`), action: status === "open" && assignAction };

  return (
    <Screen title={t("navigation.forms")} nodePicker="any" scroll={false} actions={[assignAction]}>
      <RecordList
        query={query}
        records={records}
        header={
          <>
            <RejectedAnswers entries={rejectedEntries} onOpen={openRejectedEntry} />
            {canAssign || canEdit ? (
              <ActionTiles actions={tiles} />
            ) : (
              startAction && <Button variant="secondary" {...startAction} />
            )}
            <ChipBar
              label={t("status")}
              options={statuses.map((value) => ({ value, label: t(`forms.filters.${value}`) }))}
              value={status}
              onChange={(value) => router.setParams({ filter: value })}
            />
          </>
        }
        footer={isTruncated && <InlineMessage text={t("forms.truncated")} />}
        empty={{ icon: "clipboard-outline", ...empty }}
        columns={buildAssignmentColumns(
          { t, format },
          { showsRestaurant: node.type !== "restaurant", showsScore: !isOpenList },
        )}
        onPressRecord={openRecord}
        renderCard={(record) => <AssignmentCard assignment={record} onPress={() => openRecord(record)} />}
      />
      {dialog === "start" && <StartDialog restaurant={restaurant} templates={templates} onClose={closeDialog} />}
      {dialog === "starters" && <StarterDialog onSelect={openTemplateEditor} onClose={closeDialog} />}
    </Screen>
  );
};

export default FormsScreen;
