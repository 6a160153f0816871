// On phones a multiline input grows by itself, and the return key adds a line.
export const inputStyle = undefined;

export const getInputProps = () => ({});
