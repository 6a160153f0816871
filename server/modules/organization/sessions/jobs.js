import { deleteExpiredTokens } from "./service.js";

export const recurringTasks = [deleteExpiredTokens];
