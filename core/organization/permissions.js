/** Every permission, grouped as the role editor shows them. */
export const PERMISSION_GROUPS = {
  inventory: [
    "inventory.view",
    "inventory.edit",
    "inventory.count",
    "inventory.waste",
    "inventory.order",
    "inventory.transfer",
    "inventory.void",
    "recipes.edit",
  ],
  sales: ["sales.view", "sales.edit", "reports.view"],
  people: ["people.view", "people.edit", "people.pay", "people.reviews"],
  time: ["time.punch", "time.edit", "payroll.export", "schedule.view", "schedule.edit"],
  forms: ["forms.fill", "forms.assign", "forms.edit"],
  equipment: ["equipment.view", "equipment.edit", "equipment.approve"],
  team: ["messages.use", "calendar.view", "calendar.edit", "files.view", "files.edit", "display.edit"],
  organization: ["users.edit", "hierarchy.edit", "roles.edit", "audit.view", "organization.edit"],
};

export const PERMISSIONS = Object.values(PERMISSION_GROUPS).flat();

const OWNER_ONLY = ["hierarchy.edit", "roles.edit", "organization.edit"];
const SUPERVISOR_ONLY = ["equipment.approve", "people.reviews", "audit.view"];

const excludePermissions = (excluded) => PERMISSIONS.filter((permission) => !excluded.includes(permission));

/** The roles of a new organization. `key` identifies a built-in role after it is renamed. */
export const DEFAULT_ROLES = [
  { key: "owner", name: "Owner", permissions: PERMISSIONS },
  { key: "supervisor", name: "Area supervisor", permissions: excludePermissions(OWNER_ONLY) },
  { key: "manager", name: "Restaurant manager", permissions: excludePermissions([...OWNER_ONLY, ...SUPERVISOR_ONLY]) },
  {
    key: "crew",
    name: "Crew member",
    permissions: ["time.punch", "schedule.view", "forms.fill", "messages.use", "calendar.view", "files.view"],
  },
];

/** `required` is one permission, or an array of which any one suffices. */
export const hasPermission = (granted, required) =>
  Array.isArray(required) ? required.some((name) => granted.includes(name)) : granted.includes(required);
