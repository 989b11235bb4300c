import { useRouter } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';

import { IconButton } from '../../ui/icon-button';

export function CalendarButton(): ReactNode {
  const router = useRouter();
  return (
    <IconButton label="Calendar" icon={Calendar} onPress={() => router.navigate('/calendar')} />
  );
}
