/**
 * Traversal of the tree as it is rendered: through open shadow roots, slots and
 * same-origin frames. `instanceof` is avoided because each frame has its own
 * constructors.
 */
import { memoizeRead } from './cache';

const LEAF_TAGS = new Set(['svg', 'script', 'style', 'noscript', 'select']);

/** The script never reads or operates the content of these frames. */
export const CAPTCHA_FRAME_SELECTOR =
  'iframe:is([src*="captcha/" i], [src*="captcha." i], [src*=captcha-], [title*=captcha i], [src*="challenges.cloudflare"], [src*=arkoselabs])';

export function isElement(node: Node): node is HTMLElement {
  return node.nodeType === Node.ELEMENT_NODE;
}

export function hasTag<Tag extends keyof HTMLElementTagNameMap>(
  node: Node,
  tag: Tag,
): node is HTMLElementTagNameMap[Tag] {
  return (node as Element).localName === tag;
}

export function matchesSelector(node: Node, selector: string): boolean {
  return isElement(node) && node.matches(selector);
}

export function getParent(node: Node): HTMLElement | null {
  const parent = (node as Element).assignedSlot ?? node.parentNode;
  if (!parent || parent === document) {
    return null;
  }
  if (isElement(parent)) {
    return parent;
  }
  const owner =
    parent.nodeType === Node.DOCUMENT_NODE
      ? (parent as Document).defaultView?.frameElement
      : (parent as ShadowRoot).host;
  return (owner as HTMLElement | undefined) ?? null;
}

export function getChildNodes(element: HTMLElement): Node[] {
  if (LEAF_TAGS.has(element.localName)) {
    return [];
  }
  if (hasTag(element, 'iframe')) {
    const body = element.contentDocument?.body;
    return body && !element.matches(CAPTCHA_FRAME_SELECTOR) ? [body] : [];
  }
  if (hasTag(element, 'slot') && element.assignedNodes().length > 0) {
    return element.assignedNodes();
  }
  // Sibling pointers are several times faster than iterating `childNodes`.
  const children: Node[] = [];
  const { firstChild } = element.shadowRoot ?? element;
  for (let child = firstChild; child; child = child.nextSibling) {
    children.push(child);
  }
  return children;
}

/** Returns `element` and its ancestors, nearest first. */
export const getAncestry: (element: HTMLElement) => HTMLElement[] = memoizeRead(
  element => {
    const parent = getParent(element);
    return parent ? [element, ...getAncestry(parent)] : [element];
  },
);

/** Returns `element` and its ancestors up to and including `boundary`. */
export function getAncestryUpTo(
  element: HTMLElement,
  boundary: HTMLElement,
): HTMLElement[] {
  const ancestry = getAncestry(element);
  return ancestry.slice(0, ancestry.indexOf(boundary) + 1);
}

export function findClosest(
  element: HTMLElement,
  selector: string,
): HTMLElement | undefined {
  return getAncestry(element).find(ancestor => ancestor.matches(selector));
}

export function containsElement(ancestor: Node, element: HTMLElement): boolean {
  return getAncestry(element).includes(ancestor as HTMLElement);
}

export function selectOutermost(elements: HTMLElement[]): HTMLElement[] {
  return elements.filter(
    element =>
      !elements.some(other => other !== element && other.contains(element)),
  );
}

export function findCommonAncestor(elements: HTMLElement[]): HTMLElement {
  const commonAncestor = getAncestry(elements[0]).find(ancestor =>
    elements.every(element => containsElement(ancestor, element)),
  );
  return commonAncestor ?? document.documentElement;
}

/** A closed country list can hold more elements than the rest of the page. */
function isClosedListbox(element: HTMLElement): boolean {
  return (
    element.getAttribute('role') === 'listbox' &&
    (element.getClientRects().length === 0 ||
      getComputedStyle(element).visibility === 'hidden')
  );
}

/** Returns `root` and its descendants in rendering order. */
export const listElements = memoizeRead((root: HTMLElement) => {
  const elements: HTMLElement[] = [];
  const visitNode = (node: Node) => {
    if (isElement(node)) {
      elements.push(node);
      if (!isClosedListbox(node)) {
        getChildNodes(node).forEach(visitNode);
      }
    }
  };
  visitNode(root);
  return elements;
});

const hasNestedTrees = memoizeRead((root: HTMLElement) =>
  listElements(root).some(
    element =>
      element.shadowRoot ||
      hasTag(element, 'slot') ||
      (hasTag(element, 'iframe') && element.contentDocument?.body?.firstChild),
  ),
);

/** Like `querySelectorAll`, but `root` itself can match. */
export function queryAll(
  selector: string,
  root = document.documentElement,
): HTMLElement[] {
  if (hasNestedTrees(root)) {
    return listElements(root).filter(element => element.matches(selector));
  }
  const descendants = [...root.querySelectorAll<HTMLElement>(selector)];
  return root.matches(selector) ? [root, ...descendants] : descendants;
}

export const getDocumentIndex = memoizeRead((element: HTMLElement) =>
  listElements(document.documentElement).indexOf(element),
);

/** Returns the siblings before `node`, nearest first. */
export function getPreviousSiblings(node: Node): Node[] {
  const siblings = getSiblings(node);
  return siblings.slice(0, siblings.indexOf(node)).reverse();
}

export function getNextSiblings(node: Node): Node[] {
  const siblings = getSiblings(node);
  return siblings.slice(siblings.indexOf(node) + 1);
}

const getCachedChildNodes = memoizeRead(getChildNodes);

export function getSiblings(node: Node): Node[] {
  const parent = getParent(node);
  return parent ? getCachedChildNodes(parent) : [node];
}

/** Resolves an ID list attribute such as `aria-labelledby`. */
export function getReferencedElements(
  element: HTMLElement,
  attribute: string,
): HTMLElement[] {
  if (!element.isConnected) {
    return [];
  }
  const root = element.getRootNode() as Document | ShadowRoot;
  const ids = element.getAttribute(attribute)?.split(' ') ?? [];
  return ids.flatMap(id => root.getElementById(id) ?? []);
}

/** Returns the top document and the documents of its same-origin frames. */
export function listDocuments(): Document[] {
  const frames = queryAll('iframe') as HTMLIFrameElement[];
  return [document, ...frames.flatMap(frame => frame.contentDocument ?? [])];
}

/** Returns the documents and open shadow roots: a `MutationObserver` must observe each. */
export function listRootNodes(): Node[] {
  return [
    ...listDocuments(),
    ...listElements(document.documentElement).flatMap(
      element => element.shadowRoot ?? [],
    ),
  ];
}
