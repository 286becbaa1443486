import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOpenSheetCount = create(() => 0);

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  useOpenSheetCount.setState((count) => count + 1);
  return () => useOpenSheetCount.setState((count) => count - 1);
}

/** Sheets share a window with `children`, which a screen reader must not reach under a sheet. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const hasOpenSheet = useOpenSheetCount((count) => count > 0);

  return (
    <BottomSheetModalProvider>
      {/* Without `collapsable`, each change of `aria-hidden` would reparent the native views. */}
      <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.content}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
