import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Button from "#atoms/Button";
import ModalLayer from "#atoms/ModalLayer";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { styles } from "./styles.js";

/** The iOS wheel picker in a bottom sheet. It is too wide for a field, and has no dialog of its own. */
const PickerSheet = ({ label, mode, initialDate, onSelect, onClose }) => {
  const { t, i18n } = useTranslation();
  const insets = useSafeAreaInsets();
  const [date, setDate] = useState(initialDate);
  const confirmDate = () => {
    onSelect(date);
    onClose();
  };
  return (
    <ModalLayer label={label} canCloseParent onClose={onClose}>
      <View style={styles.scrim}>
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <Row style={styles.toolbar}>
            <Button variant="plain" label={t("cancel")} onPress={onClose} />
            <Text variant="title" align="center" numberOfLines={1} grow>
              {label}
            </Text>
            <Button label={t("done")} onPress={confirmDate} />
          </Row>
          <DateTimePicker
            mode={mode}
            display="spinner"
            themeVariant="light"
            locale={i18n.language}
            value={date}
            onChange={(_event, pickedDate) => setDate(pickedDate)}
          />
        </View>
      </View>
    </ModalLayer>
  );
};

export default PickerSheet;
