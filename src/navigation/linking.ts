import {
  CommonActions,
  getStateFromPath,
  type NavigationAction,
  StackActions,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { RootParamList } from './types';

const PATHS_BY_ROUTE = {
  JobDetail: 'jobs/:jobId',
  Interview: 'interviews/:interviewId',
  BlogPost: 'blog-posts/:blogPostId',
  NewsArticle: 'news-articles/:newsArticleId',
  Unlocks: 'unlocks',
} satisfies Partial<Record<keyof RootParamList, string>>;

/** Returns the action that opens `url` above the current screen, if `url` names a screen. */
export function getDeepLinkAction(url: string): NavigationAction | undefined {
  // The query string is dropped, so that a link cannot supply a route's `summary`.
  const [path] = url.replace(createURL(''), '').split(/[?#]/);
  try {
    const route = getStateFromPath<RootParamList>(path, { screens: PATHS_BY_ROUTE })?.routes[0];
    if (!route) return undefined;
    // `navigate` would replace the item on screen; `push` would repeat a screen that has no parameters.
    return route.params ? StackActions.push(route.name, route.params) : CommonActions.navigate(route.name);
  } catch {
    // path has invalid percent-encoding.
    return undefined;
  }
}
