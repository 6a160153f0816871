const buildChecklist = (keys) => keys.map((key) => ({ key, type: "yesNo", required: true }));

const SIGNATURE_FIELD = { key: "signature", type: "signature", required: true };
const NOTES_FIELD = { key: "notes", type: "text", required: false };
const PHOTO_FIELD = { key: "photo", type: "photo", required: false };

const buildFoodSafetyFields = (unit, { coldHold, hotHold, poultry, groundMeat }) => [
  { key: "coldHold", type: "number", required: true, unit, max: coldHold },
  { key: "hotHold", type: "number", required: true, unit, min: hotHold },
  { key: "poultry", type: "number", required: false, unit, min: poultry },
  { key: "groundMeat", type: "number", required: false, unit, min: groundMeat },
  { key: "chlorine", type: "number", required: true, unit: "ppm", min: "50", max: "99" },
  ...buildChecklist(["handSinks", "dateLabels"]),
  PHOTO_FIELD,
  SIGNATURE_FIELD,
];

const STARTERS = {
  opening: {
    fields: [
      ...buildChecklist(["coolersRunning", "handSinks", "sanitizerReady", "lineStocked", "diningReady"]),
      NOTES_FIELD,
    ],
  },
  closing: {
    fields: [
      ...buildChecklist(["foodStored", "surfacesSanitized", "trashRemoved", "cookingOff", "doorsLocked"]),
      { key: "cleanliness", type: "rating", required: true, min: "3" },
      NOTES_FIELD,
    ],
  },
  foodSafetyFahrenheit: {
    fields: buildFoodSafetyFields("°F", { coldHold: "41", hotHold: "135", poultry: "165", groundMeat: "155" }),
  },
  foodSafetyCelsius: {
    fields: buildFoodSafetyFields("°C", { coldHold: "5", hotHold: "57", poultry: "74", groundMeat: "68" }),
  },
  review: {
    confidential: true,
    fields: [
      ...["reliability", "workQuality", "teamwork", "guestService"].map((key) => ({
        key,
        type: "rating",
        required: true,
      })),
      ...["strengths", "goals"].map((key) => ({ key, type: "text", required: true })),
      SIGNATURE_FIELD,
    ],
  },
};

export const STARTER_NAMES = Object.keys(STARTERS);

/** Returns the unsaved template `name`. `translate` maps a key under `forms.starters` to text. */
export const buildStarterTemplate = (name, translate) => ({
  title: translate(`titles.${name}`),
  confidential: STARTERS[name].confidential ?? false,
  fields: STARTERS[name].fields.map((field) => ({ ...field, label: translate(`labels.${field.key}`) })),
});
