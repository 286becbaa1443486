import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { ActivityBarItem } from '@/components/ActivityBarItem';
import { TIMER_MODE_LABELS } from '@/constants/timer';
import { useStores, useStoreValue } from '@/hooks/useStores';
import { formatTimerCaption, getTimerReading } from '@/lib/timer/reading';
import { MODE_ICONS } from './modeIcons';

export function TimerBarItem() {
  const { pauseTimer, resumeTimer, finishTimer } = useStores().timer.getState();
  const run = useStoreValue('timer', (timer) => timer.run);
  if (!run) return null;

  const { state, mode, label, elapsedSec, plannedSec } = run;
  const isRunning = state === 'running';
  const actions = {
    running: { label: 'Pause timer', icon: Pause, onPress: pauseTimer },
    paused: { label: 'Resume timer', icon: Play, onPress: resumeTimer },
    finished: { label: 'Save session', icon: Square, onPress: finishTimer },
  };

  return (
    <ActivityBarItem
      screenName="PracticeTimer"
      toolName="Practice Timer"
      icon={MODE_ICONS[mode]}
      color={isRunning ? 'accentInk' : 'muted'}
      title={getTimerReading(elapsedSec, plannedSec).clockText}
      detail={
        isRunning ? (label ?? TIMER_MODE_LABELS[mode]) : formatTimerCaption(state, plannedSec)
      }
      action={actions[state]}
    />
  );
}
