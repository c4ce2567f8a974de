import { getAncestry, getParent } from '../dom/tree';
import type { Control } from './model';

const FORM_BOUNDARY_SELECTOR = 'form, main, body, dialog, [role=dialog]';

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

  /** Returns the leading `nodes`, up to the first one that holds a control. */
  takeUntilControl(nodes: Node[]): Node[] {
    const endIndex = nodes.findIndex(node => this.countControls(node) > 0);
    return endIndex < 0 ? nodes : nodes.slice(0, endIndex);
  }
}
