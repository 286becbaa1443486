import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '@/App';
import { createFakePhone, type FakePhone } from './fakePhone';

/** Long enough for a sheet or a screen transition to finish. */
const SETTLE_MS = 400;

const PHONE_LAYOUT = { x: 0, y: 0, width: 366, height: 700 };
const measuredViews = new WeakSet<object>();

/** Jest has no layout engine, so each view that measures itself receives a phone's size once. */
function reportLayouts(): void {
  const views = screen.UNSAFE_root.findAll(
    (node: typeof screen.root) =>
      typeof node.type === 'string' && node.props.onLayout && !measuredViews.has(node),
  );
  for (const view of views) {
    measuredViews.add(view);
    fireEvent(view, 'layout', { nativeEvent: { layout: PHONE_LAYOUT }, persist() {} });
  }
}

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
  reportLayouts();
  await advanceTime(SETTLE_MS / 2);
  reportLayouts();
}

export function openTab(name: string): Promise<void> {
  return pressControl(name, Platform.OS === 'ios' ? 'button' : 'tab');
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitForUi();
}
