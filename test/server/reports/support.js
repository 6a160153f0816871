import { addDays, HOUR_MS, listDates, resolveLocalTime } from "#core/common/time.js";

/** A Thursday. */
export const TODAY = "2027-01-07";

export const getDate = (dayOffset) => addDays(TODAY, dayOffset);

export const getInstant = (dayOffset, time) => resolveLocalTime(getDate(dayOffset), time, "America/New_York");

export const NOW = getInstant(0, "20:00");

const buildSpan = (dayOffset, hours) => {
  const start = getInstant(dayOffset, "08:00");
  return { start, end: new Date(start.getTime() + hours * HOUR_MS) };
};

/** Functions that enter a restaurant's records through the API. A `dayOffset` counts from TODAY. */
export const createRecorder = (server, owner, nodeId) => {
  const runOnDay = async (dayOffset, action) => {
    server.clock.setTime(Math.min(getInstant(dayOffset, "23:00"), NOW));
    return action().finally(() => server.clock.setTime(NOW));
  };
  const addSales = (dayOffset, sales, items) =>
    owner.post("/sales-days", { nodeId, date: getDate(dayOffset), sales, items });

  return {
    nodeId,
    addSales,
    addDailySales: async (firstOffset, lastOffset, sales) => {
      for (const date of listDates(getDate(firstOffset), getDate(lastOffset)))
        await owner.post("/sales-days", { nodeId, date, sales });
    },
    /** Adds "Patty" at a unit cost of 2.00. */
    addItem: (dayOffset, onHand) =>
      runOnDay(dayOffset, () =>
        owner.post("/items", {
          nodeId,
          name: "Patty",
          unit: "each",
          unitCost: "2.00",
          parLevel: 0,
          onHand,
          storageArea: "Freezer",
        }),
      ),
    countItem: (dayOffset, item, counted) =>
      runOnDay(dayOffset, async () => {
        const { id } = await owner.post("/counts", { nodeId, lines: [{ itemId: item.id, counted }] });
        return owner.post(`/counts/${id}/submit`);
      }),
    addWaste: (dayOffset, item, qty) =>
      runOnDay(dayOffset, () => owner.post("/waste-entries", { nodeId, itemId: item.id, qty, reason: "expired" })),
    addDelivery: (dayOffset, item, line) =>
      runOnDay(dayOffset, () => owner.post("/deliveries", { nodeId, lines: [{ itemId: item.id, ...line }] })),
    addEmployee: (payRate, values) =>
      owner.post("/employees", {
        nodeId,
        name: "Ana Ruiz",
        position: "Cook",
        payRate,
        hireDate: "2026-01-01",
        ...values,
      }),
    addWorkedDays: (employee, dayOffsets, hours) =>
      owner.post("/punches/worked-time", {
        nodeId,
        employeeId: employee.id,
        spans: dayOffsets.map((dayOffset) => buildSpan(dayOffset, hours)),
        editReason: "Paper timesheet",
      }),
    addShift: (employee, dayOffset, hours) =>
      owner.post("/shifts", { nodeId, employeeId: employee.id, ...buildSpan(dayOffset, hours), published: true }),
    submitForm: (template, answers) => owner.post(`/form-templates/${template.id}/submit`, { nodeId, answers }),
  };
};

export const createTemperatureForm = (owner) =>
  owner.post("/form-templates", {
    title: "Line check",
    fields: [
      { key: "cold", type: "number", label: "Cold hold", max: 41 },
      { key: "hot", type: "number", label: "Hot hold", min: 135 },
    ],
  });

/** An organization with a recorder for each of its restaurants, `first` and `second`. */
export const createTwoRestaurants = async (server) => {
  const organization = await server.createOrganization();
  const { owner, restaurant, addNode } = organization;
  return {
    ...organization,
    first: createRecorder(server, owner, restaurant.id),
    second: createRecorder(server, owner, (await addNode()).id),
  };
};
