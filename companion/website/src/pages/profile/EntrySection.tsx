import {
  mdiAlertCircleOutline,
  mdiPencilOutline,
  mdiPlus,
  mdiTrashCanOutline,
} from '@mdi/js';
import { use, useState, type ComponentType } from 'react';
import { useController } from 'react-hook-form';
import { Badge } from '../../components/Badge';
import { Button, IconButton } from '../../components/Button';
import type { DialogProps } from '../../components/Dialog';
import { IconTile } from '../../components/Icon';
import { t } from '../../strings';
import { Section, SECTION_ICONS, type SectionName } from './Section';
import { EntryEditingContext } from './useProfileForm';

export interface EntryDialogProps<Entry> extends DialogProps {
  /** Undefined for a new entry. */
  entry?: Entry;
  onSubmit: (entry: Entry) => void;
}

interface Props<Entry> {
  name: SectionName;
  fieldName: 'workItems' | 'education' | 'workAuth' | 'links';
  labels: { add: string; edit: string; empty: string };
  EntryDialog: ComponentType<EntryDialogProps<Entry>>;
  summarizeEntry: (entry: Entry) => {
    title: string;
    subtitle?: string;
    description?: string;
    gaps?: string[];
  };
}

export function EntrySection<Entry>({
  name,
  fieldName,
  labels,
  EntryDialog,
  summarizeEntry,
}: Props<Entry>) {
  const { field } = useController({ name: fieldName });
  const entries: Entry[] = field.value;
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const setIsEditingEntry = use(EntryEditingContext);

  function selectEntry(index: number | null) {
    setEditedIndex(index);
    setIsEditingEntry(index !== null);
  }

  return (
    <Section
      name={name}
      action={
        <Button
          variant="tinted"
          icon={mdiPlus}
          onClick={() => selectEntry(entries.length)}
        >
          {labels.add}
        </Button>
      }
    >
      {entries.length === 0 && <p className="empty-section">{labels.empty}</p>}
      <ul className="divided">
        {entries
          .map(summarizeEntry)
          .map(({ title, subtitle, description, gaps = [] }, index) => (
            <li key={index} className="stack compact">
              <div className="row">
                <IconTile icon={SECTION_ICONS[name]} />
                <div className="grow">
                  <h3>{title}</h3>
                  <small>{subtitle}</small>
                </div>
                <div className="icon-buttons">
                  <IconButton
                    icon={mdiPencilOutline}
                    label={t('common.editItem', { name: title })}
                    onClick={() => selectEntry(index)}
                  />
                  <IconButton
                    icon={mdiTrashCanOutline}
                    label={t('common.removeItem', { name: title })}
                    onClick={() => field.onChange(entries.toSpliced(index, 1))}
                  />
                </div>
              </div>
              {description && (
                <ul className="secondary entry-detail achievements">
                  {description
                    .split('\n')
                    .filter(Boolean)
                    .map((line, lineIndex) => (
                      <li key={lineIndex}>{line}</li>
                    ))}
                </ul>
              )}
              {gaps.length > 0 && (
                <p className="badges entry-detail">
                  {gaps.map(gap => (
                    <Badge
                      key={gap}
                      tone="warning"
                      icon={mdiAlertCircleOutline}
                      label={gap}
                    />
                  ))}
                </p>
              )}
            </li>
          ))}
      </ul>
      {editedIndex !== null && (
        <EntryDialog
          title={editedIndex < entries.length ? labels.edit : labels.add}
          entry={entries[editedIndex]}
          onClose={() => selectEntry(null)}
          onSubmit={entry => {
            field.onChange(entries.toSpliced(editedIndex, 1, entry));
            selectEntry(null);
          }}
        />
      )}
    </Section>
  );
}
