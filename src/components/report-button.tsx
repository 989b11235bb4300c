import { useRouter } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';

import { Button } from '../ui/button';

export function ReportButton(): ReactNode {
  const router = useRouter();
  return (
    <Button
      title="Report"
      icon={FileText}
      variant="surface"
      size="pill"
      onPress={() => router.navigate('/report')}
    />
  );
}
