import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { AppState, type AppStateStatus } from "react-native";

import { AppProviders } from "@/screens/root/AppProviders";

import { loadTestRuntime, type TestRuntime, type TestRuntimeOptions } from "./load-test-runtime";

type RenderAppOptions = TestRuntimeOptions & {
  /** Local time. The default is a Wednesday morning, before working hours. */
  now?: string;
  url?: string;
  /** Runs after the stored data has loaded and before the first render. */
  prepare?: (runtime: TestRuntime) => Promise<unknown>;
};

const appStateListeners = new Set<(state: AppStateStatus) => void>();

/** Renders the whole app on fakes and fake timers. */
export async function renderApp({
  now = "2027-02-10T08:00",
  url = "/",
  prepare,
  ...runtimeOptions
}: RenderAppOptions = {}): Promise<TestRuntime> {
  jest.useFakeTimers({ now: new Date(now) });
  AppState.currentState = "active";
  jest.spyOn(AppState, "addEventListener").mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const runtime = await loadTestRuntime(runtimeOptions);
  await prepare?.(runtime);
  const getRuntime = async () => runtime;

  renderRouter("src/app", {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders services={runtime.services} getRuntime={getRuntime}>
        {children}
      </AppProviders>
    ),
  });
  await advanceTime();
  return runtime;
}

/** Lets promises finish, then the timers and animation frames of the next `durationMs`. */
export async function advanceTime(durationMs = 50): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function changeAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
  await advanceTime();
}

/** Presses the control with the accessibility label `label`. */
export async function press(label: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByLabelText(label));
  await advanceTime();
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

export async function pickDateTime(label: string, localDateTime: string): Promise<void> {
  const pickers = await screen.findAllByLabelText(label);
  fireEvent(pickers.at(-1)!, "change", new Date(localDateTime));
  await advanceTime();
}

export async function pressDialogButton(runtime: TestRuntime, label: string): Promise<void> {
  await act(async () => runtime.services.dialogs.pressButton(label));
  await advanceTime();
}

/** iOS draws the segmented control natively, so there a segment is not an element. */
export async function selectSegment(label: string): Promise<void> {
  const [control] = screen.UNSAFE_root.findAll((node) => node.props.values?.includes?.(label));
  const selectedSegmentIndex = control!.props.values.indexOf(label);
  fireEvent(control!, "change", { nativeEvent: { selectedSegmentIndex } });
  await advanceTime();
}

/** Captures `text` in the Type tab and continues to Review. */
export async function captureText(text: string): Promise<void> {
  await press("Capture a task");
  await enterText("What do you need to do?", text);
  await press("Continue");
}
