import { steadyRows } from "@/utils/steady-rows";

const createRow = (day) => ({
  id: `id ${day}`,
  reference: String(day),
  submittedAt: `2027-01-0${day}T10:00:00.000Z`,
});
const [first, second, third] = [1, 2, 3].map(createRow);

it("updates a row at its index", () => {
  const updated = { ...first, status: "acknowledged" };
  expect(steadyRows([first, second], [updated, second], "oldest", true).rows).toEqual([
    updated,
    second,
  ]);
});

it("appends new rows that sort after the displayed ones", () => {
  expect(steadyRows([first], [first, second], "oldest", true)).toEqual({
    rows: [first, second],
    arrived: 0,
  });
});

it("only counts new rows that would shift the displayed ones", () => {
  expect(steadyRows([first], [third, second, first], "newest", true)).toEqual({
    rows: [first],
    arrived: 2,
  });
});

it("flags a row that the server no longer lists, and keeps its index", () => {
  expect(steadyRows([first, second], [second], "oldest", true).rows).toEqual([
    { ...first, left: true },
    second,
  ]);
});

it("does not flag rows beyond the fetched pages", () => {
  expect(steadyRows([first, second], [first], "oldest", false).rows).toEqual([first, second]);
});

it("orders rows of equal submission time by their numeric reference", () => {
  const [ninth, tenth] = ["9", "10"].map((reference) => ({ ...first, id: reference, reference }));
  expect(steadyRows([ninth], [ninth, tenth], "oldest", true).rows).toEqual([ninth, tenth]);
});
