export const ITEM_TYPES = {
  event: { icon: "calendar-outline", tone: "action" },
  task: { icon: "checkbox-outline", tone: "warning" },
  shift: { icon: "time-outline", tone: "good" },
  form: { icon: "clipboard-outline", tone: "warning" },
  maintenance: { icon: "construct-outline", tone: "warning" },
};

export const getItemTone = (item) => {
  if (item.done) return "neutral";
  return item.isOverdue ? "danger" : ITEM_TYPES[item.type].tone;
};
