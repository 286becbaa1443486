import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Surface } from '@/components/Surface';
import { MODE_ICONS } from '@/components/timer/modeIcons';
import { Touchable } from '@/components/Touchable';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';
import { formatPracticeDuration } from '@/lib/history/duration';
import {
  formatSessionDetails,
  getSessionTitle,
  type PracticeSession,
} from '@/lib/history/sessions';

export interface SessionActions {
  onEdit: (session: PracticeSession) => void;
  /** Asks for confirmation, and resolves with true if the session was deleted. */
  onDelete: (session: PracticeSession) => Promise<boolean>;
}

/** Above this text scale, the duration moves from the end of the row to a line of its own. */
const MAX_INLINE_TEXT_SCALE = 1.3;

function DeleteAction() {
  const palette = usePalette();
  return (
    <View style={[styles.deleteAction, { backgroundColor: palette.danger }]}>
      <Icon icon={Trash} color="onStatus" />
    </View>
  );
}

const renderDeleteAction = () => <DeleteAction />;

export function SessionRow({
  session,
  onEdit,
  onDelete,
}: SessionActions & { session: PracticeSession }) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isDurationInline = useTextScale() <= MAX_INLINE_TEXT_SCALE;
  const title = getSessionTitle(session);
  const details = formatSessionDetails(session);
  const durationText = formatPracticeDuration(session.actualSec);
  const duration = <AppText weight="semibold">{durationText}</AppText>;

  // The row closes at once, because the list recycles it for another session after a deletion.
  function handleSwipe() {
    swipeableRef.current?.close();
    void onDelete(session);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderDeleteAction}
      overshootRight={false}
      // A drag to the right is left to the navigator's back gesture.
      dragOffsetFromLeftEdge={MAX_CONTENT_WIDTH}
      onSwipeableWillOpen={handleSwipe}
    >
      <Surface>
        <Touchable
          label={`${title}, ${durationText}, ${details}`}
          hint="Edit or delete this session"
          onPress={() => onEdit(session)}
          style={styles.row}
        >
          <Icon icon={MODE_ICONS[session.mode]} color="accentInk" />
          <View style={styles.text}>
            <AppText numberOfLines={2}>{title}</AppText>
            {!isDurationInline && duration}
            <AppText size="caption" color="muted">
              {details}
            </AppText>
            {session.note !== null && (
              <AppText size="caption" numberOfLines={1}>
                {session.note}
              </AppText>
            )}
          </View>
          {isDurationInline && duration}
        </Touchable>
      </Surface>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
    paddingHorizontal: SPACING.lg,
  },
  text: { flex: 1, gap: 2 },
  deleteAction: { alignItems: 'center', justifyContent: 'center', width: 88 },
});
