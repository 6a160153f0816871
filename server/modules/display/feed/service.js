import { DAY_MS } from "#core/common/time.js";
import { abbreviateName } from "#core/display/names.js";
import { getPeriod } from "#core/display/points.js";
import { getMediaId } from "#core/media/schemas.js";
import { createMediaLink } from "#server/modules/media/service.js";
import { queryLeaderboardPage } from "../points/queries.js";
import { listLivePosts, listUpcomingShifts } from "./queries.js";

const FEED_LIMITS = { postCount: 50, leaderCount: 10, shiftCount: 60, shiftDayCount: 7 };

const presentPost = (context, { employeeName, authorName, imageUrl, ...post }) => ({
  ...post,
  employeeName: employeeName && abbreviateName(employeeName),
  authorName: abbreviateName(authorName),
  imageId: imageUrl && getMediaId(imageUrl),
  imageUrl: imageUrl && createMediaLink(context, imageUrl),
});

const presentLeader = ({ employeeId, name, period, score, rank }) => ({
  employeeId,
  name: abbreviateName(name),
  period,
  score,
  rank,
});

/** Returns what the displays of the restaurant `nodeId` show. People appear by first name and initial. */
export const readFeed = async (context, nodeId) => {
  const { db, now } = context;
  const restaurant = context.scope.requireRestaurant(nodeId);
  const period = getPeriod(now, restaurant);
  const [shifts, posts, leaders] = await Promise.all([
    listUpcomingShifts(db, {
      nodeId: restaurant.id,
      now,
      // No shift lasts a day, so this bound excludes none that is in progress.
      earliestStart: new Date(now.getTime() - DAY_MS),
      latestStart: new Date(now.getTime() + FEED_LIMITS.shiftDayCount * DAY_MS),
      limit: FEED_LIMITS.shiftCount,
    }),
    listLivePosts(db, { nodeId: restaurant.id, now, limit: FEED_LIMITS.postCount }),
    queryLeaderboardPage(db, { nodeIds: [restaurant.id], period, limit: FEED_LIMITS.leaderCount }),
  ]);
  return {
    restaurant: { id: restaurant.id, name: restaurant.name, timezone: restaurant.timezone },
    generatedAt: now,
    period,
    posts: posts.map((post) => presentPost(context, post)),
    points: leaders.data.map(presentLeader),
    shifts: shifts.map((shift) => ({ ...shift, name: abbreviateName(shift.name) })),
  };
};
