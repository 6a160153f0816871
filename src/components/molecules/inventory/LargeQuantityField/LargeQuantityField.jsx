import DecimalField from "#atoms/DecimalField";
import { styles } from "./styles.js";

const LargeQuantityField = ({ grow = false, ...props }) => (
  <DecimalField placeholder="–" inputStyle={styles.input} style={grow && styles.grow} {...props} />
);

export default LargeQuantityField;
