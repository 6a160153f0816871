import { requireAsset } from "./assets/service.js";
import { requireTicket } from "./tickets/service.js";

const createHolderReader = (requireRecord) => (context, id) => {
  context.requirePermission("equipment.view");
  return requireRecord(context, id);
};

export const mediaHolders = {
  asset: createHolderReader(requireAsset),
  repairTicket: createHolderReader(requireTicket),
};
