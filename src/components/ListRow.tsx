import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../theme';
import { IconTile } from './Avatar';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Divider } from './Layout';
import { Spinner } from './Skeleton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  /** 0 removes the limit. */
  subtitleLines?: number;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  loading?: boolean;
}

export function ListRow({
  title,
  subtitle,
  subtitleLines = 2,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  disabled,
  loading,
}: Props) {
  const content = (
    <>
      {icon ? (
        <IconTile icon={icon} tone={disabled ? 'neutral' : tone} />
      ) : (
        leading
      )}
      <Column flex>
        <Text
          variant="label"
          color={disabled ? 'secondaryText' : 'text'}
          numberOfLines={2}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text
            variant="caption"
            color="secondaryText"
            numberOfLines={subtitleLines}
          >
            {subtitle}
          </Text>
        )}
      </Column>
      {loading && <Spinner />}
      {trailing ??
        (onPress && !loading && (
          <Icon name="chevron-right" color="secondaryText" />
        ))}
    </>
  );
  return onPress ? (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || loading}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** A card with a divider between its children. */
export function RowGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card gap="none" style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 59,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  group: { paddingVertical: spacing.xs },
});
