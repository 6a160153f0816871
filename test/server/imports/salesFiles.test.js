import assert from "node:assert/strict";
import { test } from "node:test";
import { readContents, readFixture } from "../../support/imports.js";

/** Returns the sales by date of files that must need no correction. */
const readTotals = async (contents, options) => {
  const { records, report } = await readContents("sales", contents, options);
  const openQuestions = report.questions.filter((question) => !question.answer);
  assert.deepEqual([...report.errors, ...report.missingColumns, ...openQuestions], []);
  return Object.fromEntries(records.map((day) => [day.date, day.sales]));
};

const FIXTURE_TOTALS = {
  "toast-orders": { "2026-09-14": "37.75", "2026-09-15": "9.75" },
  "toast-items": { "2026-09-14": "23.00" },
  "toast-sales-by-day": { "2026-09-14": "4025.90", "2026-09-15": "-12.50", "2026-09-17": "3870.00" },
  "square-items": { "2026-09-14": "1160.00", "2026-09-15": "-5.00" },
  "clover-orders": { "2026-09-14": "50.00", "2026-09-15": "30.00" },
  "semicolon-windows-1252": { "2026-09-14": "1263.50", "2026-10-01": "5.60" },
  "typed-with-total-row": { "2026-09-14": "2310.40", "2026-09-15": "-33.60" },
};

for (const [name, expected] of Object.entries(FIXTURE_TOTALS)) {
  test(`reads ${name} with no mapping`, async () => {
    assert.deepEqual(await readTotals(readFixture(`sales/${name}.csv`)), expected);
  });
}

// Each file has net sales of 40.00 on 2026-09-14.
const LAYOUTS = {
  "Square transactions, whose Net Total is after card fees":
    "Date,Time,Gross Sales,Discounts,Net Sales,Tax,Tip,Total Collected,Fees,Net Total,Deposit Date\n2026-09-14,12:01:02,$42.00,-$2.00,$40.00,$3.20,$5.00,$48.20,-$1.69,$46.51,2026-09-15",
  "Clover line items, without refunded lines and service charges":
    "Line Item Date,Item Name,Per Unit Quantity,Total Revenue,Item Total,Tax Amount,Item Total with Tax/Fee Amount,Refunded,Service Charge\n14-Sep-2026 01:00 PM EDT,Tray,,44.00,40.00,3.20,43.20,false,\n14-Sep-2026 01:00 PM EDT,Soup,,9.00,9.00,0.72,9.72,true,\n14-Sep-2026 01:00 PM EDT,Gratuity,,7.20,7.20,0.00,7.20,false,True",
  "Clover orders with a half refund":
    "Order Date,Tax Amount,Tip,Service Charge,Order Total,Refunds Total,Manual Refunds Total\n14-Sep-2026 01:00 PM EDT,6.40,5.00,10.00,96.40,48.20,0.00",
  "Toast items, without gift cards":
    "Order Date,Menu Item,Net Price,Qty,Void?,Deferred\n9/14/26 1:00 PM,Tray,40.00,1.0,false,false\n9/14/26 1:00 PM,Gift Card,50.00,1.0,false,true",
  "Spanish headers": "Fecha de venta;Importe total (€);IVA;Anulado\n14/09/2026;44,00;4,00;No\n14/09/2026;11,00;1,00;Sí",
  "gross sales with discounts and refunds": "Date,Gross sales,Discounts,Refunds\n2026-09-14,50.00,-4.00,6.00",
  "a total with two taxes": "Date,Total,GST,PST\n2026-09-14,44.80,2.00,2.80",
  "pasted cells with no header": "9/14/2026\t40",
  "unknown headers, by their values": "Datum;Umsatz\n14.09.2026;40,00 €",
  "a subtotal row that has a date": "Date,Meal,Sales\n2026-09-14,Lunch,15\n2026-09-14,Dinner,25\n2026-09-14,Total,40",
  "a header that repeats": "Date,Sales\n2026-09-14,15\nDate,Sales\n2026-09-14,25",
  "a UTC timestamp in the restaurant's zone": "created_at,netSales\n2026-09-15T02:00:00Z,40",
  "a separator line and title rows": "sep=;\nSales\nLocation:;Main\n\nDate;Sales\n2026-09-14;40,00",
  "mixed line ends and padded quotes": 'Date, Note, Sales\r2026-09-14, "a, b", 15\r\n2026-09-14, "", 25\n',
  "UTF-16": Buffer.from("\ufeffDate\tSales\r\n2026-09-14\t40\r\n", "utf16le"),
};

