import { createStores } from '@/store';
import { createFakePhone, type FakePhone } from './fakePhone';

export type LaunchedStores = Awaited<ReturnType<typeof launchStores>>;

/** Launches every store without a UI. Passing an earlier launch's `phone` kills and relaunches. */
export async function launchStores(existingPhone?: FakePhone) {
  const phone = existingPhone ?? (await createFakePhone());
  const { services, process } = phone.startProcess();
  const toasts: string[] = [];
  const showToast = (message: string) => void toasts.push(message);
  const stores = await createStores(services, {
    showInfo: showToast,
    showWarning: showToast,
    showError: showToast,
  });
  return { phone, process, services, stores, toasts };
}
