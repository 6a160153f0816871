import assert from "node:assert/strict";
import { after, test } from "node:test";
import Papa from "papaparse";
import { formatCsv } from "#core/common/csv.js";
import { startTestServer } from "../../support/server.js";
import { addUserWithPermissions, buildDailySpans, buildSpan, createWorkplace } from "../../support/timekeeping.js";

// No result may depend on the server's own zone.
process.env.TZ = "Pacific/Kiritimati";

const server = await startTestServer({ now: "2027-01-08T17:00:00Z" });
after(server.stop);

const MONDAY = "2026-12-07";
const SUNDAY = "2026-12-13";
const WEEK = { from: MONDAY, to: SUNDAY };

const readCsv = async (client, path) => Papa.parse((await client.get(path, WEEK)).trim()).data;

test("46 hours at 12.00 are 40 regular and 6 overtime, and gross 588.00", async () => {
  const { addSpans, readPay } = await createWorkplace(server, { payRate: 12 });
  await addSpans(buildDailySpans(MONDAY, [10, 9, 9, 9, 9]));

  assert.deepEqual(await readPay(MONDAY, SUNDAY), ["40.00", "6.00", "12.00", "588.00"]);
});

test("a short week does not offset the overtime of the next", async () => {
  const { addSpans, readPay } = await createWorkplace(server);
  await addSpans([...buildDailySpans(MONDAY, [10, 10, 10]), ...buildDailySpans("2026-12-14", [10, 10, 10, 10, 10])]);

  assert.deepEqual(await readPay(MONDAY, "2026-12-20"), ["70.00", "10.00", "15.00", "1275.00"]);
});

test("hours at two restaurants add up to overtime, and export after termination", async () => {
  const { owner, employee, addNode, addSpans, readPay } = await createWorkplace(server);
  await addSpans(buildDailySpans(MONDAY, [10, 10]));
  await addSpans(buildDailySpans("2026-12-09", [9, 8, 8]), { nodeId: (await addNode()).id });
  await owner.post(`/employees/${employee.id}/terminate`, { terminationDate: "2026-12-12" });

  assert.deepEqual(await readPay(MONDAY, SUNDAY), ["40.00", "5.00", "15.00", "712.50"]);
});

test("overtime falls to the restaurant where it was worked", async () => {
  const { restaurant, addNode, addSpans, readPay } = await createWorkplace(server);
  const second = await addNode();
  await addSpans(buildDailySpans(MONDAY, [10, 10]));
  await addSpans(buildDailySpans("2026-12-09", [9, 8, 8]), { nodeId: second.id });

  assert.deepEqual(await readPay(MONDAY, SUNDAY, restaurant.id), ["20.00", "0.00", "15.00", "300.00"]);
  assert.deepEqual(await readPay(MONDAY, SUNDAY, second.id), ["20.00", "5.00", "15.00", "412.50"]);
});

test("with two rates in a week, overtime adds half their weighted average", async () => {
  const { owner, employee, addSpans, readPay } = await createWorkplace(server, { payRate: 12 });
  await owner.post(`/employees/${employee.id}/pay-rates`, { rate: 17, effectiveDate: "2026-12-10" });
  await addSpans(buildDailySpans(MONDAY, [10, 10, 10, 10, 10]));

  assert.deepEqual(await readPay(MONDAY, SUNDAY), ["40.00", "10.00", "14.00", "770.00"]);
});

for (const [date, nextDate, expectedHours] of [
  ["2026-03-07", "2026-03-08", "7.00"],
  ["2026-10-31", "2026-11-01", "9.00"],
]) {
  test(`23:00 to 07:30 with a 30-minute break is ${expectedHours} hours over the clock change of ${nextDate}`, async () => {
    const { addSpans, readPay } = await createWorkplace(server);
    const breaks = [buildSpan(`${nextDate} 04:00`, `${nextDate} 04:30`)];
    await addSpans([{ ...buildSpan(`${date} 23:00`, `${nextDate} 07:30`), breaks }]);

    assert.equal((await readPay(date, nextDate))[0], expectedHours);
  });
}

