import { useTranslation } from "react-i18next";
import SwitchField from "#atoms/SwitchField";
import { PERMISSION_GROUPS } from "#core/organization/permissions.js";
import { togglePermission } from "#core/organization/roles.js";
import SectionCard from "#molecules/SectionCard";
import { describePermission } from "#src/utils/roles.js";

/** Grouped toggles over the permission array `value`. Only the members of `grantable` can be changed. */
const PermissionsField = ({ value, grantable, onChange }) => {
  const { t } = useTranslation();
  return Object.entries(PERMISSION_GROUPS).map(([group, permissions]) => (
    <SectionCard
      key={group}
      title={t(`roles.groups.${group}`)}
      total={`${permissions.filter((permission) => value.includes(permission)).length} / ${permissions.length}`}
    >
      {permissions.map((permission) => (
        <SwitchField
          key={permission}
          padded
          label={describePermission(permission)}
          hint={describePermission(permission, "hint")}
          value={value.includes(permission)}
          disabled={!grantable.includes(permission)}
          onChange={() => onChange(togglePermission(value, permission))}
        />
      ))}
    </SectionCard>
  ));
};

export default PermissionsField;
