import { addEntries } from './fill/entries';
import { appendFileChunk, attachFile } from './fill/files';
import { fillForm } from './fill/fillForm';
import { loadOptions, readValues, serializeForm } from './fill/formFields';
import { trackUserEdits } from './fill/provenance';
import { serializeCalls } from './fill/queue';
import { dismissCookieDialog } from './page/cookies';
import { pressMainButton, waitForStablePage } from './page/flow';
import { inspectPage } from './page/inspect';
import { markFields, revealField } from './page/marks';
import { watchPage } from './page/watch';
import { scanPage } from './scan/scanPage';
import type { FillScript } from './types';

const fillScript: FillScript = {
  detectPageState: () => inspectPage().snapshot.state,
  scanForm: () => serializeForm(scanPage().fields),
  inspectPage: () => inspectPage().snapshot,
  waitForStablePage,
  dismissCookieDialog,
  openApplication: () => pressMainButton('apply'),
  addEntries: serializeCalls(addEntries),
  loadOptions: serializeCalls(loadOptions),
  fillForm: serializeCalls(fillForm),
  readValues: () => readValues(scanPage().fields),
  appendFileChunk,
  attachFile: serializeCalls(attachFile),
  advanceStep: () => pressMainButton('advance'),
  submitForm: () => pressMainButton('submit'),
  markFields,
  revealField,
  watchPage,
};

// An element with the ID "FillScript" is an inherited property of `window`.
if (!Object.prototype.hasOwnProperty.call(window, 'FillScript')) {
  Object.assign(window, { FillScript: fillScript });
  trackUserEdits(document);
}
