import { groupBy, normalizeSearchText } from "../common/collections.js";

const getNameKey = ({ name }) => normalizeSearchText(name.trim());

const getSerialKey = ({ serialNumber }) => normalizeSearchText(serialNumber ?? "");

const hasSameSerial = (row, asset) => getSerialKey(row) === getSerialKey(asset);

const hasMissingSerial = (row, asset) => !row.serialNumber || !asset.serialNumber;

/**
 * Returns, for each import row, the asset that it updates, or undefined when it is new. Each asset matches one row.
 * Names must be equal. Equal serial numbers pair first, and two different ones never pair.
 */
export const matchAssetRows = (rows, assets) => {
  const candidatesByName = groupBy(assets, getNameKey);
  const claimAsset = (row, isMatch) => {
    const candidates = candidatesByName.get(getNameKey(row)) ?? [];
    const index = candidates.findIndex((asset) => isMatch(row, asset));
    return index === -1 ? undefined : candidates.splice(index, 1)[0];
  };
  const exactMatches = rows.map((row) => claimAsset(row, hasSameSerial));
  return rows.map((row, index) => exactMatches[index] ?? claimAsset(row, hasMissingSerial));
};
