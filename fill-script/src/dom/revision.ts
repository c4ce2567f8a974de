import { listRootNodes } from './tree';

const OBSERVER_OPTIONS: MutationObserverInit = {
  subtree: true,
  childList: true,
  attributes: true,
  characterData: true,
};

let mutationCount = 0;
const observer = new MutationObserver(recordMutations);

function recordMutations(records: MutationRecord[]): void {
  if (records.some(record => record.attributeName !== 'data-fill-id')) {
    mutationCount += 1;
    // Until the next scan, further mutations would only slow the page down.
    observer.disconnect();
  }
}

/** Call at each scan: a frame or shadow root can appear without a mutation. */
export function observeMutations(): void {
  listRootNodes().forEach(root => observer.observe(root, OBSERVER_OPTIONS));
}

/** Returns a text that differs after the page's markup has changed or a style sheet has loaded. */
export function readPageRevision(): string {
  recordMutations(observer.takeRecords());
  return `${mutationCount} ${document.readyState} ${document.styleSheets.length}`;
}
