import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import type { CalendarEvent } from "@/domain/calendar/calendar-event";
import type { Task } from "@/domain/task/task";

import { buildTask, toIsoInstant } from "./build-task";
import { advanceTime, renderApp } from "./render-app";
import { FakeCalendarReader } from "../fakes/FakeCalendarReader";

type RenderAppOptions = NonNullable<Parameters<typeof renderApp>[0]>;

/** A task scheduled at `time` on 10 February 2027. */
export function buildBlock(time: string, overrides: Partial<Task> = {}): Task {
  return buildTask({ scheduledStart: toIsoInstant(`2027-02-10T${time}`), ...overrides });
}

/** Renders the app with calendar access on. */
export function renderWithCalendar(
  events: CalendarEvent[],
  { reader, ...options }: RenderAppOptions & { reader?: Partial<FakeCalendarReader> } = {},
) {
  return renderApp({
    ...options,
    services: { calendarReader: Object.assign(new FakeCalendarReader(events), reader) },
    settings: { calendarEnabled: true, ...options.settings },
  });
}

/** Performs the accessibility action with the text `actionLabel` on the control `label`. */
export async function performAction(label: string | RegExp, actionLabel: string): Promise<void> {
  const control = screen.getByLabelText(label);
  const actions: { name: string; label?: string }[] = control.props.accessibilityActions;
  const actionName = actions.find((action) => action.label === actionLabel)!.name;
  fireEvent(control, "accessibilityAction", { nativeEvent: { actionName } });
  await advanceTime();
}

/** Presses `pressY` points below the block's top edge, moves by `offsetY`, and ends the gesture. */
export async function dragBlock(
  taskId: string,
  {
    pressY = 5,
    offsetY,
    endState = State.END,
  }: { pressY?: number; offsetY: number; endState?: State },
): Promise<void> {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`drag-${taskId}`), [
      { state: State.BEGAN, y: pressY, absoluteY: 400 },
      { state: State.ACTIVE, y: pressY, absoluteY: 400 },
      { state: State.ACTIVE, absoluteY: 400 + offsetY },
      { state: endState, absoluteY: 400 + offsetY },
    ]),
  );
  await advanceTime();
}
