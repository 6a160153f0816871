import { formatCsv } from "#core/common/csv.js";
import { periodQuerySchema } from "#core/common/fields.js";
import { REPORT_PERMISSIONS } from "#core/inventory/permissions.js";
import { bucketQuerySchema, foodCostQuerySchema, pagedPeriodQuerySchema } from "#core/inventory/schemas.js";
import { replyWithCsv } from "#server/platform/routes.js";
import { listFoodCostBuckets, readFoodCost } from "../food-cost/service.js";
import {
  prepareUnexplainedLoss,
  readGainLoss,
  readOpportunities,
  readPriceRises,
  readTransferLoss,
  readUnexplainedLoss,
  readWaste,
} from "./service.js";

// A file has every row. The number of items in scope bounds it.
const CSV_ROW_LIMIT = Number.MAX_SAFE_INTEGER - 1;

const limitedPeriodQuerySchema = pagedPeriodQuerySchema.omit(["after"]);

const ITEM_COLUMNS = { nodeName: "restaurant", name: "item", unit: "unit" };
const VARIANCE_COLUMNS = { ...ITEM_COLUMNS, variance: "variance", value: "value" };

// `columns` maps a row's field to its CSV header.
const REPORTS = [
  { name: "gain-loss", readReport: readGainLoss, query: pagedPeriodQuerySchema, columns: VARIANCE_COLUMNS },
  { name: "opportunities", readReport: readOpportunities, query: periodQuerySchema, columns: VARIANCE_COLUMNS },
  {
    name: "unexplained-loss",
    prepare: prepareUnexplainedLoss,
    readReport: readUnexplainedLoss,
    query: limitedPeriodQuerySchema,
    columns: {
      ...ITEM_COLUMNS,
      variance: "variance",
      expectedUse: "expected use",
      methods: "method",
      unexplained: "unexplained",
      unexplainedValue: "value",
    },
  },
  {
    name: "waste",
    readReport: readWaste,
    query: pagedPeriodQuerySchema,
    columns: { ...ITEM_COLUMNS, reason: "reason", entryCount: "entries", qty: "quantity", cost: "cost" },
  },
  {
    name: "transfer-loss",
    readReport: readTransferLoss,
    query: pagedPeriodQuerySchema,
    columns: {
      date: "date",
      fromNodeName: "from",
      toNodeName: "to",
      name: "item",
      unit: "unit",
      sentQty: "sent",
      receivedQty: "received",
      lossQty: "loss",
      lossValue: "value",
    },
  },
  {
    name: "price-rises",
    readReport: readPriceRises,
    query: limitedPeriodQuerySchema,
    columns: {
      ...ITEM_COLUMNS,
      supplierName: "supplier",
      date: "since",
      previousCost: "old price",
      unitCost: "new price",
      risePct: "rise %",
      extraCost: "extra cost",
    },
  },
  {
    name: "food-cost",
    readReport: readFoodCost,
    query: foodCostQuerySchema,
    rowsKey: "restaurants",
    columns: {
      nodeName: "restaurant",
      openingValue: "opening value",
      received: "received",
      closingValue: "closing value",
      foodCost: "food cost",
      sales: "sales",
      foodCostPct: "food cost %",
      transfersIn: "transfers in",
      transfersOut: "transfers out",
      transferLoss: "transfer loss",
      afterTransfersPct: "after transfers %",
    },
  },
];

const createReportRoutes = ({ name, prepare, readReport, query: querySchema, columns, rowsKey = "data" }) => [
  {
    method: "GET",
    url: `/reports/${name}`,
    summary: `Read the ${name} report`,
    permission: REPORT_PERMISSIONS,
    query: querySchema,
    prepare,
    handler: (context, { query }) => readReport(context, query),
  },
  {
    method: "GET",
    url: `/reports/${name}.csv`,
    summary: `Download the ${name} report`,
    permission: REPORT_PERMISSIONS,
    query: periodQuerySchema,
    prepare,
    handler: async (context, { query, reply }) => {
      const report = await readReport(context, { ...query, limit: CSV_ROW_LIMIT });
      const rows = report[rowsKey].map((row) => Object.keys(columns).map((key) => String(row[key] ?? "")));
      return replyWithCsv(reply, `${name}-${query.from}-${query.to}.csv`, formatCsv(Object.values(columns), rows));
    },
  },
];

export const routes = [
  ...REPORTS.flatMap(createReportRoutes),
  {
    method: "GET",
    url: "/reports/stock-trend",
    summary: "List food cost, waste, gain/loss and transfer loss per day or week",
    permission: REPORT_PERMISSIONS,
    query: bucketQuerySchema,
    handler: async (context, { query }) => ({ data: await listFoodCostBuckets(context, query) }),
  },
];
