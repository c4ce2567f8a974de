import { useTranslation } from 'react-i18next';
import type { Application, ApplicationField } from '../../api/generated';
import { Notice, RowGroup, SectionHeader, Text } from '../../components';
import { getFieldsTitleKey, isUnsent } from './applicationRules';
import { FieldRow } from './FieldRow';

interface Props {
  application: Application;
  fields: ApplicationField[];
  onEdit: (fields: ApplicationField[], initialFieldId: string) => void;
}

export function ApplicationFields({ application, fields, onEdit }: Props) {
  const { t } = useTranslation();
  if (fields.length === 0) {
    return (
      application.group === 'filling' && (
        <Notice message={t('queue.receipt.noFields')} />
      )
    );
  }
  const canEdit = isUnsent(application) && !application.removed;
  const problemFields = fields.filter(
    field => canEdit && field.editable && field.problem,
  );
  const otherFields = fields.filter(field => !problemFields.includes(field));

  return (
    <>
      {problemFields.length > 0 && (
        <>
          <SectionHeader title={t('queue.receipt.problems')} />
          <RowGroup>
            {problemFields.map(field => (
              <FieldRow
                key={field.fieldId}
                field={field}
                onEdit={() => onEdit(problemFields, field.fieldId)}
              />
            ))}
          </RowGroup>
        </>
      )}
      <SectionHeader
        title={t(getFieldsTitleKey(application))}
        trailing={
          canEdit && (
            <Text variant="caption" color="secondaryText">
              {t('queue.receipt.editHint')}
            </Text>
          )
        }
      />
      <RowGroup>
        {otherFields.map(field => (
          <FieldRow
            key={field.fieldId}
            field={field}
            onEdit={
              canEdit && field.editable
                ? () => onEdit([field], field.fieldId)
                : undefined
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
