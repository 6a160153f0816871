import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import SyncBadge from "#atoms/SyncBadge";
import Text from "#atoms/Text";
import Dialog from "#molecules/Dialog";
import InlineMessage from "#molecules/InlineMessage";
import ListRow from "#molecules/ListRow";
import SectionCard from "#molecules/SectionCard";
import { useFormat } from "#src/hooks/useFormat.js";
import { describeFailure } from "#src/utils/problems.js";

/** The kiosk's unsent punches and its exit. Nothing can be discarded here, because anyone can open it. */
const KioskMenu = ({ entries, timezone, onRetry, onExit, onClose }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat({ timezone });
  const footer = (
    <>
      <Button variant="plain" label={t("timeClock.kiosk.exit")} onPress={onExit} />
      {entries.length > 0 && <Button label={t("sync.sendNow")} onPress={onRetry} />}
    </>
  );
  const renderEntry = ({ id, request, meta, problem }) => {
    const [{ type, at }] = request.body.punches;
    return (
      <ListRow
        key={id}
        title={meta.name}
        subtitle={`${t(`timeClock.types.${type}`)}, ${formatDateTime(at)}`}
        trailing={<SyncBadge isPending />}
      >
        {problem && (
          <Text variant="caption" color="danger">
            {t("timeClock.kiosk.refused", { reason: describeFailure(problem) })}
          </Text>
        )}
      </ListRow>
    );
  };
  return (
    <Dialog title={t("timeClock.kiosk.menu")} footer={footer} onClose={onClose}>
      {entries.length > 0 ? (
        <SectionCard>{entries.map(renderEntry)}</SectionCard>
      ) : (
        <InlineMessage tone="good" text={t("timeClock.kiosk.allSent")} />
      )}
      <Text variant="caption">{t("timeClock.kiosk.unpairHint")}</Text>
    </Dialog>
  );
};

export default KioskMenu;
