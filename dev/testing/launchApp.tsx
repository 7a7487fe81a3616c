import { FakeMapSurface } from '@fernlark/dev/app/FakeMapSurface';
import { createApp } from '@fernlark/mobile/app/App';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { TestPhone } from './testPhone';

const TIME_STEP_MS = 100;

/** Advances the fake clock in steps, so that React renders between the timers. */
export async function advanceTime(durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(TIME_STEP_MS));
  }
}

/** Starts the whole app on `phone`. Calling it again after `screen.unmount()` is a restart. */
export async function launchApp(phone: TestPhone): Promise<void> {
  const App = createApp({ ...phone, MapSurface: FakeMapSurface });
  render(<App />);
  await advanceTime(300);
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(300);
}
