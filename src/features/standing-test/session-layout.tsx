import type { PropsWithChildren, ReactNode } from 'react';

import { MuteButton } from './mute-button';
import { StackScreen } from '../../ui/screen/stack-screen';

/** The frame of each step of a test in progress. Leaving it keeps the test running. */
export function SessionLayout(props: PropsWithChildren<{ footer: ReactNode }>): ReactNode {
  return (
    <StackScreen
      title="Standing test"
      dismissType="minimize"
      headerAction={<MuteButton />}
      {...props}
    />
  );
}
