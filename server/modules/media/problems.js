import { defineProblems } from "#server/platform/problems.js";

export const createMediaProblem = defineProblems({
  media_link_expired: [403, "The link's signature is invalid or has expired"],
  image_unreadable: [422, "The image cannot be decoded, so its location metadata cannot be removed"],
});
