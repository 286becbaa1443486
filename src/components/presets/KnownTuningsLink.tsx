import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListMusic from 'lucide-react-native/icons/list-music';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { ListRow, ListRowText } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/tokens';

export function KnownTuningsLink({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <ListRow isFirst isLast>
      <Touchable label={label} onPress={onPress} style={styles.link}>
        <Icon icon={ListMusic} color="accentInk" />
        <ListRowText title={label} subtitle="Drop D, DADGAD, cello, mandolin…" />
        <Icon icon={ChevronRight} color="muted" />
      </Touchable>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: SPACING.lg },
});
