import { cacheDomRead } from '../dom/cache';
import { getTextLines } from '../dom/text';
import {
  getAncestry,
  getPreviousSiblings,
  isElement,
  queryAll,
} from '../dom/tree';
import {
  countWords,
  normalizeText,
  removeParentheticals,
} from '../text/normalize';
import { LABEL_PHRASES, SECTION_PHRASES } from '../vocabulary';
import { findGroupName, GROUP_SELECTOR, HEADING_SELECTOR } from './labels';
import { isTextBlock, readLabelText, removeRequiredMarker } from './labelText';
import type { ControlLayout } from './layout';
import type { Section, SectionType } from './model';

const SECTION_TYPES: SectionType[] = [
  'other_person',
  'education',
  'work',
  'personal',
];
const MAXIMUM_TITLE_WORDS = 25;

/** Matches the whole title, so that "Education Coordinator" is no section. */
export const findSectionType = cacheDomRead((title: string) => {
  if (countWords(title) > MAXIMUM_TITLE_WORDS) {
    return undefined;
  }
  const words = normalizeText(removeParentheticals(title).replace(/\d/g, ''));
  if (SECTION_PHRASES.otherPersonMention.occursIn(words)) {
    return 'other_person';
  }
  const { qualifier, personal } = SECTION_PHRASES;
  return SECTION_TYPES.find(type =>
    SECTION_PHRASES[type].coversText(
      words,
      qualifier,
      personal,
      LABEL_PHRASES.filler,
    ),
  );
});

function createSection(node: Node, rawTitle = ''): Section | undefined {
  const type = findSectionType(rawTitle);
  return type && { type, title: removeRequiredMarker(rawTitle), node };
}

const findLastHeading = cacheDomRead((block: Node) =>
  isElement(block)
    ? queryAll(`${HEADING_SELECTOR}, legend`, block).filter(isTextBlock).pop()
    : undefined,
);

function readBlockTitle(block: Node): string {
  const titleNode = findLastHeading(block) ?? block;
  return isElement(titleNode)
    ? getTextLines(titleNode)[0]
    : readLabelText(titleNode);
}

/** Finds the nearest recognized heading, legend or caption above `anchor`. */
export function findSection(
  anchor: HTMLElement,
  layout: ControlLayout,
  isFieldLabel: (node: Node) => boolean,
): Section | undefined {
  let hasPassedHeading = false;
  for (const ancestor of getAncestry(anchor)) {
    const groupSection =
      ancestor.matches(GROUP_SELECTOR) &&
      layout.countControls(ancestor) > 1 &&
      createSection(ancestor, findGroupName(ancestor)?.rawText);
    if (groupSection) {
      return groupSection;
    }
    // Outside the form is the job description, whose headings name no fields.
    const isOutsideForm = layout.holdsAllControls(ancestor);
    if (isOutsideForm && hasPassedHeading) {
      return undefined;
    }
    for (const block of getPreviousSiblings(ancestor)) {
      if (
        layout.countControls(block) > 0 ||
        isFieldLabel(block) ||
        !isTextBlock(block)
      ) {
        continue;
      }
      if (
        isOutsideForm &&
        countWords(readLabelText(block)) > MAXIMUM_TITLE_WORDS
      ) {
        return undefined;
      }
      const section = createSection(block, readBlockTitle(block));
      const isHeading = findLastHeading(block) !== undefined;
      if (section && (isHeading || !isOutsideForm)) {
        return section;
      }
      if (isHeading) {
        hasPassedHeading = true;
        break;
      }
    }
  }
  return undefined;
}
