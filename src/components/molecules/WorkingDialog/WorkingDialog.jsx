import Row from "#atoms/Row";
import Text from "#atoms/Text";
import Dialog from "#molecules/Dialog";
import { styles } from "./styles.js";

/** Shows how a figure was worked out. Each of `rows`, and `result`, is `{ label, value }`. Falsy rows are skipped. */
const WorkingDialog = ({ title, formula, rows, result, note, onClose, children }) => (
  <Dialog title={title} onClose={onClose}>
    {Boolean(formula) && <Text color="muted">{formula}</Text>}
    {rows.filter(Boolean).map(({ label, value }, index) => (
      <Row key={index}>
        <Text grow>{label}</Text>
        <Text variant="strong" align="right">
          {value}
        </Text>
      </Row>
    ))}
    {result && (
      <Row style={styles.result}>
        <Text variant="title" grow>
          {result.label}
        </Text>
        <Text variant="heading" color="action">
          {result.value}
        </Text>
      </Row>
    )}
    {Boolean(note) && <Text variant="caption">{note}</Text>}
    {children}
  </Dialog>
);

export default WorkingDialog;
