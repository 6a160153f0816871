import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Column from "#atoms/Column";
import Gradient from "#atoms/Gradient";
import Icon from "#atoms/Icon";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { NODE_ICONS } from "#src/hooks/useNodeOptions.js";
import { styles } from "./styles.js";

/**
 * One node of the chart. Its size is fixed, so its text follows the chart's zoom instead of the system font scale.
 * @param {"idle"|"source"|"candidate"|"target"|"lifted"} props.state Its part in the current drag.
 */
const NodeCard = ({ card: { node, x, y, width, height }, userCount, state, isMovable, onOpen }) => {
  const { t } = useTranslation();
  const isRoot = node.type === "organization";
  const typeName = t(`hierarchy.types.${node.type}`);
  return (
    <Touchable
      label={`${node.name}, ${typeName}`}
      onPress={onOpen && (() => onOpen(node.id))}
      style={[styles.card, styles[node.type], styles[state], { left: x, top: y, width, height }]}
    >
      {isRoot && <Gradient style={[StyleSheet.absoluteFill, styles.gradient]} />}
      <Icon name={NODE_ICONS[node.type]} color={isRoot ? "inverse" : "action"} size={18} />
      <Column gap={0} grow>
        <Text variant="label" color={isRoot ? "inverse" : "title"} numberOfLines={2} allowFontScaling={false}>
          {node.name}
        </Text>
        <Text variant="caption" color={isRoot ? "inverse" : "muted"} numberOfLines={1} allowFontScaling={false}>
          {userCount === undefined ? typeName : t("users.count", { count: userCount })}
        </Text>
      </Column>
      {isMovable && <Icon name="reorder-two-outline" color="placeholder" size={16} />}
    </Touchable>
  );
};

export default memo(NodeCard);
