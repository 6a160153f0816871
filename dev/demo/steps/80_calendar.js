import { addDays, getWeekStart } from "../../../core/common/time.js";

const WEEKLY = { frequency: "weekly" };
const LOCAL_EVENTS = ["Birthday party of 24", "Catering order: harbor office", "School fundraiser night"];

const addEntries = async ({ owner, supervisor, rootId, area, restaurants, today, getInstant }, firstMonday) => {
  const getHours = (date, from, to) => ({ start: getInstant(date, from), end: getInstant(date, to) });
  const organizationEntries = [
    {
      type: "event",
      title: "Managers' call",
      notes: "Last week's food cost and labor, then this week's plan.",
      ...getHours(firstMonday, "09:00", "09:30"),
      repeat: WEEKLY,
    },
    { type: "event", title: "New menu launch", start: addDays(today, 10), end: addDays(today, 12) },
    {
      type: "task",
      title: "Boil out the fryers",
      notes: "Drain, boil out and refill before opening. Log the old oil as waste.",
      start: addDays(firstMonday, 1),
      repeat: WEEKLY,
    },
    { type: "task", title: "Check fire extinguishers", start: today, repeat: { frequency: "monthly" } },
    { type: "task", title: "Post the new allergen chart", start: addDays(today, 3) },
  ];
  for (const entry of organizationEntries) await owner.post("/calendar-entries", { ...entry, nodeId: rootId });
  await supervisor.post("/calendar-entries", {
    nodeId: area.id,
    type: "event",
    title: "Downtown street fair",
    notes: "Expect a busy afternoon.",
    start: addDays(today, 5),
  });

  for (const [index, { id: nodeId, manager }] of restaurants.entries()) {
    const entries = [
      { type: "event", title: LOCAL_EVENTS[index], ...getHours(addDays(today, index), "18:00", "20:30") },
      {
        type: "event",
        title: "Crew meeting",
        ...getHours(addDays(firstMonday, 3), "15:00", "15:30"),
        repeat: { ...WEEKLY, interval: 2 },
      },
    ];
    for (const entry of entries) await manager.post("/calendar-entries", { ...entry, nodeId });
  }
};

export const loadStep = async (demo) => {
  const firstMonday = addDays(getWeekStart(demo.today), -28);
  demo.setClock(firstMonday, "07:00");
  await addEntries(demo, firstMonday);

  const { data: items } = await demo.owner.get("/calendar", { from: firstMonday, to: addDays(demo.today, -1) });
  const pastTasks = items.filter((item) => item.type === "task");
  for (const task of pastTasks) {
    demo.setClock(task.occurrenceDate, "09:40");
    // The last restaurant is behind on the latest task.
    const restaurants = task === pastTasks.at(-1) ? demo.restaurants.slice(0, -1) : demo.restaurants;
    for (const { crew } of restaurants)
      await crew[0].post(`/calendar-entries/${task.id}/done`, { date: task.occurrenceDate });
  }
};
