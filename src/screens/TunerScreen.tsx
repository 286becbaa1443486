import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Phone from 'lucide-react-native/icons/phone';
import { useEffect } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Glow } from '@/components/Glow';
import { MicrophonePrompt } from '@/components/MicrophonePrompt';
import { Screen } from '@/components/Screen';
import { TunerHeader } from '@/components/tuner/TunerHeader';
import { TunerPanel } from '@/components/tuner/TunerPanel';
import { useStoreValue } from '@/hooks/useStores';
import type { TunerStackParams } from '@/navigation/routes';

export function TunerScreen({ navigation }: NativeStackScreenProps<TunerStackParams, 'Tuner'>) {
  const isFocused = useIsFocused();
  const setFocused = useStoreValue('tuner', (state) => state.setFocused);

  useEffect(() => {
    if (!isFocused) return;
    setFocused(true);
    return () => setFocused(false);
  }, [isFocused, setFocused]);

  return (
    <Screen backdrop={<StatusGlow />}>
      <TunerHeader onOpenPresets={() => navigation.navigate('PresetLibrary')} />
      <TunerContent />
    </Screen>
  );
}

function StatusGlow() {
  const status = useStoreValue('tuner', ({ tuning }) => tuning.reading?.status);
  return (
    <>
      <Glow color="inTune" isVisible={status === 'inTune'} />
      <Glow color="flat" isVisible={status === 'flat'} />
      <Glow color="sharp" isVisible={status === 'sharp'} />
    </>
  );
}

function TunerContent() {
  const isAllowed = useStoreValue('permission', ({ status }) => status === 'granted');
  const isRecording = useStoreValue('audio', (state) =>
    state.runningActivities.includes('recorder'),
  );
  const isInterrupted = useStoreValue('audio', (state) => state.isInterrupted);
  const isBusy = useStoreValue('tuner', (state) => state.microphoneStatus === 'busy');
  const hasFailed = useStoreValue('tuner', (state) => state.microphoneStatus === 'failed');
  const retryMicrophone = useStoreValue('tuner', (state) => state.retryMicrophone);
  const retryAction = { label: 'Retry', onPress: retryMicrophone };

  if (!isAllowed) return <MicrophonePrompt />;
  if (isRecording) {
    return (
      <EmptyState
        icon={Mic}
        title="The recorder has the microphone"
        message="The tuner listens again when you stop recording."
      />
    );
  }
  if (isInterrupted || isBusy) {
    return (
      <EmptyState
        icon={Phone}
        title="The tuner is paused"
        message="A call or another app is using the microphone."
        action={retryAction}
      />
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon={MicOff}
        title="The microphone isn’t responding"
        message="A call or another app may be using it."
        action={retryAction}
      />
    );
  }
  return <TunerPanel />;
}
