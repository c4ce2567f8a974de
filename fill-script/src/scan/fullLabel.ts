import { namesProfileField } from '../classify/rules';
import { getIdentifiers } from '../dom/text';
import { countWords } from '../text/normalize';
import type { ClassifiedControl } from './model';

const MAXIMUM_CONTEXT_DEPENDENT_WORDS = 4;

function findContextTitle({
  section,
  heading,
  label,
}: ClassifiedControl): string {
  if (section && section.type !== 'personal') {
    return section.title;
  }
  // Alone, a question labelled "City" would read as the applicant's own city.
  return namesProfileField(label) ? heading : '';
}

/** Adds the context that a short label needs away from the page. */
export function buildFullLabel(control: ClassifiedControl): string {
  const { label, groupLabel, datePart, fieldKind, element } = control;
  if (
    datePart &&
    groupLabel &&
    (label === groupLabel || countWords(label) === 1)
  ) {
    return `${groupLabel} (${label === groupLabel ? datePart : label})`;
  }
  const title =
    fieldKind === 'question' &&
    countWords(label) <= MAXIMUM_CONTEXT_DEPENDENT_WORDS &&
    findContextTitle(control);
  return title && title !== label
    ? `${title}: ${label}`
    : label || (getIdentifiers(element)[0] ?? '');
}
