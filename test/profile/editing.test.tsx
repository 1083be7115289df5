import { screen } from '@testing-library/react-native';

import { fillField, toggleTopics } from '../onboarding/support';
import { buildProblem, buildProfile, pressButton, type RenderAppOptions } from '../support';
import { renderFromProfile } from './support';

async function renderWithEditedName(options?: RenderAppOptions<object>) {
  const app = await renderFromProfile('Edit profile', options);
  await fillField('Name', 'Zoë Müller');
  return app;
}

it('returns to Profile with the saved change', async () => {
  await renderWithEditedName();

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Zoë Müller' })).toBeOnTheScreen();
});

it('saves the other fields unchanged', async () => {
  const { university, graduationYear, topics, location } = buildProfile();
  const { api } = await renderWithEditedName();

  await pressButton('Save');

  expect(api.getRequests('PUT /me/profile')).toMatchObject([
    { body: { university, graduationYear, topics, location } },
  ]);
});

it('keeps the input when the save fails', async () => {
  await renderWithEditedName({ handlers: { 'PUT /me/profile': () => buildProblem(500) } });

  await pressButton('Save');

  expect(await screen.findByText(/save your profile/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zoë Müller');
});

it('refuses to save without a topic', async () => {
  const { api } = await renderFromProfile('Edit profile');
  await toggleTopics('Finance', 'Consulting');

  await pressButton('Save');

  expect(await screen.findByText('Pick at least one topic')).toBeOnTheScreen();
  expect(api.getRequests('PUT /me/profile')).toEqual([]);
});

it('closes without a warning when nothing changed', async () => {
  await renderFromProfile('Edit profile');

  await pressButton('Back');

  expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
  expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
});

it('keeps the input after Back and "Keep editing"', async () => {
  await renderWithEditedName();

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zoë Müller');
});

it('leaves the profile unchanged after Back and "Discard changes"', async () => {
  await renderWithEditedName();

  await pressButton('Back');
  await pressButton('Discard changes');

  expect(await screen.findByRole('heading', { name: 'Amara Okafor' })).toBeOnTheScreen();
});
