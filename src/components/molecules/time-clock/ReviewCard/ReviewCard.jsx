import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import CheckboxField from "#atoms/CheckboxField";
import Row from "#atoms/Row";
import { punchApprovalSchema } from "#core/time-clock/schemas.js";
import FormField from "#molecules/FormField";
import InlineMessage from "#molecules/InlineMessage";
import SectionCard from "#molecules/SectionCard";
import { describeClockDrift } from "#src/components/molecules/time-clock/PunchRow/PunchRow.jsx";
import { useFormat } from "#src/hooks/useFormat.js";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";

/** Approves or voids a selection of held and drift-flagged `punches`, each with its `timezone`. */
const ReviewCard = ({ punches, onApprove, onVoid }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const [excludedIds, setExcludedIds] = useState([]);
  const selectedPunches = punches.filter(({ id }) => !excludedIds.includes(id));
  const form = useSchemaForm({
    schema: punchApprovalSchema.pick(["editReason"]),
    defaultValues: { editReason: "" },
    onSubmit: ({ editReason }) => onApprove({ ids: selectedPunches.map(({ id }) => id), editReason }),
  });
  const setSelected = (id, isSelected) =>
    setExcludedIds(isSelected ? excludedIds.filter((otherId) => otherId !== id) : [...excludedIds, id]);

  return (
    <SectionCard title={t("timeClock.needsReview")} total={punches.length} padded>
      {punches.map(({ id, type, at, timezone, heldReason, clockDriftMinutes }) => (
        <CheckboxField
          key={id}
          label={`${t(`timeClock.types.${type}`)}, ${formatDateTime(at, timezone)}`}
          hint={heldReason ? t(`timeClock.heldReasons.${heldReason}`) : describeClockDrift(t, clockDriftMinutes)}
          value={!excludedIds.includes(id)}
          onChange={(isSelected) => setSelected(id, isSelected)}
        />
      ))}
      <FormField form={form} name="editReason" label={t("timeClock.approvalReason")} />
      {Boolean(form.errorText) && <InlineMessage tone="danger" text={form.errorText} />}
      <Row wrap justify="flex-end">
        <Button
          variant="danger"
          label={t("timeClock.voidSelected")}
          disabled={selectedPunches.length === 0}
          onPress={() => onVoid(selectedPunches)}
        />
        <Button
          label={t("timeClock.approve")}
          disabled={selectedPunches.length === 0}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      </Row>
    </SectionCard>
  );
};

export default ReviewCard;
