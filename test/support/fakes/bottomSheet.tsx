// The real sheet needs native layout events. The browser tests exercise it.
import { Portal } from '@gorhom/portal';
import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';

export { PortalProvider as BottomSheetModalProvider } from '@gorhom/portal';
export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native';

export const useBottomSheetInternal = () => null;
export const useBottomSheetTimingConfigs = (config: unknown) => config;

interface BottomSheetModalProps {
  ref: Ref<{ present(): void; dismiss(): void }>;
  children: ReactNode;
}

export function BottomSheetModal({ ref, children }: BottomSheetModalProps) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented ? <Portal>{children}</Portal> : null;
}
