export const FIELD_TYPE_ICONS = {
  yesNo: "checkmark-circle-outline",
  number: "thermometer-outline",
  text: "text-outline",
  photo: "camera-outline",
  signature: "create-outline",
  rating: "star-outline",
};

// react-hook-form replaces an undefined value with the default at the same index. After a reorder that default is
// another question's limit, so every rule of an edited field is defined.
export const addRuleDefaults = (field) => ({ min: null, max: null, unit: "", expected: true, ...field });