test("a shift over the week boundary is split between the two weeks", async () => {
  const { addSpans, readPay } = await createWorkplace(server);
  await addSpans([...buildDailySpans(MONDAY, [10, 10, 10, 8]), buildSpan(`${SUNDAY} 20:00`, "2026-12-14 04:00")]);

  assert.deepEqual(await readPay(MONDAY, SUNDAY), ["40.00", "2.00", "15.00", "645.00"]);
  assert.deepEqual(await readPay("2026-12-14", "2026-12-20"), ["4.00", "0.00", "15.00", "60.00"]);
});

test("an export of part of a week classes its hours over the whole week", async () => {
  const { addSpans, readPay } = await createWorkplace(server);
  await addSpans(buildDailySpans(MONDAY, [9, 9, 9, 9, 9]));

  assert.deepEqual(await readPay("2026-12-10", "2026-12-11"), ["13.00", "5.00", "15.00", "307.50"]);
});

test("15-minute breaks are paid and a 30-minute break is not", async () => {
  const { addSpans, readPay } = await createWorkplace(server);
  const buildMondaySpan = (start, end) => buildSpan(`${MONDAY} ${start}`, `${MONDAY} ${end}`);
  const breaks = [
    buildMondaySpan("10:30", "10:45"),
    buildMondaySpan("12:30", "13:00"),
    buildMondaySpan("15:00", "15:15"),
  ];
  await addSpans([{ ...buildMondaySpan("09:00", "17:30"), breaks }]);

  assert.equal((await readPay(MONDAY, SUNDAY))[0], "8.00");
});

test("three spans of 20 minutes are 1.00 hour", async () => {
  const { addSpans, readPay } = await createWorkplace(server);
  await addSpans(buildDailySpans(MONDAY, [1 / 3, 1 / 3, 1 / 3]));

  assert.deepEqual(await readPay(MONDAY, SUNDAY), ["1.00", "0.00", "15.00", "15.00"]);
});

test("3 hours 28 minutes at 15.00 are 3.47 hours and 52.05", async () => {
  const { addSpans, readPay } = await createWorkplace(server);
  await addSpans([buildSpan(`${MONDAY} 09:00`, `${MONDAY} 12:28`)]);

  assert.deepEqual(await readPay(MONDAY, SUNDAY), ["3.47", "0.00", "15.00", "52.05"]);
});

for (const [name, expectedCell] of [
  ["=1+1", "'=1+1"],
  ['Ruiz, "Pepe"', 'Ruiz, "Pepe"'],
]) {
  test(`the name ${name} stays one text cell in a CSV of exactly five columns`, async () => {
    const { owner, addSpans } = await createWorkplace(server, { name });
    await addSpans(buildDailySpans(MONDAY, [9, 9, 9, 9, 9]));

    assert.deepEqual(await readCsv(owner, "/payroll.csv"), [
      ["Employee", "Regular hours", "Overtime hours", "Rate", "Gross"],
      [expectedCell, "40.00", "5.00", "15.00", "712.50"],
    ]);
  });
}

test("an exported negative amount stays a number", () => {
  assert.equal(formatCsv(["Value"], [["-4.00"]]), "\uFEFFValue\r\n-4.00\r\n");
});

test("the detail export has one line per day, restaurant and rate", async () => {
  const { owner, employee, addNode, addSpans } = await createWorkplace(server);
  const second = await addNode();
  await owner.post(`/employees/${employee.id}/pay-rates`, { rate: 20, effectiveDate: MONDAY, nodeId: second.id });
  await addSpans(buildDailySpans(MONDAY, [4]));
  await addSpans([buildSpan(`${MONDAY} 22:00`, "2026-12-08 01:00")], { nodeId: second.id });

  assert.deepEqual((await readCsv(owner, "/payroll-detail.csv")).slice(1), [
    ["Ana Ruiz", MONDAY, "Main Street", "4.00", "0.00", "15.00", "60.00"],
    ["Ana Ruiz", MONDAY, "Second Street", "2.00", "0.00", "20.00", "40.00"],
    ["Ana Ruiz", "2026-12-08", "Second Street", "1.00", "0.00", "20.00", "20.00"],
  ]);
});