for (const [name, contents] of Object.entries(LAYOUTS)) {
  test(`reads ${name}`, async () => assert.deepEqual(await readTotals(contents), { "2026-09-14": "40.00" }));
}

test("an order before the business-day start belongs to the previous day", async () => {
  const totals = await readTotals(readFixture("sales/clover-orders.csv"), { dayStart: "04:00" });
  assert.deepEqual(totals, { "2026-09-14": "80.00" });
});

test("plain dates that were saved with 00:00 keep their day", async () => {
  const totals = await readTotals("Date,Sales\n2026-09-14 00:00:00,40", { dayStart: "04:00" });
  assert.deepEqual(totals, { "2026-09-14": "40.00" });
});

test("a file of many chunks with quoted line breaks keeps its total and line numbers", async () => {
  const rows = `2026-09-14,"${"note ".repeat(20)}\r\nmore",0.01\r\n`.repeat(12000);
  const { records, report } = await readContents("sales", `Date,Note,Sales\r\n${rows}2026-09-14,,oops\r\n`);
  assert.deepEqual([records[0].sales, report.errors[0].line], ["120.00", 24002]);
});

test("a total beside tips raises a question", async () => {
  const contents = "Date,Total,Tax,Tip\n2026-09-14,48.20,3.20,5.00";
  assert.equal((await readContents("sales", contents)).report.questions[0].setting, "tips");
  assert.deepEqual(await readTotals(contents, { corrections: { tips: "included" } }), { "2026-09-14": "40.00" });
});

test("a guest count is not taken for sales", async () => {
  const { report } = await readContents("sales", "Date,Total guests\n2026-09-14,289");
  assert.deepEqual(report.missingColumns, [{ file: "0.csv", field: "amount" }]);
});

for (const headers of [
  "North,South",
  "Net sales food,Net sales bar",
  "Food sales,Drinks",
  "Sales,Sales",
  "Sales,Net",
]) {
  test(`no guess is made between the columns ${headers}`, async () => {
    const { report } = await readContents("sales", `Date,${headers}\n2026-09-14,10.50,30`);
    assert.deepEqual(report.missingColumns, [{ file: "0.csv", field: "amount" }]);
  });
}

test("weekly totals are not taken for days", async () => {
  const { report } = await readContents("sales", "Week ending,Sales\n2026-09-13,7000");
  assert.deepEqual(report.missingColumns, [{ file: "0.csv", field: "date" }]);
});

test("each invalid row is listed with its line", async () => {
  const { report } = await readContents("sales", "Date,Sales\n2026-09-14,1,200.00\nsoon,5\n2026-09-15,\n2027-01-09,5");
  assert.deepEqual(
    report.errors.map(({ line, code }) => `${line} ${code}`),
    ["2 too_many_cells", "3 invalid_date", "4 required", "5 in_future"],
  );
});

test("an unclosed quote stops the import and names its line", async () => {
  const contents = 'Date,Note,Sales\n2026-09-14,"oops,5\n2026-09-15,,6';
  await assert.rejects(readContents("sales", contents), {
    code: "import_broken_quotes",
    details: { file: "0.csv", line: 2 },
  });
});

test("an order export and an item export of one day are not added up", async () => {
  const { records } = await readContents(
    "sales",
    ["items", "orders"].map((name) => readFixture(`sales/toast-${name}.csv`)),
  );
  assert.deepEqual([records[0].sales, records[0].items.length], ["37.75", 2]);
});

test("files with different hours of one day complete each other", async () => {
  const files = ["Opened,Amount\n9/14/26 12:10 AM,15", "Opened,Amount\n9/14/26 1:00 PM,25"];
  assert.deepEqual(await readTotals(files), { "2026-09-14": "40.00" });
});

test("a day that two files repeat counts once", async () => {
  const files = ["Date,Sales\n2026-09-14,40", "Date,Sales\n2026-09-14,40\n2026-09-15,5"];
  assert.deepEqual(await readTotals(files), { "2026-09-14": "40.00", "2026-09-15": "5.00" });
});

test("files that disagree about a day raise a question", async () => {
  const files = ["Date,Sales\n2026-09-14,15", "Date,Sales\n2026-09-14,25"];
  assert.deepEqual((await readContents("sales", files)).report.questions[0].readings, ["25.00", "40.00"]);
  assert.deepEqual(await readTotals(files, { corrections: { overlap: "add" } }), { "2026-09-14": "40.00" });
});
