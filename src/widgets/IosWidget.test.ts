import { buildIosTimeline, getCompletionCommands } from "./ios-timeline";
import { IosWidget } from "./IosWidget";
import { buildTask, toIsoInstant } from "../../test/support/build-task";
import { buildTestSnapshot } from "../../test/support/build-test-snapshot";
import { collectProps, loadIosWidget } from "../../test/support/ios-widget-runtime";

const MEDIUM = { widgetFamily: "systemMedium" };
const FAMILIES = ["systemSmall", "systemMedium", "accessoryRectangular"];

let widget: Awaited<ReturnType<typeof loadIosWidget>>;
const plumber = buildTask({ scheduledStart: toIsoInstant("2027-02-10T12:00") });
const shoes = buildTask({ title: "Order shoes", durationMin: 20 });
const tasks = [
  plumber,
  buildTask({ title: "Draft quote", scheduledStart: toIsoInstant("2027-02-10T13:05") }),
  shoes,
  buildTask({ title: "Clear the shed" }),
  buildTask({ title: "Reply", completedAt: toIsoInstant("2027-02-10T09:00") }),
];
const timeline = buildIosTimeline(buildTestSnapshot(tasks));
const { props } = timeline[0]!;

const getTexts = (widgetProps: object, environment = MEDIUM) =>
  collectProps(widget.render(widgetProps, environment), "text");

beforeAll(async () => {
  widget = await loadIosWidget(IosWidget);
  jest.useFakeTimers({ now: new Date("2027-02-10T11:50") });
});

test("the medium widget shows the progress and the next three tasks", () => {
  expect(getTexts(props).join("|")).toBe(
    "Today|1 of 5 done|Call plumber|12:00|Draft quote|13:05|Order shoes|20 min",
  );
});

test("the medium widget links to each way of capturing", () => {
  expect(collectProps(widget.render(props, MEDIUM), "destination").slice(0, 3)).toEqual([
    "fernday://capture?tab=speak",
    "fernday://capture?tab=scan",
    "fernday://capture?tab=type",
  ]);
});

test("the lock screen shows three lines, with the time before a scheduled task", () => {
  expect(getTexts(props, { widgetFamily: "accessoryRectangular" })).toEqual([
    "12:00 Call plumber",
    "13:05 Draft quote",
    "Order shoes",
  ]);
});

test.each(FAMILIES)("a tick in %s becomes a command with the time of the tap", (widgetFamily) => {
  const pressedProps = widget.press(props, { widgetFamily }, plumber.id);

  const commands = getCompletionCommands([{ date: new Date(), props: pressedProps }]);

  expect(commands.map(({ json }) => JSON.parse(json))).toEqual([
    { type: "completeTask", taskId: plumber.id, requestedAt: toIsoInstant("2027-02-10T11:50") },
  ]);
});

test("a tick moves the next task up and advances the progress, without the app", () => {
  expect(getTexts(widget.press(props, MEDIUM, plumber.id)).join("|")).toBe(
    "Today|2 of 5 done|Draft quote|13:05|Order shoes|20 min|Clear the shed|30 min",
  );
});

test("ticking every task shows the all-done text", () => {
  const pressedProps = props.rows.reduce(
    (currentProps, row) => widget.press(currentProps, MEDIUM, row.taskId),
    props,
  );

  expect(getTexts(pressedProps)).toEqual(["Today", "5 of 5 done", "All done for today."]);
});

test("a task ticked yesterday is neither listed nor counted today", () => {
  const { completions } = widget.press(props, MEDIUM, shoes.id);
  const tomorrow = timeline.find(({ date }) => date >= new Date("2027-02-11T00:00"))!;

  expect(getTexts({ ...tomorrow.props, completions })).toEqual([
    "Today",
    "0 of 1 done",
    "Clear the shed",
    "30 min",
  ]);
});

test.each(FAMILIES)("%s says when nothing is planned", (widgetFamily) => {
  const [entry] = buildIosTimeline(buildTestSnapshot([]));

  expect(getTexts(entry!.props, { widgetFamily })).toContain("Nothing planned today.");
});

test("past the end of its timeline the widget asks for the app instead of guessing", () => {
  expect(getTexts(timeline.at(-1)!.props)).toEqual(["Today", "Open Fernday to see your tasks."]);
});

test.each(FAMILIES)("%s draws WidgetKit's placeholder, which has no props", (widgetFamily) => {
  expect(widget.render({}, { widgetFamily }).type).toBe("ImageView");
});

test("the props hold no null or undefined, which UserDefaults cannot store", () => {
  const json = JSON.stringify(timeline, (_key, value) => value ?? "missing value");

  expect(json).not.toContain("missing value");
});
