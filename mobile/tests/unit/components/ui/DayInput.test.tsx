import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Platform } from "react-native";
import { DayInput } from "@/components/ui/DayInput";
import { COMMON } from "@/constants/wording/common";

jest.useFakeTimers({ now: new Date(2026, 4, 20, 12) });

const openDialog = jest.spyOn(DateTimePickerAndroid, "open").mockReturnValue(undefined);

function Form({ start }) {
  const [day, setDay] = useState(start);
  return <DayInput label="From" value={day} onChange={setDay} />;
}

const press = (name) => fireEvent.press(screen.getByRole("button", { name }));
const calendar = Platform.select({
  android: () => openDialog.mock.lastCall[0],
  ios: () => screen.UNSAFE_getByType(DateTimePicker).props,
});

it("opens the calendar on its day, takes the local day picked, and can be cleared", () => {
  render(<Form start="2026-03-01" />);
  press("From, 1 Mar 2026");
  expect(calendar().value).toEqual(new Date(2026, 2, 1));

  act(() => calendar().onValueChange({}, new Date(2026, 2, 9, 23, 59)));
  expect(screen.getByText("9 Mar 2026")).toBeVisible();

  press(COMMON.clearDate("From"));
  expect(screen.getByText(COMMON.anyDate)).toBeVisible();
  expect(screen.UNSAFE_queryByType(DateTimePicker)).toBeNull();
});

if (Platform.OS === "ios") {
  it("takes today as soon as the calendar shows it selected", () => {
    render(<Form />);
    press(/^From/);
    expect(screen.getByText("20 May 2026")).toBeVisible();
  });
} else {
  it("leaves the open dialog alone when the screen refreshes", () => {
    render(<Form />);
    press(/^From/);
    screen.rerender(<Form />);
    expect(openDialog).toHaveBeenCalledTimes(1);
  });
}
