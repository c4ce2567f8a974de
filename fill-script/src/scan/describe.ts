import { getAttributeText } from '../dom/text';
import { getAncestry, getAncestryUpTo, getParent, hasTag } from '../dom/tree';
import { listSelectOptions } from '../widgets/select';
import { CHECKBOX_SELECTOR } from './choiceControls';
import { getChoiceText } from './choiceText';
import { findDatePart, isDateInput } from './dateControls';
import { findGroupLabel, findLabel } from './labels';
import { removeRequiredMarker } from './labelText';
import { ControlLayout } from './layout';
import type { Control, DescribedControl, Label } from './model';
import { isLabelMarkedRequired, isRequired } from './required';
import { findHeadingText, findSection, listHeadings } from './sections';
import { splitSharedLabels } from './sharedLabels';
import type { ControlType } from '../types';

const MULTIPLE_SELECTOR =
  'select[multiple], [aria-multiselectable=true], [class*=is-multi], [class*=select-multiple]';

function getControlType({ widget, element }: Control): ControlType {
  switch (widget) {
    case 'dropdown':
      return 'combobox';
    case 'choices':
      return element.matches(CHECKBOX_SELECTOR) ? 'checkbox' : 'radio';
    case 'segments':
    case 'text':
      if (!hasTag(element, 'input')) {
        return 'textarea';
      }
      return isDateInput(element) ? 'date' : 'text';
    default:
      return widget;
  }
}

function listOptions({
  widget,
  element,
  members,
}: Control): string[] | undefined {
  if (hasTag(element, 'select')) {
    return listSelectOptions(element).map(option => option.label);
  }
  const isLoneCheckbox =
    members.length === 1 && element.matches(CHECKBOX_SELECTOR);
  return widget === 'choices' && !isLoneCheckbox
    ? members.map(
        member => getChoiceText(member) || getAttributeText(member, 'value'),
      )
    : undefined;
}

function isMultiple(
  { widget, element, members }: Control,
  container: HTMLElement,
) {
  if (widget === 'choices') {
    return members.length > 1 && element.matches(CHECKBOX_SELECTOR);
  }
  return [...members, ...getAncestryUpTo(element, container)].some(item =>
    item.matches(MULTIPLE_SELECTOR),
  );
}

/** Returns the nodes of `labels` and their ancestors. */
function collectLabelNodes(labels: (Label | undefined)[]): Set<Node> {
  const nodes = labels.flatMap(label => label?.nodes ?? []);
  const wrappers = nodes.flatMap(node => {
    const parent = getParent(node);
    return parent ? getAncestry(parent) : [];
  });
  return new Set([...nodes, ...wrappers]);
}

/** Reads what the page says about each control. */
export function describeControls(controls: Control[]): DescribedControl[] {
  const layout = new ControlLayout(controls);
  const labels = controls.map(control => findLabel(control, layout));
  const labelNodes = collectLabelNodes(labels);
  const headings = listHeadings(document.documentElement).filter(
    heading => !labelNodes.has(heading) && !heading.matches('h1'),
  );

  const described = controls.map((control, index) => {
    const { element, anchor } = control;
    const ownLabel = labels[index];
    const container = layout.findContainer(anchor);
    // A control without visible text of its own shares its neighbor's label.
    const groupLabel = ownLabel?.nodes.length
      ? findGroupLabel(container, layout, node => !labelNodes.has(node))
      : findGroupLabel(anchor, layout, () => true);
    const label = removeRequiredMarker((ownLabel ?? groupLabel)?.rawText ?? '');

    const options = listOptions(control);
    const inheritsRequired =
      groupLabel !== undefined &&
      (!ownLabel || control.widget !== 'dropdown') &&
      !element.matches('[aria-required=false]') &&
      isLabelMarkedRequired(groupLabel);
    return {
      ...control,
      container,
      controlType: getControlType(control),
      label,
      labelNodes: ownLabel?.nodes ?? [],
      groupLabel: removeRequiredMarker(groupLabel?.rawText ?? ''),
      heading: findHeadingText(anchor, headings),
      section: findSection(anchor, layout, node => labelNodes.has(node)),
      datePart: findDatePart(element, label, options),
      options,
      multiple: isMultiple(control, container),
      required: isRequired(control, container, ownLabel) || inheritsRequired,
    };
  });
  return splitSharedLabels(described);
}
