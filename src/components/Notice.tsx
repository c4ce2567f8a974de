import type { PropsWithChildren } from 'react';
import { tones, type Tone } from '../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

type NoticeTone = Exclude<Tone, 'header'>;

const DEFAULT_ICONS: Record<NoticeTone, IconName> = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-circle-outline',
  error: 'alert-circle-outline',
  ai: 'creation',
};

type Props = PropsWithChildren<{
  tone?: NoticeTone;
  icon?: IconName;
  title?: string;
  message?: string;
  onPress?: () => void;
}>;

export function Notice({
  tone = 'primary',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  onPress,
  children,
}: Props) {
  const { foreground } = tones[tone];
  const isAlert = tone === 'error' && !onPress;
  return (
    <Card
      tone={tone}
      onPress={onPress}
      {...(isAlert && { role: 'alert', 'aria-live': 'polite' })}
    >
      <Column gap="xs">
        <Row align={title ? 'center' : 'flex-start'}>
          <Icon name={icon} color={foreground} />
          {title ? (
            <Text variant="label" color={foreground} flex>
              {title}
            </Text>
          ) : (
            <Text flex>{message}</Text>
          )}
          {onPress && <Icon name="chevron-right" color={foreground} />}
        </Row>
        {!!title && !!message && <Text>{message}</Text>}
      </Column>
      {children}
    </Card>
  );
}
