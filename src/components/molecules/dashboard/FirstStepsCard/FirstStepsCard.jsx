import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import ListRow from "#molecules/ListRow";
import SectionCard from "#molecules/SectionCard";

const FirstStepsCard = ({ steps, onDismiss }) => {
  const { t } = useTranslation();
  const doneCount = steps.filter((step) => step.isDone).length;
  return (
    <SectionCard title={t("dashboard.firstSteps")} total={`${doneCount} / ${steps.length}`}>
      {steps.map(({ name, isDone, onPress }) => (
        <ListRow
          key={name}
          icon={isDone ? "checkmark-circle" : "ellipse-outline"}
          tone={isDone ? "good" : "action"}
          title={t(`dashboard.steps.${name}.title`)}
          subtitle={isDone ? t("done") : t(`dashboard.steps.${name}.hint`)}
          onPress={onPress}
        />
      ))}
      <Button variant="plain" label={t("dashboard.hideSteps")} onPress={onDismiss} />
    </SectionCard>
  );
};

export default FirstStepsCard;
