import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import { useStoreValue } from '@/hooks/useStores';
import { listBeatLevels } from '@/lib/metronome/beatPattern';
import { BeatDot } from './BeatDot';

/** One dot for each beat. A bar that does not fit in one row is split evenly between two. */
export function BeatDots() {
  const levels = useStoreValue(
    'metronome',
    useShallow((state) => listBeatLevels(state.config)),
  );
  const setBeatLevel = useStoreValue('metronome', (state) => state.setBeatLevel);
  const rowWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SPACING.md;
  const fitsOneRow = levels.length * MIN_TOUCH_SIZE <= rowWidth;
  const firstRowLength = fitsOneRow ? levels.length : Math.ceil(levels.length / 2);

  const dots = levels.map((level, beatIndex) => (
    <BeatDot
      key={beatIndex}
      beatIndex={beatIndex}
      level={level}
      onLevelChange={(nextLevel) => setBeatLevel(beatIndex, nextLevel)}
    />
  ));

  return (
    <View>
      <View style={styles.row}>{dots.slice(0, firstRowLength)}</View>
      <View style={styles.row}>{dots.slice(firstRowLength)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
});
