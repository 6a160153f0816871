export const useScheduleOfflineData = () => {};
