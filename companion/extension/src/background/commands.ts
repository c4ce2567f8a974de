import { postRequest } from '../api';
import type { TabCommand } from '../messages';
import {
  endSession,
  findSession,
  sessionsPromise,
  startSession,
} from './sessions';

async function signOut(): Promise<void> {
  await Promise.all([...(await sessionsPromise).keys()].map(endSession));
  // The user's data leaves this browser even if the server is unreachable.
  await postRequest('/auth/logout').finally(() => chrome.storage.local.clear());
}

export async function runCommand(command: TabCommand): Promise<void> {
  const { tabId } = command;
  const session = await findSession(tabId);
  switch (command.type) {
    case 'connectTab':
      return session?.followTab();
    case 'startAutofill':
      return startSession(tabId);
    case 'continueAutofill':
      return session?.continueOnCurrentPage();
    case 'stopAutofill':
      return endSession(tabId);
    case 'revealField':
      return session?.driver.revealField(command.fieldId);
    case 'markSent':
      return session?.driver.markSent();
    case 'markNotSent':
      session?.driver.markNotSent();
      return session?.followTab();
    case 'signOut':
      return signOut();
  }
}
