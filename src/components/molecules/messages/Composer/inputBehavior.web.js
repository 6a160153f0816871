import { colors } from "#src/theme/palette.js";

export const inputStyle = { fieldSizing: "content", outlineColor: colors.action };

/** Enter sends, and Shift+Enter adds a line. */
export const getInputProps = (onSend) => ({
  rows: 1,
  onKeyPress: (event) => {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== "Enter" || shiftKey || isComposing) return;
    event.preventDefault();
    onSend();
  },
});
