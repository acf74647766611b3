import { parseTaskText } from "./parse-task-text";
import { suggestSingleTask } from "./suggest-single-task";

const CONTEXT = { now: new Date(2027, 1, 10, 10, 15), locale: "en-GB" };

function buildLetter(body: string) {
  return `Elm School\n10 February 2027\nDear parents,\n${body}\nOffice open Monday to Friday, 8am to 4pm`;
}

test("a short phrase is read as when it is typed", () => {
  const text = "Call plumber tomorrow 45 min urgent";
  expect(suggestSingleTask(text, CONTEXT)).toEqual(parseTaskText(text, CONTEXT));
});

test("a letter is due on its earliest deadline, without the time of another event", () => {
  const letter = buildLetter(
    "The concert is on 2 March at 6pm. Pay by 19 March. Return the form by 5 March.",
  );
  expect(suggestSingleTask(letter, CONTEXT)).toMatchObject({
    title: "Elm School",
    dueDate: "2027-03-05",
    startTime: null,
    durationMin: 30,
  });
});

test("a letter without a deadline is due at its earliest appointment", () => {
  const letter = buildLetter("The trip is on 18 March. The concert is on 2 March at 6pm.");
  expect(suggestSingleTask(letter, CONTEXT)).toMatchObject({
    dueDate: "2027-03-02",
    startTime: "18:00",
  });
});

test("a letter's own date and opening hours give no date, time or duration", () => {
  expect(suggestSingleTask(buildLetter("Thank you for your help."), CONTEXT)).toMatchObject({
    dueDate: null,
    startTime: null,
    durationMin: 30,
    phrases: [],
  });
});

test("a deadline on the last of many pages is found", () => {
  const letter = buildLetter(`${"Nothing to see here.\n".repeat(500)}Return the form by 5 March.`);
  expect(suggestSingleTask(letter, CONTEXT).dueDate).toBe("2027-03-05");
});

test("a task typed above a pasted letter keeps its own date", () => {
  const text = `Call the school tomorrow\n${buildLetter("Return the form by 5 March.")}`;
  expect(suggestSingleTask(text, CONTEXT).dueDate).toBe("2027-02-11");
});
