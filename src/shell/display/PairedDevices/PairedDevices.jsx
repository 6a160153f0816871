import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import IconButton from "#atoms/IconButton";
import Row from "#atoms/Row";
import { MINUTE_MS } from "#core/common/time.js";
import { PAIR_CODE_LIFETIME_MS } from "#core/display/pairing.js";
import EmptyState from "#molecules/EmptyState";
import ListRow from "#molecules/ListRow";
import QueryState from "#molecules/QueryState";
import ReasonDialog from "#molecules/ReasonDialog";
import SectionCard from "#molecules/SectionCard";
import DeviceNameDialog from "#src/components/molecules/display/DeviceNameDialog/DeviceNameDialog.jsx";
import PairCodeDialog from "#src/components/molecules/display/PairCodeDialog/PairCodeDialog.jsx";
import { useAction } from "#src/hooks/useAction.js";
import { useFormat } from "#src/hooks/useFormat.js";
import { useServices } from "#src/services/ServicesContext.js";
import { useToast } from "#src/store/device.js";
import { useRestaurant } from "#src/store/session.js";
import { useCreateDevice, useDevices, useRenameDevice, useRevokeDevice } from "./api.js";

const DEVICE_ICONS = { display: "tv-outline", kiosk: "keypad-outline" };
const DEVICE_PATHS = { display: "/tv", kiosk: "/app/kiosk" };

/**
 * Lists, pairs, renames and revokes the selected restaurant's devices. Place it in a scrolling Screen.
 * @param {"display"|"kiosk"} props.kind
 */
const PairedDevices = ({ kind }) => {
  const { t } = useTranslation();
  const { mediaStorage } = useServices();
  const restaurant = useRestaurant();
  const { formatRelativeTime } = useFormat(restaurant);
  const showToast = useToast();
  const query = useDevices({ nodeId: restaurant.id, kind }, { pollingInterval: MINUTE_MS });
  const createDevice = useCreateDevice();
  const renameDevice = useRenameDevice();
  const revokeDevice = useRevokeDevice();
  const [pairing, setPairing] = useState(null);
  const [renamedDevice, setRenamedDevice] = useState(null);
  const [revokedDevice, setRevokedDevice] = useState(null);

  const devices = (query.data ?? [])
    .filter((device) => device.pairedAt)
    .map((device, index) => ({
      ...device,
      name: device.name ?? t(`display.pairing.${kind}.defaultName`, { number: index + 1 }),
    }));

  const [startPairing, isStarting] = useAction(async () => {
    const expiresAt = Date.now() + PAIR_CODE_LIFETIME_MS;
    const name = t(`display.pairing.${kind}.defaultName`, { number: devices.length + 1 });
    const { id, pairCode } = await createDevice({ nodeId: restaurant.id, kind, name });
    setPairing({ id, pairCode, expiresAt });
  });

  const hasPaired = devices.some((device) => device.id === pairing?.id);
  useEffect(() => {
    if (!hasPaired) return;
    setPairing(null);
    showToast(t(`display.pairing.${kind}.paired`));
  }, [hasPaired, kind, showToast, t]);

  const pairAction = {
    icon: "add",
    label: t(`display.pairing.${kind}.add`),
    loading: isStarting,
    onPress: startPairing,
  };
  const renderDevice = (device) => (
    <ListRow
      key={device.id}
      icon={DEVICE_ICONS[kind]}
      title={device.name}
      subtitle={t("display.pairing.lastSeen", { time: formatRelativeTime(device.lastSeen) })}
      trailing={
        <Row gap={0}>
          <IconButton
            icon="create-outline"
            label={t("display.pairing.rename", { name: device.name })}
            onPress={() => setRenamedDevice(device)}
          />
          <IconButton
            icon="unlink-outline"
            color="danger"
            label={t("display.pairing.revokeNamed", { name: device.name })}
            onPress={() => setRevokedDevice(device)}
          />
        </Row>
      }
    />
  );

  return (
    <>
      <QueryState query={query}>
        {() =>
          devices.length === 0 ? (
            <EmptyState icon={DEVICE_ICONS[kind]} text={t(`display.pairing.${kind}.empty`)} action={pairAction} />
          ) : (
            <>
              <SectionCard title={t(`display.pairing.${kind}.listTitle`)} total={devices.length}>
                {devices.map(renderDevice)}
              </SectionCard>
              <Button variant="secondary" {...pairAction} />
            </>
          )
        }
      </QueryState>
      {pairing && (
        <PairCodeDialog
          kind={kind}
          pairCode={pairing.pairCode}
          expiresAt={pairing.expiresAt}
          address={mediaStorage.resolveUrl(DEVICE_PATHS[kind])}
          isRenewing={isStarting}
          onRenew={startPairing}
          onClose={() => setPairing(null)}
        />
      )}
      {renamedDevice && (
        <DeviceNameDialog
          name={renamedDevice.name}
          onSave={(values) => renameDevice(renamedDevice.id, values)}
          onClose={() => setRenamedDevice(null)}
        />
      )}
      {revokedDevice && (
        <ReasonDialog
          title={t("display.pairing.revokeNamed", { name: revokedDevice.name })}
          message={t("display.pairing.revokeExplanation")}
          confirmLabel={t("display.pairing.revoke")}
          onConfirm={(reason) => revokeDevice(revokedDevice.id, reason)}
          onClose={() => setRevokedDevice(null)}
        />
      )}
    </>
  );
};

export default PairedDevices;
