import { getCalendars } from "expo-localization";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import Button from "#atoms/Button";
import { newOrganizationSchema } from "#core/organization/schemas.js";
import FormField from "#molecules/FormField";
import RetryBanner from "#molecules/RetryBanner";
import TimezoneField from "#molecules/TimezoneField";
import WelcomeFrame from "#molecules/WelcomeFrame";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import { useToast } from "#src/store/device.js";
import { signOut, startSession } from "#src/store/sessionActions.js";
import { useCreateOrganization, useServerSession } from "./api.js";

const INVITATION_POLL_INTERVAL_MS = 5000;

/** Enters the organization that invites this email while the screen is open. Returns `checkNow()`. */
const useInvitationCheck = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { data: session, refetch } = useServerSession(undefined, { pollingInterval: INVITATION_POLL_INTERVAL_MS });
  useEffect(() => {
    if (!session?.user) return;
    showToast(t("newOrganization.joined", { name: session.organization.name }));
    dispatch(startSession(session));
  }, [session, dispatch, showToast, t]);
  return refetch;
};

const NewOrganizationScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const createOrganization = useCreateOrganization();
  const checkInvitation = useInvitationCheck();
  const form = useSchemaForm({
    schema: newOrganizationSchema,
    defaultValues: { displayName: "", name: "", restaurantName: "", timezone: getCalendars()[0].timeZone },
    onSubmit: async (values) => {
      try {
        await dispatch(startSession(await createOrganization(values)));
      } catch (problem) {
        if (problem.code !== "already_member") throw problem;
        await checkInvitation();
      }
    },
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
