import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { LIMITS } from "#core/common/limits.js";
import { findPlacementError, listMoveTargets } from "#core/organization/placement.js";
import { togglePermission } from "#core/organization/roles.js";
import { resolveTree } from "#core/organization/tree.js";
import { findCardAt, layOutTree } from "#core/organization/treeLayout.js";

const RUN_OPTIONS = { seed: 3, numRuns: 60 };

const buildTree = (additions) => {
  const nodes = [{ id: "root", parentId: null, type: "organization", path: ["root"] }];
  for (const [index, { type, parentIndex }] of additions.entries()) {
    const parents = nodes.filter((node) => !findPlacementError(node));
    const parent = parents[parentIndex % parents.length];
    nodes.push({ id: `node${index}`, parentId: parent.id, type, path: [...parent.path, `node${index}`] });
  }
  return resolveTree({}, nodes);
};

const treeArbitrary = fc
  .array(fc.record({ type: fc.constantFrom("area", "restaurant"), parentIndex: fc.nat() }), {
    maxLength: 50,
    size: "max",
  })
  .map(buildTree);

const isOverlapping = (left, right) =>
  Math.abs(left.x - right.x) < left.width && Math.abs(left.y - right.y) < left.height;

test("the layout gives every node one card inside the chart, and no cards overlap", () => {
  const property = fc.property(treeArbitrary, (nodes) => {
    const { cards, width, height } = layOutTree(nodes, 160);
    assert.equal(new Set(cards.map((card) => card.node)).size, nodes.length);
    for (const card of cards) {
      assert.ok(card.x >= 0 && card.x + card.width <= width && card.y + card.height <= height);
      assert.deepEqual(
        cards.filter((other) => isOverlapping(card, other)),
        [card],
      );
      assert.equal(findCardAt(cards, { x: card.x + 1, y: card.y + 1 }), card);
    }
  });
  fc.assert(property, RUN_OPTIONS);
});

test("the move targets are exactly the parents that leave a connected tree within the depth limit", () => {
  const property = fc.property(treeArbitrary, fc.nat(), (nodes, index) => {
    const moved = nodes[index % nodes.length];
    const leavesValidTree = (parent) => {
      const resolved = resolveTree(
        {},
        nodes.map((node) => (node === moved ? { ...node, parentId: parent.id } : node)),
      );
      return resolved.length === nodes.length && resolved.every(({ path }) => path.length <= LIMITS.treeDepth);
    };
    const candidates = nodes.filter((node) => node.type !== "restaurant" && node.id !== moved.parentId);
    assert.deepEqual(listMoveTargets(nodes, moved), candidates.filter(leavesValidTree));
  });
  fc.assert(property, RUN_OPTIONS);
});

test("turning a permission on adds its prerequisite", () => {
  assert.deepEqual(togglePermission(["time.punch"], "inventory.count"), [
    "inventory.view",
    "inventory.count",
    "time.punch",
  ]);
});

test("turning a prerequisite off removes the permissions that depend on it", () => {
  assert.deepEqual(togglePermission(["inventory.view", "inventory.count", "time.punch"], "inventory.view"), [
    "time.punch",
  ]);
});
