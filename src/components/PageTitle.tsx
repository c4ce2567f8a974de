import { spacing } from '../theme';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  variant?: 'display' | 'title';
}

export function PageTitle({ title, message, variant = 'title' }: Props) {
  return (
    <Column gap="xs" style={{ marginBottom: spacing.xs }}>
      <Text role="heading" variant={variant}>
        {title}
      </Text>
      <Text color="secondaryText">{message}</Text>
    </Column>
  );
}
