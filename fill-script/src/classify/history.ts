/** Classifies the rows of work and education sections. */
import { getIdentifiers } from '../dom/text';
import type { ClassifiedControl, HistoryType } from '../scan/model';
import { listRetainedFields } from '../scan/retainedFields';
import { compileVocabulary } from '../text/phrases';
import type { FieldKind } from '../types';
import { LABEL_PHRASES, SECTION_PHRASES } from '../vocabulary';
import historyRules from '../vocabulary/historyRules.json';
import { listLabelVariants, matchLabel, selectRules } from './matchControl';
import { HISTORY_RULES, isPersonalKind } from './rules';

export const HISTORY_TYPES: HistoryType[] = ['work', 'education'];
const DATE_PHRASES = compileVocabulary(historyRules.dates);
const DATE_BOUNDS = ['start', 'end'] as const;
const IDENTIFYING_KINDS: (FieldKind | undefined)[] = [
  'work_company',
  'work_title',
  'education_school',
  'education_degree',
  'education_field',
];

export function getHistoryType(kind: FieldKind): HistoryType | undefined {
  return kind === 'work_authorization'
    ? undefined
    : HISTORY_TYPES.find(type => kind.startsWith(type));
}

export function countRows(
  controls: ClassifiedControl[],
  type: HistoryType,
): number {
  const rowNumbers = controls
    .filter(control => getHistoryType(control.fieldKind) === type)
    .map(control => (control.entryIndex ?? -1) + 1);
  return Math.max(0, ...rowNumbers);
}

function findDateBound({ label, groupLabel, datePart }: ClassifiedControl) {
  const { day, month, year, filler } = LABEL_PHRASES;
  const variants = [label, datePart ? groupLabel : ''].flatMap(
    listLabelVariants,
  );
  return DATE_BOUNDS.find(bound =>
    variants.some(words =>
      DATE_PHRASES[bound].coversText(
        words,
        DATE_PHRASES.qualifier,
        day,
        month,
        year,
        filler,
      ),
    ),
  );
}

/** Returns the kind that `control` would have inside a section of `type`. */
function findRowKind(
  control: ClassifiedControl,
  type: HistoryType,
): FieldKind | undefined {
  const isCheckbox = control.controlType === 'checkbox';
  const rules = selectRules(HISTORY_RULES[type], control).filter(
    rule => !isCheckbox || rule.controlTypes,
  );
  const kind = matchLabel(rules, control.label.replace(/\d/g, ''));
  const bound = kind || isCheckbox ? undefined : findDateBound(control);
  return bound ? `${type}_${bound}_date` : kind;
}

function isDeclaredRow(
  { section, element }: ClassifiedControl,
  type: HistoryType,
) {
  return (
    section?.type === type ||
    getIdentifiers(element).some(words =>
      SECTION_PHRASES[`${type}Identifier`].occursIn(words),
    )
  );
}

/** Splits `controls` into runs of neighbors that could belong to a section. */
function findRuns(controls: ClassifiedControl[], type: HistoryType) {
  const runs: { control: ClassifiedControl; kind?: FieldKind }[][] = [[]];
  for (const control of controls) {
    const sectionType = control.section?.type;
    const isAvailable =
      sectionType !== 'other_person' && control.entryIndex === undefined;
    const kind = isAvailable ? findRowKind(control, type) : undefined;
    const run = runs[runs.length - 1];
    // A date cannot open a run: it may close the row of the other section.
    const continuesRun =
      run.length > 0 ? kind : IDENTIFYING_KINDS.includes(kind);
    if (continuesRun || isDeclaredRow(control, type)) {
      run.push({ control, kind });
    } else if (run.length > 0) {
      runs.push([]);
    }
  }
  return runs.filter(run =>
    run.some(({ kind }) => IDENTIFYING_KINDS.includes(kind)),
  );
}

function classifySection(
  controls: ClassifiedControl[],
  type: HistoryType,
): void {
  let entryIndex = countRows(
    listRetainedFields([]).map(({ field }) => field),
    type,
  );
  const rowKeys = new Set<string>();
  for (const run of findRuns(controls, type)) {
    const hasEndDate = run.some(({ kind }) => kind === `${type}_end_date`);
    const hasStartDate = run.some(({ kind }) => kind === `${type}_start_date`);
    const holdsApplicant = run.some(
      ({ control }) => control.fieldKind === 'first_name',
    );
    for (const { control, kind } of run) {
      // Without a heading or an end date, "Start date" is the availability date.
      const isInSection = hasEndDate || isDeclaredRow(control, type);
      const asksForCurrentJob =
        !hasStartDate &&
        LABEL_PHRASES.current.occursIn(listLabelVariants(control.label)[0]);
      if (
        kind &&
        (kind === control.fieldKind || (isInSection && !asksForCurrentJob))
      ) {
        const rowKey = `${kind} ${control.datePart}`;
        if (rowKeys.has(rowKey)) {
          entryIndex += 1;
          rowKeys.clear();
        }
        rowKeys.add(rowKey);
        Object.assign(control, { fieldKind: kind, entryIndex });
      } else if (
        !kind &&
        isPersonalKind(control.fieldKind) &&
        !holdsApplicant &&
        !asksForCurrentJob
      ) {
        // The city or phone in a row is the employer's or the school's.
        control.fieldKind = 'question';
      }
    }
  }
}

/** Sets `fieldKind` and `entryIndex` on the controls of history rows. */
export function classifyHistory(controls: ClassifiedControl[]): void {
  HISTORY_TYPES.forEach(type => classifySection(controls, type));
}
