import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { groupBy } from "#core/common/collections.js";
import { roundAmount, sumDecimals } from "#core/common/decimal.js";
import { DAY_MS } from "#core/common/time.js";
import { applyCommand } from "#core/inventory/ledger/commands.js";
import { createLedger } from "#core/inventory/ledger/state.js";
import { historyArbitrary, replayByTime } from "./histories.js";

const checkHistories = (check) => fc.assert(fc.property(historyArbitrary, check), { seed: 5, numRuns: 500 });

const postSteps = (steps, openingCost = "2") => {
  const costs = { openingCost, unitCost: openingCost, purchaseCost: openingCost };
  const ledger = createLedger({ ...costs, onHand: 0, value: 0, lastSequence: 0 });
  for (const { action, event } of steps) {
    const { kind, sourceId, qty, day } = event;
    const unitCost = ["receipt", "revaluation"].includes(kind) ? event.unitCost : undefined;
    applyCommand(ledger, { action, kind, sourceId, qty, level: qty, unitCost, at: new Date(day * DAY_MS) });
  }
  return ledger;
};

// Adding zero turns -0 into 0.
const sumField = (movements, key) => sumDecimals(movements.map((movement) => movement[key])).toNumber() + 0;

/** Everything that a report can see: the non-zero net figures of each source, by account. */
const listNetFigures = ({ postedMovements }) => {
  const sumGroups = (key, getGroup) =>
    [...groupBy(postedMovements, getGroup)].map(([group, movements]) => [`${group} ${key}`, sumField(movements, key)]);
  const getAccount = ({ sourceId, account }) => `${sourceId} ${account}`;
  const figures = [
    ...sumGroups("qty", getAccount),
    ...sumGroups("value", getAccount),
    ...sumGroups("residue", ({ sourceId }) => sourceId),
  ];
  return Object.fromEntries(figures.filter(([, figure]) => figure !== 0));
};

test("the quantity on hand agrees with a replay by time", () =>
  checkHistories((steps) =>
    assert.equal(sumField(postSteps(steps).postedMovements, "qty"), replayByTime(steps).onHand),
  ));

test("every count's variance, corrections included, agrees with a replay by time", () =>
  checkHistories((steps) => {
    const { variancesBySourceId } = replayByTime(steps);
    const movements = postSteps(steps).postedMovements.filter((movement) => movement.account === "variance");
    for (const { sourceId } of steps.map((step) => step.event)) {
      const variance = sumField(
        movements.filter((movement) => movement.sourceId === sourceId),
        "qty",
      );
      assert.equal(variance, variancesBySourceId.get(sourceId) ?? 0);
    }
  }));

test("the movements' values add up to the rounded value of the stock", () =>
  checkHistories((steps) => {
    const { postedMovements, onHand, unitCost } = postSteps(steps);
    const total = sumDecimals(postedMovements.flatMap((movement) => [movement.value, movement.residue]));
    assert.equal(roundAmount(total), roundAmount(onHand.times(unitCost)));
  }));

test("a voided receipt leaves the figures of a history that never had it", () =>
  checkHistories((steps) => {
    const otherSteps = steps.filter(({ event }) => event.kind !== "receipt" || event.voidDelay === null);
    assert.deepEqual(listNetFigures(postSteps(steps)), listNetFigures(postSteps(otherSteps)));
  }));

test("a corrected opening cost leaves the figures of a history that started with it", () =>
  checkHistories((steps) => {
    const ledger = postSteps(steps, "200");
    applyCommand(ledger, { action: "correctOpeningCost", unitCost: "2" });
    assert.deepEqual(listNetFigures(ledger), listNetFigures(postSteps(steps, "2")));
  }));
