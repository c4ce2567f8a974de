import { withReadCache } from '../dom/cache';
import { getAttributeText, getText, getTextLines } from '../dom/text';
import { getAncestry, getReferencedElements, queryAll } from '../dom/tree';
import { getStyle, isClipped, isRendered } from '../dom/visibility';
import { createStabilityTimer, waitUntil } from '../dom/wait';
import { findOptionIndex } from '../match/matchOption';
import type { ScannedField } from '../scan/model';
import { normalizeText } from '../text/normalize';
import type { PhraseSet } from '../text/phrases';
import { OPTION_PHRASES, PAGE_PHRASES } from '../vocabulary';
import { isPlaceholderText } from './select';

const OPTION_SELECTORS = [
  '[role=option], [role=menuitem], [role=menuitemradio], [role=treeitem]',
  'li, [class*=option i], [class*=suggestion i], [class*=result i] > *, [class*=suggest i] > *, [class*=-item]',
];
const SEARCH_TIMEOUT_MS = 4000;
const DEBOUNCE_ALLOWANCE_MS = 800;
const SCROLL_TIMEOUT_MS = 1000;

export interface ListOption {
  element: HTMLElement;
  text: string;
}

/** The `fieldId` whose popup showed an element. A closing popup stays visible for a while. */
const popupOwners = new WeakMap<HTMLElement, string>();

function isShown(element: HTMLElement): boolean {
  return isRendered(element) && !isClipped(element);
}

function isNotice(text: string): boolean {
  const words = normalizeText(text);
  return (
    OPTION_PHRASES.noResults.isPrefixOf(words) ||
    PAGE_PHRASES.loading.coversText(words)
  );
}

/** Returns the `scrollTop` that brings `element` to the top of `scroller`. */
function measureScrollOffset(
  element: HTMLElement,
  scroller: HTMLElement,
): number {
  const { top, height } = scroller.getBoundingClientRect();
  // An opening animation scales the popup.
  const scale = height / scroller.offsetHeight || 1;
  return (
    scroller.scrollTop + (element.getBoundingClientRect().top - top) / scale
  );
}

/** The popup of a dropdown or typeahead. Create it before opening the popup. */
export class OptionList {
  private readonly unrelatedElements: Set<HTMLElement>;

  constructor(private readonly field: ScannedField) {
    this.unrelatedElements = new Set(
      withReadCache(() =>
        queryAll(`${OPTION_SELECTORS.join()}, input`).filter(
          element =>
            isShown(element) && popupOwners.get(element) !== field.fieldId,
        ),
      ),
    );
  }

  /** Finds what the trigger refers to; failing that, what has appeared anywhere. */
  queryPopup(selector: string): HTMLElement[] {
    const referencedElements = this.field.members
      .flatMap(member => [
        ...getReferencedElements(member, 'aria-controls'),
        ...getReferencedElements(member, 'aria-owns'),
      ])
      .flatMap(popup => queryAll(selector, popup))
      .filter(isShown);
    return referencedElements.length > 0
      ? [...new Set(referencedElements)]
      : queryAll(selector).filter(
          element => !this.unrelatedElements.has(element) && isShown(element),
        );
  }

  readOptions(): ListOption[] {
    return withReadCache(() => {
      const elements =
        OPTION_SELECTORS.map(selector => this.queryPopup(selector)).find(
          matches => matches.length > 0,
        ) ?? [];
      elements.forEach(element => popupOwners.set(element, this.field.fieldId));
      const parents = new Set(
        elements.flatMap(element => getAncestry(element).slice(1)),
      );
      return elements
        .filter(
          element =>
            !parents.has(element) && !element.matches('[aria-disabled=true]'),
        )
        .map(element => ({
          element,
          text: getText(element) || getAttributeText(element, 'aria-label'),
        }))
        .filter(
          ({ text }, index) =>
            text &&
            !isNotice(text) &&
            !(index === 0 && isPlaceholderText(text)),
        );
    });
  }

  findOption(value: string): ListOption | undefined {
    const options = this.readOptions();
    const texts = options.map(({ text }) => text);
    return options[findOptionIndex(texts, value, this.field)];
  }

  showsNotice(phrases: PhraseSet): boolean {
    return [this.field.container, ...this.queryPopup('[role=listbox]')]
      .flatMap(getTextLines)
      .some(line => phrases.isPrefixOf(normalizeText(line)));
  }

  /** Waits for search results until one matches or they stop changing. */
  async waitForOption(value: string): Promise<ListOption | undefined> {
    const measureStability = createStabilityTimer();
    await waitUntil(() => {
      const signature = this.readSignature();
      const isLoading = this.showsNotice(PAGE_PHRASES.loading);
      const hasAnswered =
        !isLoading &&
        (signature !== '' || this.showsNotice(OPTION_PHRASES.noResults));
      const stableMs = measureStability(`${hasAnswered} ${signature}`);
      return (
        this.findOption(value) ??
        (hasAnswered && stableMs > DEBOUNCE_ALLOWANCE_MS)
      );
    }, SEARCH_TIMEOUT_MS);
    return this.findOption(value);
  }

  /** Scrolls a virtualized list. False when that renders no other options. */
  async scrollToNextPage(): Promise<boolean> {
    const lastOption = this.readOptions().pop()?.element;
    const scroller =
      lastOption &&
      getAncestry(lastOption).find(
        ancestor =>
          ancestor.scrollHeight > ancestor.clientHeight &&
          getStyle(ancestor).overflowY !== 'visible',
      );
    if (!lastOption || !scroller || scroller.contains(this.field.element)) {
      return false;
    }
    const lastOffset = measureScrollOffset(lastOption, scroller);
    if (lastOffset + 2 * lastOption.offsetHeight > scroller.scrollHeight) {
      return false;
    }
    const signature = this.readSignature();
    scroller.scrollTop = Math.max(
      lastOffset,
      scroller.scrollTop + scroller.clientHeight,
    );
    scroller.dispatchEvent(new Event('scroll'));
    // The list is empty while an animation collapses the popup.
    return Boolean(
      await waitUntil(
        () => ![signature, ''].includes(this.readSignature()),
        SCROLL_TIMEOUT_MS,
      ),
    );
  }

  private readSignature(): string {
    return this.readOptions()
      .map(({ text }) => text)
      .join('\n');
  }
}
