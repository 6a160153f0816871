// A route of its own puts each opened folder on the stack, so the back gesture goes up one level.
export { default } from "./index.jsx";
