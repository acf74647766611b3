import { getNextDueDate } from "@/domain/recurrence/get-next-due-date";

import { parseRepeatRule } from "./parse-repeat-rule";

test.each([
  ["FREQ=MONTHLY;BYMONTHDAY=-1", "2027-02-28", "2027-03-31"],
  ["FREQ=MONTHLY;BYMONTHDAY=30", "2027-02-28", "2027-03-30"],
  ["FREQ=MONTHLY;INTERVAL=3;BYMONTHDAY=-1", "2027-06-30", "2027-09-30"],
  ["FREQ=MONTHLY;BYMONTHDAY=28", "2027-03-02", "2027-03-28"],
  ["FREQ=WEEKLY;BYDAY=FR", "2027-02-13", "2027-02-19"],
  ["FREQ=WEEKLY;BYDAY=SU,MO,TU,WE,TH,FR,SA", "2027-02-13", "2027-02-14"],
  ["FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=10", "2027-02-13", "2028-02-10"],
])("%s, due on %s, is next due on %s", (rule, dueDate, expectedDate) => {
  expect(getNextDueDate(parseRepeatRule(rule, dueDate)!, dueDate)).toBe(expectedDate);
});

test.each([
  "FREQ=WEEKLY;INTERVAL=2;BYDAY=FR",
  "FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,MO,TU,WE,TH,FR,SA",
  "FREQ=MONTHLY;BYMONTHDAY=-2",
  "FREQ=MONTHLY;BYMONTHDAY=1,15",
  "FREQ=MONTHLY;BYDAY=2SA",
])("%s, due on Saturday 13 February, gives no rule", (rule) => {
  expect(parseRepeatRule(rule, "2027-02-13")).toBeNull();
});
