import Ionicons from "@expo/vector-icons/Ionicons";
import { colors } from "#src/theme/palette.js";

/** A decorative Ionicon. `color` is a key of the palette's `colors`. */
const Icon = ({ name, size = 20, color = "title" }) => (
  <Ionicons name={name} size={size} color={colors[color]} aria-hidden />
);

export default Icon;
