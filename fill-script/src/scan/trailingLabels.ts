/** Unassociated labels that come after their input: below it, or floating over it. */
import { namesProfileField } from '../classify/rules';
import { memoizeRead } from '../dom/cache';
import {
  getAncestryUpTo,
  getNextSiblings,
  getParent,
  getPreviousSiblings,
  isElement,
} from '../dom/tree';
import { getStyle } from '../dom/visibility';
import { readLabelText } from './labelText';
import type { ControlLayout } from './layout';

const UNLABELLED_INPUT_SELECTOR =
  'input:not([placeholder], [title], [aria-label], [aria-labelledby])';

/** Equal for text blocks that look alike, as the labels of one form do. */
const describeAppearance = memoizeRead((block: Node | undefined) =>
  block && isElement(block)
    ? `${block.localName} ${getStyle(block).fontSize}`
    : undefined,
);

/** True when a run of bare inputs ends with a label and does not start with one. */
function areLabelsTrailing(
  container: HTMLElement,
  layout: ControlLayout,
): boolean {
  const inputs = layout.listBareInputs(getParent(container) ?? container);
  if (inputs.length < 2 || !inputs.includes(container)) {
    return false;
  }
  const [leadingBlock] = layout.listTextBlocks(getPreviousSiblings(inputs[0]));
  const blocks = inputs.flatMap(input =>
    layout.listTextBlocks(getNextSiblings(input)).slice(0, 1),
  );
  const appearance = describeAppearance(blocks[0]);
  const labels = blocks.filter(
    block => describeAppearance(block) === appearance,
  );
  const startsUnlabelled =
    !leadingBlock && inputs[0].matches(UNLABELLED_INPUT_SELECTOR);
  return (
    appearance !== undefined &&
    appearance !== describeAppearance(leadingBlock) &&
    (startsUnlabelled || labels.length === inputs.length) &&
    // Hints also follow each input, but they name no field.
    labels.filter(label => namesProfileField(readLabelText(label))).length >
      1 &&
    !(leadingBlock && namesProfileField(readLabelText(leadingBlock)))
  );
}

/** Finds the label after an input that shares its parent with other inputs. */
export function findTrailingSibling(
  anchor: HTMLElement,
  layout: ControlLayout,
): Node | undefined {
  const container = layout.findContainer(anchor);
  return areLabelsTrailing(container, layout)
    ? layout.listTextBlocks(getNextSiblings(container))[0]
    : undefined;
}

/** Returns the nodes after `anchor` in its own container, nearest first. */
export function listTrailingNodes(
  anchor: HTMLElement,
  layout: ControlLayout,
): Node[] {
  return getAncestryUpTo(anchor, layout.findContainer(anchor))
    .slice(0, -1)
    .flatMap(getNextSiblings);
}