test("hours export with blank pay where the rate is missing", async () => {
  const { owner, addSpans } = await createWorkplace(server, { payRate: null });
  await addSpans(buildDailySpans(MONDAY, [9, 9, 9, 9, 9]));

  assert.deepEqual((await readCsv(owner, "/payroll.csv"))[1], ["Ana Ruiz", "40.00", "5.00", "", ""]);
});

test("the preview lists open punches and missing rates before other problems", async () => {
  const { owner, addSpans, addPunch } = await createWorkplace(server, { payRate: null });
  await addSpans(buildDailySpans(MONDAY, [17]));
  await addPunch("in", "2026-12-10 09:00");

  const { problems } = await owner.get("/payroll", WEEK);
  assert.deepEqual(
    problems.map((problem) => problem.kind),
    ["openOver16h", "missingRate", "longSpan"],
  );
});

test("an open punch earns nothing and a closed span over 16 hours is paid", async () => {
  const { addSpans, addPunch, readPay } = await createWorkplace(server);
  await addSpans(buildDailySpans(MONDAY, [17]));
  await addPunch("in", "2026-12-10 09:00");

  assert.deepEqual(await readPay(MONDAY, SUNDAY), ["17.00", "0.00", "15.00", "255.00"]);
});

test("a day in the middle of a 60-hour span exports although it has no punch", async () => {
  const { addSpans, readPay } = await createWorkplace(server);
  await addSpans(buildDailySpans(MONDAY, [60]));

  assert.deepEqual(await readPay("2026-12-08", "2026-12-08"), ["24.00", "0.00", "15.00", "360.00"]);
});

test("daily overtime is not counted again toward the weekly 40", async () => {
  const { owner, restaurant, addSpans, readPay } = await createWorkplace(server);
  await owner.patch(`/nodes/${restaurant.id}`, { dailyOvertime: true });
  await addSpans(buildDailySpans(MONDAY, [12, 12, 12, 12]));

  assert.deepEqual(await readPay(MONDAY, SUNDAY), ["32.00", "16.00", "15.00", "840.00"]);
});

test("a later change of the business-day start does not move earlier hours", async () => {
  const { owner, restaurant, addSpans, readPay } = await createWorkplace(server);
  await owner.patch(`/nodes/${restaurant.id}`, { dayStart: "04:00" });
  await addSpans([buildSpan(`${SUNDAY} 20:00`, "2026-12-14 02:00")]);
  await owner.patch(`/nodes/${restaurant.id}`, { dayStart: "00:00" });

  assert.equal((await readPay(SUNDAY, SUNDAY))[0], "6.00");
});

test("the working shows the whole week's hours behind a partial export", async () => {
  const { owner, employee, addSpans } = await createWorkplace(server);
  await addSpans(buildDailySpans(MONDAY, [9, 9, 9, 9, 9]));

  const { weeks } = await owner.get("/payroll/working", { employeeId: employee.id, from: "2026-12-10", to: SUNDAY });
  assert.equal(weeks[0].weekHours, "45.00");
  assert.deepEqual(
    weeks[0].lines.map((line) => line.gross),
    ["135.00", "172.50"],
  );
});

test("no payroll response holds pay without people.pay", async () => {
  const workplace = await createWorkplace(server, { payRate: "17.31" });
  await workplace.addSpans(buildDailySpans(MONDAY, [1]));
  const clerk = await addUserWithPermissions(workplace, ["payroll.export"]);

  for (const path of ["/payroll", "/payroll/working", "/payroll.csv", "/payroll-detail.csv"]) {
    const text = JSON.stringify(await clerk.get(path, { ...WEEK, employeeId: workplace.employee.id }));
    assert.match(text, /Ana Ruiz/);
    assert.doesNotMatch(text, /17\.31/);
  }
});

test("a manager's payroll holds only their restaurant's hours", async () => {
  const { addNode, addUser, addSpans } = await createWorkplace(server);
  await addSpans(buildDailySpans(MONDAY, [4]));
  await addSpans(buildDailySpans("2026-12-09", [9]), { nodeId: (await addNode()).id });

  const manager = await addUser("manager");
  assert.equal((await manager.get("/payroll", WEEK)).totals.hours, "4.00");
});
