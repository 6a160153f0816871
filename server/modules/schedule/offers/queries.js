import sql from "sql-template-tag";
import { SHIFT_COLUMNS } from "../shifts/queries.js";

const SELECT_SHIFTS_WITH_OFFERS = sql`
  SELECT ${SHIFT_COLUMNS}, o.id AS offer_id, o.status AS offer_status, o.claimed_by,
    (SELECT name FROM employees WHERE id = o.claimed_by) AS claimed_by_name
  FROM shifts s LEFT JOIN shift_offers o ON o.shift_id = s.id AND o.status IN ('offered', 'claimed')
  WHERE s.published AND s.voided_at IS NULL`;

/** Returns a published shift with its pending offer, or undefined. */
export const findShiftWithOffer = (db, id) => db.queryRow(sql`${SELECT_SHIFTS_WITH_OFFERS} AND s.id = ${id}`);

/** Lists the published shifts that start in (from, to) and are open or offered. */
export const queryAvailableShifts = (db, { nodeIds, from, to, limit }) =>
  db.queryRows(sql`
    ${SELECT_SHIFTS_WITH_OFFERS} AND s.node_id = ANY(${nodeIds}) AND s.start_at > ${from} AND s.start_at < ${to}
      AND (s.employee_id IS NULL OR o.id IS NOT NULL)
    ORDER BY s.start_at, s.id LIMIT ${limit}`);

/** Lists the shifts that start after `now` and have an offer or a claim. */
export const queryOfferedShifts = (db, { nodeId, now, limit }) =>
  db.queryRows(sql`
    ${SELECT_SHIFTS_WITH_OFFERS} AND s.node_id = ${nodeId} AND s.start_at > ${now} AND o.id IS NOT NULL
    ORDER BY s.start_at, s.id LIMIT ${limit}`);
