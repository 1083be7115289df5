// Generated from openapi.yaml by `npm run generate:api`. Do not edit.
export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the database answers */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/authorize": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Show Sign in, or Create account */
        get: operations["getAuthorizationPage"];
        put?: never;
        /**
         * Sign in or create an account
         * @description Takes the same query parameters as the GET operation.
         */
        post: operations["submitAuthorizationForm"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange an authorization code for tokens */
        post: operations["exchangeCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Rotate a refresh token */
        post: operations["refreshTokens"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/revoke": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End a token's session */
        post: operations["revokeSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/confirm-email": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Show Confirm your email, without using up the link */
        get: operations["getEmailConfirmationPage"];
        put?: never;
        /** Confirm the address */
        post: operations["submitEmailConfirmationForm"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/forgot-password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Show Forgot password */
        get: operations["getForgotPasswordPage"];
        put?: never;
        /** Send a reset link */
        post: operations["submitForgotPasswordForm"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/reset-password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Show Reset password */
        get: operations["getPasswordResetPage"];
        put?: never;
        /** Set a new password and revoke all sessions */
        post: operations["submitPasswordResetForm"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/delete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Show Delete account */
        get: operations["getAccountDeletionPage"];
        put?: never;
        /** Delete an account without the app */
        post: operations["submitAccountDeletionForm"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/privacy": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Show the privacy policy */
        get: operations["getPrivacyPolicyPage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the account */
        get: operations["getAccount"];
        put?: never;
        post?: never;
        /** Revoke access now and remove all data in the background */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/confirmation-email": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send the confirmation link again */
        post: operations["resendConfirmationEmail"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export everything stored about the user */
        get: operations["exportAccount"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/profile": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Read the profile
         * @description 404 `profile_not_found` before onboarding.
         */
        get: operations["getProfile"];
        /** Create or replace the profile */
        put: operations["saveProfile"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/time-zone": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Change only the time zone */
        put: operations["saveTimeZone"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/visibility": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Change only the visibility to recruiters */
        put: operations["saveVisibility"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/push-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Register this session's push token */
        put: operations["savePushToken"];
        post?: never;
        /** Remove this session's push token */
        delete: operations["deletePushToken"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/notification-preferences": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the push switches */
        get: operations["getNotificationPreferences"];
        /** Replace the push switches */
        put: operations["saveNotificationPreferences"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/topics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List all topics */
        get: operations["listTopics"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/locations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Suggest locations for `q`, or find the city nearest to `lat` and `lng` */
        get: operations["listLocations"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/deck": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read today's deck, building it if it is missing */
        get: operations["getDeck"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/deck/{id}/state": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Change a card's state
         * @description `saved` also saves the item, or fails with 409 `favourite_limit_reached` or `saved_insight_limit_reached`. `pending` undoes a swipe and reverses its save. `opened` never overwrites `saved` or `dismissed`.
         */
        post: operations["saveCardState"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/feed": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List open jobs and insights by score */
        get: operations["listFeed"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/jobs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search open jobs */
        get: operations["listJobs"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/jobs/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read a job, open or closed */
        get: operations["getJob"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/jobs/{id}/similar": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List up to five similar open jobs */
        get: operations["listSimilarJobs"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/jobs/{id}/report": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Report a job, replacing the user's earlier report */
        put: operations["reportJob"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read a company */
        get: operations["getCompany"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/insights": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List or search interviews, blog posts and news */
        get: operations["listInsights"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/insights/{itemType}/{id}/related": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List up to four related insights */
        get: operations["listRelatedInsights"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/interviews/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Read an interview
         * @description 404 `insight_not_found` when it is unknown or withdrawn.
         */
        get: operations["getInterview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blog-posts/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Read a blog post
         * @description 404 `insight_not_found` when it is unknown or withdrawn.
         */
        get: operations["getBlogPost"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/news-articles/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Read a news article
         * @description 404 `insight_not_found` when it is unknown or withdrawn.
         */
        get: operations["getNewsArticle"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blog-categories": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the slugs of the categories that have posts */
        get: operations["listBlogCategories"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/saved-insights": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List saved insights, newest first */
        get: operations["listSavedInsights"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/saved-insights/{itemType}/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Save an insight
         * @description Idempotent. 409 `saved_insight_limit_reached` at 500.
         */
        put: operations["saveInsight"];
        post?: never;
        /** Remove a saved insight */
        delete: operations["deleteSavedInsight"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/favourites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List favourites, newest first */
        get: operations["listFavourites"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/favourites/{jobId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read a favourite */
        get: operations["getFavourite"];
        /**
         * Save a job
         * @description Idempotent. 409 `favourite_limit_reached` at 500.
         */
        put: operations["saveFavourite"];
        post?: never;
        /** Remove a favourite */
        delete: operations["deleteFavourite"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/applications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List applications, last changed first */
        get: operations["listApplications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/applications/{jobId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Track an application, or change its stage or note
         * @description Idempotent. 409 `application_limit_reached` at 500.
         */
        put: operations["saveApplication"];
        post?: never;
        /** Stop tracking an application */
        delete: operations["deleteApplication"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/hidden-companies": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List hidden companies, newest first */
        get: operations["listHiddenCompanies"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/hidden-companies/{companyId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Hide a company
         * @description Idempotent. 409 `hidden_company_limit_reached` at 500.
         */
        put: operations["hideCompany"];
        post?: never;
        /** Show a company again */
        delete: operations["unhideCompany"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/job-alerts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List job alerts, newest first */
        get: operations["listJobAlerts"];
        put?: never;
        /**
         * Save a search as an alert
         * @description An equivalent search returns the existing alert. 409 `job_alert_limit_reached` at 10.
         */
        post: operations["createJobAlert"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/job-alerts/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete an alert */
        delete: operations["deleteJobAlert"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/job-alerts/{id}/seen": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reset an alert's count of new jobs */
        post: operations["markJobAlertSeen"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/video-cv": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the user's ready video and any later upload, newest first */
        get: operations["listVideoCvs"];
        put?: never;
        /** Start an upload */
        post: operations["createVideoCv"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/video-cv/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read a video's state */
        get: operations["getVideoCv"];
        put?: never;
        post?: never;
        /** Delete a video or cancel its upload */
        delete: operations["deleteVideoCv"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/video-cv/{id}/chunk": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Append at most 8 MiB
         * @description A wrong offset gets 409 `offset_mismatch` and changes nothing. An upload has at most 10,000 chunks.
         */
        put: operations["uploadVideoCvChunk"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/video-cv/{id}/complete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * End the upload and start processing
         * @description Idempotent. 409 `upload_incomplete` while bytes are missing.
         */
        post: operations["completeVideoCv"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/video-cv/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Play a video through a signed URL */
        get: operations["playVideoCv"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/unlocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List unlocks, newest first */
        get: operations["listUnlocks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/unlocks/seen": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark unlocks as seen */
        post: operations["markUnlocksSeen"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/back-office/jobs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Upsert jobs in one transaction */
        put: operations["publishJobs"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/back-office/companies": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Upsert companies in one transaction */
        put: operations["publishCompanies"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/back-office/interviews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Upsert interviews in one transaction */
        put: operations["publishInterviews"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/back-office/interviews/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Withdraw the interview */
        delete: operations["withdrawInterview"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/back-office/blog-posts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Upsert blog posts in one transaction */
        put: operations["publishBlogPosts"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/back-office/blog-posts/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Withdraw the blog post */
        delete: operations["withdrawBlogPost"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/back-office/news-articles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Upsert news articles in one transaction */
        put: operations["publishNewsArticles"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/back-office/news-articles/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Withdraw the news article */
        delete: operations["withdrawNewsArticle"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/back-office/topics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Upsert topics in one transaction */
        put: operations["publishTopics"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/back-office/accounts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Upsert accounts in one transaction */
        put: operations["importAccounts"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/back-office/candidates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the anonymous profiles visible to a company */
        get: operations["listCandidates"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/back-office/candidates/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read a profile that the company has unlocked */
        get: operations["getCandidate"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/back-office/unlocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Unlock a profile and alert its user
         * @description Idempotent.
         */
        post: operations["createUnlock"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/back-office/job-reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List job reports, newest first, without their reporters */
        get: operations["listJobReports"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** @description An identifier chosen by the back office, without leading or trailing whitespace. */
        Id: string;
        WebUrl: string;
        OptionalWebUrl: string | null;
        /** @description RFC 9457. `code` is stable; `detail` names the field and is not meant for end users. */
        Problem: {
            title: string;
            status: number;
            code: string;
            detail: string;
        };
        OAuthError: {
            error: string;
            error_description?: string;
        };
        TokenResponse: {
            access_token: string;
            /** @enum {string} */
            token_type: "Bearer";
            expires_in: number;
            refresh_token: string;
            /** Format: uuid */
            user_id: string;
        };
        Account: {
            /** Format: uuid */
            id: string;
            email: string;
            isEmailConfirmed: boolean;
            /** Format: date-time */
            createdAt: string;
        };
        /** @enum {string} */
        StudyLevel: "undergraduate" | "graduate" | "mba";
        /** @enum {string} */
        SeekingStatus: "not_looking" | "open" | "active" | "interning";
        ProfileLocation: {
            label: string;
            lat?: number | null;
            lng?: number | null;
        };
        /** @description An IANA time zone name. */
        TimeZone: string;
        /** @description An omitted `timeZone` or `isVisibleToRecruiters` stays unchanged (initially UTC and true). */
        ProfileInput: {
            displayName: string;
            studyLevel: components["schemas"]["StudyLevel"];
            university?: string | null;
            graduationYear: number;
            seekingStatus: components["schemas"]["SeekingStatus"];
            topics: components["schemas"]["Id"][];
            location: components["schemas"]["ProfileLocation"];
            timeZone?: components["schemas"]["TimeZone"];
            isVisibleToRecruiters?: boolean;
        };
        Profile: {
            /** Format: uuid */
            userId: string;
            displayName: string;
            studyLevel: components["schemas"]["StudyLevel"];
            university: string | null;
            graduationYear: number;
            seekingStatus: components["schemas"]["SeekingStatus"];
            topics: string[];
            location: components["schemas"]["ProfileLocation"];
            timeZone: string;
            isVisibleToRecruiters: boolean;
            /** Format: uuid */
            videoCvId: string | null;
            /** Format: date-time */
            updatedAt: string;
        };
        /** @description The switches for push messages. Local notifications are configured on the device. */
        NotificationPreferences: {
            isUnlockAlertEnabled: boolean;
            isJobAlertEnabled: boolean;
        };
        PushTokenInput: {
            token: string;
            /** @enum {string} */
            platform: "ios" | "android";
        };
        Topic: {
            id: components["schemas"]["Id"];
            name: string;
        };
        /** @description `label` resolves to this same location when it is sent back. */
        LocationSuggestion: {
            label: string;
            name: string;
            /** @enum {string} */
            kind: "city" | "region" | "country" | "remote";
            regionName: string | null;
            countryName: string | null;
            lat: number | null;
            lng: number | null;
        };
        /** @enum {string} */
        JobKind: "job" | "internship";
        /** @enum {string} */
        JobStatus: "open" | "closed";
        /** @enum {string} */
        WorkMode: "on_site" | "hybrid" | "remote";
        /**
         * @description Days.
         * @enum {string}
         */
        PostedWithin: "7" | "30" | "any";
        /** @description At least one of `minimum` and `maximum` is present. */
        Salary: {
            minimum?: number | null;
            maximum?: number | null;
            /** @description ISO 4217. */
            currency: string;
            /** @enum {string} */
            period: "hour" | "day" | "week" | "month" | "year";
        } | null;
        JobSummary: {
            id: string;
            title: string;
            company: string;
            companyId: string;
            companyLogoUrl: string | null;
            companyCoverImageUrl: string | null;
            kind: components["schemas"]["JobKind"];
            location: string;
            country: string | null;
            topics: string[];
            applyUrl: string;
            /** Format: date-time */
            postedAt: string;
            /** Format: date */
            deadline: string | null;
            /**
             * Format: date-time
             * @description The first instant after the deadline date in the job's time zone.
             */
            closesAt: string | null;
            status: components["schemas"]["JobStatus"];
            salary: components["schemas"]["Salary"];
            /** @enum {string|null} */
            workMode: "on_site" | "hybrid" | "remote" | null;
            visaSponsorship: boolean | null;
            /** @description Present on a deck card, for offline reading. */
            description?: string;
        };
        Job: components["schemas"]["JobSummary"] & {
            description: string;
        };
        JobInput: {
            id: components["schemas"]["Id"];
            title: string;
            company: string;
            companyId: components["schemas"]["Id"];
            kind: components["schemas"]["JobKind"];
            location: string;
            /** @description ISO 3166-1 alpha-2. */
            country?: string | null;
            topics: components["schemas"]["Id"][];
            description: string;
            applyUrl: components["schemas"]["WebUrl"];
            /** Format: date-time */
            postedAt: string;
            /** Format: date */
            deadline?: string | null;
            status?: components["schemas"]["JobStatus"];
            salary?: components["schemas"]["Salary"];
            /** @enum {string|null} */
            workMode?: "on_site" | "hybrid" | "remote" | null;
            visaSponsorship?: boolean | null;
        };
        JobPage: {
            items: components["schemas"]["JobSummary"][];
            nextCursor: string | null;
            /** @description A spelling correction that has results, when `q` has none. */
            suggestion: string | null;
        };
        /** @description The parameters of `GET /jobs`. */
        JobSearch: {
            q?: string;
            kind?: components["schemas"]["JobKind"];
            location?: string;
            topic?: components["schemas"]["Id"];
            postedWithin?: components["schemas"]["PostedWithin"];
            companyId?: components["schemas"]["Id"];
            workMode?: components["schemas"]["WorkMode"];
            visaSponsorship?: boolean;
        };
        Company: {
            id: string;
            name: string;
            logoUrl: string | null;
            coverImageUrl: string | null;
            description: string | null;
        };
        CompanyInput: {
            id: components["schemas"]["Id"];
            name: string;
            logoUrl?: components["schemas"]["OptionalWebUrl"];
            coverImageUrl?: components["schemas"]["OptionalWebUrl"];
            description?: string | null;
        };
        TranscriptLine: {
            startSec: number;
            text: string;
        };
        InterviewSummary: {
            id: string;
            title: string;
            leaderName: string | null;
            leaderRole: string;
            company: string;
            videoUrl: string;
            durationSec: number;
            thumbnailUrl: string | null;
            topics: string[];
            /** Format: date-time */
            publishedAt: string;
        };
        Interview: components["schemas"]["InterviewSummary"] & {
            transcript: components["schemas"]["TranscriptLine"][];
        };
        InterviewInput: {
            id: components["schemas"]["Id"];
            title?: string | null;
            leaderName?: string | null;
            leaderRole: string;
            company: string;
            videoUrl: components["schemas"]["WebUrl"];
            durationSec: number;
            thumbnailUrl?: components["schemas"]["OptionalWebUrl"];
            transcript?: components["schemas"]["TranscriptLine"][];
            topics: components["schemas"]["Id"][];
            /** Format: date-time */
            publishedAt: string;
        };
        BlogPostSummary: {
            id: string;
            title: string;
            authorName: string;
            category: string;
            readingTimeMin: number;
            imageUrl: string | null;
            topics: string[];
            /** Format: date-time */
            publishedAt: string;
            /** @description Present on a deck card, for offline reading. */
            body?: string;
        };
        BlogPost: components["schemas"]["BlogPostSummary"] & {
            /** @description Markdown. */
            body: string;
        };
        BlogPostInput: {
            id: components["schemas"]["Id"];
            title: string;
            authorName: string;
            body: string;
            /** @description Stored as a slug, such as `cv-tips`. */
            category: string;
            imageUrl?: components["schemas"]["OptionalWebUrl"];
            topics: components["schemas"]["Id"][];
            /** Format: date-time */
            publishedAt: string;
        };
        NewsArticle: {
            id: string;
            headline: string;
            summary: string;
            sourceName: string;
            sourceUrl: string;
            imageUrl: string | null;
            topics: string[];
            /** Format: date-time */
            publishedAt: string;
        };
        NewsArticleInput: {
            id: components["schemas"]["Id"];
            headline: string;
            summary: string;
            sourceName: string;
            sourceUrl: components["schemas"]["WebUrl"];
            imageUrl?: components["schemas"]["OptionalWebUrl"];
            topics: components["schemas"]["Id"][];
            /** Format: date-time */
            publishedAt: string;
        };
        /** @enum {string} */
        InsightType: "interview" | "blog" | "news";
        /** @enum {string} */
        InsightSegment: "interviews" | "blog" | "news";
        JobItem: {
            /** @enum {string} */
            itemType: "job";
            itemId: string;
            item: components["schemas"]["JobSummary"];
        };
        InterviewItem: {
            /** @enum {string} */
            itemType: "interview";
            itemId: string;
            item: components["schemas"]["InterviewSummary"];
        };
        BlogItem: {
            /** @enum {string} */
            itemType: "blog";
            itemId: string;
            item: components["schemas"]["BlogPostSummary"];
        };
        NewsItem: {
            /** @enum {string} */
            itemType: "news";
            itemId: string;
            item: components["schemas"]["NewsArticle"];
        };
        InsightItem: components["schemas"]["InterviewItem"] | components["schemas"]["BlogItem"] | components["schemas"]["NewsItem"];
        ContentItem: components["schemas"]["JobItem"] | components["schemas"]["InterviewItem"] | components["schemas"]["BlogItem"] | components["schemas"]["NewsItem"];
        InsightPage: {
            items: components["schemas"]["InsightItem"][];
            nextCursor: string | null;
        };
        SavedInsight: components["schemas"]["InsightItem"] & {
            /** Format: date-time */
            createdAt: string;
            isWithdrawn: boolean;
        };
        /** @enum {string} */
        CardState: "pending" | "saved" | "dismissed" | "opened";
        DeckCard: components["schemas"]["ContentItem"] & {
            /** Format: uuid */
            id: string;
            position: number;
            state: components["schemas"]["CardState"];
            /** @description Why the item was chosen, such as "Matches Finance and London". */
            reason: string;
        };
        Deck: {
            /** Format: date */
            date: string;
            cards: components["schemas"]["DeckCard"][];
        };
        FeedItem: components["schemas"]["ContentItem"] & {
            score: number;
            /** @description Why the item was chosen, such as "Matches Finance and London". */
            reason: string;
        };
        FeedPage: {
            items: components["schemas"]["FeedItem"][];
            nextCursor: string | null;
        };
        Favourite: {
            jobId: string;
            /** Format: date-time */
            createdAt: string;
            job: components["schemas"]["JobSummary"];
        };
        SaveInput: {
            /**
             * Format: date-time
             * @description When the user saved the item, for an offline save or an undo. Omitted or in the future means now.
             */
            createdAt?: string;
        };
        /** @enum {string} */
        ApplicationStage: "applied" | "interviewing" | "offer" | "rejected";
        StageChange: {
            stage: components["schemas"]["ApplicationStage"];
            /** Format: date-time */
            changedAt: string;
        };
        Application: {
            jobId: string;
            stage: components["schemas"]["ApplicationStage"];
            note: string;
            /** @description Oldest first. A longer history keeps its first change and the latest 19. */
            stageChanges: components["schemas"]["StageChange"][];
            /** Format: date-time */
            updatedAt: string;
            job: components["schemas"]["JobSummary"];
        };
        ApplicationInput: {
            stage: components["schemas"]["ApplicationStage"];
            /** @description Omitted means unchanged. */
            note?: string;
            /**
             * Format: date-time
             * @description When the user made the change. Omitted or in the future means now.
             */
            changedAt?: string;
        };
        HiddenCompany: {
            companyId: string;
            companyName: string;
            companyLogoUrl: string | null;
            /** Format: date-time */
            createdAt: string;
        };
        /** @enum {string} */
        ReportReason: "closed" | "scam" | "not_entry_level";
        JobReport: {
            /** Format: uuid */
            id: string;
            jobId: string;
            reason: components["schemas"]["ReportReason"];
            /** Format: date-time */
            createdAt: string;
            job: components["schemas"]["JobSummary"];
        };
        JobAlert: {
            /** Format: uuid */
            id: string;
            search: components["schemas"]["JobSearch"];
            /** @description Open jobs that arrived since the alert was last opened, counted up to 100. */
            newJobCount: number;
            /** Format: date-time */
            createdAt: string;
        };
        VideoCvInput: {
            sizeBytes: number;
            durationSec: number;
        };
        VideoCv: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            state: "uploading" | "processing" | "ready" | "failed";
            sizeBytes: number;
            uploadedBytes: number;
            durationSec: number;
            /** Format: date-time */
            createdAt: string;
            /** @enum {string} */
            failureReason?: "not_a_video" | "too_long" | "processing_error";
            /** @description Signed and expiring; present when `state` is `ready`. */
            playbackUrl?: string;
        };
        Unlock: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            userId: string;
            companyId: string;
            companyName: string;
            companyLogoUrl: string | null;
            /** Format: date-time */
            unlockedAt: string;
            seen: boolean;
        };
        UnlockPage: {
            items: components["schemas"]["Unlock"][];
            nextCursor: string | null;
            unseenCount: number;
        };
        CandidateSummary: {
            /** Format: uuid */
            userId: string;
            studyLevel: components["schemas"]["StudyLevel"];
            university: string | null;
            graduationYear: number;
            seekingStatus: components["schemas"]["SeekingStatus"];
            topics: string[];
            location: {
                label: string;
            };
            hasVideoCv: boolean;
        };
        Candidate: components["schemas"]["CandidateSummary"] & {
            displayName: string;
            /** @description Absent until the user has confirmed the address. */
            email?: string;
            /** @description Signed and expiring. */
            videoUrl?: string;
        };
        AccountInput: {
            authSubject: components["schemas"]["Id"];
            email: string;
            /** @description A bcrypt or argon2 hash. */
            passwordHash: string;
            /** Format: date-time */
            passwordChangedAt: string;
        };
        BatchResult: {
            itemCount: number;
        };
    };
    responses: {
        /** @description Done */
        NoContent: {
            headers: {
                [name: string]: unknown;
            };
            content?: never;
        };
        /** @description An error */
        Problem: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/problem+json": components["schemas"]["Problem"];
            };
        };
        /** @description An error in OAuth's format */
        OAuthError: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["OAuthError"];
            };
        };
        /** @description A page, with any errors inline */
        HtmlPage: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "text/html": string;
            };
        };
    };
    parameters: {
        Id: components["schemas"]["Id"];
        Uuid: string;
        JobId: components["schemas"]["Id"];
        CompanyId: components["schemas"]["Id"];
        InsightType: components["schemas"]["InsightType"];
        /** @description The previous page's `nextCursor`. */
        Cursor: string;
        /** @description Trimmed before its length is checked. */
        SearchQuery: string;
    };
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        status: "ok";
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getAuthorizationPage: {
        parameters: {
            query: {
                response_type: "code";
                client_id: "graddeck-mobile";
                redirect_uri: string;
                state?: string;
                code_challenge: string;
                code_challenge_method: "S256";
                prompt?: "create" | "login";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            default: components["responses"]["HtmlPage"];
        };
    };
    submitAuthorizationForm: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/x-www-form-urlencoded": {
                    email: string;
                    password: string;
                };
            };
        };
        responses: {
            /** @description Redirects to `redirect_uri` with `code` and `state`. */
            302: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["HtmlPage"];
        };
    };
    exchangeCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/x-www-form-urlencoded": {
                    /** @enum {string} */
                    grant_type: "authorization_code";
                    /** @enum {string} */
                    client_id: "graddeck-mobile";
                    redirect_uri: string;
                    code: string;
                    code_verifier: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenResponse"];
                };
            };
            default: components["responses"]["OAuthError"];
        };
    };
    refreshTokens: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/x-www-form-urlencoded": {
                    /** @enum {string} */
                    grant_type: "refresh_token";
                    /** @enum {string} */
                    client_id?: "graddeck-mobile";
                    refresh_token: string;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenResponse"];
                };
            };
            default: components["responses"]["OAuthError"];
        };
    };
    revokeSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/x-www-form-urlencoded": {
                    token: string;
                    /** @enum {string} */
                    client_id?: "graddeck-mobile";
                };
            };
        };
        responses: {
            /** @description The token is no longer valid. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["OAuthError"];
        };
    };
    getEmailConfirmationPage: {
        parameters: {
            query: {
                token: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            default: components["responses"]["HtmlPage"];
        };
    };
    submitEmailConfirmationForm: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/x-www-form-urlencoded": {
                    token: string;
                };
            };
        };
        responses: {
            default: components["responses"]["HtmlPage"];
        };
    };
    getForgotPasswordPage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            default: components["responses"]["HtmlPage"];
        };
    };
    submitForgotPasswordForm: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/x-www-form-urlencoded": {
                    email: string;
                };
            };
        };
        responses: {
            default: components["responses"]["HtmlPage"];
        };
    };
    getPasswordResetPage: {
        parameters: {
            query: {
                token: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            default: components["responses"]["HtmlPage"];
        };
    };
    submitPasswordResetForm: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/x-www-form-urlencoded": {
                    token: string;
                    password: string;
                };
            };
        };
        responses: {
            default: components["responses"]["HtmlPage"];
        };
    };
    getAccountDeletionPage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            default: components["responses"]["HtmlPage"];
        };
    };
    submitAccountDeletionForm: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/x-www-form-urlencoded": {
                    email: string;
                    password: string;
                };
            };
        };
        responses: {
            default: components["responses"]["HtmlPage"];
        };
    };
    getPrivacyPolicyPage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            default: components["responses"]["HtmlPage"];
        };
    };
    getAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    resendConfirmationEmail: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    exportAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        [key: string]: unknown;
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    saveProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    saveTimeZone: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    timeZone: components["schemas"]["TimeZone"];
                };
            };
        };
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    saveVisibility: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    isVisibleToRecruiters: boolean;
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    savePushToken: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushTokenInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        isDeliveryConfigured: boolean;
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deletePushToken: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    getNotificationPreferences: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationPreferences"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    saveNotificationPreferences: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NotificationPreferences"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationPreferences"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listTopics: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Topic"][];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listLocations: {
        parameters: {
            query?: {
                q?: string;
                lat?: number;
                lng?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["LocationSuggestion"][];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getDeck: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Deck"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    saveCardState: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Uuid"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    state: components["schemas"]["CardState"];
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        state: components["schemas"]["CardState"];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listFeed: {
        parameters: {
            query?: {
                /** @description Limits jobs to those that match the profile's location. */
                nearMe?: boolean;
                /** @description The previous page's `nextCursor`. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FeedPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listJobs: {
        parameters: {
            query?: {
                /** @description Trimmed before its length is checked. */
                q?: components["parameters"]["SearchQuery"];
                kind?: components["schemas"]["JobKind"];
                location?: string;
                topic?: components["schemas"]["Id"];
                postedWithin?: components["schemas"]["PostedWithin"];
                companyId?: components["schemas"]["Id"];
                workMode?: components["schemas"]["WorkMode"];
                visaSponsorship?: boolean;
                /** @description The previous page's `nextCursor`. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["JobPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getJob: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Job"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listSimilarJobs: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["JobSummary"][];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    reportJob: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    reason: components["schemas"]["ReportReason"];
                };
            };
        };
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    getCompany: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Company"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listInsights: {
        parameters: {
            query?: {
                segment?: components["schemas"]["InsightSegment"];
                /** @description Trimmed before its length is checked. */
                q?: components["parameters"]["SearchQuery"];
                category?: string;
                /** @description The previous page's `nextCursor`. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InsightPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listRelatedInsights: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                itemType: components["parameters"]["InsightType"];
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["InsightItem"][];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getInterview: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Interview"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getBlogPost: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BlogPost"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getNewsArticle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NewsArticle"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listBlogCategories: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: string[];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listSavedInsights: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["SavedInsight"][];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    saveInsight: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                itemType: components["parameters"]["InsightType"];
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["SaveInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SavedInsight"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteSavedInsight: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                itemType: components["parameters"]["InsightType"];
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    listFavourites: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Favourite"][];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getFavourite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                jobId: components["parameters"]["JobId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Favourite"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    saveFavourite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                jobId: components["parameters"]["JobId"];
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["SaveInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Favourite"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteFavourite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                jobId: components["parameters"]["JobId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    listApplications: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Application"][];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    saveApplication: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                jobId: components["parameters"]["JobId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ApplicationInput"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Application"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteApplication: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                jobId: components["parameters"]["JobId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    listHiddenCompanies: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["HiddenCompany"][];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    hideCompany: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                companyId: components["parameters"]["CompanyId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    unhideCompany: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                companyId: components["parameters"]["CompanyId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    listJobAlerts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["JobAlert"][];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createJobAlert: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    search: components["schemas"]["JobSearch"];
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["JobAlert"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteJobAlert: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Uuid"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    markJobAlertSeen: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Uuid"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    listVideoCvs: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["VideoCv"][];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createVideoCv: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VideoCvInput"];
            };
        };
        responses: {
            /** @description Created */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        uploadUrl: string;
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getVideoCv: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Uuid"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VideoCv"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteVideoCv: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Uuid"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    uploadVideoCvChunk: {
        parameters: {
            query?: never;
            header: {
                "Upload-Offset": number;
            };
            path: {
                id: components["parameters"]["Uuid"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VideoCv"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    completeVideoCv: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Uuid"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VideoCv"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    playVideoCv: {
        parameters: {
            query: {
                expires: number;
                signature: string;
            };
            header?: never;
            path: {
                id: components["parameters"]["Uuid"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The video, or the requested range of it. */
            "2XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "video/mp4": string;
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listUnlocks: {
        parameters: {
            query?: {
                /** @description The previous page's `nextCursor`. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UnlockPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    markUnlocksSeen: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    unlockIds: string[];
                };
            };
        };
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    publishJobs: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    items: components["schemas"]["JobInput"][];
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BatchResult"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    publishCompanies: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    items: components["schemas"]["CompanyInput"][];
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BatchResult"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    publishInterviews: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    items: components["schemas"]["InterviewInput"][];
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BatchResult"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    withdrawInterview: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    publishBlogPosts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    items: components["schemas"]["BlogPostInput"][];
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BatchResult"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    withdrawBlogPost: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    publishNewsArticles: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    items: components["schemas"]["NewsArticleInput"][];
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BatchResult"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    withdrawNewsArticle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: components["responses"]["NoContent"];
            default: components["responses"]["Problem"];
        };
    };
    publishTopics: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    items: components["schemas"]["Topic"][];
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BatchResult"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    importAccounts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    items: components["schemas"]["AccountInput"][];
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BatchResult"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listCandidates: {
        parameters: {
            query: {
                companyId: components["schemas"]["Id"];
                /** @description The previous page's `nextCursor`. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["CandidateSummary"][];
                        nextCursor: string | null;
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getCandidate: {
        parameters: {
            query: {
                companyId: components["schemas"]["Id"];
            };
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Candidate"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createUnlock: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    userId: string;
                    companyId: components["schemas"]["Id"];
                };
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Unlock"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listJobReports: {
        parameters: {
            query?: {
                /** @description The previous page's `nextCursor`. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["JobReport"][];
                        nextCursor: string | null;
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
}
