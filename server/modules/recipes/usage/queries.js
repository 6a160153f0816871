import sql from "sql-template-tag";

/**
 * Multiplies each window's items sold by `menus[window.menuIndex]`, which is `{ nameKey: { catalogEntryId: qty } }`.
 * Returns one row per window, in order. A day counts for the larger of its total and the sum of its items, so sales
 * with no item detail are uncovered.
 */
export const sumRecipeUse = (db, windows, menus) =>
  db.queryRows(sql`
    WITH menu AS MATERIALIZED (SELECT ${JSON.stringify(menus)}::jsonb AS quantities)
    SELECT used.quantities, used.covered_sales, days.total_sales, days.day_count, days.itemized_day_count
    FROM menu,
      ROWS FROM (
        json_to_recordset(${JSON.stringify(windows)}) AS ("nodeId" uuid, "from" date, "to" date, "menuIndex" text)
      ) WITH ORDINALITY AS period(node_id, first_date, last_date, menu_index, position),
      LATERAL (
        SELECT coalesce(sum(greatest(day.sales, itemized.sales)), 0) AS total_sales,
          count(*) FILTER (WHERE day.sales <> 0 OR itemized.sales IS NOT NULL)::integer AS day_count,
          count(itemized.sales)::integer AS itemized_day_count
        FROM sales_days day,
          LATERAL (SELECT sum(sales) AS sales FROM items_sold WHERE node_id = day.node_id AND date = day.date) itemized
        WHERE day.node_id = period.node_id AND day.date BETWEEN period.first_date AND period.last_date
          AND day.voided_at IS NULL
      ) days,
      LATERAL (
        WITH sold AS MATERIALIZED (
          SELECT menu.quantities #> ARRAY[period.menu_index, name_key] AS recipe, sum(qty) AS qty, sum(sales) AS sales
          FROM items_sold
          WHERE node_id = period.node_id AND date BETWEEN period.first_date AND period.last_date
          GROUP BY name_key
        )
        SELECT (SELECT coalesce(sum(sales), 0) FROM sold WHERE recipe IS NOT NULL) AS covered_sales,
          (
            SELECT json_object_agg(key, qty::text) FROM (
              SELECT line.key, round(round(sum(sold.qty * line.value::numeric), 12), 4) AS qty
              FROM sold, jsonb_each_text(sold.recipe) AS line GROUP BY line.key
            ) AS ingredient
          ) AS quantities
      ) used
    ORDER BY period.position`);
