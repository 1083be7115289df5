import type {
  Account,
  Application,
  Company,
  ContentItem,
  Deck,
  Favourite,
  FeedItem,
  HiddenCompany,
  InsightItem,
  JobAlert,
  JobSummary,
  LocationSuggestion,
  NotificationPreferences,
  Profile,
  SavedInsight,
  Topic,
  Unlock,
  VideoCv,
} from '../../../src/services/api/types';
import { buildAccount, buildDeck, buildProfile, TOPICS } from '../builders';

/** What the fake API holds for one user. The default handlers read and change it. */
export interface ServerData {
  account: Account;
  /** null before onboarding. */
  profile: Profile | null;
  notificationPreferences: NotificationPreferences;
  topics: Topic[];
  locations: LocationSuggestion[];
  deck: Deck;
  feed: FeedItem[];
  jobs: JobSummary[];
  companies: Company[];
  insights: InsightItem[];
  favourites: Favourite[];
  savedInsights: SavedInsight[];
  applications: Application[];
  hiddenCompanies: HiddenCompany[];
  jobAlerts: JobAlert[];
  videoCvs: VideoCv[];
  unlocks: Unlock[];
  /** Items that are in no list but can be read and saved, such as a removed favourite. */
  unlistedItems: ContentItem[];
}

export function buildServerData(userId: string, overrides: Partial<ServerData> = {}): ServerData {
  return {
    account: buildAccount({ id: userId }),
    profile: buildProfile({ userId }),
    notificationPreferences: { isUnlockAlertEnabled: true, isJobAlertEnabled: true },
    topics: TOPICS,
    locations: [],
    deck: buildDeck(),
    feed: [],
    jobs: [],
    companies: [],
    insights: [],
    favourites: [],
    savedInsights: [],
    applications: [],
    hiddenCompanies: [],
    jobAlerts: [],
    videoCvs: [],
    unlocks: [],
    unlistedItems: [],
    ...overrides,
  };
}

/** Looks in every list, so a test need not repeat a deck's or a favourite's job in `jobs`. */
export function findJob(data: ServerData, jobId: string) {
  return [
    ...data.jobs,
    ...[...data.favourites, ...data.applications].map(({ job }) => job),
    ...[...data.deck.cards, ...data.feed, ...data.unlistedItems].flatMap((content) =>
      content.itemType === 'job' ? [content.item] : [],
    ),
  ].find(({ id }) => id === jobId);
}

export function findInsight(data: ServerData, itemType: string, itemId: string) {
  return [
    ...data.insights,
    ...data.savedInsights.filter(({ isWithdrawn }) => !isWithdrawn),
    ...data.deck.cards,
    ...data.feed,
    ...data.unlistedItems,
  ].find((content): content is InsightItem => content.itemType === itemType && content.itemId === itemId);
}
