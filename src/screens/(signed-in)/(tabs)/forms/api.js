export const useFormsOfflineData = () => {};
