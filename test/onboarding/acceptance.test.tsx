import { screen } from '@testing-library/react-native';
import { buildDeck, buildDeckCard, pressButton } from '../support';
import {
  completeAboutStep,
  fillField,
  LOCATION_LABEL,
  renderLastStep,
  renderOnboarding,
  toggleTopics,
} from './support';

it('acceptance 1: a new account that onboards with three topics gets a deck of 20 cards', async () => {
  const deck = buildDeck(Array.from({ length: 20 }, () => buildDeckCard()));
  const { api } = await renderOnboarding({
    isSignedIn: false,
    notificationPermission: 'undetermined',
    data: { deck },
  });

  await pressButton('Create account');
  await completeAboutStep();
  await pressButton('Continue');
  await toggleTopics('Finance', 'Consulting', 'Data & AI');
  await fillField(LOCATION_LABEL, 'London');
  await pressButton('Finish');
  await pressButton('Not now');

  expect(api.data.profile?.topics).toEqual(['finance', 'consulting', 'data-ai']);
  expect(await screen.findByText('0/20')).toBeOnTheScreen();
});

it('acceptance 2: without a topic, Finish is disabled and the hint reads "Pick at least one topic"', async () => {
  const { api } = await renderLastStep();
  await fillField(LOCATION_LABEL, 'London');

  await pressButton('Finish');

  expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
  expect(screen.getByText('Pick at least one topic')).toBeOnTheScreen();
  expect(api.getRequests('PUT /me/profile')).toEqual([]);
});
