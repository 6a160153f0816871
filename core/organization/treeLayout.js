import { cluster, hierarchy } from "d3-hierarchy";
import { groupBy } from "../common/collections.js";

const CARD_HEIGHT = 66;
const LEVEL_GAP = 44;
const STACK_GAP = 10;
const COLUMN_GAP = 24;
const RAIL_OFFSET = COLUMN_GAP / 2;
const MIN_STACK_LENGTH = 6;

/** Splits sibling restaurants into the fewest columns of at most `maxLength`, of nearly equal length. */
const splitIntoStacks = (restaurants, maxLength) => {
  const stackCount = Math.ceil(restaurants.length / maxLength);
  const getOffset = (index) => Math.ceil((index * restaurants.length) / stackCount);
  return Array.from({ length: stackCount }, (_, index) => ({
    stack: restaurants.slice(getOffset(index), getOffset(index + 1)),
  }));
};

/** Converts a polyline of axis-aligned `[x, y]` points to one rectangle for each segment. */
const buildSegments = (points) =>
  points.slice(1).map(([x, y], index) => {
    const [startX, startY] = points[index];
    return {
      x: Math.min(x, startX),
      y: Math.min(y, startY),
      width: Math.abs(x - startX),
      height: Math.abs(y - startY),
    };
  });

/**
 * Lays out `nodes` (depth-first, top node first) as an organization chart: areas side by side, restaurants stacked.
 * Returns `{ cards, segments, width, height }`. Cards and connector segments are `{ x, y, width, height }`.
 */
export const layOutTree = (nodes, cardWidth) => {
  const childrenByParentId = groupBy(nodes, (node) => node.parentId);
  // A card is about three times as wide as it is high, so this keeps a large chart near square.
  const maxStackLength = Math.max(MIN_STACK_LENGTH, Math.ceil(Math.sqrt(nodes.length * 3)));
  const listBranches = ({ node }) => {
    const children = childrenByParentId.get(node?.id) ?? [];
    return [
      ...children.filter((child) => child.type === "area").map((area) => ({ node: area })),
      ...splitIntoStacks(
        children.filter((child) => child.type === "restaurant"),
        maxStackLength,
      ),
    ];
  };
  const root = hierarchy({ node: nodes[0] }, listBranches);
  const width = root.leaves().length * (cardWidth + COLUMN_GAP);
  // A cluster layout gives every leaf its own column, so a long stack cannot run into a deeper branch.
  cluster()
    .size([width, 1])
    .separation(() => 1)(root);

  const cards = [];
  const segments = [];
  for (const { data, depth, parent, x: centerX } of root.descendants()) {
    const x = Math.round(centerX - cardWidth / 2);
    const y = depth * (CARD_HEIGHT + LEVEL_GAP);
    const busY = y - LEVEL_GAP / 2;
    const branchCards = (data.stack ?? [data.node]).map((node, index) => ({
      node,
      x,
      y: y + index * (CARD_HEIGHT + STACK_GAP),
      width: cardWidth,
      height: CARD_HEIGHT,
    }));
    cards.push(...branchCards);
    if (!parent) continue;

    const hasRail = branchCards.length > 1;
    const [endX, endY] = hasRail ? [x - RAIL_OFFSET, branchCards.at(-1).y + CARD_HEIGHT / 2] : [centerX, y];
    // prettier-ignore
    segments.push(...buildSegments([[parent.x, y - LEVEL_GAP], [parent.x, busY], [endX, busY], [endX, endY]]));
    if (hasRail) {
      segments.push(
        ...branchCards.map((card) => ({ x: endX, y: card.y + CARD_HEIGHT / 2, width: RAIL_OFFSET, height: 0 })),
      );
    }
  }
  return { cards, segments, width, height: Math.max(...cards.map((card) => card.y)) + CARD_HEIGHT };
};

export const isOverlapping = (left, right) =>
  left.x <= right.x + right.width &&
  right.x <= left.x + left.width &&
  left.y <= right.y + right.height &&
  right.y <= left.y + left.height;

export const findCardAt = (cards, { x, y }) => cards.find((card) => isOverlapping(card, { x, y, width: 0, height: 0 }));
