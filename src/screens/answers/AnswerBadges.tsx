import { useTranslation } from 'react-i18next';
import type { Answer } from '../../api/generated';
import { Badge, Row } from '../../components';

const SOURCE_STYLES = {
  user: { tone: 'primary' },
  ai_draft: { tone: 'ai', icon: 'creation' },
} as const;

const SCOPE_ICONS = {
  global: 'earth',
  country: 'map-marker-outline',
  employer: 'domain',
  job: 'briefcase-outline',
} as const;

export function AnswerBadges({ answer }: { answer: Answer }) {
  const { t } = useTranslation();
  const { source, scope, scopeLabel } = answer;
  return (
    <Row wrap>
      <Badge
        {...SOURCE_STYLES[source]}
        label={t(`answers.sources.${source}`)}
      />
      <Badge
        icon={SCOPE_ICONS[scope]}
        label={t(`answers.scopes.${scope}`, { name: scopeLabel ?? '' })}
      />
    </Row>
  );
}
