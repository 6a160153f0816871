import { TextInput } from "react-native";

// react-native-web selects in a timer after focus, by when the first typed keys would be selected and overwritten.
const NativeInput = ({ selectTextOnFocus, onFocus, ...props }) => {
  const handleFocus = (event) => {
    if (selectTextOnFocus) event.target.select();
    onFocus?.(event);
  };
  return <TextInput {...props} onFocus={handleFocus} />;
};

export default NativeInput;
