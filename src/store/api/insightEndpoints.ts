import { encodePath } from '../../services/api/encodePath';
import type {
  BlogPost,
  InsightItem,
  InsightKey,
  InsightPage,
  InsightSearch,
  Interview,
  NewsArticle,
} from '../../services/api/types';
import { baseApi } from './baseApi';
import { type Cursor, CURSOR_PAGINATION, getItems } from './lists';

const insightApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listInsights: build.infiniteQuery<InsightPage, InsightSearch, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({ url: '/insights', params: { ...queryArg, cursor: pageParam } }),
    }),
    listRelatedInsights: build.query<InsightItem[], InsightKey>({
      query: ({ itemType, itemId }) => ({ url: encodePath`/insights/${itemType}/${itemId}/related` }),
      transformResponse: getItems<InsightItem>,
    }),
    getInterview: build.query<Interview, string>({
      query: (interviewId) => ({ url: encodePath`/interviews/${interviewId}` }),
    }),
    getBlogPost: build.query<BlogPost, string>({
      query: (blogPostId) => ({ url: encodePath`/blog-posts/${blogPostId}` }),
    }),
    getNewsArticle: build.query<NewsArticle, string>({
      query: (newsArticleId) => ({ url: encodePath`/news-articles/${newsArticleId}` }),
    }),
    listBlogCategories: build.query<string[], void>({
      query: () => ({ url: '/blog-categories' }),
      transformResponse: getItems<string>,
    }),
  }),
});

export const {
  useListInsightsInfiniteQuery,
  useListRelatedInsightsQuery,
  useGetInterviewQuery,
  useGetBlogPostQuery,
  useGetNewsArticleQuery,
  useListBlogCategoriesQuery,
} = insightApi;
