import { getCalendars } from "expo-localization";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import Button from "#atoms/Button";
import { newOrganizationSchema } from "#core/organization/schemas.js";
import FormField from "#molecules/FormField";
import RetryBanner from "#molecules/RetryBanner";
import TimezoneField from "#molecules/TimezoneField";
import WelcomeFrame from "#molecules/WelcomeFrame";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import { signOut, startSession } from "#src/store/sessionActions.js";
import { useCreateOrganization } from "./api.js";

const NewOrganizationScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const createOrganization = useCreateOrganization();
  const form = useSchemaForm({
    schema: newOrganizationSchema,
    defaultValues: { displayName: "", name: "", restaurantName: "", timezone: getCalendars()[0].timeZone },
    onSubmit: async (values) => dispatch(startSession(await createOrganization(values))),
  });
  return (
    <WelcomeFrame title={t("newOrganization.title")} description={t("newOrganization.description")}>
      <RetryBanner form={form} />
      <FormField
        form={form}
        name="displayName"
        label={t("newOrganization.displayName")}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField form={form} name="name" label={t("newOrganization.name")} autoCapitalize="words" />
      <FormField
        form={form}
        name="restaurantName"
        label={t("newOrganization.restaurantName")}
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
      <FormField form={form} name="timezone" as={TimezoneField} label={t("timezone")} />
      <Button label={t("newOrganization.submit")} loading={form.isSubmitting} onPress={form.submit} />
      <Button variant="plain" label={t("signIn.changeEmail")} onPress={() => dispatch(signOut())} />
    </WelcomeFrame>
  );
};

export default NewOrganizationScreen;
