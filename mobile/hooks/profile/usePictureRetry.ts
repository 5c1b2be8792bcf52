import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/**
 * For a picture from the server. After `onFailure`, `attempt` goes up with the next data that the
 * app fetches: on a pull to refresh, a return to the screen, or a connection that is back.
 */
export function usePictureRetry() {
  const queryClient = useQueryClient();
  const [attempt, setAttempt] = useState(0);
  const [failedAttempt, setFailedAttempt] = useState<number>();

  useEffect(() => {
    if (failedAttempt !== attempt) return;
    return queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') setAttempt(attempt + 1);
    });
  }, [queryClient, attempt, failedAttempt]);

  return { attempt, onFailure: () => setFailedAttempt(attempt) };
}
