import { useEffect, useRef, useState } from "react";
import { ScrollView } from "react-native";
import Chip from "#atoms/Chip";
import { styles } from "./styles.js";

/** One scrolling line of filter chips. `options` are `{ value, label, icon }`; falsy ones are skipped. */
const ChipBar = ({ label, options, value, onChange }) => {
  const scrollRef = useRef(null);
  const selectedChipRef = useRef(null);
  const [barWidth, setBarWidth] = useState(0);
  const chips = options.filter(Boolean);

  useEffect(() => {
    if (barWidth === 0) return;
    const centerChip = (left, _top, width) =>
      scrollRef.current?.scrollTo({ x: Math.max(left + (width - barWidth) / 2, 0), animated: false });
    selectedChipRef.current?.measureLayout(scrollRef.current.getInnerViewRef(), centerChip);
  }, [value, barWidth, chips.length]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {chips.map((option) => (
        <Chip
          key={String(option.value)}
          ref={option.value === value ? selectedChipRef : undefined}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
};

export default ChipBar;
