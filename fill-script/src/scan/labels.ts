import { namesProfileField } from '../classify/rules';
import { getAttributeText } from '../dom/text';
import {
  containsElement,
  findClosest,
  getAncestry,
  getAncestryUpTo,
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
import { findLabelElement, isTextBlock, readLabelText } from './labelText';
import type { ControlLayout } from './layout';
import { NATIVE_WIDGETS, type Control, type Label } from './model';
import { findOuterLabel } from './outerLabels';
import { listTrailingNodes } from './trailingLabels';

const LABEL_PUNCTUATION = /[?:*✱]/;
// As in "Country: Spain" or "Country, currently Spain".
const ANNOUNCED_VALUE = /(: |, current)[^?]*$/;
const MAXIMUM_GROUP_SIZE = 6;
const MAXIMUM_SHORT_OPTION_WORDS = 3;

function findMatchingBlock(blocks: Node[], selector: string): Node | undefined {
  return blocks
    .filter(isElement)
    .map(block => queryAll(selector, block).find(isTextBlock))
    .find(Boolean);
}

/** Finds unassociated text in the control's own container. */
function findInnerText(path: HTMLElement[], layout: ControlLayout) {
  const levels = path
    .map(ancestor => layout.listPrecedingBlocks(ancestor))
    .filter(blocks => blocks.length > 0);
  const nearestBlocks = levels[0] ?? [];
  return (
    findMatchingBlock(levels.flat(), CAPTION_SELECTOR) ??
    nearestBlocks.find(block => LABEL_PUNCTUATION.test(readLabelText(block))) ??
    findMatchingBlock(nearestBlocks, HEADING_SELECTOR) ??
    nearestBlocks[nearestBlocks.length - 1]
  );
}

/** True when another field's `for` points here, past the `label` beside the control. */
function hasMisdirectedLabel(
  { element, anchor }: Control,
  path: HTMLElement[],
  layout: ControlLayout,
): boolean {
  const label = findLabelElement(element);
  if (!label || containsElement(layout.findContainer(anchor), label)) {
    return false;
  }
  const innerText = findInnerText(path, layout);
  return innerText !== undefined && matchesSelector(innerText, 'label');
}

/** True for a title that shares a wrapper with an input that its placeholder names. */
function isFormTitle(block: Node, element: HTMLElement): boolean {
  return (
    matchesSelector(block, 'h1, h2') &&
    namesProfileField(getAttributeText(element, 'placeholder'))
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
    findMatchingBlock(listTrailingNodes(anchor, layout), CAPTION_SELECTOR);

  return findFirstLabel(
    () => !isChoices && findAriaLabelledBy(anchor),
    () =>
      !isChoices &&
      !hasMisdirectedLabel(control, innerPath, layout) &&
      findNativeLabel(control),
    () =>
      NATIVE_WIDGETS.includes(widget) &&
      createAttributeLabel(element, 'aria-label'),
    () => ownsGroup && findGroupName(group),
    () => {
      const innerText = findInnerText(innerPath, layout);
      return (
        innerText &&
        !isFormTitle(innerText, element) &&
        createNodeLabel(innerText)
      );
    },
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
