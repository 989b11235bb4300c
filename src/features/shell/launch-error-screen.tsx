import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { useAppStore } from '../../stores/store-context';
import { MessageScreen } from '../../ui/screen/message-screen';

export const LaunchErrorScreen = observer(function LaunchErrorScreen(): ReactNode {
  const appStore = useAppStore();
  if (appStore.state.status === 'unsupportedVersion') {
    return (
      <MessageScreen
        icon={CircleArrowUp}
        title="Please update the app"
        message="Your journal was saved by a newer version. It hasn’t been changed, and will open after you update."
      />
    );
  }
  return (
    <MessageScreen
      icon={HardDrive}
      title="Couldn’t open your journal"
      message="Check that your phone has some free space, then try again."
      action={{ title: 'Try again', onPress: () => appStore.startStores() }}
    />
  );
});
