import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { ActivityBar } from '@/components/ActivityBar';
import { Glow } from '@/components/Glow';
import { ClipPlayback } from '@/components/player/ClipPlayback';
import { MissingClipNotice } from '@/components/player/MissingClipNotice';
import { PlayerSheet } from '@/components/player/PlayerSheet';
import { useStores, useStoreValue } from '@/hooks/useStores';
import type { RootStackParams } from '@/navigation/routes';

type ClipPlayerScreenProps = NativeStackScreenProps<RootStackParams, 'ClipPlayer'>;

export function ClipPlayerScreen({ navigation, route }: ClipPlayerScreenProps) {
  const { clipId } = route.params;
  const { openClip, closeClip } = useStores().player.getState();
  const clip = useStoreValue('clipLibrary', ({ clips }) => clips.find(({ id }) => id === clipId));
  const missingFileNames = useStoreValue('clipLibrary', (state) => state.missingFileNames);
  const isDeleted = clip === undefined;
  const isMissing = !isDeleted && missingFileNames.has(clip.fileName);

  useEffect(() => {
    void openClip(clipId);
    return () => void closeClip();
  }, [clipId, openClip, closeClip]);

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  return (
    <PlayerSheet
      backdrop={<Glow color="accent" isVisible={!isMissing} />}
      onClose={() => navigation.goBack()}
    >
      {clip && (isMissing ? <MissingClipNotice clip={clip} /> : <ClipPlayback clip={clip} />)}
      <ActivityBar focusedScreenName={route.name} />
    </PlayerSheet>
  );
}
