// TODO: implement.
export const useUnreadCount: (eventId: string) => number = () => 0;
