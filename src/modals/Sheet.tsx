import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { ignoreSecondTap } from '@/components/DoubleTapGuard';
import { IconButton } from '@/components/IconButton';
import { Surface } from '@/components/Surface';
import { MAX_CONTENT_WIDTH, MAX_FIXED_TEXT_SCALE, SPACING } from '@/constants/tokens';
import { SheetBackdrop, SheetBackground, SheetContainer, SheetHandle } from './SheetParts';
import { registerOpenSheet } from './SheetProvider';

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Disables dragging the sheet closed, so that `onClose` can ask before it discards input. */
  hasUnsavedChanges?: boolean;
  /** Called when the user asks to close the sheet. The owner then sets `isOpen` to false. */
  onClose: () => void;
  /**
   * Mounted each time the sheet opens. They render in a portal that receives new props one render
   * late, so a text field whose state is outside the sheet must be uncontrolled.
   */
  children: ReactNode;
}

export function Sheet({ isOpen, title, hasUnsavedChanges, onClose, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const isPresentedRef = useRef(false);
  const animationConfigs = useBottomSheetTimingConfigs({ duration: 220 });
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) return;
    const modal = modalRef.current;
    ignoreSecondTap();
    Keyboard.dismiss();
    modal?.present();
    isPresentedRef.current = true;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    const unregisterSheet = registerOpenSheet();
    return () => {
      ignoreSecondTap();
      unregisterSheet();
      subscription.remove();
      Keyboard.dismiss();
      // After `dismiss` on a modal that is already closed, the library ignores `present`.
      if (isPresentedRef.current) modal?.dismiss();
      isPresentedRef.current = false;
    };
  }, [isOpen]);

  // On a short screen the keyboard shrinks the sheet. A form's field and button are at its end.
  function revealFormEnd() {
    if (Keyboard.isVisible()) scrollRef.current?.scrollToEnd({ animated: false });
  }

  // The library ignores a `dismiss` that arrives before the sheet has started to open.
  function dismissIfClosed(snapIndex: number) {
    if (snapIndex >= 0 && !isPresentedRef.current) modalRef.current?.dismiss();
  }

  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // By default the sheet is one accessibility element, which hides its content on iOS.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={animationConfigs}
      backdropComponent={(props) => <SheetBackdrop {...props} onPress={onClose} />}
      backgroundComponent={SheetBackground}
      containerComponent={SheetContainer}
      handleComponent={SheetHandle}
      // Sliders and wheels in the content need their own drag gestures.
      enableContentPanningGesture={false}
      enablePanDownToClose={!hasUnsavedChanges}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      topInset={insets.top + SPACING.md}
      onChange={dismissIfClosed}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        ref={scrollRef}
        onLayout={revealFormEnd}
        keyboardShouldPersistTaps="always"
        alwaysBounceVertical={false}
      >
        <Surface
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <View style={styles.header}>
            <AppText
              role="heading"
              size="title"
              weight="semibold"
              maxScale={MAX_FIXED_TEXT_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton
              label="Close"
              icon={X}
              color="muted"
              onPress={onClose}
              style={styles.closeButton}
            />
          </View>
          {children}
        </Surface>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  closeButton: { alignItems: 'flex-end' },
});
