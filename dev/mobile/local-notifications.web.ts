import type { LocalNotifications } from "./local-notifications";

const raised: Notification[] = [];
let open: ((reportId: string) => void) | undefined;

export const localNotifications: LocalNotifications = {
  ask: async () =>
    "Notification" in window && (await Notification.requestPermission()) === "granted",

  raise(title, body, reportId) {
    const notification = new Notification(title, { body });
    notification.addEventListener("click", () => {
      window.focus();
      open?.(reportId);
    });
    raised.push(notification);
  },

  onOpen(handler) {
    open = handler;
    return () => {
      open = undefined;
      for (const notification of raised.splice(0)) notification.close();
    };
  },
};
