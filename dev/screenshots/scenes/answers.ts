import {
  PASSTHROUGH,
  PENDING,
  SERVER_ERROR,
  VERSION_CONFLICT,
} from '../apiStubs';
import { ANSWERS } from '../sampleData';
import {
  captureScene,
  defineFlows,
  fillField,
  goBack,
  goOffline,
  launchSignedIn,
  lengthenText,
  openTab,
  pressControl,
  stubApi,
} from '../steps';

const ANSWER_STUBS = { 'GET /answers': { items: ANSWERS, nextCursor: null } };

defineFlows('answers', {
  library: [
    stubApi({ 'GET /answers': PENDING }),
    launchSignedIn,
    openTab('Answers'),
    captureScene('list-loading', 'Loading'),
    stubApi({ 'GET /answers': SERVER_ERROR }),
    captureScene('list-error', "That didn't load"),
    stubApi({ 'GET /answers': PASSTHROUGH }),
    captureScene('list-empty', 'Answer once'),
    fillField('Search your answers', 'relocation'),
    captureScene('list-no-results', 'No answer matches'),
    stubApi(ANSWER_STUBS),
    fillField('Search your answers', ''),
    captureScene('list', 'Two weeks'),
    lengthenText,
    captureScene('list-long-text', /^Describe a time/),
    goOffline,
    captureScene('list-offline', 'Offline'),
    pressControl('Describe a time'),
    captureScene('editor-offline', 'Edit answer'),
  ],
  editor: [
    stubApi({
      ...ANSWER_STUBS,
      'PUT /answers/notice': VERSION_CONFLICT,
    }),
    launchSignedIn,
    openTab('Answers'),
    pressControl('Add an answer'),
    captureScene('editor-new', 'New answer'),
    pressControl('Save answer'),
    captureScene('editor-invalid', 'Enter the question'),
    goBack,
    pressControl('notice period'),
    captureScene('editor', 'Edit answer'),
    fillField('Your answer', 'One month'),
    pressControl('Save answer'),
    captureScene('editor-conflict', 'Updated on another device'),
    goBack,
    captureScene('editor-discard', 'Discard your changes?'),
    pressControl('Keep editing'),
    pressControl('Delete answer'),
    captureScene('editor-delete', 'Delete this answer?'),
  ],
});
