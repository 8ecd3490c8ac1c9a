import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { offerCsv } from "@/services/download";
import { createHttp } from "@/services/http";
import { fetchQueueCsv } from "@/services/staff";
import { API_URL, mockApi } from "@/tests/support/network";

jest.mock("expo-sharing");

async function exportCsv(csv) {
  mockApi({ "GET /staff/reports.csv": csv });
  await offerCsv("reports.csv", await fetchQueueCsv(createHttp(API_URL, "token"), {}));
  return new File(shareAsync.mock.lastCall[0]);
}

it("shares the export byte for byte, including its byte order mark", async () => {
  const csv = "\uFEFFreference,note\r\n1,道路の穴 🕳️\r\n";
  const file = await exportCsv(csv);
  expect(file.name).toBe("reports.csv");
  expect([...(await file.bytes())]).toEqual([...Buffer.from(csv)]);
});

it("overwrites an earlier export of the same name", async () => {
  await exportCsv("a longer, earlier export");
  expect(await (await exportCsv("later")).text()).toBe("later");
});
