import { mdiClose, mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  skillListSchema,
  type ProfileValues,
} from '../../../../../src/validation/profile';
import { Button, IconButton } from '../../components/Button';
import { TextField } from '../../components/Field';
import { FormDialog } from '../../components/Form';
import { t } from '../../strings';
import type { EntryDialogProps } from './EntrySection';
import { Section } from './Section';

const labels = t('profile.skills', { returnObjects: true });

function SkillsDialog({ onSubmit, ...props }: EntryDialogProps<string[]>) {
  const form = useForm({ defaultValues: { text: '' } });

  function submitText({ text }: { text: string }) {
    const { data, error } = skillListSchema.safeParse(text);
    if (error) {
      form.setError('text', { message: error.issues[0].message });
    } else {
      onSubmit(data);
    }
  }

  return (
    <FormDialog form={form} onSubmit={submitText} {...props}>
      <TextField
        name="text"
        label={labels.label}
        hint={labels.hint}
        placeholder={labels.placeholder}
      />
    </FormDialog>
  );
}

export function SkillsSection() {
  const { value: skills, onChange } = useController<ProfileValues, 'skills'>({
    name: 'skills',
  }).field;
  const [isAdding, setIsAdding] = useState(false);

  function addSkills(newSkills: string[]) {
    const allSkills = [...skills, ...newSkills];
    const keys = allSkills.map(skill => skill.toLowerCase());
    onChange(
      allSkills.filter((_, index) => keys.indexOf(keys[index]) === index),
    );
    setIsAdding(false);
  }

  return (
    <Section
      name="Skills"
      action={
        <Button
          variant="tinted"
          icon={mdiPlus}
          onClick={() => setIsAdding(true)}
        >
          {labels.add}
        </Button>
      }
    >
      {skills.length === 0 && <p className="empty-section">{labels.empty}</p>}
      <ul className="badges">
        {skills.map((skill, index) => (
          <li key={index} className="chip">
            {skill}
            <IconButton
              icon={mdiClose}
              label={t('common.removeItem', { name: skill })}
              onClick={() => onChange(skills.toSpliced(index, 1))}
            />
          </li>
        ))}
      </ul>
      {isAdding && (
        <SkillsDialog
          title={labels.add}
          onSubmit={addSkills}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Section>
  );
}
