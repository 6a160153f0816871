import { isValidElement } from "react";
import { View } from "react-native";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { styles } from "./styles.js";

const renderCell = (column, record, isFirst) => {
  if (!record)
    return (
      <Text variant="label" align={column.align}>
        {column.label}
      </Text>
    );
  const content = column.render(record);
  if (isValidElement(content)) return content;
  return (
    <Text variant={isFirst ? "title" : "body"} align={column.align} numberOfLines={2}>
      {content}
    </Text>
  );
};

/** One row of `columns` (`{ label, flex, align, render(record) }`). Without `record` it is the header row. */
const TableRow = ({ columns, record, isLast = false, onPress }) => (
  <Touchable onPress={onPress} style={[styles.row, !record && styles.header, isLast && styles.last]}>
    {columns.filter(Boolean).map((column, index) => (
      <View key={index} style={[styles.cell, { flex: column.flex ?? 1 }, column.align === "right" && styles.right]}>
        {renderCell(column, record, index === 0)}
      </View>
    ))}
  </Touchable>
);

export default TableRow;
