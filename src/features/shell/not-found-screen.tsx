import { useRouter } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';

import { MessageScreen } from '../../ui/screen/message-screen';

export function NotFoundScreen(): ReactNode {
  const router = useRouter();
  return (
    <MessageScreen
      icon={Compass}
      title="This page doesn’t exist"
      message="The link may be old or mistyped."
      action={{ title: 'Go to Today', onPress: () => router.dismissTo('/') }}
    />
  );
}
