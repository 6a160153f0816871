import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import DecimalField from "#atoms/DecimalField";
import Grid from "#atoms/Grid";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { listBusinessHours, sumTypedAmounts } from "#core/sales/hours.js";
import { listOpenMinutes } from "#core/sales/spread.js";
import FormField from "#molecules/FormField";
import { useFormat } from "#src/hooks/useFormat.js";

/** The `hourly` amounts of `form` with their running total. Closed hours that have no sales show on request. */
const HourlySalesFields = ({ form, restaurant }) => {
  const { t } = useTranslation();
  const { formatMoney, formatTimeOfDay } = useFormat(restaurant);
  const [showsAllHours, setShowsAllHours] = useState(false);
  const amounts = useWatch({ control: form.control, name: "hourly" });
  const { defaultValues, errors } = form.formState;
  const openMinutes = listOpenMinutes(restaurant);
  const hours = listBusinessHours(restaurant).filter(
    ({ hour }) => showsAllHours || openMinutes[hour] > 0 || defaultValues.hourly[hour],
  );

  return (
    <>
      <Row justify="space-between">
        <Text variant="title">{t("sales.net")}</Text>
        <Text variant="heading" color="action">
          {formatMoney(sumTypedAmounts(amounts))}
        </Text>
      </Row>
      <Grid columns={[3, 4, 4]} gap={8}>
        {hours.map(({ hour, time }) => (
          <FormField
            key={hour}
            form={form}
            name={`hourly.${hour}`}
            as={DecimalField}
            allowNegative
            label={formatTimeOfDay(time)}
            onChange={() => errors.isHourly && form.trigger("isHourly")}
          />
        ))}
      </Grid>
      {hours.length < amounts.length && (
        <Button variant="plain" label={t("sales.showAllHours")} onPress={() => setShowsAllHours(true)} />
      )}
    </>
  );
};

export default HourlySalesFields;
