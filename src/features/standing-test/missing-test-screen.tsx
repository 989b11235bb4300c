import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { MessageScreen } from '../../ui/screen/message-screen';
import { useGoBack } from '../../ui/screen/use-go-back';

export function MissingTestScreen(): ReactNode {
  const goBack = useGoBack();
  return (
    <MessageScreen
      icon={SearchX}
      title="This test isn’t here"
      message="It may have been deleted or moved to another day. History lists all your tests."
      action={{ title: 'Go back', onPress: goBack }}
    />
  );
}
