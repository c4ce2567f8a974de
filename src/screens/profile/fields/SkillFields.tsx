import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Chip,
  ChipList,
  FormSheet,
  TextField,
} from '../../../components';
import {
  skillListSchema,
  type ProfileValues,
} from '../../../validation/profile';
import { EmptySection } from '../EmptySection';

function removeDuplicates(skills: string[]): string[] {
  const keys = skills.map(skill => skill.toLowerCase());
  return skills.filter((_, index) => keys.indexOf(keys[index]) === index);
}

export function SkillFields() {
  const { t } = useTranslation();
  const { value: skills, onChange } = useController<ProfileValues, 'skills'>({
    name: 'skills',
  }).field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [input, setInput] = useState<{ text: string; error?: string }>({
    text: '',
  });

  function closeSheet() {
    setIsSheetOpen(false);
    setInput({ text: '' });
  }

  function addSkills() {
    const result = skillListSchema.safeParse(input.text);
    if (result.success) {
      onChange(removeDuplicates([...skills, ...result.data]));
      closeSheet();
    } else {
      setInput({ ...input, error: result.error.issues[0].message });
    }
  }

  return (
    <>
      {skills.length === 0 ? (
        <EmptySection icon="star-outline" title={t('profile.skills.empty')} />
      ) : (
        <ChipList>
          {removeDuplicates(skills).map(skill => (
            <Chip
              key={skill}
              label={skill}
              onRemove={() => onChange(skills.filter(other => other !== skill))}
            />
          ))}
        </ChipList>
      )}
      <Button
        variant="tinted"
        icon="plus"
        label={t('profile.skills.add')}
        onPress={() => setIsSheetOpen(true)}
      />
      <FormSheet
        visible={isSheetOpen}
        title={t('profile.skills.add')}
        hasChanges={input.text !== ''}
        onSubmit={addSkills}
        onClose={closeSheet}
      >
        <TextField
          label={t('profile.skills.label')}
          hint={t('profile.skills.hint')}
          placeholder={t('profile.skills.placeholder')}
          value={input.text}
          error={input.error}
          onChangeText={text => setInput({ text })}
          returnKeyType="done"
          onSubmitEditing={addSkills}
        />
      </FormSheet>
    </>
  );
}
