import { extractTaskCandidates } from "./extract-task-candidates";
import { readDocumentCases } from "../../../test/fixtures/suggestions/read-cases";

// A Wednesday.
const NOW = new Date(2027, 1, 10, 10, 15);

function extract(text: string, locale = "en-GB") {
  return extractTaskCandidates(text, { now: NOW, locale });
}

function summarize(text: string, locale?: string) {
  return extract(text, locale).map(({ title, dueDate, startTime }) =>
    [title, dueDate, startTime].filter(Boolean).join(" "),
  );
}

describe("spoken lists", () => {
  test.each([
    [
      "en-GB",
      "um call the dentist tomorrow and then don't forget to buy stamps",
      ["Call the dentist 2027-02-11", "Buy stamps"],
    ],
    ["en-GB", "call mum buy milk pay the rent", ["Call mum", "Buy milk", "Pay the rent"]],
    ["en-GB", "dentist monday haircut friday", ["Dentist 2027-02-15", "Haircut 2027-02-12"]],
    [
      "en-GB",
      "tomorrow dentist at 9 and gym at 6pm",
      ["Dentist 2027-02-11 09:00", "Gym 2027-02-11 18:00"],
    ],
    ["en-GB", "gym Monday and Thursday", ["Gym 2027-02-15", "Gym 2027-02-11"]],
    [
      "de-DE",
      "Brot und Butter kaufen und morgen Oma anrufen",
      ["Brot und Butter kaufen", "Oma anrufen 2027-02-11"],
    ],
    [
      "fr-FR",
      "appeler maman demain et acheter du pain",
      ["Appeler maman 2027-02-11", "Acheter du pain"],
    ],
    ["es-ES", "tengo que llamar al banco y luego comprar pan", ["Llamar al banco", "Comprar pan"]],
  ])("in %s, %j is split into its tasks", (locale, text, expectedTasks) => {
    expect(summarize(text, locale)).toEqual(expectedTasks);
  });

  test.each([
    ["en-GB", "Call mum and dad tomorrow"],
    ["en-GB", "Sign and return the form by Friday"],
    ["en-GB", "Buy milk and put it in the fridge"],
    ["en-GB", "Tell Sam to buy milk"],
    ["en-GB", "Buy a gift for Sunday's party tomorrow"],
    ["en-GB", "Call the plumber tomorrow\nabout the kitchen sink"],
    ["de-DE", "Auto waschen und tanken"],
    ["fr-FR", "Faire réparer le vélo samedi"],
    ["es-ES", "Comprar pan y azúcar mañana"],
  ])("in %s, %j is one task", (locale, text) => {
    expect(extract(text, locale)).toHaveLength(1);
  });
});

describe("written lists", () => {
  test("each item is a task, and the heading is none", () => {
    expect(summarize("To do:\n- passport\n- oil change Friday 8:30am")).toEqual([
      "Passport",
      "Oil change 2027-02-12 08:30",
    ]);
  });

  test("a ticked item is no task", () => {
    expect(summarize("- [x] Passport\n- [ ] Visa\n- [ ] Hotel")).toEqual(["Visa", "Hotel"]);
  });

  test("a day on its own line dates the items below it", () => {
    expect(summarize("Friday:\n- gym 7am\nSaturday:\n- market")).toEqual([
      "Gym 2027-02-12 07:00",
      "Market 2027-02-13",
    ]);
  });

  test("a heading with a day dates the items below it", () => {
    expect(summarize("Shopping tomorrow:\n- milk\n- eggs")).toEqual([
      "Milk 2027-02-11",
      "Eggs 2027-02-11",
    ]);
  });

  test("in minutes, only the action items are tasks without a date", () => {
    const minutes =
      "Club minutes\nPresent: Ana, Bo\nBudget talk\n- Funds are fine\n\nActions\n- Bo to fix the gate";
    expect(summarize(minutes)).toEqual(["Bo to fix the gate"]);
  });
});

