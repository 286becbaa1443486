import { StyleSheet, View } from 'react-native';
import { useStoreValue } from '@/hooks/useStores';
import { CHIP_PADDING, StringChip } from './StringChip';

const MIN_CHIP_SIZE = 48;
const MAX_CHIP_SIZE = 62;

/** Distributes the chips evenly over one row, or over two if one is too narrow. */
export function getChipGrid(stringCount: number, availableWidth: number) {
  const rowCount = stringCount * MIN_CHIP_SIZE > availableWidth ? 2 : 1;
  const columnCount = Math.ceil(stringCount / rowCount);
  const chipSize = Math.min(MAX_CHIP_SIZE, Math.floor(availableWidth / columnCount));
  return { chipSize, width: columnCount * chipSize, height: rowCount * chipSize };
}

export function StringChips({ availableWidth }: { availableWidth: number }) {
  const stringMidis = useStoreValue('tuner', ({ config }) => config.stringMidis);
  const { chipSize, width } = getChipGrid(stringMidis.length, availableWidth);

  return (
    // The extra point keeps pixel rounding from wrapping the last chip of a row.
    <View style={[styles.grid, { width: width + 1 }]}>
      {stringMidis.map((midi, stringIndex) => (
        <StringChip
          key={stringIndex}
          stringIndex={stringIndex}
          stringCount={stringMidis.length}
          midi={midi}
          diameter={chipSize - 2 * CHIP_PADDING}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { alignSelf: 'center', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
