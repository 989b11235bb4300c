import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { useStores } from '../../stores/store-context';
import { IconButton } from '../../ui/icon-button';

export const MuteButton = observer(function MuteButton(): ReactNode {
  const { settings, standingTest } = useStores();
  const { isSpeechMuted } = settings.value;
  return (
    <IconButton
      label={isSpeechMuted ? 'Unmute spoken prompts' : 'Mute spoken prompts'}
      icon={isSpeechMuted ? VolumeX : Volume2}
      onPress={() => standingTest.prompter.setSpeechMuted(!isSpeechMuted)}
    />
  );
});
