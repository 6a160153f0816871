import { createMemoryDataAccess } from "./support/memoryDataAccess.js";

const createStore = () =>
  createMemoryDataAccess({
    nodeIds: ["own"],
    records: {
      counts: [
        { id: "locked", nodeId: "own", status: "submitted" },
        { id: "hidden", nodeId: "other" },
      ],
    },
  });

test("a list leaves out records beyond the scope", async () => {
  const { data } = await createStore().sendRequest({ url: "/counts" });

  expect(data.data.map((count) => count.id)).toEqual(["locked"]);
});

test("a submitted record cannot change", async () => {
  const { problem } = await createStore().sendRequest({ method: "PATCH", url: "/counts/locked" });

  expect(problem).toMatchObject({ status: 409, current: { id: "locked" } });
});
