import type { Proposal } from '../../api/generated';
import { shortenUrl } from '../../utils/text';
import { contactSchema, type ProfileValues } from '../../validation/profile';
import {
  getChangedValues,
  pickValues,
  type ProfileFieldName,
} from '../profile/profileValues';

const MAX_PREVIEW_ITEM_COUNT = 4;

type SectionName = 'Contact' | 'WorkHistory' | 'Education' | 'Skills' | 'Links';

const SECTIONS: { name: SectionName; fieldNames: ProfileFieldName[] }[] = [
  { name: 'Contact', fieldNames: contactSchema.keyof().options },
  { name: 'WorkHistory', fieldNames: ['workItems'] },
  { name: 'Education', fieldNames: ['education'] },
  { name: 'Skills', fieldNames: ['skills'] },
  { name: 'Links', fieldNames: ['links'] },
];

export interface ProposalSection {
  name: SectionName;
  changes: Partial<ProfileValues>;
  preview: string;
  /** True if applying `changes` replaces a value that the profile already has. */
  overwritesProfile: boolean;
}

function buildPreview({
  workItems = [],
  education = [],
  skills = [],
  links = [],
  firstName = '',
  lastName = '',
  ...contact
}: Proposal): string {
  const items = [
    `${firstName} ${lastName}`.trim(),
    ...Object.values(contact),
    ...workItems.map(({ title, company }) => title || company),
    ...education.map(({ school, degree }) => school || degree),
    ...skills,
    ...links.map(shortenUrl),
  ].filter(Boolean);
  const preview = items.slice(0, MAX_PREVIEW_ITEM_COUNT).join(', ');
  return items.length > MAX_PREVIEW_ITEM_COUNT ? `${preview}…` : preview;
}

/** Returns the sections in which `proposal` differs from `profileValues`. */
export function listProposalSections(
  profileValues: ProfileValues,
  proposal: Proposal,
): ProposalSection[] {
  const allChanges = getChangedValues(profileValues, proposal);
  return SECTIONS.flatMap(({ name, fieldNames }) => {
    const changedNames = fieldNames.filter(
      fieldName => fieldName in allChanges,
    );
    if (changedNames.length === 0) {
      return [];
    }
    const changes = pickValues(allChanges, changedNames);
    return {
      name,
      changes,
      preview: buildPreview(changes),
      overwritesProfile: changedNames.some(
        fieldName => profileValues[fieldName].length > 0,
      ),
    };
  });
}
