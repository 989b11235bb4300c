import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useEffect, type ReactNode } from 'react';

import { announceMessage } from '../ui/announce-message';
import { Banner } from '../ui/banner';

const NOTICE_TEXT =
  'Get urgent care if this is your first faint, you were hurt, it happened while exercising or lying down, or you have chest pain or trouble breathing.';

/** Announces itself on mount, because it appears outside the screen reader's focus. */
export function SyncopeNotice(): ReactNode {
  useEffect(() => announceMessage(NOTICE_TEXT), []);
  return <Banner icon={HeartHandshake} tone="accent" title="After a faint" message={NOTICE_TEXT} />;
}
