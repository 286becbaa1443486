import type { LucideIcon } from 'lucide-react-native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Timer from 'lucide-react-native/icons/timer';
import type { TimerMode } from '@/constants/timer';

export const MODE_ICONS: Record<TimerMode, LucideIcon> = { countdown: Hourglass, stopwatch: Timer };
