import { namesProfileField } from '../classify/rules';
import { getAttributeText } from '../dom/text';
import {
  findClosest,
  getAncestry,
  getAncestryUpTo,
  getNextSiblings,
  getPreviousSiblings,
  isElement,
  matchesSelector,
  queryAll,
} from '../dom/tree';
import { countWords } from '../text/normalize';
import { getChoiceText } from './choiceText';
import {
  HEADING_SELECTOR,
  GROUP_SELECTOR,
  CAPTION_SELECTOR,
  createNodeLabel,
  createAttributeLabel,
  findFirstLabel,
  findAriaLabelledBy,
  findNativeLabel,
  findGroupName,
} from './labelSources';
import {
  findColumnHeader,
  findLabelElement,
  isTextBlock,
  readLabelText,
} from './labelText';
import type { ControlLayout } from './layout';
import type { Control, Label } from './model';

const LABEL_PUNCTUATION = /[?:*✱]/;
// As in "Country: Spain" or "Country, currently Spain".
const ANNOUNCED_VALUE = /(: |, current)[^?]*$/;
const MAXIMUM_BLOCK_DISTANCE = 4;
const MAXIMUM_GROUP_SIZE = 6;
const MAXIMUM_SHORT_OPTION_WORDS = 3;

function findMatchingBlock(blocks: Node[], selector: string): Node | undefined {
  return blocks
    .filter(isElement)
    .map(block => queryAll(selector, block).find(isTextBlock))
    .find(Boolean);
}

function listPrecedingBlocks(node: Node, layout: ControlLayout): Node[] {
  return layout
    .takeUntilControl(getPreviousSiblings(node))
    .filter(isTextBlock)
    .slice(0, MAXIMUM_BLOCK_DISTANCE);
}

/** Finds unassociated text in the control's own container. */
function findInnerText(path: HTMLElement[], layout: ControlLayout) {
  const levels = path
    .map(ancestor => listPrecedingBlocks(ancestor, layout))
    .filter(blocks => blocks.length > 0);
  const nearestBlocks = levels[0] ?? [];
  return (
    findMatchingBlock(levels.flat(), CAPTION_SELECTOR) ??
    nearestBlocks.find(block => LABEL_PUNCTUATION.test(readLabelText(block))) ??
    findMatchingBlock(nearestBlocks, HEADING_SELECTOR) ??
    nearestBlocks[nearestBlocks.length - 1]
  );
}

function findQuestion(control: Control, layout: ControlLayout) {
  const { element, anchor, widget, members } = control;
  const container = layout.findContainer(anchor);
  const ancestry = getAncestryUpTo(anchor, container);
  const innerPath = ancestry.slice(0, -1);
  const isChoices = widget === 'choices';
  // A group with an "Other" text box holds two controls, and still names the choices.
  const group = findClosest(anchor, GROUP_SELECTOR);
  const groupSizeLimit = isChoices && members.length > 1 ? 2 : 1;
  const ownsGroup = group && layout.countControls(group) <= groupSizeLimit;
  const findFloatingLabel = () =>
    findMatchingBlock(innerPath.flatMap(getNextSiblings), CAPTION_SELECTOR);

  return findFirstLabel(
    () => !isChoices && findAriaLabelledBy(anchor),
    () => !isChoices && findNativeLabel(control),
    () =>
      ['text', 'select'].includes(widget) &&
      createAttributeLabel(element, 'aria-label'),
    () => ownsGroup && findGroupName(group),
    () => createNodeLabel(findInnerText(innerPath, layout)),
    () =>
      !isChoices && {
        rawText: getAttributeText(anchor, 'aria-label').replace(
          ANNOUNCED_VALUE,
          '',
        ),
        nodes: [],
      },
    () => widget === 'text' && createNodeLabel(findFloatingLabel()),
  );
}

/** Finds a label for a control that has no wrapper in common with its text. */
function findOuterLabel({ element, anchor }: Control, layout: ControlLayout) {
  const blocks = listPrecedingBlocks(layout.findContainer(anchor), layout);
  const caption = blocks
    .slice(0, 2)
    .find(
      (block, index) =>
        matchesSelector(block, CAPTION_SELECTOR) ||
        (index === 0 && LABEL_PUNCTUATION.test(readLabelText(block).slice(-1))),
    );
  const placeholder = createAttributeLabel(element, 'placeholder');
  const precedingText = createNodeLabel(blocks[0]);
  const isPlaceholderAnExample =
    precedingText &&
    namesProfileField(precedingText.rawText) &&
    !namesProfileField(placeholder.rawText);
  const isSectionLegend = caption && matchesSelector(caption, 'legend');
  return findFirstLabel(
    () => !isSectionLegend && createNodeLabel(caption),
    () => !blocks[0] && createNodeLabel(findColumnHeader(anchor)),
    () => !isPlaceholderAnExample && placeholder,
    () => precedingText,
    () => createAttributeLabel(element, 'title'),
  );
}

/** A lone checkbox is labelled by its statement, unless that is just "I agree". */
function findCheckboxLabel(control: Control, layout: ControlLayout) {
  const statement = getChoiceText(control.element);
  const labelElement = findLabelElement(control.element);
  const nodes = labelElement ? [labelElement] : [];
  const question = findQuestion(control, layout);
  if (!question) {
    return statement
      ? { rawText: statement, nodes }
      : findOuterLabel(control, layout);
  }
  const isShort = countWords(statement) <= MAXIMUM_SHORT_OPTION_WORDS;
  return {
    rawText: isShort ? question.rawText : statement,
    nodes: [...question.nodes, ...nodes],
  };
}

export function findLabel(
  control: Control,
  layout: ControlLayout,
): Label | undefined {
  if (control.widget === 'choices' && control.members.length === 1) {
    return findCheckboxLabel(control, layout);
  }
  return findFirstLabel(
    () => findQuestion(control, layout),
    () =>
      control.widget === 'file' &&
      createNodeLabel(layout.findContainer(control.anchor)),
    () => findOuterLabel(control, layout),
  );
}

/** Finds the label of a few controls together, such as "Name" or "Start date". */
export function findGroupLabel(
  start: HTMLElement,
  layout: ControlLayout,
  isAvailable: (node: Node) => boolean,
): Label | undefined {
  const ancestry = getAncestry(start);
  for (const [index, parent] of ancestry.slice(1).entries()) {
    if (
      layout.countControls(parent) > MAXIMUM_GROUP_SIZE ||
      parent.matches('form, body')
    ) {
      break;
    }
    const blocks = getPreviousSiblings(ancestry[index])
      .filter(node => layout.countControls(node) === 0 && isTextBlock(node))
      .slice(0, 1)
      .filter(isAvailable);
    const label = findFirstLabel(
      () =>
        createNodeLabel(
          findMatchingBlock(blocks, `${CAPTION_SELECTOR}, ${HEADING_SELECTOR}`),
        ),
      () => parent.matches(GROUP_SELECTOR) && findGroupName(parent),
      () => parent.matches('tr') && createNodeLabel(blocks[0]),
    );
    if (label) {
      return label;
    }
  }
  return undefined;
}
