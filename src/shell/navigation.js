/** Every module, in drawer order. `name` is its directory and URL segment, and its label is `navigation.<name>`. */
export const MODULES = [
  { name: "index", icon: "home-outline", group: "daily" },
  { name: "time-clock", icon: "time-outline", group: "daily", permission: ["time.punch", "time.edit"] },
  { name: "schedule", icon: "calendar-number-outline", group: "daily", permission: ["schedule.view", "schedule.edit"] },
  {
    name: "forms",
    icon: "clipboard-outline",
    group: "daily",
    permission: ["forms.fill", "forms.assign", "forms.edit"],
  },
  { name: "messages", icon: "chatbubbles-outline", group: "daily", permission: "messages.use" },
  { name: "inventory", icon: "cube-outline", group: "restaurant", permission: "inventory.view" },
  { name: "recipes", icon: "restaurant-outline", group: "restaurant", permission: "recipes.edit" },
  { name: "sales", icon: "cash-outline", group: "restaurant", permission: "sales.view" },
  { name: "equipment", icon: "construct-outline", group: "restaurant", permission: "equipment.view" },
  { name: "reports", icon: "bar-chart-outline", group: "restaurant", permission: "reports.view" },
  { name: "people", icon: "people-outline", group: "team", permission: "people.view" },
  { name: "payroll", icon: "wallet-outline", group: "team", permission: "payroll.export" },
  { name: "calendar", icon: "calendar-outline", group: "team", permission: "calendar.view" },
  { name: "files", icon: "folder-outline", group: "team", permission: "files.view" },
  { name: "display", icon: "tv-outline", group: "team", permission: "display.edit" },
  {
    name: "hierarchy",
    icon: "git-network-outline",
    group: "account",
    permission: ["hierarchy.edit", "roles.edit", "users.edit"],
  },
  { name: "audit", icon: "receipt-outline", group: "account", permission: "audit.view" },
  { name: "settings", icon: "settings-outline", group: "account" },
  // Modules without a group are opened from other screens.
  { name: "imports", permission: ["sales.edit", "inventory.edit", "people.edit", "equipment.edit", "recipes.edit"] },
  { name: "inbox" },
  { name: "sync" },
  { name: "tag", permission: ["equipment.view", "forms.fill"] },
];

/** The bottom tabs are the first five of these that the role may see. */
export const TAB_PRIORITY = ["index", "time-clock", "inventory", "schedule", "messages", "forms"];

export const MAX_TAB_COUNT = 5;

export const getModulePath = (name) => (name === "index" ? "/" : `/${name}`);
