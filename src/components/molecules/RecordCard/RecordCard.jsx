import Column from "#atoms/Column";
import Gradient from "#atoms/Gradient";
import Icon from "#atoms/Icon";
import Row from "#atoms/Row";
import SyncBadge from "#atoms/SyncBadge";
import Tag from "#atoms/Tag";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { styles } from "./styles.js";

const STRIP_GRADIENTS = {
  action: "decorative",
  warning: "attention",
  good: "good",
  danger: "danger",
  neutral: "neutral",
};

/**
 * @param {Array} [props.tags] Tag props; falsy entries are skipped.
 * @param {string} [props.tone] The strip's colour. "warning" marks a record that needs attention.
 * @param {boolean} [props.isPending] Shows the sync badge when defined.
 * Do not put buttons in `children` of a card that has `onPress`.
 */
const RecordCard = ({
  title,
  subtitle,
  figure,
  figureCaption,
  figureColor = "action",
  tags = [],
  tone = "action",
  leading,
  isPending,
  onPress,
  children,
}) => (
  <Touchable onPress={onPress} style={styles.card}>
    <Gradient name={STRIP_GRADIENTS[tone]} vertical style={styles.strip} />
    <Column gap={8} grow style={styles.body}>
      <Row gap={10}>
        {leading}
        <Column gap={3} grow>
          <Text variant="title" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
          {tags.some(Boolean) && (
            <Row gap={6} wrap>
              {tags.filter(Boolean).map((tag, index) => (
                <Tag key={index} {...tag} />
              ))}
            </Row>
          )}
        </Column>
        {figure !== undefined && (
          <Column gap={0} align="flex-end" style={styles.figure}>
            <Text variant="strong" color={figureColor} align="right">
              {figure}
            </Text>
            {Boolean(figureCaption) && (
              <Text variant="caption" align="right">
                {figureCaption}
              </Text>
            )}
          </Column>
        )}
        {isPending !== undefined && <SyncBadge isPending={isPending} />}
        {onPress && <Icon name="chevron-forward" size={16} color="placeholder" />}
      </Row>
      {children}
    </Column>
  </Touchable>
);

export default RecordCard;
