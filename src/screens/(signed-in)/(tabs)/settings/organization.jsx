import { useTranslation } from "react-i18next";
import Grid from "#atoms/Grid";
import Text from "#atoms/Text";
import TimeField from "#atoms/TimeField";
import { CURRENCIES } from "#core/organization/currencies.js";
import { organizationSettingsSchema } from "#core/organization/schemas.js";
import FormField from "#molecules/FormField";
import SectionCard from "#molecules/SectionCard";
import SelectField from "#molecules/SelectField";
import TimezoneField from "#molecules/TimezoneField";
import FormScreen from "#shell/FormScreen";
import { useFormat } from "#src/hooks/useFormat.js";
import { useGoBack } from "#src/hooks/useGoBack.js";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import { withPermission } from "#src/shell/withPermission.jsx";
import { useToast } from "#src/store/device.js";
import { useSession } from "#src/store/session.js";
import { useSaveOrganization } from "./api.js";

const CURRENCY_OPTIONS = CURRENCIES.map((code) => ({ value: code, label: code }));
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

const OrganizationScreen = () => {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();
  const goBack = useGoBack();
  const showToast = useToast();
  const saveOrganization = useSaveOrganization();
  const form = useSchemaForm({
    schema: organizationSettingsSchema,
    defaultValues: useSession().organization,
    onSubmit: async (values) => {
      await saveOrganization(values);
      showToast(t("saved"));
      goBack();
    },
  });
  return (
    <FormScreen title={t("settings.organization")} form={form}>
      <SectionCard title={t("settings.general")} padded>
        <FormField form={form} name="name" label={t("newOrganization.name")} autoCapitalize="words" />
        <FormField
          form={form}
          name="timezone"
          as={TimezoneField}
          label={t("timezone")}
          hint={t("settings.timezoneHint")}
        />
        <FormField
          form={form}
          name="currency"
          as={SelectField}
          label={t("settings.currency")}
          hint={t("settings.currencyHint")}
          options={CURRENCY_OPTIONS}
        />
      </SectionCard>
      <SectionCard title={t("settings.payRules")} padded>
        <Grid>
          <FormField
            form={form}
            name="workweekStartDay"
            as={SelectField}
            label={t("settings.workweekStartDay")}
            options={WEEKDAYS.map((weekday) => ({ value: weekday, label: formatWeekday(weekday) }))}
          />
          <FormField form={form} name="workweekStartTime" as={TimeField} label={t("settings.workweekStartTime")} />
        </Grid>
        <FormField
          form={form}
          name="paidBreakMinutes"
          label={t("settings.paidBreakMinutes")}
          hint={t("settings.paidBreakHint")}
          inputMode="numeric"
          suffix={t("settings.minutes")}
        />
        <Text variant="caption" color="warning">
          {t("settings.payRulesWarning")}
        </Text>
      </SectionCard>
    </FormScreen>
  );
};

export default withPermission("organization.edit", OrganizationScreen);
