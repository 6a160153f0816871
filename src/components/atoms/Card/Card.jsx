import Touchable from "#atoms/Touchable";
import { styles } from "./styles.js";

/** A padded white surface that spaces its children. With `onPress` it is a button. */
const Card = ({ style, ...props }) => <Touchable style={[styles.card, style]} {...props} />;

export default Card;
