import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipList,
  Field,
  Icon,
  Row,
  SegmentedControl,
  Text,
} from '../../../components';
import { LEVELS } from '../../../utils/levels';
import { toggleItem } from '../../../utils/lists';
import { AddItemSheet, type ListName } from './AddItemSheet';
import type { Preferences } from './useBatchSetup';

const REMOTE_OPTIONS = ['yes', 'no', 'only'] as const;
const MAX_ITEM_COUNTS = { roles: 20, locations: 20, excludedCompanies: 200 };

interface Props {
  prefs: Preferences;
  onChange: (changes: Partial<Preferences>) => void;
}

interface ListFieldProps extends Props {
  name: ListName;
  /** Shown as checkable chips, whether or not they are in the list. */
  suggestions?: string[];
  labelAccessory?: ReactNode;
}

function ListField({
  prefs,
  onChange,
  name,
  suggestions = [],
  labelAccessory,
}: ListFieldProps) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const items = prefs[name];
  const setItems = (newItems: string[]) => onChange({ [name]: newItems });
  const isFull = items.length >= MAX_ITEM_COUNTS[name];
  return (
    <>
      <Field
        label={t(`applyForMe.setup.${name}`)}
        labelAccessory={labelAccessory}
      >
        <ChipList
          addAccessibilityLabel={t(`applyForMe.add.${name}.title`)}
          onAdd={isFull ? undefined : () => setIsAdding(true)}
        >
          {suggestions.map(item => (
            <Chip
              key={item}
              label={item}
              icon={items.includes(item) ? 'check' : undefined}
              selected={items.includes(item)}
              onPress={() => setItems(toggleItem(items, item))}
            />
          ))}
          {items
            .filter(item => !suggestions.includes(item))
            .map(item => (
              <Chip
                key={item}
                label={item}
                onRemove={() => setItems(toggleItem(items, item))}
              />
            ))}
        </ChipList>
      </Field>
      <AddItemSheet
        listName={name}
        visible={isAdding}
        onAdd={item => setItems([...new Set([...items, item])])}
        onClose={() => setIsAdding(false)}
      />
    </>
  );
}

function LabelNote({ text }: { text: string }) {
  return (
    <Text variant="caption" color="secondaryText">
      {text}
    </Text>
  );
}

function ResumeNote() {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Icon name="creation" size={13} color="ai" />
      <Text variant="caption" color="ai">
        {t('applyForMe.setup.fromResume')}
      </Text>
    </Row>
  );
}

export function PreferenceFields({
  suggestedRoles,
  ...props
}: Props & { suggestedRoles: string[] }) {
  const { t } = useTranslation();
  const { prefs, onChange } = props;
  return (
    <>
      <ListField
        {...props}
        name="roles"
        suggestions={suggestedRoles}
        labelAccessory={suggestedRoles.length > 0 && <ResumeNote />}
      />
      <Field
        label={t('applyForMe.setup.levels')}
        labelAccessory={
          prefs.levels.length === 0 && (
            <LabelNote text={t('applyForMe.setup.anyLevel')} />
          )
        }
      >
        <ChipList>
          {LEVELS.map(level => (
            <Chip
              key={level}
              label={t(`common.levels.${level}`)}
              selected={prefs.levels.includes(level)}
              onPress={() =>
                onChange({ levels: toggleItem(prefs.levels, level) })
              }
            />
          ))}
        </ChipList>
      </Field>
      <ListField
        {...props}
        name="locations"
        labelAccessory={
          prefs.locations.length === 0 && (
            <LabelNote text={t('applyForMe.setup.anyLocation')} />
          )
        }
      />
      <Field label={t('applyForMe.setup.remote')}>
        <SegmentedControl
          accessibilityLabel={t('applyForMe.setup.remote')}
          options={REMOTE_OPTIONS.map(value => ({
            value,
            label: t(`applyForMe.setup.remoteOptions.${value}`),
          }))}
          value={prefs.remote}
          onChange={remote => onChange({ remote })}
        />
      </Field>
      <ListField {...props} name="excludedCompanies" />
    </>
  );
}
