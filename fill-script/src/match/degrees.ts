import { normalizeText, removeParentheticals } from '../text/normalize';
import { PhraseSet } from '../text/phrases';
import degrees from '../vocabulary/degrees.json';

const LEVELS = Object.values(degrees.levels).map(lines => new PhraseSet(lines));
const NAMED_DEGREES = degrees.synonyms.map(line => new PhraseSet([line]));
const QUALIFIERS = new PhraseSet(degrees.qualifiers);
const UNFINISHED = new PhraseSet(degrees.unfinished);

function normalizeDegree(text: string): string {
  return normalizeText(text.replaceAll('.', ''));
}

/** Matches "B.Sc. in Physics" to "Bachelor of Science", else to "Bachelor's degree". */
export function filterDegrees(options: string[], degree: string): string[] {
  const words = normalizeDegree(degree);
  if (UNFINISHED.occursIn(words)) {
    return [];
  }
  const filterBy = (phrases: PhraseSet | undefined, candidates: string[]) =>
    candidates.filter(option =>
      phrases?.coversText(
        normalizeDegree(removeParentheticals(option)),
        QUALIFIERS,
      ),
    );
  const namedMatches = filterBy(
    NAMED_DEGREES.find(names => names.isPrefixOf(words)),
    options,
  );
  if (namedMatches.length > 0) {
    return namedMatches;
  }
  const otherDegrees = NAMED_DEGREES.flatMap(names => filterBy(names, options));
  return filterBy(
    LEVELS.find(level => level.isPrefixOf(words)),
    options.filter(option => !otherDegrees.includes(option)),
  );
}
