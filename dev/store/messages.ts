import type { MessageStore } from "@townmend/server/messages/store";
import { leaveUnsettled } from "./game";
import { byId, find, select, update } from "./rows";
import type { MemoryTables } from "./tables";

export function memoryMessages(tables: MemoryTables): MessageStore {
  const { messages, reports } = tables;
  return {
    find: async (id) => find(messages, { id }),
    latest: async (reportId) => select(messages, { reportId }).at(-1),
    timesSince: async (authorId, instant) =>
      select(messages, { authorId })
        .map(({ at }) => at)
        .filter((at) => at > instant),
    async add(input) {
      const { id: messageId, reportId, at } = input;
      const { municipalityId } = byId(reports, reportId);
      const fromCitizen = input.authorRole === "citizen";
      const message = {
        ...input,
        seq: ++tables.lastSeq,
        municipalityId,
        readByCitizen: fromCitizen,
      };
      messages.push({ ...message });
      update(reports, { id: reportId }, { awaitingReply: fromCitizen });
      if (!fromCitizen)
        leaveUnsettled(tables, { kind: "message", reportId, municipalityId, messageId, at });
      return message;
    },
    async markReadUpTo({ reportId, seq }) {
      update(
        messages.filter((message) => message.seq <= seq),
        { reportId },
        { readByCitizen: true },
      );
    },
  };
}
