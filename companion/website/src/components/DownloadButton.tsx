import { mdiTrayArrowDown } from '@mdi/js';
import { useTransition } from 'react';
import { getErrorMessage } from '../../../../src/api/errors';
import type { FileContent } from '../../../../src/api/generated';
import { decodeBase64 } from '../../../../src/utils/encoding';
import { Button, type ButtonProps } from './Button';
import { useToast } from './Toast';

function saveFile({ fileName, mimeType, contentBase64 }: FileContent) {
  const bytes = new Uint8Array(decodeBase64(contentBase64));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

interface Props extends ButtonProps {
  loadFile: () => Promise<FileContent>;
}

export function DownloadButton({ loadFile, ...props }: Props) {
  const showToast = useToast();
  const [isLoading, startTransition] = useTransition();
  const downloadFile = () =>
    loadFile().then(saveFile, error =>
      showToast(getErrorMessage(error), 'error'),
    );
  return (
    <Button
      variant="tinted"
      icon={mdiTrayArrowDown}
      loading={isLoading}
      onClick={() => startTransition(downloadFile)}
      {...props}
    />
  );
}
