/** Labels of controls that have no wrapper in common with their text. */
import { namesProfileField } from '../classify/rules';
import { hasTag, matchesSelector } from '../dom/tree';
import { isPromptOption } from '../widgets/select';
import { findAlignedLabel } from './alignedLabels';
import {
  CAPTION_SELECTOR,
  createAttributeLabel,
  createNodeLabel,
  findFirstLabel,
} from './labelSources';
import {
  findColumnHeader,
  isInformative,
  isTextBlock,
  readLabelText,
} from './labelText';
import type { ControlLayout } from './layout';
import { NATIVE_WIDGETS, type Control, type Label } from './model';
import { findTrailingSibling, listTrailingNodes } from './trailingLabels';

const LABEL_END = /[?:*✱]$/;

/** Reads a first option such as "Select your country". */
function findPromptLabel({
  options: [option],
}: HTMLSelectElement): Label | undefined {
  return option && isPromptOption(option) && namesProfileField(option.label)
    ? { rawText: option.label, nodes: [] }
    : undefined;
}

function findCaption(blocks: Node[]): Node | undefined {
  const caption = blocks
    .slice(0, 2)
    .find(
      (block, index) =>
        matchesSelector(block, CAPTION_SELECTOR) ||
        (index === 0 && LABEL_END.test(readLabelText(block))),
    );
  // A legend names the whole section.
  return caption && matchesSelector(caption, 'legend') ? undefined : caption;
}

export function findOuterLabel(
  { element, anchor, widget }: Control,
  layout: ControlLayout,
): Label | undefined {
  const isNativeControl = NATIVE_WIDGETS.includes(widget);
  const blocks = layout.listPrecedingBlocks(layout.findContainer(anchor));
  const placeholder = createAttributeLabel(element, 'placeholder');
  // Any of these can be an example, an introduction or a hint instead.
  const candidates = [
    placeholder,
    createNodeLabel(blocks[0]),
    isNativeControl &&
      createNodeLabel(listTrailingNodes(anchor, layout).find(isTextBlock)),
  ].flatMap(label => label || []);
  return findFirstLabel(
    () =>
      isNativeControl &&
      !namesProfileField(placeholder.rawText) &&
      createNodeLabel(
        findAlignedLabel(anchor, layout) ?? findTrailingSibling(anchor, layout),
      ),
    () => createNodeLabel(findCaption(blocks)),
    () => !blocks[0] && createNodeLabel(findColumnHeader(anchor)),
    () => candidates.find(({ rawText }) => namesProfileField(rawText)),
    () => candidates.find(({ rawText }) => isInformative(rawText)),
    () => createAttributeLabel(element, 'title'),
    () => hasTag(element, 'select') && findPromptLabel(element),
  );
}
