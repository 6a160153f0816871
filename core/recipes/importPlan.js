import { groupBy, indexBy } from "../common/collections.js";
import { validateInput } from "../common/validation.js";
import { RECIPE_LIMITS } from "./limits.js";
import { buildStoredLine } from "./lines.js";
import { getNameKey } from "./menu.js";
import { createNestingCheck } from "./nesting.js";
import { recipeRowSchema } from "./schemas.js";

const NEW_MENU_ITEM = { kind: "menuItem", aliases: [], yieldQty: "1", yieldUnit: "each" };

/** Validates `rows`. A blank `menuItem` continues the one above it. */
const parseRows = (rows) => {
  let menuItem;
  return rows.map((row, index) => {
    menuItem = row.menuItem || menuItem;
    const { value, errors } = validateInput(recipeRowSchema, { ...row, menuItem });
    if (value) return { ...value, index, menuItemKey: getNameKey(value.menuItem) };
    const [[field, error]] = Object.entries(errors);
    return { index, problem: { field, ...error } };
  });
};

/** Adds the row's stored `line`, or its `problem`. A catalog entry wins over a recipe of the same name. */
const resolveRow = ({ line: previousLine, ...row }, entriesByKey, subRecipesByKey) => {
  const { ingredient, qty, unit } = row;
  const key = getNameKey(ingredient);
  const subRecipe = subRecipesByKey.get(key);
  const isOwnName = subRecipe?.kind === "menuItem" && key === row.menuItemKey;
  const candidates = entriesByKey.get(key)?.map((entry) => ({ catalogEntryId: entry.id, stockUnit: entry.unit })) ?? [];
  if (candidates.length === 0 && subRecipe && !isOwnName)
    candidates.push({ recipeId: subRecipe.id, stockUnit: subRecipe.yieldUnit });
  if (candidates.length === 0)
    return { ...row, problem: { field: "ingredient", code: "unknown_ingredient", name: ingredient } };

  const [{ stockUnit, ...reference }] = candidates;
  const line = buildStoredLine({ ...reference, qty, unit }, stockUnit);
  return line
    ? { ...row, line }
    : { ...row, problem: { field: "unit", code: "unit_not_convertible", unit, stockUnit } };
};

const planOnce = (rows, { node, recipesById, entriesByKey, createId }) => {
  // Later entries win: the nearest node, and at one node a prep recipe.
  const inheritedRecipes = node.path.flatMap((nodeId) =>
    [...recipesById.values()].filter((recipe) => recipe.nodeId === nodeId && !recipe.voidedAt),
  );
  const { menuItem: menuItems = [], prep: preps = [] } = Object.fromEntries(
    groupBy(inheritedRecipes, ({ kind }) => kind),
  );
  const currentByKey = indexBy(menuItems, (recipe) => recipe.nameKey);
  const rowsByKey = groupBy(rows, (row) => row.menuItemKey);
  const drafts = [...rowsByKey].map(([nameKey, group]) => {
    const current = currentByKey.get(nameKey);
    const before = current?.nodeId === node.id ? current : undefined;
    const base = before ?? { ...NEW_MENU_ITEM, id: createId(), nodeId: node.id, name: group[0].menuItem, nameKey };
    return { ...base, price: group.find((row) => row.price)?.price ?? current?.price ?? null, before };
  });
  const subRecipesByKey = indexBy([...menuItems, ...drafts, ...preps], (recipe) => recipe.nameKey);
  const tooManyProblem = { field: "ingredient", code: "too_many", max: RECIPE_LIMITS.lineCount };
  const recipes = drafts.map((draft) => {
    const resolvedRows = rowsByKey
      .get(draft.nameKey)
      .map((row, position) =>
        position < RECIPE_LIMITS.lineCount
          ? resolveRow(row, entriesByKey, subRecipesByKey)
          : { ...row, problem: tooManyProblem },
      );
    return { ...draft, rows: resolvedRows, lines: resolvedRows.flatMap((row) => row.line ?? []) };
  });

  const findViolation = createNestingCheck(new Map([...recipesById, ...indexBy(recipes)]));
  const checkedRows = recipes.flatMap((recipe) => {
    const code = findViolation(recipe.id);
    const problem = { field: "ingredient", code, max: RECIPE_LIMITS.nestingDepth };
    return recipe.rows.map((row) => (code && row.line?.recipeId ? { ...row, problem } : row));
  });
  return { recipes, checkedRows };
};

/**
 * Turns rows of `{ menuItem, ingredient, qty, unit?, price? }` into the menu items to store at `node`.
 * Returns `problems` (`{ index, field, code, ...params }`) and the `recipes` that the other rows make.
 * A recipe that replaces one of the same name at `node` keeps its id and has it as `before`.
 */
export const planRecipeImport = (inputRows, { entries, ...options }) => {
  const entriesByKey = groupBy(entries, (entry) => getNameKey(entry.name));
  const problems = [];
  let plan = { checkedRows: parseRows(inputRows) };
  // Leaving out a row can empty a menu item that another row names, so the plan repeats until no problem remains.
  do {
    for (const { index, problem } of plan.checkedRows) if (problem) problems.push({ index, ...problem });
    plan = planOnce(
      plan.checkedRows.filter((row) => !row.problem),
      { ...options, entriesByKey },
    );
  } while (plan.checkedRows.some((row) => row.problem));
  return {
    problems: problems.sort((left, right) => left.index - right.index),
    recipes: plan.recipes.map(({ rows, ...recipe }) => recipe),
  };
};
