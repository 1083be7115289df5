import { useNavigation, useRoute } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import { Button, Text } from '../../src/components/ui';
import { useSignOut } from '../../src/hooks/useSession';
import { screenLoaders } from '../../src/navigation/screenLoaders';
import { useSaveProfileMutation } from '../../src/store/api/profileEndpoints';
import { notificationPromptAnswered } from '../../src/store/cache/profileSlice';
import { useAppDispatch } from '../../src/store/hooks';
import { buildProfile, device, pressButton, renderApp } from '../support';

/** Shows its route, and has a button for each action that changes the route set. */
function StubScreen() {
  const { name, params } = useRoute();
  const dispatch = useAppDispatch();
  const [saveProfile] = useSaveProfileMutation();

  return (
    <>
      <Text testID="route">{JSON.stringify({ name, params })}</Text>
      <Button label="Back" onPress={useNavigation().goBack} />
      <Button label="Finish" onPress={() => saveProfile(buildProfile())} />
      <Button label="Not now" onPress={() => dispatch(notificationPromptAnswered())} />
      <Button label="Sign out" onPress={useSignOut()} />
    </>
  );
}

function getVisibleRoute() {
  return JSON.parse(screen.getByTestId('route').props.children);
}

/** Returns the name of the route that is visible after each press. */
async function pressAndListRoutes(buttonLabels: string[]) {
  const routeNames = [];
  for (const label of buttonLabels) {
    await pressButton(label);
    routeNames.push(getVisibleRoute().name);
  }
  return routeNames;
}

beforeAll(() => {
  for (const name of Object.keys(screenLoaders) as (keyof typeof screenLoaders)[]) {
    if (name !== 'Welcome' && name !== 'ProfileLoading')
      jest.spyOn(screenLoaders, name).mockReturnValue(StubScreen);
  }
});

it.each([
  ['jobs/42', { name: 'JobDetail', params: { jobId: '42' } }],
  ['jobs/feed%2F42', { name: 'JobDetail', params: { jobId: 'feed/42' } }],
  ['jobs/42?summary=text', { name: 'JobDetail', params: { jobId: '42' } }],
  ['interviews/42', { name: 'Interview', params: { interviewId: '42' } }],
  ['blog-posts/42', { name: 'BlogPost', params: { blogPostId: '42' } }],
  ['news-articles/42', { name: 'NewsArticle', params: { newsArticleId: '42' } }],
  ['unlocks', { name: 'Unlocks' }],
])('opens %s from a cold start', async (path, expectedRoute) => {
  await renderApp({ path });

  expect(getVisibleRoute()).toEqual(expectedRoute);
});

it.each(['auth/callback?code=42', 'Settings', 'jobs', 'jobs/%E0%A4%A'])('opens Deck for %s', async (path) => {
  await renderApp({ path });

  expect(getVisibleRoute()).toEqual({ name: 'Deck' });
});

describe.each([
  ['jobs/42', 'JobDetail'],
  ['interviews/42', 'Interview'],
  ['blog-posts/42', 'BlogPost'],
  ['news-articles/42', 'NewsArticle'],
  ['unlocks', 'Unlocks'],
])('a cold start from %s', (path, expectedName) => {
  it('goes back to Deck', async () => {
    await renderApp({ path });

    await pressButton('Back');

    expect(getVisibleRoute()).toEqual({ name: 'Deck' });
  });

  it('waits for sign-in, then opens above Deck', async () => {
    await renderApp({ path, isSignedIn: false });

    expect(await pressAndListRoutes(['Sign in', 'Back'])).toEqual([expectedName, 'Deck']);
  });
});

it('opens a linked job above the job on screen', async () => {
  await renderApp({ path: 'jobs/1' });
  device.openUrl('com.graddeck.app://jobs/2');
  expect(getVisibleRoute()).toEqual({ name: 'JobDetail', params: { jobId: '2' } });

  await pressButton('Back');

  expect(getVisibleRoute()).toEqual({ name: 'JobDetail', params: { jobId: '1' } });
});

it('does not open Unlocks above Unlocks', async () => {
  await renderApp({ path: 'unlocks' });
  device.openUrl('com.graddeck.app://unlocks');

  await pressButton('Back');

  expect(getVisibleRoute()).toEqual({ name: 'Deck' });
});

it('opens the same link again while the app is running', async () => {
  await renderApp({ path: 'unlocks' });
  await pressButton('Back');

  device.openUrl('com.graddeck.app://unlocks');

  expect(getVisibleRoute()).toEqual({ name: 'Unlocks' });
});

it('opens a link that arrived on Welcome after sign-in', async () => {
  await renderApp({ isSignedIn: false });
  device.openUrl('com.graddeck.app://unlocks');
  device.openUrl('com.graddeck.app://auth/callback?code=42');

  await pressButton('Sign in');

  expect(getVisibleRoute()).toEqual({ name: 'Unlocks' });
});

it('opens a link after sign-up, onboarding and the notification prompt', async () => {
  await renderApp({ isSignedIn: false, data: { profile: null }, path: 'unlocks' });

  const routeNames = await pressAndListRoutes(['Create account', 'Finish', 'Not now', 'Back']);

  expect(routeNames).toEqual(['Onboarding', 'NotificationPrompt', 'Unlocks', 'Deck']);
});

it('does not reopen a link in the next session', async () => {
  await renderApp({ path: 'unlocks' });

  await pressButton('Sign out');
  await pressButton('Sign in');

  expect(getVisibleRoute()).toEqual({ name: 'Deck' });
});
