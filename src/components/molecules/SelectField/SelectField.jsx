import { useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Dropdown } from "react-native-element-dropdown";
import Field from "#atoms/Field";
import Icon from "#atoms/Icon";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import OptionDialog, { LIST_ROLE, SHORT_LIST_LENGTH } from "#molecules/OptionDialog";
import { styles as fieldStyles } from "#src/components/atoms/Field/styles.js";
import { colors } from "#src/theme/palette.js";
import { styles } from "./styles.js";

const renderDropdownOption = ({ label }, isSelected) => (
  <View role="option" aria-selected={Boolean(isSelected)} style={styles.option}>
    <Text variant="title">{label}</Text>
  </View>
);

/** Picks one of `options` (`{ value, label, hint }`): a dropdown for a short list, a searchable dialog otherwise. */
const SelectField = ({ label, hideLabel, hint, error, placeholder, options, value, onChange, disabled, style }) => {
  const { t } = useTranslation();
  const dropdownRef = useRef(null);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const selected = options.find((option) => option.value === value);
  const usesDropdown = options.length > 0 && options.length <= SHORT_LIST_LENGTH;
  // The dropdown writes to its items, so it gets copies.
  const dropdownItems = useMemo(() => options.slice(0, SHORT_LIST_LENGTH).map((option) => ({ ...option })), [options]);
  const valueText = selected?.label ?? placeholder ?? t("choose");

  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} style={style}>
      <View>
        {/* The dropdown's own trigger has no role, so it is hidden and only anchors the list. */}
        {usesDropdown && (
          <Dropdown
            ref={dropdownRef}
            mode="auto"
            data={dropdownItems}
            labelField="label"
            valueField="value"
            value={selected}
            inverted={false}
            autoScroll={false}
            activeColor={colors.actionTint}
            flatListProps={{ role: LIST_ROLE, accessibilityLabel: label }}
            renderItem={renderDropdownOption}
            renderRightIcon={() => null}
            onChange={(option) => onChange(option.value)}
            style={styles.anchor}
            containerStyle={styles.list}
          />
        )}
        <Touchable
          label={`${label}: ${valueText}`}
          disabled={disabled}
          onPress={() => (usesDropdown ? dropdownRef.current.open() : setIsDialogOpen(true))}
          style={[fieldStyles.box, error && fieldStyles.invalid]}
        >
          <Text color={selected ? "body" : "muted"} numberOfLines={1} grow style={styles.value}>
            {valueText}
          </Text>
          <Icon name="chevron-down" size={18} />
        </Touchable>
      </View>
      {isDialogOpen && (
        <OptionDialog
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Field>
  );
};

export default SelectField;
