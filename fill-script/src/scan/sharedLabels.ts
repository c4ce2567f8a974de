import type { DescribedControl } from './model';

const PART_SEPARATOR = / ?[,/&] ?| (?:and|und|et|y|e) /;

/** Gives each of the inputs under "ZIP / City" its own part of that label. */
export function splitSharedLabels(
  controls: DescribedControl[],
): DescribedControl[] {
  const runs: DescribedControl[][] = [];
  controls.forEach((control, index) => {
    const sharesLabel =
      control.labelNodes.length === 0 &&
      control.label === controls[index - 1]?.label;
    if (sharesLabel) {
      runs[runs.length - 1].push(control);
    } else {
      runs.push([control]);
    }
  });
  return runs.flatMap(run => {
    const parts = run[0].label.split(PART_SEPARATOR);
    return parts.length === run.length && !run[0].datePart
      ? run.map((control, index) => ({ ...control, label: parts[index] }))
      : run;
  });
}
