import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from './colors';
import { Icon, type IconComponent } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { spacing } from './tokens';
import { Touchable } from './touchable';
import { useIsStackedLayout } from './use-is-stacked-layout';

interface RowContentProps {
  title: string;
  subtitle?: string;
  maxSubtitleLines?: number;
  /** Short text at the end of the row, such as a time or a count. */
  valueText?: string;
  icon?: IconComponent;
  tone?: Tone;
}

function RowContent({
  title,
  subtitle,
  maxSubtitleLines,
  valueText,
  icon,
  tone = 'accent',
}: RowContentProps): ReactNode {
  const isStacked = useIsStackedLayout();
  return (
    <View style={[styles.content, isStacked && styles.stackedContent]}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={!isStacked && styles.texts}>
        <Text weight="semibold">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" color="textSecondary" numberOfLines={maxSubtitleLines}>
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(valueText) && (
        <Text variant="caption" color="textSecondary">
          {valueText}
        </Text>
      )}
    </View>
  );
}

/** A row that only displays. `accessory` can be a control of its own, such as a button or switch. */
export function InfoRow({
  accessory,
  ...content
}: RowContentProps & { accessory?: ReactNode }): ReactNode {
  const isStacked = useIsStackedLayout();
  return (
    <View style={[styles.row, isStacked && styles.stackedContent]}>
      <View accessible style={[styles.infoContent, !isStacked && styles.texts]}>
        <RowContent {...content} />
      </View>
      {accessory}
    </View>
  );
}

interface ListRowProps extends RowContentProps {
  onPress: () => void;
  /** Defaults to the visible texts, and must begin with `title`. */
  label?: string;
  /** Defaults to a right chevron; null shows none. */
  trailingIcon?: IconComponent | null;
  isExpanded?: boolean;
}

export function ListRow({
  onPress,
  label,
  trailingIcon = ChevronRight,
  isExpanded,
  ...content
}: ListRowProps): ReactNode {
  const defaultLabel = [content.title, content.subtitle, content.valueText]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable
      label={label ?? defaultLabel}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
      {trailingIcon && <Icon icon={trailingIcon} color="textSecondary" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedContent: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.sm },
  infoContent: { flexDirection: 'row' },
  texts: { flex: 1 },
});
