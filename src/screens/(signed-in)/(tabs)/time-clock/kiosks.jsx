import { useTranslation } from "react-i18next";
import InlineMessage from "#molecules/InlineMessage";
import Screen from "#shell/Screen";
import PairedDevices from "#src/shell/display/PairedDevices/PairedDevices.jsx";
import { withPermission } from "#src/shell/withPermission.jsx";
import { useRestaurant } from "#src/store/session.js";

const KiosksScreen = () => {
  const { t } = useTranslation();
  const restaurant = useRestaurant();
  return (
    <Screen title={t("timeClock.kiosks")} nodePicker="restaurant" width="form">
      <PairedDevices key={restaurant.id} kind="kiosk" />
      <InlineMessage text={t("timeClock.kiosk.pinSetupHint")} />
    </Screen>
  );
};

export default withPermission("time.edit", KiosksScreen);
