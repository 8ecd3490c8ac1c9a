import { SECOND_MS, type Notice, type Page } from "@townmend/core";
import { fetchUser } from "@/services/account";
import type { PushService } from "@/services/device";
import { createHttp } from "@/services/http";
import { useSession } from "@/stores/session";
import { newId } from "@/utils/new-id";
import { localNotifications } from "./local-notifications";

const POLL_MS = 3 * SECOND_MS;

function describe({ kind, status, municipalityName }: Notice): string {
  if (kind === "message") return `${municipalityName} sent you a message.`;
  if (kind === "handover") return `Your report was handed over to ${municipalityName}.`;
  return status === "false"
    ? `${municipalityName} marked your report false.`
    : `${municipalityName} ${status} your report.`;
}

/** Stands in for a push vendor while the app is open: it polls, and raises local notifications. */
export function pollingPush(apiUrl: string): PushService {
  const token = `polling:${newId()}`;
  return {
    register: async () => ((await localNotifications.ask()) ? token : null),

    onMessage(handler) {
      const http = createHttp(apiUrl, useSession.getState().identity?.token);
      let known: Set<string> | undefined;
      let listening = true;

      async function poll(): Promise<void> {
        const { items } = await http<Page<Notice>>("GET", "/me/notifications");
        const fresh = items.filter(({ id }) => known?.has(id) === false);
        known = new Set(items.map(({ id }) => id));
        if (fresh.length === 0) return;

        const { notificationsOn, pushToken } = await fetchUser(http);
        if (!listening || !notificationsOn || pushToken !== token) return;
        for (const notice of fresh.reverse()) {
          localNotifications.raise(notice.categoryName, describe(notice), notice.reportId);
          handler({ reportId: notice.reportId, opened: false });
        }
      }

      const pollOrSkip = (): void => void poll().catch(() => "the next poll catches up");
      pollOrSkip();
      const timer = setInterval(pollOrSkip, POLL_MS);
      const stopOpening = localNotifications.onOpen((reportId) =>
        handler({ reportId, opened: true }),
      );
      return () => {
        listening = false;
        clearInterval(timer);
        stopOpening();
      };
    },
  };
}
