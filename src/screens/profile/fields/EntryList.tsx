import { useState, type ComponentType, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Button, type IconName } from '../../../components';
import type { ProfileValues } from '../../../validation/profile';
import { EmptySection } from '../EmptySection';
import { EntryCard, type EntrySummary } from './EntryCard';

type ListName = 'workItems' | 'education' | 'workAuth' | 'links';

export interface EntrySheetProps<Entry> {
  visible: boolean;
  title: string;
  /** Undefined for a new entry. */
  entry: Entry | undefined;
  onSubmit: (entry: Entry) => void;
  onRemove?: () => void;
  onClose: () => void;
}

interface Props<Name extends ListName, Entry = ProfileValues[Name][number]> {
  name: Name;
  icon: IconName;
  labels: { empty: string; add: string; edit: string };
  /** Replaces the placeholder of an empty list. */
  emptyContent?: ReactNode;
  summarizeEntry: (entry: Entry) => EntrySummary;
  EntrySheet: ComponentType<EntrySheetProps<Entry>>;
}

/** A list field of the profile form: one card per entry, each edited in a sheet. */
export function EntryList<Name extends ListName>({
  name,
  icon,
  labels,
  emptyContent = <EmptySection icon={icon} title={labels.empty} />,
  summarizeEntry,
  EntrySheet,
}: Props<Name>) {
  type Entry = ProfileValues[Name][number];
  const { field } = useController({ name });
  const entries: Entry[] = field.value;
  const [sheet, setSheet] = useState({ key: 0, index: 0, isOpen: false });
  const editedEntry = entries.at(sheet.index);

  function openSheet(index: number) {
    // A new key resets the sheet's form.
    setSheet({ key: sheet.key + 1, index, isOpen: true });
  }

  function closeSheet() {
    setSheet({ ...sheet, isOpen: false });
  }

  function replaceEditedEntry(replacements: Entry[]) {
    field.onChange([
      ...entries.slice(0, sheet.index),
      ...replacements,
      ...entries.slice(sheet.index + 1),
    ]);
    closeSheet();
  }

  return (
    <>
      {entries.length === 0 && emptyContent}
      {entries.map((entry, index) => (
        <EntryCard
          key={index}
          icon={icon}
          {...summarizeEntry(entry)}
          onPress={() => openSheet(index)}
        />
      ))}
      <Button
        variant="tinted"
        icon="plus"
        label={labels.add}
        onPress={() => openSheet(entries.length)}
      />
      <EntrySheet
        key={`sheet-${sheet.key}`}
        visible={sheet.isOpen}
        title={editedEntry ? labels.edit : labels.add}
        entry={editedEntry}
        onSubmit={entry => replaceEditedEntry([entry])}
        onRemove={editedEntry ? () => replaceEditedEntry([]) : undefined}
        onClose={closeSheet}
      />
    </>
  );
}
