/** On phones, expo-image keeps each image on disk under its `cacheKey`, so no image needs another URI. */
export const cacheImages = async () => ({});
