import * as Notifications from "expo-notifications";

export interface LocalNotifications {
  ask(): Promise<boolean>;
  raise(title: string, body: string, reportId: string): void;
  /** Gives a function that stops listening and takes down what was raised. */
  onOpen(handler: (reportId: string) => void): () => void;
}

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const localNotifications: LocalNotifications = {
  ask: async () => (await Notifications.requestPermissionsAsync()).granted,

  raise: (title, body, reportId) =>
    void Notifications.scheduleNotificationAsync({
      content: { title, body, data: { reportId } },
      trigger: null,
    }),

  onOpen(handler) {
    const subscription = Notifications.addNotificationResponseReceivedListener(({ notification }) =>
      handler(String(notification.request.content.data?.reportId)),
    );
    return () => {
      subscription.remove();
      void Notifications.dismissAllNotificationsAsync();
    };
  },
};
