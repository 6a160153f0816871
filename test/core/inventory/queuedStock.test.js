import assert from "node:assert/strict";
import { test } from "node:test";
import { applyQueuedStock } from "#core/inventory/queuedStock.js";

const getInstant = (hour) => `2027-01-08T${hour}:00:00.000Z`;

const ITEM = { id: "kale", onHand: "10", unitCost: "2", lastCountAt: getInstant(10), lastMovedAt: getInstant(11) };

const getOnHand = (changes) =>
  Number(
    applyQueuedStock(
      [ITEM],
      changes.map((change) => ({ itemId: ITEM.id, ...change })),
    )[0].onHand,
  );

test("queued waste is deducted from a queued count", () => {
  assert.equal(
    getOnHand([
      { counted: "8", at: getInstant(12) },
      { wastedQty: "1", at: getInstant(13) },
    ]),
    7,
  );
});

test("waste queued between entering a line and submitting its count is still deducted", () => {
  assert.equal(
    getOnHand([
      { wastedQty: "1", at: getInstant(13) },
      { counted: "8", at: getInstant(12) },
    ]),
    7,
  );
});

test("waste from before the server's last count leaves the quantity alone", () => {
  assert.equal(getOnHand([{ wastedQty: "1", at: getInstant("09") }]), 10);
});

test("waste that arrived without its reply is not deducted twice", () => {
  assert.equal(
    getOnHand([
      { wastedQty: "1", at: ITEM.lastMovedAt },
      { wastedQty: "2", at: getInstant(12) },
    ]),
    8,
  );
});
