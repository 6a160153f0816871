import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import { pairCodeSchema } from "#core/display/pairing.js";
import FormField from "#molecules/FormField";
import RetryBanner from "#molecules/RetryBanner";
import WelcomeFrame from "#molecules/WelcomeFrame";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import { styles } from "./styles.js";

/**
 * The whole screen of a device that is not paired.
 * @param {"display"|"kiosk"} props.kind
 * @param {(code: string) => Promise<void>} props.onPair Rejects with a Problem.
 */
const PairCodeForm = ({ kind, onPair, onExit }) => {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: pairCodeSchema,
    defaultValues: { code: "" },
    onSubmit: ({ code }) => onPair(code),
  });
  return (
    <WelcomeFrame title={t(`display.pairing.${kind}.formTitle`)} description={t(`display.pairing.${kind}.formHint`)}>
      <RetryBanner form={form} />
      <FormField
        form={form}
        name="code"
        label={t("display.pairing.code")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        inputStyle={styles.code}
        onSubmitEditing={form.submit}
      />
      <Button label={t("display.pairing.submit")} loading={form.isSubmitting} onPress={form.submit} />
      {onExit && <Button variant="plain" label={t("display.pairing.exit")} onPress={onExit} />}
    </WelcomeFrame>
  );
};

export default PairCodeForm;
