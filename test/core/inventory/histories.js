import fc from "fast-check";

// Quantities are multiples of 0.25, which floating point adds exactly.
const eventArbitrary = fc.record({
  kind: fc.constantFrom("count", "count", "waste", "waste", "receipt", "receipt", "revaluation"),
  day: fc.integer({ min: 0, max: 6 }),
  qty: fc.integer({ min: 1, max: 120 }).map((quarters) => quarters / 4),
  unitCost: fc.integer({ min: 1, max: 20000 }).map((mills) => (mills / 1000).toFixed(6)),
  voidDelay: fc.option(fc.nat(12), { freq: 2 }),
});

/** Random `{ action: "post" | "void", event }` steps in posting order, which is unrelated to the events' days. */
export const historyArbitrary = fc.array(eventArbitrary, { minLength: 1, maxLength: 18, size: "max" }).map((events) =>
  events
    .flatMap((values, index) => {
      const event = { ...values, sourceId: `source-${index}` };
      const isVoided = event.voidDelay !== null && event.kind !== "revaluation";
      const voidSteps = isVoided ? [{ action: "void", event, order: index + event.voidDelay + 0.5 }] : [];
      return [{ action: "post", event, order: index }, ...voidSteps];
    })
    .sort((left, right) => left.order - right.order),
);

/** The reference model: drops the voided events and applies the others in time order. */
export const replayByTime = (steps) => {
  const voidedEvents = new Set(steps.filter((step) => step.action === "void").map((step) => step.event));
  const events = steps.map((step) => step.event).filter((event) => !voidedEvents.has(event));
  const result = { onHand: 0, variance: 0, variancesBySourceId: new Map() };
  for (const { kind, qty, sourceId } of events.sort((left, right) => left.day - right.day)) {
    if (kind === "receipt") result.onHand += qty;
    if (kind === "waste") result.onHand -= qty;
    if (kind === "count") {
      const isBaseline = result.variancesBySourceId.size === 0;
      const variance = isBaseline ? Math.min(qty - result.onHand, 0) : qty - result.onHand;
      result.variancesBySourceId.set(sourceId, variance);
      result.variance += variance;
      result.onHand = qty;
    }
  }
  return result;
};
