import {
  getAncestry,
  getChildNodes,
  getParent,
  getPreviousSiblings,
  isElement,
} from '../dom/tree';
import { isHint, isTextBlock } from './labelText';
import type { Control } from './model';

const FORM_BOUNDARY_SELECTOR = 'form, main, body, dialog, [role=dialog]';
const MAXIMUM_BLOCK_DISTANCE = 4;

/** Records how the controls of a page are distributed over its elements. */
export class ControlLayout {
  private readonly controlCounts = new Map<Node, number>();

  constructor(controls: Control[]) {
    for (const { anchor } of controls) {
      for (const ancestor of getAncestry(anchor)) {
        this.controlCounts.set(ancestor, this.countControls(ancestor) + 1);
      }
    }
  }

  countControls(node: Node): number {
    return this.controlCounts.get(node) ?? 0;
  }

  holdsAllControls(node: Node): boolean {
    return (
      this.countControls(node) === this.countControls(document.documentElement)
    );
  }

  /** Returns the largest ancestor of `anchor` that holds no other control. */
  findContainer(anchor: HTMLElement): HTMLElement {
    const parent = getParent(anchor);
    const isExclusive =
      parent &&
      this.countControls(parent) <= 1 &&
      !parent.matches(FORM_BOUNDARY_SELECTOR);
    return isExclusive ? this.findContainer(parent) : anchor;
  }

  /** Returns the children of `parent` that hold one control and no text. */
  listBareInputs(parent: HTMLElement): HTMLElement[] {
    return getChildNodes(parent)
      .filter(isElement)
      .filter(child => this.countControls(child) === 1 && !isTextBlock(child));
  }

  /** Returns the blocks before `node` that could be its label, nearest first. */
  listPrecedingBlocks(node: Node): Node[] {
    return this.listTextBlocks(getPreviousSiblings(node))
      .filter(block => !isHint(block))
      .slice(0, MAXIMUM_BLOCK_DISTANCE);
  }

  /** Returns the text blocks among `nodes`, up to the first node that holds a control. */
  listTextBlocks(nodes: Node[]): Node[] {
    const endIndex = nodes.findIndex(node => this.countControls(node) > 0);
    return (endIndex < 0 ? nodes : nodes.slice(0, endIndex)).filter(
      isTextBlock,
    );
  }
}
