import { useTranslation } from "react-i18next";
import Card from "#atoms/Card";
import Text from "#atoms/Text";
import { ownEmployeePatchSchema } from "#core/people/schemas.js";
import FormField from "#molecules/FormField";
import QueryState from "#molecules/QueryState";
import FormScreen from "#shell/FormScreen";
import Screen from "#shell/Screen";
import AvailabilityField from "#src/components/molecules/people/AvailabilityField/AvailabilityField.jsx";
import { useGoBack } from "#src/hooks/useGoBack.js";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import { useToast } from "#src/store/device.js";
import { useOwnEmployee, useSaveAvailability } from "./api.js";

const AvailabilityForm = ({ availability }) => {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const showToast = useToast();
  const saveAvailability = useSaveAvailability();
  const form = useSchemaForm({
    schema: ownEmployeePatchSchema,
    defaultValues: { availability },
    onSubmit: async (values) => {
      await saveAvailability(values);
      showToast(t("saved"));
      goBack();
    },
  });
  return (
    <FormScreen title={t("schedule.mine.availability")} form={form}>
      <Card>
        <Text color="muted">{t("schedule.mine.availabilityHint")}</Text>
        <FormField form={form} name="availability" as={AvailabilityField} />
      </Card>
    </FormScreen>
  );
};

const AvailabilityScreen = () => {
  const { t } = useTranslation();
  const query = useOwnEmployee();
  if (query.data) return <AvailabilityForm availability={query.data.availability} />;
  return (
    <Screen title={t("schedule.mine.availability")}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
};

export default AvailabilityScreen;
