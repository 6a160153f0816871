import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";
import Column from "#atoms/Column";
import { renderListScrollView } from "#atoms/ListScrollView";
import EmptyState from "#molecules/EmptyState";
import QueryState from "#molecules/QueryState";
import TableRow from "#molecules/TableRow";
import { useLayout } from "#src/theme/sizes.js";
import ScreenActivity from "./ScreenActivity.jsx";
import { styles } from "./styles.js";

const getRecordId = (record) => record.id;

/**
 * A virtualized list with its loading, error and empty states. Use it inside `<Screen scroll={false}>`.
 * @param {object} props.query The result of a defineQuery or definePagedQuery hook.
 * @param {Array} [props.records] Default: `query.data`.
 * @param {import("react").ReactNode} [props.header] Scrolls with the list.
 * @param {object} props.empty EmptyState props.
 * @param {Array} [props.columns] TableRow columns. With them the list is two cards wide on tablets and a table on
 *   desktops, whose rows call `onPressRecord`.
 */
const RecordList = ({
  query,
  records = query.data,
  header,
  footer,
  empty,
  renderCard,
  columns,
  onPressRecord,
  getKey = getRecordId,
  ...listProps
}) => {
  const { isTablet, isDesktop } = useLayout();
  const isTable = Boolean(columns) && isDesktop;
  const columnCount = columns && isTablet && !isDesktop ? 2 : 1;

  const renderItem = ({ item: record, index }) =>
    isTable ? (
      <View style={styles.gutter}>
        <TableRow
          columns={columns}
          record={record}
          isLast={index === records.length - 1}
          onPress={onPressRecord && (() => onPressRecord(record))}
        />
      </View>
    ) : (
      <View style={[styles.gutter, styles.card]}>{renderCard(record, index)}</View>
    );

  return (
    <View style={styles.container}>
      <ScreenActivity>
        <FlashList
          key={columnCount}
          data={records ?? []}
          onEndReached={query.fetchNextPage}
          numColumns={columnCount}
          keyExtractor={(record) => String(getKey(record))}
          renderItem={renderItem}
          renderScrollComponent={renderListScrollView}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          // Otherwise a record added at the top would be scrolled out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <View style={styles.gutter}>
              {header && <Column style={styles.header}>{header}</Column>}
              {isTable && records?.length > 0 && <TableRow columns={columns} />}
            </View>
          }
          ListFooterComponent={footer ? <Column style={[styles.gutter, styles.footer]}>{footer}</Column> : null}
          ListEmptyComponent={<QueryState query={query}>{() => <EmptyState {...empty} />}</QueryState>}
          {...listProps}
        />
      </ScreenActivity>
    </View>
  );
};

export default RecordList;
