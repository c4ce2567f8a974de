import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  IconTile,
  Row,
  Spinner,
  Text,
  type IconName,
} from '../../components';
import type { Tone } from '../../theme';

export function BarActivity({
  name,
}: {
  name: 'loading' | 'filling' | 'sending';
}) {
  const { t } = useTranslation();
  return (
    <Column gap="sm" align="center" justify="center" style={styles.content}>
      <Spinner />
      <Text
        variant="control"
        color="secondaryText"
        align="center"
        aria-live="polite"
      >
        {t(`apply.activities.${name}`)}
      </Text>
    </Column>
  );
}

type BarMessageProps = PropsWithChildren<{
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}>;

export function BarMessage({
  icon,
  tone,
  title,
  message,
  children,
}: BarMessageProps) {
  return (
    <Column gap="md" justify="center" style={styles.content}>
      <Row gap="md" align="flex-start" accessible aria-live="polite">
        <IconTile icon={icon} tone={tone} size={40} />
        <Column flex>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="secondaryText">
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The height of `FormProgress`, so that the page above does not jump between states.
  content: { minHeight: 94 },
});
