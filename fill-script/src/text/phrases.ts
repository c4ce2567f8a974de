const ANY_WORD_ENDING = '[a-z]*';
const UP_TO_FOUR_WORDS = '(?: \\w+){0,4} ';

/**
 * Matches whole words of normalized text against a vocabulary entry: lines of
 * comma-separated phrases, in which `*` is any word ending and ` .. ` is a gap
 * of up to four words.
 */
export class PhraseSet {
  private compiledPattern?: RegExp;

  constructor(private readonly lines: readonly string[] = []) {}

  occursIn(text: string): boolean {
    return this.findIndexIn(text) >= 0;
  }

  findIndexIn(text: string): number {
    return this.lines.length > 0 ? text.search(this.pattern) : -1;
  }

  findEndIndexIn(text: string): number {
    return this.findIndexIn(text) + (text.match(this.pattern)?.[0].length ?? 0);
  }

  isPrefixOf(text: string): boolean {
    return this.findIndexIn(text) === 0;
  }

  /** True when `text` has a phrase, and otherwise only phrases of `ignored`. */
  coversText(text: string, ...ignored: PhraseSet[]): boolean {
    return (
      this.occursIn(text) &&
      [this, ...ignored].reduce((rest, set) => set.removeFrom(rest), text) ===
        ''
    );
  }

  removeFrom(text: string): string {
    return this.lines.length > 0 && text
      ? text.replace(this.pattern, '').trim()
      : text;
  }

  // Compiled on first use, because most pages need few of the vocabularies.
  private get pattern(): RegExp {
    if (!this.compiledPattern) {
      const alternatives = this.lines
        .flatMap(line => line.split(', '))
        .sort((first, second) => second.length - first.length)
        .join('|')
        .replaceAll('*', ANY_WORD_ENDING)
        .replaceAll(' .. ', UP_TO_FOUR_WORDS);
      this.compiledPattern = new RegExp(`\\b(?:${alternatives})\\b`, 'g');
    }
    return this.compiledPattern;
  }
}

export function compileVocabulary<Name extends string>(
  vocabulary: Record<Name, string[]>,
): Record<Name, PhraseSet> {
  const entries = Object.entries<string[]>(vocabulary).map(([name, lines]) => [
    name,
    new PhraseSet(lines),
  ]);
  return Object.fromEntries(entries);
}
