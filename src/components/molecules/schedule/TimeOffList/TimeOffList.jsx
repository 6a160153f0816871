import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import Row from "#atoms/Row";
import Tag from "#atoms/Tag";
import EmptyState from "#molecules/EmptyState";
import ListRow from "#molecules/ListRow";
import QueryState from "#molecules/QueryState";
import ReasonDialog from "#molecules/ReasonDialog";
import SectionCard from "#molecules/SectionCard";
import DecisionButtons from "../DecisionButtons/DecisionButtons.jsx";
import { useScheduleFormat } from "../useScheduleFormat.js";

const STATUS_TONES = { pending: "warning", approved: "good", declined: "danger" };

/** Time-off requests. Pressing one cancels it. With `onDecide` it names each person and offers the decision. */
const TimeOffList = ({ query, addAction, onDecide, onVoid }) => {
  const { t } = useTranslation();
  const { formatDateRange } = useScheduleFormat();
  const [voidedRequest, setVoidedRequest] = useState(null);

  const renderRequest = (request) => {
    const { id, employeeName, note, status, shiftCount } = request;
    const [title, ...details] = [onDecide && employeeName, formatDateRange(request), note].filter(Boolean);
    const isDeclined = status === "declined";
    const awaitsDecision = Boolean(onDecide) && status === "pending";
    return (
      <Fragment key={id}>
        <ListRow
          barTone={STATUS_TONES[status]}
          title={title}
          subtitle={details.join(" · ")}
          onPress={isDeclined || awaitsDecision ? undefined : () => setVoidedRequest(request)}
        >
          <Row wrap gap={6}>
            <Tag tone={STATUS_TONES[status]} label={t(`schedule.timeOff.statuses.${status}`)} />
            {shiftCount > 0 && !isDeclined && (
              <Tag
                tone="warning"
                icon="warning-outline"
                label={t("schedule.timeOff.shiftCount", { count: shiftCount })}
              />
            )}
          </Row>
        </ListRow>
        {awaitsDecision && <DecisionButtons name={employeeName} onDecide={(decision) => onDecide(request, decision)} />}
      </Fragment>
    );
  };

  return (
    <>
      <SectionCard title={t("schedule.timeOff.title")}>
        {query.data?.map(renderRequest)}
        {!query.data?.length && (
          <QueryState query={query}>
            {() => <EmptyState icon="sunny-outline" text={t("schedule.timeOff.empty")} action={addAction} />}
          </QueryState>
        )}
      </SectionCard>
      {voidedRequest && (
        <ReasonDialog
          title={t("schedule.timeOff.cancel")}
          message={t("schedule.timeOff.cancelQuestion", { dates: formatDateRange(voidedRequest) })}
          confirmLabel={t("schedule.timeOff.cancel")}
          onConfirm={(reason) => onVoid(voidedRequest, reason)}
          onClose={() => setVoidedRequest(null)}
        />
      )}
    </>
  );
};

export default TimeOffList;
