import type { ReactNode } from 'react';

import { HistoryHeader } from './history-header';
import { HistoryList } from './history-list';
import { ScreenFrame } from '../../ui/screen/screen-frame';

export function HistoryScreen(): ReactNode {
  return (
    <ScreenFrame>
      <HistoryHeader />
      <HistoryList />
    </ScreenFrame>
  );
}
