import FileX from 'lucide-react-native/icons/file-x';
import { EmptyState } from '@/components/EmptyState';
import { useClipDeletion } from '@/hooks/useClipDeletion';
import type { Clip } from '@/lib/recorder/clips';

export function MissingClipNotice({ clip }: { clip: Clip }) {
  const confirmDeletion = useClipDeletion(clip);

  return (
    <EmptyState
      icon={FileX}
      title="File missing"
      message={`The sound of “${clip.name}” is no longer on this phone.`}
      action={{ label: 'Delete', onPress: confirmDeletion }}
    />
  );
}
