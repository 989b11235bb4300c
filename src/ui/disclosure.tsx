import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from './divider';
import { Icon } from './icon';
import { ScrollTarget } from './scroll-target';
import { Text } from './text';
import { spacing } from './tokens';
import { Touchable } from './touchable';

interface DisclosureProps extends PropsWithChildren {
  title: string;
  isInitiallyExpanded?: boolean;
  /** Expands the section, so that a field error inside it is visible. */
  hasError?: boolean;
}

/** A collapsed section for optional fields. */
export function Disclosure({
  title,
  isInitiallyExpanded = false,
  hasError = false,
  children,
}: DisclosureProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const [wasToggled, setWasToggled] = useState(false);
  if (hasError && !isExpanded) setIsExpanded(true);

  function toggleSection(): void {
    setIsExpanded(!isExpanded);
    setWasToggled(true);
  }

  return (
    <View>
      <Divider />
      <Touchable
        label={title}
        aria-expanded={isExpanded}
        onPress={toggleSection}
        style={styles.header}
      >
        <Text color="textSecondary" style={styles.title}>
          {title}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <ScrollTarget isRevealedOnMount={wasToggled && !hasError} style={styles.content}>
          {children}
        </ScrollTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingBottom: spacing.sm },
});
