import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import { useLayoutSize } from '@/hooks/useLayoutSize';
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
  const { width, onLayout } = useLayoutSize();
  const fitsOneRow = width === 0 || levels.length * MIN_TOUCH_SIZE <= width;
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
    <View onLayout={onLayout}>
      <View style={styles.row}>{dots.slice(0, firstRowLength)}</View>
      <View style={styles.row}>{dots.slice(firstRowLength)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
});
