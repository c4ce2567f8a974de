import { memoizeRead } from '../dom/cache';
import { getTextLines } from '../dom/text';
import {
  containsElement,
  getAncestry,
  getDocumentIndex,
  getParent,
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
import {
  findGroupName,
  GROUP_SELECTOR,
  HEADING_SELECTOR,
} from './labelSources';
import { isTextBlock, readLabelText, removeRequiredMarker } from './labelText';
import type { ControlLayout } from './layout';
import type { Section, SectionType } from './model';

const SECTION_TYPES: SectionType[] = [
  'other_person',
  'signature',
  'education',
  'work',
  'personal',
];
const MAXIMUM_TITLE_WORDS = 25;
const LOWEST_RANK = 7;

/** Matches the whole title, so that "Education Coordinator" is no section. */
export const findSectionType = memoizeRead((title: string) => {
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

function createSection(rawTitle = ''): Section | undefined {
  const type = findSectionType(rawTitle);
  return type && { type, title: removeRequiredMarker(rawTitle) };
}

export function listHeadings(root: HTMLElement): HTMLElement[] {
  return queryAll(`${HEADING_SELECTOR}, legend`, root).filter(isTextBlock);
}

const findLastHeading = memoizeRead((block: Node) =>
  isElement(block) ? listHeadings(block).pop() : undefined,
);

function getHeadingRank(heading: HTMLElement | undefined): number {
  return (
    Number(heading?.getAttribute('aria-level') ?? heading?.localName[1]) ||
    LOWEST_RANK
  );
}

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
  // The rank of the nearest unrecognized heading. Only a higher one encloses it.
  let passedRank = Infinity;
  for (const ancestor of getAncestry(anchor)) {
    const groupSection =
      ancestor.matches(GROUP_SELECTOR) &&
      layout.countControls(ancestor) > 1 &&
      createSection(findGroupName(ancestor)?.rawText);
    if (groupSection) {
      return groupSection;
    }
    // Outside the form is the job description, whose headings name no fields.
    const isOutsideForm = layout.holdsAllControls(ancestor);
    if (isOutsideForm && passedRank < Infinity) {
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
      const section = createSection(readBlockTitle(block));
      const heading = findLastHeading(block);
      const rank = getHeadingRank(heading);
      if (section && rank < passedRank && (heading || !isOutsideForm)) {
        return section;
      }
      if (heading) {
        passedRank = Math.min(rank, passedRank);
        break;
      }
    }
  }
  return undefined;
}

/** Returns the text of the last of `headings` that applies to `anchor`. */
export function findHeadingText(
  anchor: HTMLElement,
  headings: HTMLElement[],
): string {
  const heading = headings
    .filter(candidate =>
      candidate.matches('legend')
        ? containsElement(getParent(candidate) ?? candidate, anchor)
        : getDocumentIndex(candidate) < getDocumentIndex(anchor),
    )
    .pop();
  return heading ? removeRequiredMarker(readLabelText(heading)) : '';
}
