/** Labels that only their position connects to the inputs of a row. */
import {
  getChildNodes,
  getNextSiblings,
  getParent,
  getPreviousSiblings,
  getSiblings,
  isElement,
} from '../dom/tree';
import { isTextBlock } from './labelText';
import type { ControlLayout } from './layout';

function overlapsHorizontally(
  first: HTMLElement,
  second: HTMLElement,
): boolean {
  const [firstBox, secondBox] = [first, second].map(element =>
    element.getBoundingClientRect(),
  );
  return (
    Math.min(firstBox.right, secondBox.right) -
      Math.max(firstBox.left, secondBox.left) >
    1
  );
}

function sharesLine(first: HTMLElement, second: HTMLElement): boolean {
  const [firstBox, secondBox] = [first, second].map(element =>
    element.getBoundingClientRect(),
  );
  return (
    Math.min(firstBox.bottom, secondBox.bottom) -
      Math.max(firstBox.top, secondBox.top) >
    1
  );
}

/** Returns one label for each of `inputs`, if `nodes` hold a distinct one in each column. */
function matchColumns(inputs: HTMLElement[], nodes: Node[]) {
  const blocks = nodes.filter(isElement).filter(isTextBlock);
  const labels = inputs.flatMap(
    input => blocks.find(block => overlapsHorizontally(block, input)) ?? [],
  );
  return new Set(labels).size === inputs.length ? labels : undefined;
}

function matchAdjacentRow(
  row: HTMLElement,
  listSiblings: (node: Node) => Node[],
  layout: ControlLayout,
) {
  const [labelRow] = layout.listTextBlocks(listSiblings(row)).filter(isElement);
  return (
    labelRow &&
    matchColumns(layout.listBareInputs(row), getChildNodes(labelRow))
  );
}

/** Labels are below their rows only if the first row has none above and the last has some below. */
function findRowLabels(row: HTMLElement, layout: ControlLayout) {
  const rows = getSiblings(row)
    .filter(isElement)
    .filter(other => layout.listBareInputs(other).length > 1);
  const areLabelsBelow =
    !matchAdjacentRow(rows[0], getPreviousSiblings, layout) &&
    matchAdjacentRow(rows[rows.length - 1], getNextSiblings, layout);
  return matchAdjacentRow(
    row,
    areLabelsBelow ? getNextSiblings : getPreviousSiblings,
    layout,
  );
}

/** Finds the label above or below an input that shares its line with other inputs. */
export function findAlignedLabel(
  anchor: HTMLElement,
  layout: ControlLayout,
): Node | undefined {
  const container = layout.findContainer(anchor);
  const row = getParent(container) ?? container;
  const inputs = layout
    .listBareInputs(row)
    .filter(input => sharesLine(input, container));
  if (inputs.length < 2) {
    return undefined;
  }
  const labels =
    matchColumns(
      inputs,
      layout.listTextBlocks(getPreviousSiblings(inputs[0])),
    ) ?? findRowLabels(row, layout);
  return labels?.find(label => overlapsHorizontally(label, container));
}
