import { v7 } from "uuid";

/** Returns a time-ordered UUID. A large table's primary key then grows at one end, on a page that is in memory. */
export const createId = () => v7();
