import { generateDueAssignments } from "./repeats/generation.js";

export const recurringTasks = [generateDueAssignments];
