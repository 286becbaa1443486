import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/tokens';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useStoreValue } from '@/hooks/useStores';
import { ReadoutCard } from './ReadoutCard';
import { SemitoneStrip } from './SemitoneStrip';
import { StatusLine } from './StatusLine';
import { getChipGrid, StringChips } from './StringChips';
import { TunerDial } from './TunerDial';
import { TunerFooter } from './TunerFooter';
import { TunerHint } from './TunerHint';

/** The height of everything but the chips, with the trace and a dial of full size. */
const FULL_LAYOUT_HEIGHT = 525;

/** The listening tuner. When the screen is short it drops the trace, and then shrinks the dial. */
export function TunerPanel() {
  const { width, height, onLayout } = useLayoutSize();
  const stringCount = useStoreValue('tuner', ({ config }) => config.stringMidis.length);
  const hasTrace = height >= FULL_LAYOUT_HEIGHT + getChipGrid(stringCount, width).height;

  return (
    <ScrollView
      onLayout={onLayout}
      style={styles.panel}
      contentContainerStyle={styles.content}
      alwaysBounceVertical={false}
      showsVerticalScrollIndicator={false}
    >
      {width > 0 && (
        <>
          <View style={styles.reading}>
            <TunerDial />
            <StatusLine />
          </View>
          <ReadoutCard hasTrace={hasTrace} />
          <View style={{ paddingTop: hasTrace ? SPACING.lg : SPACING.sm }}>
            {stringCount > 0 ? <StringChips availableWidth={width} /> : <SemitoneStrip />}
          </View>
          <TunerHint />
          <TunerFooter />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  content: { flexGrow: 1 },
  reading: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACING.xs },
});
