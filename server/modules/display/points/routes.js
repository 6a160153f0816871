import { awardSchema, leaderboardQuerySchema, pointEntryQuerySchema } from "#core/display/points.js";
import { createCollectionRoutes } from "#server/platform/collection.js";
import { pointEntryService, readLeaderboard } from "./service.js";

export const routes = [
  ...createCollectionRoutes({
    url: "/point-entries",
    noun: "point entry",
    service: pointEntryService,
    readPermission: "display.edit",
    writePermission: "display.edit",
    schemas: { query: pointEntryQuerySchema, create: awardSchema },
  }),
  {
    method: "GET",
    url: "/points",
    summary: "Rank the employees by their points in a month",
    permission: "display.edit",
    query: leaderboardQuerySchema,
    handler: (context, { query }) => readLeaderboard(context, query),
  },
];
