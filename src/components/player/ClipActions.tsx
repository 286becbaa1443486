import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { SPACING } from '@/constants/tokens';
import { useClipDeletion } from '@/hooks/useClipDeletion';
import type { Clip } from '@/lib/recorder/clips';
import { RenameClipSheet } from '@/modals/RenameClipSheet';

export function ClipActions({ clip }: { clip: Clip }) {
  const confirmDeletion = useClipDeletion(clip);
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <View style={styles.actions}>
      <Button
        label="Rename"
        variant="secondary"
        icon={Pencil}
        onPress={() => setIsRenaming(true)}
        style={styles.button}
      />
      <Button
        label="Delete"
        variant="danger"
        icon={Trash}
        onPress={confirmDeletion}
        style={styles.button}
      />
      <RenameClipSheet clip={clip} isOpen={isRenaming} onClose={() => setIsRenaming(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  button: { flex: 1 },
});
