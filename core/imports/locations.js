import { groupBy, indexBy } from "../common/collections.js";
import { normalizeLabel } from "./cells/text.js";
import { IMPORT_LIMITS } from "./limits.js";
import { FileError } from "./table/FileError.js";

/**
 * Matches the distinct `names` of the location columns to restaurants. The name "" stands for rows with no location.
 * Returns a Map from each name to `{ name, nodeId, restaurant, rowCount: 0 }`. `nodeId` is undefined while a location
 * is unmatched, and null once the user has left it out.
 * @param {object[]} options.restaurants Every active restaurant of the organization, with `isInScope`.
 * @param {string} [options.defaultNodeId] The restaurant that takes a file with one unknown location, or with none.
 * @param {{ name, nodeId }[]} options.corrections
 */
export const matchLocations = (names, { restaurants, defaultNodeId, corrections }) => {
  const namesByLabel = groupBy(new Set(["", ...names]), normalizeLabel);
  const namedCount = namesByLabel.size - 1;
  if (namedCount > IMPORT_LIMITS.locationCount) {
    throw new FileError("import_too_many_locations", { max: IMPORT_LIMITS.locationCount });
  }
  const allowedRestaurants = indexBy(restaurants.filter((restaurant) => restaurant.isInScope));
  const restaurantsByLabel = groupBy(restaurants, (restaurant) => normalizeLabel(restaurant.name));
  const usableCorrections = corrections.filter(({ nodeId }) => nodeId === null || allowedRestaurants.has(nodeId));
  const correctionsByLabel = indexBy(usableCorrections, (correction) => normalizeLabel(correction.name));

  const findNodeId = (label) => {
    if (correctionsByLabel.has(label)) return correctionsByLabel.get(label).nodeId;
    if (!label || !restaurantsByLabel.has(label)) return namedCount <= 1 ? defaultNodeId : undefined;
    const matches = restaurantsByLabel.get(label).filter((restaurant) => restaurant.isInScope);
    return matches.length === 1 ? matches[0].id : undefined;
  };

  return new Map(
    [...namesByLabel].flatMap(([label, spellings]) => {
      const nodeId = findNodeId(label);
      const location = { name: spellings[0], nodeId, restaurant: allowedRestaurants.get(nodeId), rowCount: 0 };
      return spellings.map((spelling) => [spelling, location]);
    }),
  );
};
