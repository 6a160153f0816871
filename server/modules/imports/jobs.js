import { deleteExpiredImports } from "./previews/service.js";

export const recurringTasks = [deleteExpiredImports];
