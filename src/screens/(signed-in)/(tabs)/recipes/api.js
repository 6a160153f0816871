import { LIMITS } from "#core/common/limits.js";
import { defineSaveRequest, defineVoidRequest } from "#src/store/recordRequests.js";
import { definePagedQuery, defineQuery } from "#src/store/requests.js";

const COST_TOPICS = ["recipe", "item", "stock"];
const USAGE_TOPICS = [...COST_TOPICS, "salesDay"];

export const useRecipes = defineQuery({
  request: (nodeId) => ({ url: "/recipes", params: { nodeId } }),
  topics: COST_TOPICS,
  allPages: true,
});

export const useRecipe = defineQuery({
  request: ({ id, nodeId }) => ({ url: `/recipes/${id}`, params: { nodeId } }),
  topics: COST_TOPICS,
});

export const useStockedIngredients = defineQuery({
  request: (nodeId) => ({ url: "/recipe-ingredients", params: { nodeId } }),
  topics: COST_TOPICS,
  allPages: true,
});

export const useTheoreticalCost = defineQuery({
  request: (params) => ({ url: "/reports/theoretical-food-cost", params }),
  topics: USAGE_TOPICS,
});

export const useUnexplainedLoss = defineQuery({
  request: (params) => ({ url: "/reports/unexplained-loss", params: { ...params, limit: LIMITS.pageSize } }),
  topics: USAGE_TOPICS,
});

export const useUnmatchedItems = definePagedQuery({
  request: (params) => ({ url: "/reports/sold-without-recipe", params }),
  topics: ["recipe", "salesDay"],
});

export const useSaveRecipe = defineSaveRequest("/recipes");

export const useVoidRecipe = defineVoidRequest("/recipes");
