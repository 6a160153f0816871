import { delMany, get, keys, set } from "idb-keyval";

const KEY_PREFIX = "image:";
const objectUrlsByKey = new Map();

const downloadImage = async (key, uri) => {
  const blob = await (await fetch(uri)).blob();
  if (!blob.type.startsWith("image/")) throw new Error(`Expected an image and received "${blob.type}"`);
  await set(key, blob);
  return blob;
};

const loadObjectUrl = async ({ id, uri }) => {
  const key = `${KEY_PREFIX}${id}`;
  if (!objectUrlsByKey.has(key)) {
    objectUrlsByKey.set(key, URL.createObjectURL((await get(key)) ?? (await downloadImage(key, uri))));
  }
  return objectUrlsByKey.get(key);
};

const evictOtherImages = async (images) => {
  const retainedKeys = images.map(({ id }) => `${KEY_PREFIX}${id}`);
  const evictedKeys = (await keys()).filter((key) => key.startsWith(KEY_PREFIX) && !retainedKeys.includes(key));
  for (const key of evictedKeys) {
    URL.revokeObjectURL(objectUrlsByKey.get(key));
    objectUrlsByKey.delete(key);
  }
  await delMany(evictedKeys);
};

/** Keeps exactly `images` (`{ id, uri }`) in IndexedDB. Resolves to a local URI, by id, for each one that it holds. */
export const cacheImages = async (images) => {
  await evictOtherImages(images).catch(() => undefined);
  const uris = await Promise.all(images.map((image) => loadObjectUrl(image).catch(() => undefined)));
  return Object.fromEntries(images.map(({ id }, index) => [id, uris[index]]));
};
