import { FakeMapSurface } from '@fernlark/dev/app/FakeMapSurface';
import { createApp } from '@fernlark/mobile/app/App';
import type { AppDependencies } from '@fernlark/mobile/app/dependencies';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import type { TestPhone } from './testPhone';

const MIN_TIME_STEP_MS = 100;
const MAX_TIME_STEP_COUNT = 10;
/** Covers the renders, storage writes and instant replies that follow an interaction. */
const SETTLE_DURATION_MS = 400;

export const VIEW_LAYOUT = { x: 0, y: 0, width: 400, height: 600 };

const measuredViews = new WeakSet<object>();
const appStateListeners = new Set<(state: AppStateStatus) => void>();

/** The test renderer has no layout engine, so each new view with `onLayout` receives `VIEW_LAYOUT`. */
function measureNewViews(): void {
  const views = screen.UNSAFE_root.findAll(
    (node) => node.type === 'View' && node.props.onLayout && !measuredViews.has(node),
  );
  for (const view of views) {
    measuredViews.add(view);
    act(() => void view.props.onLayout({ nativeEvent: { layout: VIEW_LAYOUT } }));
  }
}

/** Advances the fake clock in steps, so that React renders between the timers. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS): Promise<void> {
  const stepMs = Math.max(MIN_TIME_STEP_MS, durationMs / MAX_TIME_STEP_COUNT);
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
    measureNewViews();
  }
}

/** Starts the whole app on `phone`, without the timers of any earlier launch. */
export async function launchApp(phone: TestPhone, overrides: Partial<AppDependencies> = {}): Promise<void> {
  jest.clearAllTimers();
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const App = createApp({ ...phone, MapSurface: FakeMapSurface, ...overrides });
  render(<App />);
  await advanceTime();
}

/** Kills the app and launches it again. Only `phone` keeps its state. */
export async function restartApp(phone: TestPhone): Promise<void> {
  screen.unmount();
  await launchApp(phone);
}

/** Runs `trigger`, which causes a state update, and waits for the app's response. */
export async function triggerEvent(trigger: () => unknown): Promise<void> {
  await act(async () => void (await trigger()));
  await advanceTime();
}

export function setAppState(state: AppStateStatus): Promise<void> {
  return triggerEvent(() => appStateListeners.forEach((listener) => listener(state)));
}

export function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = screen.getByRole(role, { name });
  return triggerEvent(() => fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** The headers of covered screens are hidden only natively, so the last Back button is the visible one. */
export function pressBack(): Promise<void> {
  const button = screen.getAllByRole('button', { name: 'Back' }).at(-1);
  return triggerEvent(() => fireEvent.press(button));
}

/** Both presses arrive before any asynchronous work of the first has run. */
export async function pressButtonTwice(name: string): Promise<void> {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();
}

export function getSheet() {
  return within(screen.getByTestId('sheet'));
}

export function pressSheetButton(name: string | RegExp): Promise<void> {
  const button = getSheet().getByRole('button', { name });
  return triggerEvent(() => fireEvent.press(button));
}

/** Queries by label, because a tab has the role `button` on iOS and `tab` on Android. */
export function openTab(name: 'Identify' | 'Map' | 'Finds'): Promise<void> {
  const tab = screen.getByLabelText(name);
  return triggerEvent(() => fireEvent.press(tab));
}

/** Does not advance the clock, so a debounced handler has not run on return. */
export function typeText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** The title of the top stack screen. The native header draws it, so it is a prop and not a text element. */
export function getHeaderTitle(): string {
  return screen.UNSAFE_getAllByType('RNSScreenStackHeaderConfig').at(-1).props.title;
}

export function getHeading(name: string | RegExp) {
  return screen.getByRole('heading', { name });
}
