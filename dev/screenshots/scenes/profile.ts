import { buildProfile } from '../../../src/testing/factories';
import {
  PASSTHROUGH,
  PENDING,
  SERVER_ERROR,
  VERSION_CONFLICT,
} from '../apiStubs';
import {
  captureScene,
  chooseResume,
  defineFlows,
  fillField,
  goBack,
  goOffline,
  launchSignedIn,
  lengthenText,
  openTab,
  pressClose,
  pressControl,
  stubApi,
  type Step,
} from '../steps';

const LIST_SECTIONS = [
  { name: 'work', title: /^Work history/, sheetButton: /^Edit / },
  { name: 'education', title: /^Education/, sheetButton: /^Edit / },
  {
    name: 'authorization',
    title: /^Work authorization/,
    sheetButton: /^Edit /,
  },
  { name: 'skills', title: /^Skills/, sheetButton: 'Add skills' },
  { name: 'links', title: /^Links/, sheetButton: 'Add a link' },
];

const deleteResume: Step = ({ user }) => user.http.delete('/resume');
const openProfile = [launchSignedIn, openTab('Profile')];

defineFlows('profile', {
  overview: [
    stubApi({ 'GET /resume': PENDING }),
    ...openProfile,
    captureScene('overview-loading', 'Loading'),
    stubApi({ 'GET /resume': SERVER_ERROR }),
    captureScene('overview-error', "That didn't load"),
    stubApi({ 'GET /resume': PASSTHROUGH }),
    captureScene('overview', 'Contact details'),
    lengthenText,
    captureScene('overview-long-text', 'de la Fuente'),
    goOffline,
    captureScene('overview-offline', 'Offline'),
    pressControl(/^Resume/),
    captureScene('resume-offline', 'Replace resume'),
    goBack,
    pressControl(/^Work history/),
    captureScene('work-offline', 'Add a role'),
  ],
  'list editors': [
    ...openProfile,
    ...LIST_SECTIONS.flatMap(({ name, title, sheetButton }) => [
      pressControl(title),
      captureScene(name, /^Save$/),
      pressControl(sheetButton),
      captureScene(`${name}-sheet`, /^Done$/),
      pressClose,
      goBack,
    ]),
  ],
  'empty sections': [
    stubApi({
      'GET /profile': buildProfile(),
      'GET /resume': { resume: null },
    }),
    ...openProfile,
    captureScene('overview-empty', 'Not added yet'),
    ...[...LIST_SECTIONS, { name: 'resume', title: /^Resume/ }].flatMap(
      ({ name, title }) => [
        pressControl(title),
        captureScene(`${name}-empty`, /^No \w+ yet$|legally allowed/),
        goBack,
      ],
    ),
  ],
  'generated resume': [
    stubApi({ 'POST /resume/from-profile': PENDING }),
    deleteResume,
    ...openProfile,
    pressControl(/^Resume/),
    captureScene('resume-generate', 'Create one from my profile'),
    pressControl('Create one from my profile'),
    captureScene('resume-generate-loading', 'Loading'),
    stubApi({ 'POST /resume/from-profile': SERVER_ERROR }),
    captureScene('resume-generate-error', 'Something went wrong'),
    stubApi({ 'POST /resume/from-profile': PASSTHROUGH }),
    pressControl('Create one from my profile'),
    captureScene('resume-generated', 'Replace resume'),
  ],
  contact: [
    stubApi({
      'PUT /profile': VERSION_CONFLICT,
    }),
    ...openProfile,
    pressControl(/^Contact details/),
    captureScene('contact', 'First name'),
    pressControl('Country'),
    captureScene('country-picker', 'Afghanistan'),
    pressClose,
    fillField('First name', 'May'),
    pressControl('Save'),
    captureScene('contact-conflict', 'Updated on another device'),
  ],
  resume: [
    stubApi({ 'GET /profile': buildProfile() }),
    ...openProfile,
    pressControl(/^Resume/),
    captureScene('resume', 'Replace resume'),
    pressControl('Remove resume'),
    captureScene('resume-remove', 'Remove your resume?'),
    pressClose,
    chooseResume('Replace resume'),
    captureScene('resume-proposal', 'Update your profile too?'),
  ],
});
