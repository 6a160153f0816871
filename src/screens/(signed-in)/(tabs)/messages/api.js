export const useUnreadMessageCount = () => 0;
