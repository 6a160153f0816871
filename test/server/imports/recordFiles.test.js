import assert from "node:assert/strict";
import { test } from "node:test";
import { readContents, readFixture } from "../../support/imports.js";

const orderGuide = await readContents("items", readFixture("items/order-guide-with-letterhead.csv"));

test("product numbers keep their leading zeros", () => {
  assert.deepEqual(
    orderGuide.records.map((item) => item.productCode),
    ["0047189", "0238641", "0975303"],
  );
});

test("an item with a market price is imported with a warning", () => {
  assert.deepEqual(orderGuide.report.errors, []);
  assert.deepEqual(
    orderGuide.report.warnings.map(({ line, code }) => [line, code]),
    [[9, "no_price"]],
  );
});

test("of repeated items the newest price is kept", async () => {
  const contents = "Item,Unit,Price,Updated\nKale,CS,9,2026-09-02\nkale,case,8,2026-09-01\nKale,case, $-  ,2026-09-03";
  const { records, report } = await readContents("items", contents);
  assert.deepEqual([records.map((item) => item.unitCost), report.rowCounts.repeated], [["9.000000"], 2]);
});

test("a repeated row with no price is listed for both reasons", async () => {
  const { report } = await readContents("items", "Item,Unit,Price\nKale,lb,9\nKale,lb,");
  assert.deepEqual(
    report.warnings.map((warning) => warning.code),
    ["no_price", "repeated"],
  );
});

test("a column of product numbers is not taken for the name", async () => {
  const { records } = await readContents("items", "Item,Description,Unit\n10442,Kale,lb");
  assert.equal(records[0].name, "Kale");
});

test("Spanish given names and surnames are joined", async () => {
  const { records } = await readContents("people", "Nombre;Apellidos;Salario por hora\nJosé;Muñoz;15,50");
  assert.deepEqual([records[0].name, records[0].payRate], ["José Muñoz", "15.5"]);
});

test("a name written surname first is turned around", async () => {
  const { records } = await readContents("people", 'Employee,Job\n"Ortega, Lucía",Cook\n"Sam Bell, Jr.",Cook');
  assert.deepEqual(
    records.map((person) => person.name),
    ["Lucía Ortega", "Sam Bell, Jr."],
  );
});

test("former employees are left out", async () => {
  const { records } = await readContents("people", "Name,Status\nAna,Active\nSam,Terminated");
  assert.deepEqual(
    records.map((person) => person.name),
    ["Ana"],
  );
});

test("a service interval in months is a problem, not a number of days", async () => {
  const { report } = await readContents("assets", "Name,Service interval\nFryer,3 months\nOven,90 days");
  assert.deepEqual(
    report.errors.map((error) => error.line),
    [2],
  );
});

test("the lines below a problem row stay in its recipe", async () => {
  const contents = "Recipe,Ingredient,Amount\nBurger,Bun,1\nFries,Salt,a pinch\n,Potatoes,6 oz";
  const { menuItem, unit } = (await readContents("recipes", contents)).records.at(-1);
  assert.deepEqual([menuItem, unit], ["Fries", "oz"]);
});

test("a list over the row limit is refused", async () => {
  await assert.rejects(readContents("items", `Name\n${"Kale\n".repeat(5001)}`), { code: "import_too_many_rows" });
});

test("a table over the column limit is refused", async () => {
  await assert.rejects(readContents("items", `Name${",x".repeat(200)}\nKale`), { code: "import_too_many_columns" });
});
