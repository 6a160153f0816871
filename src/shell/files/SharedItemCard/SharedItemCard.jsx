import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import ProgressBar from "#atoms/ProgressBar";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { splitFolder } from "#core/files/folders.js";
import { getHostName } from "#core/files/links.js";
import { buildMediaUrl } from "#core/media/schemas.js";
import FileCard from "#src/components/molecules/files/FileCard/FileCard.jsx";
import { useFormat } from "#src/hooks/useFormat.js";
import { useMediaLink } from "#src/store/media.js";
import { useOutboxActions, useOutboxEntries, useUploadProgress } from "#src/store/outbox/hooks.js";
import { describeFailure } from "#src/utils/problems.js";
import { getItemAppearance, scaleByteCount } from "./appearance.js";

/** A file or link. A file that has not reached the server shows its progress, or why it was refused. */
const SharedItemCard = ({ record: item, showsFolder, onOpen, onEdit, onDiscard }) => {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormat();
  const [upload] = useOutboxEntries(({ id, status }) => buildMediaUrl(id) === item.url && status !== "sent");
  const { retryEntry } = useOutboxActions();
  const progress = useUploadProgress(item.url);
  // The list is not refetched when the bytes arrive after the record, but this query is.
  const arrivedMedia = useMediaLink(item.url, { skip: !item.isUploading || Boolean(upload) }).data;
  const cardProps = { name: item.name, onEdit: !upload && onEdit, ...getItemAppearance(item) };
  const discardButton = <Button variant="plain" label={t("discard")} onPress={onDiscard} />;

  if (upload?.problem) {
    return (
      <FileCard {...cardProps} icon="alert-circle-outline" tone="danger" details={[t("sync.statuses.refused")]}>
        <Text variant="caption" color="danger">
          {describeFailure(upload.problem)}
        </Text>
        <Row wrap justify="flex-end">
          {discardButton}
          <Button variant="secondary" label={t("retry")} onPress={() => retryEntry(upload.id)} />
        </Row>
      </FileCard>
    );
  }
  if (upload) {
    const statusText = progress > 0 ? t("files.uploading", { percent: Math.round(progress * 100) }) : t("sync.pending");
    return (
      <FileCard {...cardProps} details={[statusText]}>
        <ProgressBar value={progress} label={t("sync.upload", { name: item.name })} />
        <Row justify="flex-end">{discardButton}</Row>
      </FileCard>
    );
  }
  if (item.isUploading && !arrivedMedia) return <FileCard {...cardProps} details={[t("files.notArrived")]} />;

  const { value, unit } = scaleByteCount(arrivedMedia?.size ?? item.size);
  const details = [
    showsFolder && splitFolder(item.folder).join(" › "),
    item.kind === "link" ? getHostName(item.url) : `${formatQuantity(value)} ${unit}`,
    item.nodeName,
    item.kind === "file" && item.createdAt && formatDate(item.createdAt),
  ];
  return <FileCard {...cardProps} details={details} onOpen={onOpen} />;
};

export default SharedItemCard;
