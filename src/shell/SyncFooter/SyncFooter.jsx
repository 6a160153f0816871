import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import Button from "#atoms/Button";
import Gradient from "#atoms/Gradient";
import Icon from "#atoms/Icon";
import Text from "#atoms/Text";
import { useIsOnline } from "#src/store/device.js";
import { styles } from "./styles.js";

// On a good connection an entry is sent sooner than this, and the footer never appears.
const SHOW_DELAY_MS = 1500;

const useEntryCount = (statuses) =>
  useSelector((state) => state.device.outboxEntries.filter((entry) => statuses.includes(entry.status)).length);

const useDelayedFlag = (flag) => {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(flag), flag ? SHOW_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [flag]);
  return flag && hasElapsed;
};

const SyncFooter = () => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const waitingCount = useEntryCount(["waiting"]);
  const refusedCount = useEntryCount(["refused", "superseded"]);
  const isDelayed = useDelayedFlag(waitingCount > 0);
  if (isOnline && !isDelayed && refusedCount === 0) return null;

  const parts = [
    !isOnline && t("sync.offline"),
    refusedCount > 0 && t("sync.refusedCount", { count: refusedCount }),
    waitingCount > 0 && t("sync.waitingCount", { count: waitingCount }),
  ];
  return (
    <Gradient name={refusedCount > 0 ? "warning" : "primary"} style={styles.footer}>
      <Icon name={isOnline ? "cloud-upload-outline" : "cloud-offline-outline"} color="inverse" />
      <Text variant="label" color="inverse" role="status" grow>
        {parts.filter(Boolean).join(" · ")}
      </Text>
      {waitingCount + refusedCount > 0 && (
        <Button
          variant="glass"
          label={t("sync.review")}
          onPress={() => router.navigate("/sync")}
          style={styles.button}
        />
      )}
    </Gradient>
  );
};

export default SyncFooter;
