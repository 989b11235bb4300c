import type { ReactNode } from 'react';

import { DisclaimerCard } from '../../components/disclaimer-card';
import { Footnote } from '../../ui/footnote';
import { PulseIllustration } from '../../ui/pulse-illustration';
import { StackScreen } from '../../ui/screen/stack-screen';

export function NoticeScreen(): ReactNode {
  return (
    <StackScreen title="Medical notice">
      <PulseIllustration width={240} />
      <DisclaimerCard />
      <Footnote text="Trends, insights and reports describe what you logged. Talk with your care team before you change medication, salt, fluid or exercise." />
    </StackScreen>
  );
}
