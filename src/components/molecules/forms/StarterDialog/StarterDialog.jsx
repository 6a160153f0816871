import { useTranslation } from "react-i18next";
import { STARTER_NAMES } from "#core/forms/starters.js";
import OptionDialog from "#molecules/OptionDialog";

const ICONS = {
  blank: "add-circle-outline",
  opening: "sunny-outline",
  closing: "moon-outline",
  foodSafetyFahrenheit: "thermometer-outline",
  foodSafetyCelsius: "thermometer-outline",
  review: "lock-closed-outline",
};

/** Offers a blank form and the starter templates, and passes `{ starter }` to `onSelect`. */
const StarterDialog = ({ onSelect, onClose }) => {
  const { t } = useTranslation();
  const options = ["blank", ...STARTER_NAMES].map((name) => ({
    value: name,
    icon: ICONS[name],
    label: t(`forms.starters.titles.${name}`),
    hint: t(`forms.starters.hints.${name}`),
  }));
  return (
    <OptionDialog
      title={t("forms.templates.create")}
      options={options}
      onSelect={(starter) => onSelect({ starter })}
      onClose={onClose}
    />
  );
};

export default StarterDialog;
