import type {
  ContactValues,
  EducationValues,
  ProfileValues,
  WorkItemValues,
} from '../../validation/profile';

export const ESSENTIAL_CONTACT_FIELDS: (keyof ContactValues)[] = [
  'firstName',
  'lastName',
  'email',
  'phone',
  'city',
  'country',
];

/** `missingSections` is ordered by how often forms ask for each section. */
export function computeCompleteness(
  profile: ProfileValues,
  hasResume: boolean,
) {
  const sections = [
    {
      name: 'Contact',
      percent: 30,
      isComplete: ESSENTIAL_CONTACT_FIELDS.every(name => profile[name]),
    },
    { name: 'Resume', percent: 25, isComplete: hasResume },
    {
      name: 'WorkAuthorization',
      percent: 15,
      isComplete: profile.workAuth.length > 0,
    },
    {
      name: 'WorkHistory',
      percent: 15,
      isComplete: profile.workItems.length > 0,
    },
    {
      name: 'Education',
      percent: 10,
      isComplete: profile.education.length > 0,
    },
    { name: 'Skills', percent: 5, isComplete: profile.skills.length > 0 },
  ] as const;
  const missingSections = sections.filter(section => !section.isComplete);
  return {
    percent: missingSections.reduce(
      (total, section) => total - section.percent,
      100,
    ),
    missingSections: missingSections.map(section => section.name),
  };
}

export type Completeness = ReturnType<typeof computeCompleteness>;

export function findWorkItemGaps(workItem: WorkItemValues) {
  const gaps = (['title', 'company', 'start', 'end'] as const).filter(
    name => !workItem[name],
  );
  return workItem.current ? gaps.filter(name => name !== 'end') : gaps;
}

export function findEducationGaps(education: EducationValues) {
  return (['school', 'degree', 'end'] as const).filter(
    name => !education[name],
  );
}
