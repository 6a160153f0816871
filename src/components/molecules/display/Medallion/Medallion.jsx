import { View } from "react-native";
import Icon from "#atoms/Icon";
import { getInitials } from "#core/display/names.js";
import BoardText from "../BoardText/BoardText.jsx";
import { useCanvas } from "../DisplayBoard/canvas.js";
import { styles } from "./styles.js";

/** A haloed disc with the initials of `name`, or `icon` without one. `size` is in canvas units; `accent` is a hex colour. */
const Medallion = ({ name, icon, size, accent }) => {
  const diameter = size * useCanvas().scale;
  const halo = { width: diameter, height: diameter, padding: diameter * 0.06, backgroundColor: `${accent}4D` };
  return (
    <View aria-hidden style={[styles.circle, halo]}>
      <View style={[styles.circle, styles.disc, { backgroundColor: accent }]}>
        {name ? (
          <BoardText style={[styles.initials, { fontSize: diameter * 0.36 }]}>{getInitials(name)}</BoardText>
        ) : (
          <Icon name={icon} size={diameter * 0.48} color="night" />
        )}
      </View>
    </View>
  );
};

export default Medallion;
