import { useState } from "react";
import { useTranslation } from "react-i18next";
import IconTile from "#atoms/IconTile";
import Text from "#atoms/Text";
import ConfirmDialog from "#molecules/ConfirmDialog";
import RecordCard from "#molecules/RecordCard";
import RecordList from "#molecules/RecordList";
import Screen from "#shell/Screen";
import { useFormat } from "#src/hooks/useFormat.js";
import { useDevices, useRevokeDevice } from "./api.js";

const DevicesScreen = () => {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormat();
  const query = useDevices();
  const revokeDevice = useRevokeDevice();
  const [selectedDevice, setSelectedDevice] = useState(null);
  const getDeviceName = (device) => device.name || t("settings.unnamedDevice");
  return (
    <Screen title={t("settings.devices")} width="form" scroll={false}>
      <RecordList
        query={query}
        header={<Text color="muted">{t("settings.devicesExplanation")}</Text>}
        renderCard={(device) => (
          <RecordCard
            leading={<IconTile icon="phone-portrait-outline" />}
            title={getDeviceName(device)}
            subtitle={t("settings.deviceUse", {
              signedIn: formatDate(device.createdAt),
              lastUsed: formatDateTime(device.lastUsedAt),
            })}
            tags={[device.isCurrent && { label: t("settings.thisDevice"), tone: "good" }]}
            onPress={!device.isCurrent && (() => setSelectedDevice(device))}
          />
        )}
      />
      {selectedDevice && (
        <ConfirmDialog
          title={getDeviceName(selectedDevice)}
          message={t("settings.revokeMessage")}
          confirmLabel={t("settings.revoke")}
          destructive
          onConfirm={() => revokeDevice(selectedDevice.id)}
          onClose={() => setSelectedDevice(null)}
        />
      )}
    </Screen>
  );
};

export default DevicesScreen;
