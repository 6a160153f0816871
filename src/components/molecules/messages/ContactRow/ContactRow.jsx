import Avatar from "#atoms/Avatar";
import Column from "#atoms/Column";
import Icon from "#atoms/Icon";
import Tag from "#atoms/Tag";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { getRoleName } from "#src/utils/roles.js";
import { styles } from "./styles.js";

/** A person. With `isChecked` defined it is a checkbox. `asCard` gives it a surface of its own. */
const ContactRow = ({ contact: { name, roleKey, roleName, nodeName }, tag, isChecked, asCard = false, onPress }) => {
  const isCheckbox = isChecked !== undefined;
  return (
    <Touchable
      role={isCheckbox ? "checkbox" : "button"}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.row, asCard && styles.card]}
    >
      <Avatar name={name} />
      <Column gap={0} grow>
        <Text variant="title" numberOfLines={1}>
          {name}
        </Text>
        {Boolean(roleName) && (
          <Text variant="caption">{`${getRoleName({ key: roleKey, name: roleName })} · ${nodeName}`}</Text>
        )}
      </Column>
      {Boolean(tag) && <Tag label={tag} tone="action" />}
      {isCheckbox && (
        <Icon
          name={isChecked ? "checkmark-circle" : "ellipse-outline"}
          size={26}
          color={isChecked ? "action" : "fieldBorder"}
        />
      )}
    </Touchable>
  );
};

export default ContactRow;
