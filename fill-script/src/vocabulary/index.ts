import { compileVocabulary } from '../text/phrases';
import buttons from './buttons.json';
import labels from './labels.json';
import options from './options.json';
import pages from './pages.json';
import sections from './sections.json';

export const BUTTON_PHRASES = compileVocabulary(buttons);
export const LABEL_PHRASES = compileVocabulary(labels);
export const OPTION_PHRASES = compileVocabulary(options);
export const PAGE_PHRASES = compileVocabulary(pages);
export const SECTION_PHRASES = compileVocabulary(sections);
