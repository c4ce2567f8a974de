import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useSuggestPlacesQuery,
  useSuggestRoleNamesQuery,
} from '../../../api/suggestions';
import { Column, Icon, ListRow, SearchField, Sheet } from '../../../components';

const MAX_NAME_LENGTH = 200;

const ICONS = {
  roles: 'briefcase-outline',
  locations: 'map-marker-outline',
  excludedCompanies: 'domain',
} as const;

export type ListName = keyof typeof ICONS;

function useSuggestions(listName: ListName, text: string): string[] {
  const roles = useSuggestRoleNamesQuery(text, {
    skip: !text || listName !== 'roles',
  });
  const places = useSuggestPlacesQuery(text, {
    skip: !text || listName !== 'locations',
  });
  return (text && (roles.data ?? places.data)?.items) || [];
}

interface Props {
  listName: ListName;
  visible: boolean;
  onAdd: (item: string) => void;
  onClose: () => void;
}

export function AddItemSheet({ listName, visible, onAdd, onClose }: Props) {
  const { t } = useTranslation();
  const [input, setInput] = useState('');
  const text = input.trim();
  const suggestions = useSuggestions(listName, text);
  const isSuggested = suggestions.some(
    suggestion => suggestion.toLowerCase() === text.toLowerCase(),
  );
  const { title, placeholder } = t(`applyForMe.add.${listName}`, {
    returnObjects: true,
  });

  function addItem(item: string) {
    setInput('');
    onAdd(item);
    onClose();
  }

  function renderOption(item: string, label = item) {
    return (
      <ListRow
        key={item}
        icon={ICONS[listName]}
        title={label}
        trailing={<Icon name="plus" color="link" />}
        onPress={() => addItem(item)}
      />
    );
  }

  return (
    <Sheet
      fullHeight={listName !== 'excludedCompanies'}
      visible={visible}
      title={title}
      onClose={onClose}
      header={
        <SearchField
          autoFocus
          autoCapitalize="words"
          returnKeyType="done"
          label={placeholder}
          placeholder={placeholder}
          maxLength={MAX_NAME_LENGTH}
          value={input}
          onChangeText={setInput}
          onSubmitEditing={() => text && addItem(text)}
        />
      }
    >
      <Column>
        {suggestions.map(suggestion => renderOption(suggestion))}
        {!!text &&
          !isSuggested &&
          renderOption(text, t('applyForMe.add.typedText', { text }))}
      </Column>
    </Sheet>
  );
}
