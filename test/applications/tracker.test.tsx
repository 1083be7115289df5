import { fireEvent, screen } from '@testing-library/react-native';

import type { Application } from '../../src/services/api/types';
import {
  buildApplication,
  buildJobSummary,
  device,
  flushUpdates,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  selectOption,
} from '../support';

const OFFER: Partial<Application> = {
  stage: 'offer',
  note: 'Reply by Friday',
  stageChanges: [
    { stage: 'applied', changedAt: '2025-03-01T11:00:00.000Z' },
    { stage: 'offer', changedAt: '2025-03-20T11:00:00.000Z' },
  ],
};

async function openApplications() {
  await openTab('Saved');
  await pressElement(screen.getByRole('tab', { name: 'Applications' }));
}

async function renderApplications(overridesList: Partial<Application>[]) {
  const applications = overridesList.map((overrides) => buildApplication(buildJobSummary(), overrides));
  const app = await renderApp({ data: { applications } });
  await openApplications();
  return { ...app, applications };
}

function getListedJobIds() {
  return screen
    .queryAllByTestId(/^application-job/)
    .map(({ props }) => props.testID.replace('application-', ''));
}

async function changeStage(name: string) {
  await pressButton('Change stage');
  await selectOption(name);
}

async function typeNote(text: string) {
  await pressButton(/^(Add|Edit) note$/);
  fireEvent.changeText(screen.getByLabelText('Private note'), text);
  await flushUpdates();
}

async function removeApplication() {
  await pressButton('Change stage');
  await pressButton('Remove application');
}

describe('list', () => {
  test('each stage has a count', async () => {
    await renderApplications([{ stage: 'applied' }, { stage: 'offer' }, { stage: 'applied' }]);

    for (const name of ['Applied: 2', 'Interviewing: 0', 'Offer: 1', 'Rejected: 0']) {
      expect(screen.getByRole('checkbox', { name })).toBeOnTheScreen();
    }
  });

  test('applications are in the order of their stages', async () => {
    const { applications } = await renderApplications([
      { stage: 'rejected' },
      { stage: 'offer' },
      { stage: 'applied' },
    ]);

    expect(getListedJobIds()).toEqual(applications.map(({ jobId }) => jobId).reverse());
  });

  test('a count filters the list to its stage', async () => {
    const { applications } = await renderApplications([{ stage: 'applied' }, { stage: 'offer' }]);

    fireEvent.press(screen.getByRole('checkbox', { name: 'Offer: 1' }));

    expect(getListedJobIds()).toEqual([applications[1].jobId]);
  });

  test('an application shows the date of each change', async () => {
    await renderApplications([OFFER]);

    expect(screen.getByText('1 Mar 2025')).toBeOnTheScreen();
    expect(screen.getByText('20 Mar 2025')).toBeOnTheScreen();
  });
});

describe('stage', () => {
  test('two taps change the stage', async () => {
    const { api } = await renderApplications([{ stage: 'applied' }]);

    await changeStage('Interviewing');

    expect(api.data.applications).toMatchObject([{ stage: 'interviewing' }]);
  });

  test('a change made offline survives a restart', async () => {
    const { relaunchApp } = await renderApplications([{ stage: 'applied' }]);
    device.setOnline(false);
    await changeStage('Offer');

    await relaunchApp();
    await openApplications();

    expect(screen.getByRole('checkbox', { name: 'Offer: 1' })).toBeOnTheScreen();
  });
});

describe('note', () => {
  test.each(['Save note', 'Close'])('%s saves the typed note', async (buttonName) => {
    const { api } = await renderApplications([{}]);
    await typeNote(' Ask about visas ');

    await pressButton(buttonName);

    expect(api.data.applications).toMatchObject([{ note: 'Ask about visas' }]);
  });

  test('Discard keeps the previous note', async () => {
    await renderApplications([OFFER]);
    await typeNote('Ask about visas');

    await pressButton('Discard');

    expect(screen.getByText('Reply by Friday')).toBeOnTheScreen();
  });

  test('an empty note replaces the previous one', async () => {
    const { api } = await renderApplications([OFFER]);
    await typeNote('');

    await pressButton('Save note');

    expect(api.data.applications).toMatchObject([{ note: '' }]);
  });

  test('a note over 2,000 characters stays in the field with an error', async () => {
    await renderApplications([{}]);
    await typeNote('n'.repeat(2001));

    await pressButton('Save note');

    expect(screen.getByText('Shorten your note to 2000 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Private note')).toHaveDisplayValue('n'.repeat(2001));
  });
});

describe('removal', () => {
  test('removing the last application shows the empty state', async () => {
    const { api } = await renderApplications([{}]);

    await removeApplication();

    expect(screen.getByText('Track every application')).toBeOnTheScreen();
    expect(api.data.applications).toEqual([]);
  });

  test('Undo restores the note and the dates', async () => {
    const { api, applications } = await renderApplications([OFFER]);
    await removeApplication();

    await pressButton('Undo');

    expect(api.data.applications).toEqual(applications);
  });
});
