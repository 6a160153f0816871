import assert from "node:assert/strict";
import { test } from "node:test";
import { extractLinks } from "#core/messages/links.js";

test("a link excludes the punctuation that follows it", () => {
  assert.deepEqual(extractLinks("See the menu (https://example.com/menu?day=1)."), [
    { url: "https://example.com/menu?day=1", host: "example.com" },
  ]);
});

test("other schemes, and addresses with credentials, are not links", () => {
  assert.deepEqual(extractLinks("ftp://example.com https://example.com@example.org/"), []);
});
