export const inputStyle = { fieldSizing: "content" };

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
