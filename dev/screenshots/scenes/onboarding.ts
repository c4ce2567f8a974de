import { PASSTHROUGH, PENDING, SERVER_ERROR } from '../apiStubs';
import {
  captureScene,
  chooseResume,
  defineFlows,
  goOffline,
  launchAsNewUser,
  pressControl,
  stubApi,
} from '../steps';

const pressContinue = pressControl('Continue');

defineFlows('onboarding', {
  'with a resume': [
    stubApi({ 'POST /resume': PENDING }),
    launchAsNewUser,
    captureScene('resume-empty', 'Start with your resume'),
    chooseResume('Choose a file'),
    captureScene('resume-loading', 'Resume upload'),
    stubApi({ 'POST /resume': SERVER_ERROR }),
    captureScene('resume-error', 'Something went wrong'),
    stubApi({ 'POST /resume': PASSTHROUGH }),
    chooseResume('Choose a file'),
    captureScene('resume', 'What we found'),
    pressContinue,
    captureScene('contact', 'Check your contact details'),
    pressContinue,
    captureScene('work', 'Check your work history'),
    pressContinue,
    captureScene('education', 'Check your education'),
    pressContinue,
    captureScene('skills', 'Check your skills'),
    pressContinue,
    captureScene('authorization', 'Where can you work?'),
  ],
  'without a resume': [
    launchAsNewUser,
    pressControl('Skip and type it in'),
    captureScene('contact-empty', 'Add your contact details'),
    goOffline,
    captureScene('contact-offline', 'Offline'),
  ],
});
