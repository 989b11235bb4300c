import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileX from 'lucide-react-native/icons/file-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';

import { ProgressCard } from './progress-card';
import { useAnnouncement } from './use-announcement';
import type { Failure, Progress } from '../../stores/backup/operation-store';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { StackScreen } from '../../ui/screen/stack-screen';
import { useGoBack } from '../../ui/screen/use-go-back';

interface ProgressScreenProps {
  screenTitle: string;
  progress: Progress;
}

export function ProgressScreen({ screenTitle, progress }: ProgressScreenProps): ReactNode {
  return (
    <StackScreen title={screenTitle}>
      <EmptyState title="One moment" message="Please keep the app open until this finishes." />
      <ProgressCard {...progress} />
    </StackScreen>
  );
}

interface FailureScreenProps {
  screenTitle: string;
  failure: Failure;
  onChooseFile: () => void;
}

export function FailureScreen({
  screenTitle,
  failure,
  onChooseFile,
}: FailureScreenProps): ReactNode {
  const { title, message, onRetry } = failure;
  useAnnouncement(`${title}. ${message}`);
  return (
    <StackScreen
      title={screenTitle}
      footer={
        <Button
          title={onRetry ? 'Try again' : 'Choose another file'}
          onPress={onRetry ?? onChooseFile}
        />
      }
    >
      <EmptyState
        icon={onRetry ? TriangleAlert : FileX}
        tone="salt"
        title={title}
        message={message}
      />
    </StackScreen>
  );
}

interface SuccessScreenProps extends PropsWithChildren {
  screenTitle: string;
  title: string;
  message: string;
}

export function SuccessScreen({
  screenTitle,
  title,
  message,
  children,
}: SuccessScreenProps): ReactNode {
  const goBack = useGoBack();
  useAnnouncement(`${title}. ${message}`);
  return (
    <StackScreen title={screenTitle} footer={<Button title="Done" onPress={goBack} />}>
      <EmptyState icon={CircleCheck} title={title} message={message} />
      {children}
    </StackScreen>
  );
}