describe("documents", () => {
  test("the letter's own date, past events and opening hours are no tasks", () => {
    const letter =
      "Elm School\n10 February 2027\nDear parents,\nThe fair on 22 January raised £90.\nOpen Monday to Friday 8am - 4pm";
    expect(extract(letter)).toEqual([]);
  });

  test("a request without a date is a task, and a courtesy or a condition is none", () => {
    const body =
      "Please bring a packed lunch. Please contact us with questions. Please bring a coat if it rains.";
    expect(summarize(`Dear parents,\n${body}`)).toEqual(["Bring a packed lunch"]);
  });

  test("a request that the next sentence dates is one task", () => {
    expect(summarize("Dear parents,\nPlease sign the form. It is due on 5 March.")).toEqual([
      "Sign the form 2027-03-05",
    ]);
  });

  test("a range that names its month once is a task on its first day", () => {
    expect(summarize("Dear parents,\nThe book fair in the school hall runs 12 to 14 May.")).toEqual(
      ["The book fair in the school hall runs 2027-05-12"],
    );
  });

  test("a sentence with two dates gives two tasks", () => {
    expect(
      summarize("Dear Sam,\nPlease sign the form by 5 March and pay the fee by 12 March."),
    ).toEqual(["Sign the form 2027-03-05", "Pay the fee 2027-03-12"]);
  });

  test("a due date that a bill repeats gives one task, named after the sender", () => {
    expect(
      summarize("Vale Water\nPayment due 24/02/2027\nPlease pay the amount by 24/02/2027."),
    ).toEqual(["Payment – Vale Water 2027-02-24"]);
  });

  test("a period of days counts from the date of the letter", () => {
    expect(
      summarize(
        "Vale Water\n5 February 2027\nDear Sam,\nPlease return the meter card within 14 days.",
      ),
    ).toEqual(["Return the meter card 2027-02-19"]);
  });

  test("a date and a time on lines of their own belong to the heading above them", () => {
    expect(summarize("Eye test\nDate: 4 March 2027\nTime: 11:20")).toEqual([
      "Eye test 2027-03-04 11:20",
    ]);
  });

  test("a table that arrives column by column is put back together", () => {
    expect(
      summarize("Course plan\n\nAssignment\nEssay\nLab report\n\nDue\n5 March\n2 April"),
    ).toEqual(["Essay 2027-03-05", "Lab report 2027-04-02"]);
  });

  test("the source text is the whole sentence, and the phrases index into it", () => {
    const sentence = "Please return the signed consent form to the office by 5\nMarch 2027.";
    const [candidate] = extract(`Dear parents,\nWelcome back. ${sentence}`);
    expect(candidate?.sourceText).toBe(sentence);
    expect(candidate?.phrases.map(({ start, end }) => sentence.slice(start, end))).toEqual([
      "by 5\nMarch 2027",
    ]);
  });
});

test.each([
  ["Submit report (due Friday)", "Submit report"],
  ["Set up a 30-minute call with Ana on Friday", "Set up a call with Ana"],
  ["Hand the slips in by 5 March", "Hand the slips in"],
  ["Book Day is on 4 March and children may dress up.", "Book Day"],
  ["Band concert, 6pm in the hall", "Band concert in the hall"],
  ["Dear Sam,\nYour permit, issued on 2 April 2025, expires on 1 April.", "Your permit expires"],
  ["Dear Sam,\nPlease return the question-\nnaire by 5 March.", "Return the questionnaire"],
])("the title of %j is %j", (text, expectedTitle) => {
  expect(extract(text).map(({ title }) => title)).toEqual([expectedTitle]);
});

test("the labelled documents reach an F1 score of 0.95", () => {
  let matchCount = 0;
  let totalCount = 0;
  for (const { text, now, locale, expected } of readDocumentCases()) {
    const candidates = extractTaskCandidates(text, { now: new Date(now), locale });
    totalCount += candidates.length + expected.length;
    for (const { dueDate, startTime, titleKeywords } of expected) {
      const index = candidates.findIndex(
        (candidate) =>
          candidate.dueDate === dueDate &&
          candidate.startTime === startTime &&
          titleKeywords.some((keyword) => candidate.title.toLowerCase().includes(keyword)),
      );
      if (index !== -1) matchCount += candidates.splice(index, 1).length;
    }
  }
  expect((2 * matchCount) / totalCount).toBeGreaterThanOrEqual(0.95);
});
