import { getTextLines } from '../dom/text';
import type { ScannedField } from '../scan/model';
import type { Widget } from './widget';

const DOCUMENT_NAME = /^[^,:/]*[^\s,(*]\.(pdf|docx?|rtf|odt|txt)$/i;

export function readFileNames({ element, container }: ScannedField): string[] {
  const files = [...((element as HTMLInputElement).files ?? [])];
  // An uploader that sends the file at once empties its input and shows the name.
  return files.length > 0
    ? files.map(file => file.name)
    : getTextLines(container)
        .filter(line => DOCUMENT_NAME.test(line))
        .slice(0, 1);
}

export const fileWidget: Widget = {
  read: readFileNames,

  async write(field, values) {
    const fileNames = readFileNames(field);
    const isAttached =
      values.length > 0 && values.every(name => fileNames.includes(name));
    return isAttached ? 'filled' : 'skipped';
  },
};
