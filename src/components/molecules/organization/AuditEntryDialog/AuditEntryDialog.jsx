import { useTranslation } from "react-i18next";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import Dialog from "#molecules/Dialog";
import InlineMessage from "#molecules/InlineMessage";
import QueryState from "#molecules/QueryState";
import { useFormat } from "#src/hooks/useFormat.js";
import { describeChanges } from "./describeChanges.js";
import { styles } from "./styles.js";

const ChangeTable = ({ entry, node }) => {
  const { t } = useTranslation();
  const changes = describeChanges(entry, useFormat(node));
  const sides = ["before", "after"].filter((side) => entry[side]);
  if (changes.length === 0) return null;
  return (
    <>
      <Row>
        <Text variant="label" grow>
          {t("auditTrail.field")}
        </Text>
        {sides.map((side) => (
          <Text key={side} variant="label" grow>
            {t(`auditTrail.${side}`)}
          </Text>
        ))}
      </Row>
      {changes.map((change) => (
        <Row key={change.key} align="flex-start" style={styles.row}>
          <Text color="muted" grow>
            {change.label}
          </Text>
          {sides.map((side) => (
            <Text key={side} color={side === "after" ? "action" : "body"} grow>
              {change[side] || "–"}
            </Text>
          ))}
        </Row>
      ))}
    </>
  );
};

/** One audit entry, with the fields that it changed. `query` loads its payloads, and `node` sets the time zone. */
const AuditEntryDialog = ({ title, sentence, caption, reason, node, query, onClose }) => {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onClose={onClose}>
      <Text variant="title">{sentence}</Text>
      <Text variant="caption">{caption}</Text>
      {Boolean(reason) && <InlineMessage tone="neutral" text={t("auditTrail.reason", { reason })} />}
      <QueryState query={query}>{(entry) => <ChangeTable entry={entry} node={node} />}</QueryState>
    </Dialog>
  );
};

export default AuditEntryDialog;
