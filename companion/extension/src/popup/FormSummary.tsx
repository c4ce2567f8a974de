import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { groupFields } from '../../../../src/fillSession/fields';
import type {
  FieldState,
  FillSessionState,
} from '../../../../src/fillSession/types';
import { sendCommand, TabIdContext } from './commands';
import { Badge, Icon } from './components';
import { strings } from './strings';

function FieldItem({
  field,
  tone,
}: {
  field: FieldState;
  tone: 'warning' | 'ai';
}) {
  const tabId = use(TabIdContext);
  const { fieldId, label, value, evidence, employerMessage } = field;
  return (
    <li className={`field-item tone-${tone}`}>
      <button
        type="button"
        className="row row-top"
        onClick={() => sendCommand(tabId, { type: 'revealField', fieldId })}
      >
        <Icon name={tone === 'ai' ? 'creation' : 'pencil-outline'} />
        <span className="grow">
          <span className="clamped field-label">{label}</span>
          <span className="clamped field-value">
            {employerMessage ?? [value].flat().join(', ')}
          </span>
        </span>
        <Icon name="chevron-right" />
      </button>
      {evidence.length > 0 && (
        <details className="evidence">
          <summary>{strings.evidence}</summary>
          {evidence.map(line => (
            <blockquote key={line}>{line}</blockquote>
          ))}
        </details>
      )}
    </li>
  );
}

function FieldList({
  label,
  fields,
  tone,
}: {
  label: string;
  fields: FieldState[];
  tone: 'warning' | 'ai';
}) {
  return fields.length > 0 ? (
    <ul aria-label={label} className="field-list">
      {fields.map(field => (
        <FieldItem key={field.fieldId} field={field} tone={tone} />
      ))}
    </ul>
  ) : null;
}

export function FormSummary({ state }: { state: FillSessionState }) {
  const { t } = useTranslation();
  const { filledFields, missingFields, draftFields } = groupFields(
    state.fields,
  );
  const label = t('apply.filled', {
    filled: filledFields.length,
    total: state.fields.length,
  });
  return (
    <>
      <div className="counts">
        <h3 aria-live="polite">{label}</h3>
        {draftFields.length > 0 && (
          <Badge tone="ai" icon="creation">
            {t('apply.drafts', { count: draftFields.length })}
          </Badge>
        )}
        {missingFields.length > 0 && (
          <Badge tone="warning">
            {t('apply.missing', { count: missingFields.length })}
          </Badge>
        )}
        <progress
          aria-label={label}
          value={filledFields.length}
          max={state.fields.length}
        />
      </div>
      <FieldList
        label={strings.needsYou}
        fields={missingFields}
        tone="warning"
      />
      <FieldList label={strings.drafts} fields={draftFields} tone="ai" />
      {missingFields.length === 0 && (
        <p className="caption">
          {state.hasCaptcha ? t('apply.captchaHint') : strings.reviewHint}
        </p>
      )}
    </>
  );
}
