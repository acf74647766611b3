import { toggleCalendarId } from "./calendar-event";

const calendars = ["work", "home"].map((id) => ({ id, title: id, accountName: "" }));

test("turning one of all calendars off lists the others", () => {
  expect(toggleCalendarId(calendars, [], "work")).toEqual(["home"]);
});

test("turning the last one back on selects every calendar again, future ones too", () => {
  expect(toggleCalendarId(calendars, ["home"], "work")).toEqual([]);
});

test("the only selected calendar cannot be turned off", () => {
  expect(toggleCalendarId(calendars, ["home"], "home")).toBeNull();
});

test("the id of a removed calendar is dropped", () => {
  expect(toggleCalendarId(calendars, ["removed"], "home")).toEqual(["home"]);
});
