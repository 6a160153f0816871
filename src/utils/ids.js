import { getRandomBytes } from "expo-crypto";
import { v7 } from "uuid";

/** Returns a time-ordered UUID, as the server does. Hermes has no crypto global for uuid to use. */
export const createId = () => v7({ random: getRandomBytes(16) });
