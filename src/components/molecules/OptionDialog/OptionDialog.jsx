import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Platform } from "react-native";
import Column from "#atoms/Column";
import Icon from "#atoms/Icon";
import SearchField from "#atoms/SearchField";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { filterBySearch } from "#core/common/collections.js";
import Dialog from "#molecules/Dialog";
import { styles } from "./styles.js";

export const SHORT_LIST_LENGTH = 7;
// Phones have no "listbox" role.
export const LIST_ROLE = Platform.select({ web: "listbox", default: "list" });
const INDENT_WIDTH = 16;

/** Picks one of `options` (`{ value, label, hint, icon, depth }`), with a search field for long lists. */
const OptionDialog = ({ title, options, value, onSelect, onClose, footer }) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const matches = filterBySearch(options, searchText, (option) => `${option.label} ${option.hint ?? ""}`);

  const renderOption = ({ item: option }) => (
    <Touchable
      role="option"
      aria-selected={option.value === value}
      onPress={() => {
        onClose();
        onSelect(option.value);
      }}
      style={[
        styles.option,
        option.value === value && styles.selected,
        { paddingLeft: INDENT_WIDTH * ((option.depth ?? 0) + 1) },
      ]}
    >
      {option.icon && <Icon name={option.icon} />}
      <Column gap={0} grow>
        <Text variant="title">{option.label}</Text>
        {Boolean(option.hint) && <Text variant="caption">{option.hint}</Text>}
      </Column>
      {option.value === value && <Icon name="checkmark" color="action" />}
    </Touchable>
  );

  return (
    <Dialog title={title} canCloseParent scroll={false} footer={footer} onClose={onClose}>
      {options.length > SHORT_LIST_LENGTH && (
        <SearchField value={searchText} onChange={setSearchText} style={styles.padded} />
      )}
      {matches.length === 0 ? (
        <Text color="muted" align="center" style={styles.padded}>
          {t("noMatches")}
        </Text>
      ) : (
        <FlatList
          role={LIST_ROLE}
          aria-label={title}
          data={matches}
          initialNumToRender={16}
          keyboardShouldPersistTaps="handled"
          keyExtractor={(option) => String(option.value)}
          renderItem={renderOption}
        />
      )}
    </Dialog>
  );
};

export default OptionDialog;
