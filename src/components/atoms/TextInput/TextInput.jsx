import { TextInput as NativeTextInput, Platform } from "react-native";

// react-native-web selects in a timer after focus, by when the first typed keys would be selected and overwritten.
const TextInput = (props) => {
  if (Platform.OS !== "web" || !props.selectTextOnFocus) return <NativeTextInput {...props} />;
  const handleFocus = (event) => {
    event.target.select();
    props.onFocus?.(event);
  };
  return <NativeTextInput {...props} selectTextOnFocus={false} onFocus={handleFocus} />;
};

export default TextInput;
