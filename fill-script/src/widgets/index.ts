import type { ScannedField, WidgetName } from '../scan/model';
import { choicesWidget } from './choices';
import { dropdownWidget } from './dropdown';
import { fileWidget } from './file';
import { segmentsWidget } from './segments';
import { selectWidget } from './select';
import { textWidget } from './text';
import type { Widget } from './widget';

export const WIDGETS: Record<WidgetName, Widget> = {
  text: textWidget,
  select: selectWidget,
  dropdown: dropdownWidget,
  choices: choicesWidget,
  file: fileWidget,
  segments: segmentsWidget,
};

export function readField(field: ScannedField): string[] {
  return WIDGETS[field.widget].read(field);
}
