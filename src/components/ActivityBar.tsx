import { StyleSheet, View } from 'react-native';
import { FocusedScreenContext } from '@/components/ActivityBarItem';
import { MetronomeBarItem } from '@/components/metronome/MetronomeBarItem';
import { RecorderBarItem } from '@/components/recorder/RecorderBarItem';
import { TimerBarItem } from '@/components/timer/TimerBarItem';
import { ToneBarItem } from '@/components/tone/ToneBarItem';
import { MAX_CONTENT_WIDTH } from '@/constants/tokens';

/** Shows the tools that run on other screens. It takes its own row, and has no height when empty. */
export function ActivityBar({ focusedScreenName }: { focusedScreenName: string }) {
  return (
    <FocusedScreenContext value={focusedScreenName}>
      <View style={styles.bar}>
        <RecorderBarItem />
        <MetronomeBarItem />
        <ToneBarItem />
        <TimerBarItem />
      </View>
    </FocusedScreenContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
  },
});
