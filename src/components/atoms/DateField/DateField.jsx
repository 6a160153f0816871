import NativePicker from "./NativePicker";

/** `value` is "YYYY-MM-DD" or null. Half-typed input reaches `onChange` too, so validate before using it. */
const DateField = (props) => <NativePicker mode="date" {...props} />;

export default DateField;
