export { default } from "./NativeInput";
