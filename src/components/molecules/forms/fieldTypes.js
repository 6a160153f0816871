export const FIELD_TYPE_ICONS = {
  yesNo: "checkmark-circle-outline",
  number: "thermometer-outline",
  text: "text-outline",
  photo: "camera-outline",
  signature: "create-outline",
  rating: "star-outline",
};
