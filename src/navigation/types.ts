import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type {
  BlogPostSummary,
  InterviewSummary,
  JobSearch,
  JobSummary,
  NewsArticle,
} from '../services/api/types';
import type { GradientName } from '../theme';

export type TabParamList = {
  Deck: { segment?: 'deck' | 'feed' } | undefined;
  Jobs: undefined;
  Insights: undefined;
  Saved: { segment?: 'jobs' | 'applications' | 'insights'; isClosingSoon?: boolean } | undefined;
  Profile: undefined;
};

/**
 * `summary` is the list's data, which a detail screen shows while it loads, and `gradient` is the one that the
 * list gave the item's cover. A deep link has neither.
 */
export type RootParamList = {
  Welcome: undefined;
  ProfileLoading: undefined;
  Onboarding: undefined;
  NotificationPrompt: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  JobDetail: { jobId: string; summary?: JobSummary; gradient?: GradientName };
  CompanyJobs: { companyId: string; companyName?: string };
  Apply: { job: JobSummary };
  Interview: { interviewId: string; summary?: InterviewSummary; shouldAutoplay?: boolean };
  BlogPost: { blogPostId: string; summary?: BlogPostSummary; gradient?: GradientName };
  NewsArticle: { newsArticleId: string; summary?: NewsArticle; gradient?: GradientName };
  NewsSwipe: { q?: string } | undefined;
  CvTips: undefined;
  EditProfile: undefined;
  Visibility: undefined;
  HiddenCompanies: undefined;
  Settings: undefined;
  Credits: undefined;
  Unlocks: undefined;
  JobAlerts: undefined;
  JobAlertResults: { alertId: string; search: JobSearch };
  VideoCvRecorder: undefined;
  VideoCvPlayer: { videoCvId: string };
};

export type RootNavigation = NativeStackNavigationProp<RootParamList>;

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<RootParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;
