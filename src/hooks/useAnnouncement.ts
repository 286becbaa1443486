import { useEffect, useRef } from 'react';
import { useServices } from './useServices';

/** Has a screen reader speak `message` whenever it changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  const { screenReader } = useServices();
  const previousMessageRef = useRef(message);

  useEffect(() => {
    if (message && message !== previousMessageRef.current) screenReader.announce(message);
    previousMessageRef.current = message;
  }, [message, screenReader]);
}
