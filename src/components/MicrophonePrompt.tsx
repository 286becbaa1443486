import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useStoreValue } from '@/hooks/useStores';
import { EmptyState } from './EmptyState';

const PRIVACY_MESSAGE = 'It listens only while you tune or record. Sound never leaves this phone.';
const BLOCKED_MESSAGE =
  'Microphone access is off. Grant opens your phone’s settings, where you can turn it on.';

/** Shown instead of the tuner or the record button until the microphone is allowed. */
export function MicrophonePrompt({ hasIcon = true }: { hasIcon?: boolean }) {
  const status = useStoreValue('permission', (state) => state.status);
  const requestPermission = useStoreValue('permission', (state) => state.requestPermission);
  const icon = status === 'undetermined' ? Mic : MicOff;

  return (
    <EmptyState
      icon={hasIcon ? icon : undefined}
      title="Pegbox needs the microphone"
      message={status === 'blocked' ? `${PRIVACY_MESSAGE}\n\n${BLOCKED_MESSAGE}` : PRIVACY_MESSAGE}
      action={{ label: 'Grant', onPress: requestPermission }}
    />
  );
}
