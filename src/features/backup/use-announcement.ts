import { useEffect } from 'react';

import { announceMessage } from '../../ui/announce-message';

/** Tells a screen reader about content that appears without navigation. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
