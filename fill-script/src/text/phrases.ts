import { memoizeRead } from '../dom/cache';

const WILDCARD = '*';
const GAP = '..';
const MAXIMUM_GAP_WORDS = 4;
const INDEX_KEY_LENGTH = 3;

/** Word indexes; `end` is exclusive. */
interface Span {
  start: number;
  end: number;
}

const splitText = memoizeRead((text: string) => text.split(' '));

/** Returns the index after the match of `tokens` at `words[start]`, or -1. */
function matchTokens(tokens: string[], words: string[], start: number): number {
  for (let offset = 0; offset < tokens.length; offset++) {
    const token = tokens[offset];
    const word = words[start + offset];
    if (token === GAP) {
      const rest = tokens.slice(offset + 1);
      let end = -1;
      for (let gap = MAXIMUM_GAP_WORDS; gap >= 0 && end < 0; gap--) {
        end = matchTokens(rest, words, start + offset + gap);
      }
      return end;
    }
    if (
      word !== token &&
      !(token.endsWith(WILDCARD) && word?.startsWith(token.slice(0, -1)))
    ) {
      return -1;
    }
  }
  return start + tokens.length;
}

/**
 * Matches whole words of normalized text against a vocabulary entry: lines of
 * comma-separated phrases, in which `*` is any word ending after at least three
 * letters and `..` is a gap of up to four words.
 *
 * The script runs once per page, so compiling a regular expression per entry
 * would cost more than all of its matching.
 */
export class PhraseSet {
  private phrasesByPrefix?: Map<string, string[]>;

  constructor(private readonly lines: readonly string[] = []) {}

  /** Finds the first phrase in `text`; of those that start there, the longest. */
  findIn(text: string): Span | undefined {
    const words = splitText(text);
    for (let start = 0; start < words.length; start++) {
      const end = this.findLongestEnd(words, start);
      if (end >= 0) {
        return { start, end };
      }
    }
    return undefined;
  }

  occursIn(text: string): boolean {
    return this.lines.length > 0 && this.findIn(text) !== undefined;
  }

  isPrefixOf(text: string): boolean {
    return this.findLongestEnd(splitText(text), 0) >= 0;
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
    const words = splitText(text);
    const remainingWords = [];
    for (let index = 0; index < words.length;) {
      const end = this.findLongestEnd(words, index);
      if (end < 0) {
        remainingWords.push(words[index]);
      }
      index = Math.max(end, index + 1);
    }
    return remainingWords.join(' ');
  }

  private findLongestEnd(words: string[], start: number): number {
    this.phrasesByPrefix ??= this.buildIndex();
    const phrases = this.phrasesByPrefix.get(
      words[start].slice(0, INDEX_KEY_LENGTH),
    );
    return phrases
      ? Math.max(
          ...phrases.map(phrase =>
            matchTokens(splitText(phrase), words, start),
          ),
        )
      : -1;
  }

  private buildIndex(): Map<string, string[]> {
    const index = new Map<string, string[]>();
    for (const phrase of this.lines.flatMap(line => line.split(', '))) {
      const start = phrase.slice(0, INDEX_KEY_LENGTH);
      const prefix = start.includes(' ') ? start.split(' ')[0] : start;
      const phrases = index.get(prefix);
      if (phrases) {
        phrases.push(phrase);
      } else {
        index.set(prefix, [phrase]);
      }
    }
    return index;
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
