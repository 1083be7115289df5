import type { ComponentType } from 'react';

import type { RootParamList, TabParamList } from './types';

type ScreenName = Exclude<keyof RootParamList, 'Tabs'> | keyof TabParamList;

/** Values for `getComponent`: a screen's module is evaluated when it first opens, not at launch. */
export const screenLoaders: Record<ScreenName, () => ComponentType> = {
  Welcome: () => require('../screens/WelcomeScreen').WelcomeScreen,
  ProfileLoading: () => require('../screens/ProfileLoadingScreen').ProfileLoadingScreen,
  Onboarding: () => require('../screens/OnboardingScreen').OnboardingScreen,
  NotificationPrompt: () => require('../screens/NotificationPromptScreen').NotificationPromptScreen,
  Deck: () => require('../screens/DeckScreen').DeckScreen,
  Jobs: () => require('../screens/JobsScreen').JobsScreen,
  Insights: () => require('../screens/InsightsScreen').InsightsScreen,
  Saved: () => require('../screens/SavedScreen').SavedScreen,
  Profile: () => require('../screens/ProfileScreen').ProfileScreen,
  JobDetail: () => require('../screens/JobDetailScreen').JobDetailScreen,
  CompanyJobs: () => require('../screens/CompanyJobsScreen').CompanyJobsScreen,
  Apply: () => require('../screens/ApplyScreen').ApplyScreen,
  Interview: () => require('../screens/InterviewScreen').InterviewScreen,
  BlogPost: () => require('../screens/BlogPostScreen').BlogPostScreen,
  NewsArticle: () => require('../screens/NewsArticleScreen').NewsArticleScreen,
  NewsSwipe: () => require('../screens/NewsSwipeScreen').NewsSwipeScreen,
  CvTips: () => require('../screens/CvTipsScreen').CvTipsScreen,
  EditProfile: () => require('../screens/EditProfileScreen').EditProfileScreen,
  Visibility: () => require('../screens/VisibilityScreen').VisibilityScreen,
  HiddenCompanies: () => require('../screens/HiddenCompaniesScreen').HiddenCompaniesScreen,
  Settings: () => require('../screens/SettingsScreen').SettingsScreen,
  Credits: () => require('../screens/CreditsScreen').CreditsScreen,
  Unlocks: () => require('../screens/UnlocksScreen').UnlocksScreen,
  JobAlerts: () => require('../screens/JobAlertsScreen').JobAlertsScreen,
  JobAlertResults: () => require('../screens/JobAlertResultsScreen').JobAlertResultsScreen,
  VideoCvRecorder: () => require('../screens/VideoCvRecorderScreen').VideoCvRecorderScreen,
  VideoCvPlayer: () => require('../screens/VideoCvPlayerScreen').VideoCvPlayerScreen,
};
