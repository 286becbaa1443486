import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import FileX from 'lucide-react-native/icons/file-x';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRowText } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { type ColorToken, MAX_FIXED_TEXT_SCALE, RADIUS, SPACING } from '@/constants/tokens';
import { useClipDeletion } from '@/hooks/useClipDeletion';
import { usePalette } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';
import type { Clip } from '@/lib/recorder/clips';
import { formatClipDetails, formatClipDuration } from '@/lib/recorder/clipText';

const MIN_WINDOW_WIDTH_FOR_ICON = 370;

/** Hidden on a narrow screen and at large text sizes, where the text needs the width. */
function ClipIcon({ icon, color }: { icon: LucideIcon; color: ColorToken }) {
  const palette = usePalette();
  const scaledWindowWidth = useWindowDimensions().width / useTextScale();
  if (scaledWindowWidth < MIN_WINDOW_WIDTH_FOR_ICON) return null;
  return (
    <View style={[styles.iconCircle, { backgroundColor: palette.well }]}>
      <Icon icon={icon} size={20} color={color} />
    </View>
  );
}

export function ClipRow({ clip, todayMs }: { clip: Clip; todayMs: number }) {
  const navigation = useNavigation();
  const duration = formatClipDuration(clip);
  const details = formatClipDetails(clip, todayMs);

  return (
    <Touchable
      label={`${clip.name}, ${duration}, ${details}`}
      hint="Opens the player"
      onPress={() => navigation.navigate('ClipPlayer', { clipId: clip.id })}
      style={styles.row}
    >
      <ClipIcon icon={AudioLines} color="accentInk" />
      <ListRowText title={clip.name} subtitle={details} />
      <AppText weight="semibold" isTabular maxScale={MAX_FIXED_TEXT_SCALE}>
        {duration}
      </AppText>
    </Touchable>
  );
}

export function MissingClipRow({ clip }: { clip: Clip }) {
  const confirmDeletion = useClipDeletion(clip);

  return (
    <View style={[styles.row, styles.missingRow]}>
      <ClipIcon icon={FileX} color="muted" />
      <ListRowText
        title={clip.name}
        titleColor="muted"
        subtitle="File missing"
        subtitleColor="danger"
      />
      <IconButton
        label={`Delete ${clip.name}`}
        icon={Trash}
        color="danger"
        onPress={confirmDeletion}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 58,
    paddingHorizontal: SPACING.lg,
  },
  missingRow: { paddingRight: SPACING.xs },
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: RADIUS.pill,
  },
});
