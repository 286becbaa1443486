import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorScreen({ title, message, onRetry }: ErrorScreenProps) {
  return (
    <Screen coversTabBar>
      <EmptyState
        icon={TriangleAlert}
        title={title}
        message={message}
        action={{ label: 'Retry', onPress: onRetry }}
      />
    </Screen>
  );
}
