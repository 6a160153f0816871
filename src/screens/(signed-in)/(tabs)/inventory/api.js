export const useInventoryOfflineData = () => {};
