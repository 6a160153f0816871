import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import DateField from "#atoms/DateField";
import DecimalField from "#atoms/DecimalField";
import Grid from "#atoms/Grid";
import TextField from "#atoms/TextField";
import { employeeSchema } from "#core/people/schemas.js";
import ChoiceField from "#molecules/ChoiceField";
import FormField from "#molecules/FormField";
import QueryState from "#molecules/QueryState";
import SectionCard from "#molecules/SectionCard";
import SelectField from "#molecules/SelectField";
import FormScreen from "#shell/FormScreen";
import Screen from "#shell/Screen";
import AvailabilityField from "#src/components/molecules/people/AvailabilityField/AvailabilityField.jsx";
import { useGoBack } from "#src/hooks/useGoBack.js";
import { useNodeOptions } from "#src/hooks/useNodeOptions.js";
import { useToday } from "#src/hooks/useNow.js";
import { useSchemaForm } from "#src/hooks/useSchemaForm.js";
import { withPermission } from "#src/shell/withPermission.jsx";
import { useToast } from "#src/store/device.js";
import { usePermission, useRestaurant } from "#src/store/session.js";
import { useEmployee, useSaveEmployee } from "./api.js";

const BLANK_VALUES = {
  name: "",
  position: "",
  otherPositions: [],
  payRate: null,
  otherNodeIds: [],
  email: "",
  phone: "",
  emergencyContact: "",
  availability: [],
};

/** Edits a list of names as comma-separated text. */
const NameListField = ({ value, onChange, ...props }) => {
  const [text, setText] = useState(value.join(", "));
  const changeText = (nextText) => {
    setText(nextText);
    onChange(
      nextText
        .split(",")
        .map((name) => name.trim())
        .filter(Boolean),
    );
  };
  return <TextField {...props} value={text} onChange={changeText} />;
};

/** Sending only what changed keeps a concurrent edit, such as the employee's own availability or a raise. */
const pickChangedValues = (values, initialValues) =>
  Object.fromEntries(
    Object.entries(values).filter(([key, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[key])),
  );

/** `employee` is undefined for a new one. */
const EmployeeForm = ({ employee }) => {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const showToast = useToast();
  const restaurant = useRestaurant();
  const today = useToday(restaurant);
  const canSetPay = usePermission("people.pay");
  const restaurantOptions = useNodeOptions({ restaurantsOnly: true });
  const saveEmployee = useSaveEmployee();
  const [initialValues] = useState(() =>
    employee
      ? employeeSchema.cast(employee, { stripUnknown: true })
      : { ...BLANK_VALUES, nodeId: restaurant.id, hireDate: today },
  );
  const form = useSchemaForm({
    schema: employeeSchema,
    defaultValues: initialValues,
    onSubmit: async (values) => {
      await saveEmployee(employee?.id, employee ? pickChangedValues(values, initialValues) : values);
      showToast(t("saved"));
      goBack();
    },
  });
  const homeNodeId = useWatch({ control: form.control, name: "nodeId" });
  const otherRestaurantOptions = restaurantOptions.filter((option) => option.value !== homeNodeId);

  return (
    <FormScreen title={t(employee ? "people.edit" : "people.add")} subtitle={employee?.name} form={form}>
      <SectionCard title={t("people.job")} padded>
        <FormField form={form} name="name" label={t("name")} autoCapitalize="words" autoCorrect={false} />
        <Grid>
          <FormField
            form={form}
            name="position"
            label={t("people.position")}
            placeholder={t("people.positionExample")}
          />
          <FormField
            form={form}
            name="otherPositions"
            as={NameListField}
            label={t("people.otherPositions")}
            hint={t("people.otherPositionsHint")}
          />
          {canSetPay && (
            <FormField
              form={form}
              name="payRate"
              as={DecimalField}
              label={t("people.payRate")}
              suffix={t("people.perHour")}
              hint={employee?.payRate && t("people.changedRateHint")}
            />
          )}
          <FormField form={form} name="hireDate" as={DateField} label={t("people.hireDate")} />
        </Grid>
        {otherRestaurantOptions.length > 0 && (
          <>
            <FormField
              form={form}
              name="nodeId"
              as={SelectField}
              label={t("people.homeRestaurant")}
              options={restaurantOptions}
            />
            <FormField
              form={form}
              name="otherNodeIds"
              as={ChoiceField}
              multiple
              label={t("people.otherRestaurants")}
              options={otherRestaurantOptions}
            />
          </>
        )}
      </SectionCard>
      <SectionCard title={t("people.contact")} padded>
        <Grid>
          <FormField form={form} name="phone" label={t("people.phone")} keyboardType="phone-pad" />
          <FormField
            form={form}
            name="email"
            label={t("people.email")}
            keyboardType="email-address"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Grid>
        <FormField form={form} name="emergencyContact" label={t("people.emergencyContact")} />
      </SectionCard>
      <SectionCard title={t("people.availability.title")} padded>
        <FormField form={form} name="availability" as={AvailabilityField} />
      </SectionCard>
    </FormScreen>
  );
};

const EditEmployeeScreen = () => {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useEmployee(id, { skip: !id });
  if (!id || query.data) return <EmployeeForm key={id} employee={query.data} />;
  return (
    <Screen title={t("people.edit")}>
      <QueryState query={query} />
    </Screen>
  );
};

export default withPermission("people.edit", EditEmployeeScreen);
