import { Pressable, View } from "react-native";
import { styles } from "./styles.js";

/** A Pressable with pressed, hovered and disabled feedback. Without `onPress` it is a plain View. */
const Touchable = ({ onPress, label, role = "button", disabled = false, style, children, ...props }) => {
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    >
      {children}
    </Pressable>
  );
};

export default Touchable;
