import NativePicker from "../DateField/NativePicker";

/** `value` is "HH:mm" or null. Half-typed input reaches `onChange` too, so validate before using it. */
const TimeField = (props) => <NativePicker mode="time" {...props} />;

export default TimeField;
