import sql from "sql-template-tag";
import { queryPage } from "#server/platform/paging.js";

// A restaurant that has entered no cost does not lower the mean.
const MEAN_UNIT_COST = sql`round(coalesce(avg(item.unit_cost) FILTER (WHERE item.unit_cost > 0), 0), 6)`;

/** `sources` are `{ costNodeId, restaurantId }`. Returns the mean unit cost per cost node and catalog entry. */
export const listUnitCosts = (db, sources, catalogEntryIds) =>
  db.queryRows(
    sql`
      SELECT source.cost_node_id, item.catalog_entry_id, ${MEAN_UNIT_COST} AS unit_cost
      FROM unnest(
        ${sources.map((source) => source.costNodeId)}::uuid[], ${sources.map((source) => source.restaurantId)}::uuid[]
      ) AS source(cost_node_id, node_id)
      JOIN items item USING (node_id)
      WHERE item.voided_at IS NULL AND item.catalog_entry_id = ANY(${catalogEntryIds})
      GROUP BY source.cost_node_id, item.catalog_entry_id`,
    { prepare: false },
  );

export const queryIngredientPage = (db, restaurantIds, { limit, after }) => {
  const select = sql`
    SELECT entry.id, entry.name, entry.unit, ${MEAN_UNIT_COST} AS unit_cost
    FROM items item JOIN catalog_entries entry ON entry.id = item.catalog_entry_id
    WHERE item.node_id = ANY(${restaurantIds}) AND item.voided_at IS NULL
    GROUP BY entry.id`;
  return queryPage(db, select, { orderBy: ["name", "id"], limit, after });
};
