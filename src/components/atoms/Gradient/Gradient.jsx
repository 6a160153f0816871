import { LinearGradient } from "expo-linear-gradient";
import { gradients } from "#src/theme/palette.js";

/** `name` is a key of the palette's `gradients`. */
const Gradient = ({ name = "primary", vertical = false, ...props }) => (
  <LinearGradient colors={gradients[name]} start={[0, 0]} end={vertical ? [0, 1] : [1, 0]} {...props} />
);

export default Gradient;
