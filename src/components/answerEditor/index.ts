export * from './AnswerControl';
export * from './AnswerEditor';
export * from './AnswerSheet';
export * from './answerValues';
export * from './EvidenceList';
export * from './types';
