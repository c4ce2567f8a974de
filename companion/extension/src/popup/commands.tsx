import {
  createContext,
  use,
  useState,
  useTransition,
  type ComponentProps,
} from 'react';
import type { Command, CommandResponse, TabCommand } from '../messages';
import { Button, ErrorAlert } from './components';

export const TabIdContext = createContext<number>(chrome.tabs.TAB_ID_NONE);

export function sendCommand(
  tabId: number,
  command: Command,
): Promise<CommandResponse> {
  return chrome.runtime.sendMessage<TabCommand, CommandResponse>({
    ...command,
    tabId,
  });
}

export function CommandButton({
  command,
  ...props
}: ComponentProps<typeof Button> & { command: Command }) {
  const tabId = use(TabIdContext);
  const [isPending, startTransition] = useTransition();
  const [response, setResponse] = useState<CommandResponse>();
  return (
    <>
      <Button
        {...props}
        loading={isPending}
        onClick={() =>
          startTransition(async () =>
            setResponse(await sendCommand(tabId, command)),
          )
        }
      />
      <ErrorAlert message={response?.errorMessage} />
    </>
  );
}
