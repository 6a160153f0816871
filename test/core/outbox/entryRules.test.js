import assert from "node:assert/strict";
import { test } from "node:test";
import { applyOutcome, findNextEntry } from "#src/store/outbox/entryRules.js";

const waitingEntry = { lane: "records", status: "waiting", serverErrorCount: 0 };

const failRepeatedly = (status, attemptCount) =>
  Array.from({ length: attemptCount }).reduce((entry) => applyOutcome(entry, { status }), waitingEntry);

for (const status of [0, 401, 429, 502, 503, 504]) {
  test(`status ${status} never parks an entry`, () => {
    assert.equal(failRepeatedly(status, 100).status, "waiting");
  });
}

test("the fifth 500 parks an entry", () => {
  assert.equal(failRepeatedly(500, 4).status, "waiting");
  assert.equal(failRepeatedly(500, 5).status, "refused");
});

test("a 409 marks an entry as superseded by the server's version", () => {
  assert.equal(failRepeatedly(409, 1).status, "superseded");
});

test("a refused entry blocks only its own group", () => {
  const entries = [
    { ...waitingEntry, id: "draft", group: "count", status: "refused" },
    { ...waitingEntry, id: "submit", group: "count" },
    { ...waitingEntry, id: "punch" },
  ];
  assert.equal(findNextEntry(entries, "records").id, "punch");
});

test("a waiting upload does not block records", () => {
  const entries = [
    { ...waitingEntry, id: "photo", lane: "uploads" },
    { ...waitingEntry, id: "punch" },
  ];
  assert.equal(findNextEntry(entries, "records").id, "punch");
});
