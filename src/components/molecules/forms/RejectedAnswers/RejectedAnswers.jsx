import { useTranslation } from "react-i18next";
import InlineMessage from "#molecules/InlineMessage";

/** One banner for each rejected submission in the outbox, from which its answers can be sent again. */
const RejectedAnswers = ({ entries, onOpen }) => {
  const { t } = useTranslation();
  return entries.map((entry) => (
    <InlineMessage
      key={entry.id}
      tone="danger"
      text={t("forms.result.rejected", { title: entry.meta.form.title })}
      action={{ label: t("forms.result.openRejected"), onPress: () => onOpen(entry) }}
    />
  ));
};

export default RejectedAnswers;
