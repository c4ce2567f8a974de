import { useLazyGetApplicationFileQuery } from '../../../../../src/api/applications';
import type { ApplicationField } from '../../../../../src/api/generated';
import { formatAnswer } from '../../../../../src/components/answerEditor/answerValues';
import { Badge, SourceBadge } from '../../components/Badge';
import { DownloadButton } from '../../components/DownloadButton';
import { strings, t } from '../../strings';

interface Props {
  applicationId: string;
  field: ApplicationField;
  showsProblem: boolean;
}

export function ReceiptField({ applicationId, field, showsProblem }: Props) {
  const [loadFile] = useLazyGetApplicationFileQuery();
  const { fieldId, evidence } = field;
  const text = formatAnswer(field, field.value);
  const hasProblem = showsProblem && !!field.problem;
  return (
    <div className="receipt-field">
      <dt className="secondary">{field.label}</dt>
      <dd>
        {text ? (
          <p className="multiline">{text}</p>
        ) : (
          <p className="secondary">{t('queue.receipt.blank')}</p>
        )}
        {hasProblem && (
          <small className="field-error">{field.employerMessage}</small>
        )}
        {text && field.controlType === 'file' && (
          <DownloadButton
            variant="text"
            loadFile={() => loadFile({ applicationId, fieldId }).unwrap()}
          >
            {strings.download}
          </DownloadButton>
        )}
        {evidence.length > 0 && (
          <details>
            <summary>{t('queue.receipt.showEvidence')}</summary>
            {evidence.map((line, index) => (
              <blockquote key={index} className="secondary">
                {line}
              </blockquote>
            ))}
          </details>
        )}
      </dd>
      <dd>
        {hasProblem ? (
          <Badge tone="warning" label={t('queue.states.needs_input')} />
        ) : (
          text && <SourceBadge source={field.source} />
        )}
      </dd>
    </div>
  );
}
