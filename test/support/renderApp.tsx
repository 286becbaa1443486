import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { createFakePhone, type FakePhone } from './fakePhone';

/** Long enough for a sheet or a screen transition to finish. */
const SETTLE_MS = 400;

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on a fake phone. */
export async function renderApp(existingPhone?: FakePhone) {
  const phone = existingPhone ?? (await createFakePhone());
  const { services, process } = phone.startProcess();
  render(<App services={services} />);
  await waitForUi();
  return { phone, process, services };
}

/** Effects run only when `act` ends, so the timers that they start need a second pass. */
export async function waitForUi(): Promise<void> {
  await advanceTime(SETTLE_MS / 2);
  await advanceTime(SETTLE_MS / 2);
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitForUi();
}
