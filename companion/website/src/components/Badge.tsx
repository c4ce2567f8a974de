import { mdiCreation } from '@mdi/js';
import type { ApplicationField } from '../../../../src/api/generated';
import type { Tone } from '../../../../src/theme';
import { t } from '../strings';
import { Icon } from './Icon';

const SOURCE_STYLES = {
  default: {},
  profile: {},
  saved_answer: { tone: 'primary' },
  user: { tone: 'primary' },
  ai_draft: { tone: 'ai', icon: mdiCreation },
} as const;

interface Props {
  label: string;
  tone?: Tone;
  icon?: string;
}

export function Badge({ label, tone = 'neutral', icon }: Props) {
  return (
    <span className="badge" data-tone={tone}>
      {icon && <Icon path={icon} />}
      {label}
    </span>
  );
}

export function SourceBadge({ source }: Pick<ApplicationField, 'source'>) {
  const key = source ?? 'default';
  return <Badge {...SOURCE_STYLES[key]} label={t(`queue.sources.${key}`)} />;
}
