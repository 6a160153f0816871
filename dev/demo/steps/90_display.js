import { DAY_MS } from "../../../core/common/time.js";
import { createApiClient } from "../../apiClient.js";
import { AWARDS, ORGANIZATION_POST, POSTS } from "../display/content.js";
import { uploadPicture } from "../display/pictures.js";

const loadRestaurant = async (demo, { id: nodeId, manager, employees }) => {
  for (const { ageInDays, employeeIndex, picture, ...post } of POSTS) {
    await manager.post("/display-posts", {
      ...post,
      nodeId,
      employeeId: employees[employeeIndex]?.id,
      imageUrl: picture && (await uploadPicture(manager, picture)),
      from: new Date(demo.now - ageInDays * DAY_MS),
    });
  }
  for (const { employeeIndex, ...award } of AWARDS) {
    await manager.post("/point-entries", { ...award, nodeId, employeeId: employees[employeeIndex].id });
  }
  const { pairCode } = await manager.post("/display-devices", { nodeId, name: "Kitchen TV" });
  await createApiClient(demo.server.url).post("/display/pair", { code: pairCode });
};

export const loadStep = async (demo) => {
  for (const restaurant of demo.restaurants) await loadRestaurant(demo, restaurant);
  const imageUrl = await uploadPicture(demo.owner, "tacos");
  await demo.owner.post("/display-posts/batch", { ...ORGANIZATION_POST, imageUrl, nodeIds: [demo.rootId] });
  // Posts the points that the history's punches and forms have earned.
  await demo.server.runRecurringTasks();
};
