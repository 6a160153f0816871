import * as yup from "yup";
import {
  amountField,
  createListField,
  createPatchSchema,
  idField,
  nameField,
  pageQuerySchema,
  positiveQuantityField,
} from "../common/fields.js";
import { RECIPE_LIMITS } from "./limits.js";

export const RECIPE_KINDS = ["menuItem", "prep"];

const unitField = nameField;

/** `unit` defaults to the ingredient's own. `unitsPer` is how many of `unit` make one of the ingredient's own. */
export const recipeLineSchema = yup.object({
  catalogEntryId: idField
    .nullable()
    .test("oneIngredient", "required", (id, { parent }) => Boolean(id) !== Boolean(parent.recipeId)),
  recipeId: idField.nullable(),
  qty: positiveQuantityField.required(),
  unit: unitField.nullable(),
  unitsPer: positiveQuantityField.nullable(),
});

/** The app's line dialog, which picks a catalog entry or a recipe in one field. */
export const lineFormSchema = recipeLineSchema
  .pick(["qty", "unit", "unitsPer"])
  .shape({ ingredientId: idField.required() });

export const recipeSchema = yup.object({
  id: idField,
  nodeId: idField.required(),
  kind: yup.string().oneOf(RECIPE_KINDS).default("menuItem"),
  name: nameField.required(),
  aliases: createListField(nameField, RECIPE_LIMITS.aliasCount).default([]),
  price: amountField.nullable().default(null),
  yieldQty: positiveQuantityField.required().default("1"),
  yieldUnit: unitField.required().default("each"),
  lines: createListField(recipeLineSchema, RECIPE_LIMITS.lineCount).min(1).required(),
});

export const recipePatchSchema = createPatchSchema(recipeSchema.omit(["id", "kind"]));

export const recipeQuerySchema = pageQuerySchema.shape({ kind: yup.string().oneOf(RECIPE_KINDS) });

export const recipeRowSchema = yup.object({
  menuItem: nameField.required(),
  ingredient: nameField.required(),
  qty: positiveQuantityField.required(),
  unit: unitField.nullable(),
  price: amountField.nullable(),
});
