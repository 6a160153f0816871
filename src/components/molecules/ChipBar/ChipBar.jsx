import { ScrollView } from "react-native";
import Chip from "#atoms/Chip";
import { styles } from "./styles.js";

/** One scrolling line of filter chips. `options` are `{ value, label, icon }`; falsy ones are skipped. */
const ChipBar = ({ label, options, value, onChange }) => (
  <ScrollView
    horizontal
    role="radiogroup"
    aria-label={label}
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    style={styles.bar}
    contentContainerStyle={styles.content}
  >
    {options.filter(Boolean).map((option) => (
      <Chip
        key={String(option.value)}
        label={option.label}
        icon={option.icon}
        selected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ScrollView>
);

export default ChipBar;
