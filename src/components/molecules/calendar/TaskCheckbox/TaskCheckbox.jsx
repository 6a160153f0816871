import Icon from "#atoms/Icon";
import Touchable from "#atoms/Touchable";
import { styles } from "./styles.js";

const TaskCheckbox = ({ label, done, onToggle }) => (
  <Touchable role="checkbox" label={label} aria-checked={done} onPress={onToggle} style={styles.target}>
    <Icon name={done ? "checkmark-circle" : "ellipse-outline"} size={30} color={done ? "good" : "fieldBorder"} />
  </Touchable>
);

export default TaskCheckbox;
