import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../icon';
import { ScrollTarget, type Focusable } from '../scroll-target';
import { Text } from '../text';
import { spacing } from '../tokens';

interface FieldErrorProps {
  error: string | undefined;
  ref?: Ref<Focusable>;
}

export function FieldError({ error, ref }: FieldErrorProps): ReactNode {
  if (!error) return null;
  return (
    <ScrollTarget ref={ref} style={styles.row}>
      <Icon icon={TriangleAlert} color="danger" size={18} />
      <Text
        role="alert"
        variant="secondary"
        weight="semibold"
        color="danger"
        style={styles.message}
      >
        {error}
      </Text>
    </ScrollTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
