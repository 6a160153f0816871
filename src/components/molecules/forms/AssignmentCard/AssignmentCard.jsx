import { useTranslation } from "react-i18next";
import Column from "#atoms/Column";
import RecordCard from "#molecules/RecordCard";
import TagList from "#molecules/TagList";
import { useFormat } from "#src/hooks/useFormat.js";

const describeTitle = ({ title, subjectName }) => [title, subjectName].filter(Boolean).join(": ");

const describePerson = (t, { submittedByName, assigneeName }) => submittedByName ?? assigneeName ?? t("forms.anyone");

const describeTime = ({ t, format }, { submittedAt, due, timezone }) => {
  if (submittedAt) return format.formatDateTime(submittedAt, timezone);
  return due ? t("forms.dueAt", { time: format.formatDateTime(due, timezone) }) : "";
};

const describeScore = (format, { submittedAt, score }) =>
  submittedAt ? `${format.formatQuantity(score)}%` : undefined;

const listTags = (t, { status, needsAction, failedCount, confidential, hasDraft }) =>
  [
    status === "overdue" && { label: t("forms.statuses.overdue"), tone: "danger" },
    needsAction && { label: t("forms.statuses.needsAction"), tone: "warning" },
    failedCount > 0 && { label: t("forms.failedCount", { count: failedCount }) },
    hasDraft && { label: t("forms.started"), tone: "action" },
    confidential && { label: t("forms.confidential"), icon: "lock-closed-outline" },
  ].filter(Boolean);

// A table row has no colour strip or sync badge, so its cell always holds a tag.
const listCellTags = (t, assignment) => {
  const tags = listTags(t, assignment);
  if (assignment.isPending) tags.push({ label: t("sync.pending"), tone: "warning" });
  if (tags.length > 0) return tags;
  return [
    assignment.submittedAt ? { label: t("forms.passed"), tone: "good" } : { label: t("forms.statuses.assigned") },
  ];
};

const getTone = ({ status, needsAction }) => {
  if (needsAction || status === "overdue") return "warning";
  return status === "submitted" ? "good" : "action";
};

/** The RecordList columns that match AssignmentCard. */
export const buildAssignmentColumns = ({ t, format }, { showsRestaurant, showsScore }) =>
  [
    { label: t("forms.log.columns.form"), flex: 1.5, render: describeTitle },
    showsRestaurant && { label: t("restaurant"), render: ({ nodeName }) => nodeName },
    { label: t("forms.log.columns.time"), flex: 1.2, render: (assignment) => describeTime({ t, format }, assignment) },
    { label: t("forms.log.columns.person"), render: (assignment) => describePerson(t, assignment) },
    {
      label: t("status"),
      flex: 1.4,
      render: (assignment) => (
        <Column grow>
          <TagList tags={listCellTags(t, assignment)} />
        </Column>
      ),
    },
    showsScore && {
      label: t("forms.score"),
      flex: 0.5,
      align: "right",
      render: (assignment) => describeScore(format, assignment),
    },
  ].filter(Boolean);

/** `assignment` may also have `nodeName`, `timezone`, `hasDraft` and `isPending`. */
const AssignmentCard = ({ assignment, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const details = [assignment.nodeName, describeTime({ t, format }, assignment), describePerson(t, assignment)];
  return (
    <RecordCard
      title={describeTitle(assignment)}
      subtitle={details.filter(Boolean).join(" · ")}
      figure={describeScore(format, assignment)}
      figureColor={assignment.failedCount > 0 ? "warning" : "good"}
      tags={listTags(t, assignment)}
      tone={getTone(assignment)}
      isPending={assignment.isPending}
      onPress={onPress}
    />
  );
};

export default AssignmentCard;
