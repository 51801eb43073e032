import { useQueryClient } from '@tanstack/react-query';

import MessageView from './ui/MessageView';
import Screen from './ui/Screen';

export default function ErrorFallback({ onRetry }) {
  const queryClient = useQueryClient();

  function retryWithoutCache() {
    // Cached data may have caused the error, and would cause it again before a reload finished.
    queryClient.removeQueries({ type: 'inactive' });
    onRetry();
  }

  return (
    <Screen edges={['top', 'bottom']}>
      <MessageView
        hasClosedEyes
        title="Something went wrong"
        message="Daylark couldn’t show this screen. Your saved events are safe."
        actionLabel="Try again"
        onAction={retryWithoutCache}
      />
    </Screen>
  );
}
