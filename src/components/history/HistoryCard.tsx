import { Button } from '@/components/Button';

export function HistoryCard({ onPress }: { onPress: () => void }) {
  return <Button label="Session History" onPress={onPress} />;
}
