openapi: 3.0.3
info:
  title: GradDeck API
  version: 0.1.0
  description:
    A paginated list has 20 items a page. An empty query parameter counts as omitted. A JSON body is
    limited to 64 KiB, or 64 MiB under /back-office. No string may contain NUL or a lone surrogate. Dates are in the years 1000 to 2999.
servers: [{ url: / }]
security: [{ accessToken: [] }]
paths:
  /health:
    get:
      operationId: getHealth
      summary: Check that the database answers
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: '#/components/responses/Problem' }
  /auth/authorize:
    get:
      operationId: getAuthorizationPage
      summary: Show Sign in, or Create account
      security: []
      parameters:
        - name: response_type
          in: query
          required: true
          schema: { type: string, enum: [code] }
        - name: client_id
          in: query
          required: true
          schema: { type: string, enum: [graddeck-mobile] }
        - name: redirect_uri
          in: query
          allowReserved: true
          required: true
          schema: { type: string, maxLength: 2048 }
        - name: state
          in: query
          schema: { type: string, maxLength: 500 }
        - name: code_challenge
          in: query
          required: true
          schema: { type: string, minLength: 43, maxLength: 128 }
        - name: code_challenge_method
          in: query
          required: true
          schema: { type: string, enum: [S256] }
        - name: prompt
          in: query
          schema: { type: string, enum: [create, login] }
      responses:
        default: { $ref: '#/components/responses/HtmlPage' }
    post:
      operationId: submitAuthorizationForm
      summary: Sign in or create an account
      description: Takes the same query parameters as the GET operation.
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              required: [email, password]
              properties:
                email: { type: string, maxLength: 254 }
                password: { type: string, maxLength: 128 }
      responses:
        '302': { description: Redirects to `redirect_uri` with `code` and `state`. }
        default: { $ref: '#/components/responses/HtmlPage' }
  /auth/token:
    post:
      operationId: exchangeCode
      summary: Exchange an authorization code for tokens
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              required: [grant_type, client_id, redirect_uri, code, code_verifier]
              properties:
                grant_type: { type: string, enum: [authorization_code] }
                client_id: { type: string, enum: [graddeck-mobile] }
                redirect_uri: { type: string, maxLength: 2048 }
                code: { type: string, maxLength: 200 }
                code_verifier: { type: string, minLength: 43, maxLength: 128 }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/TokenResponse' } }
        default: { $ref: '#/components/responses/OAuthError' }
  /auth/refresh:
    post:
      operationId: refreshTokens
      summary: Rotate a refresh token
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              required: [grant_type, refresh_token]
              properties:
                grant_type: { type: string, enum: [refresh_token] }
                client_id: { type: string, enum: [graddeck-mobile] }
                refresh_token: { type: string, maxLength: 200 }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/TokenResponse' } }
        default: { $ref: '#/components/responses/OAuthError' }
  /auth/revoke:
    post:
      operationId: revokeSession
      summary: End a token's session
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              required: [token]
              properties:
                token: { type: string, maxLength: 200 }
                client_id: { type: string, enum: [graddeck-mobile] }
      responses:
        '200': { description: The token is no longer valid. }
        default: { $ref: '#/components/responses/OAuthError' }
  /auth/confirm-email:
    get:
      operationId: getEmailConfirmationPage
      summary: Show Confirm your email, without using up the link
      security: []
      parameters:
        - name: token
          in: query
          required: true
          schema: { type: string, maxLength: 200 }
      responses:
        default: { $ref: '#/components/responses/HtmlPage' }
    post:
      operationId: submitEmailConfirmationForm
      summary: Confirm the address
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              required: [token]
              properties:
                token: { type: string, maxLength: 200 }
      responses:
        default: { $ref: '#/components/responses/HtmlPage' }
  /auth/forgot-password:
    get:
      operationId: getForgotPasswordPage
      summary: Show Forgot password
      security: []
      responses:
        default: { $ref: '#/components/responses/HtmlPage' }
    post:
      operationId: submitForgotPasswordForm
      summary: Send a reset link
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string, maxLength: 254 }
      responses:
        default: { $ref: '#/components/responses/HtmlPage' }
  /auth/reset-password:
    get:
      operationId: getPasswordResetPage
      summary: Show Reset password
      security: []
      parameters:
        - name: token
          in: query
          required: true
          schema: { type: string, maxLength: 200 }
      responses:
        default: { $ref: '#/components/responses/HtmlPage' }
    post:
      operationId: submitPasswordResetForm
      summary: Set a new password and revoke all sessions
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              required: [token, password]
              properties:
                token: { type: string, maxLength: 200 }
                password: { type: string, minLength: 8, maxLength: 128 }
      responses:
        default: { $ref: '#/components/responses/HtmlPage' }
  /account/delete:
    get:
      operationId: getAccountDeletionPage
      summary: Show Delete account
      security: []
      responses:
        default: { $ref: '#/components/responses/HtmlPage' }
    post:
      operationId: submitAccountDeletionForm
      summary: Delete an account without the app
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              required: [email, password]
              properties:
                email: { type: string, maxLength: 254 }
                password: { type: string, maxLength: 128 }
      responses:
        default: { $ref: '#/components/responses/HtmlPage' }
  /privacy:
    get:
      operationId: getPrivacyPolicyPage
      summary: Show the privacy policy
      security: []
      responses:
        default: { $ref: '#/components/responses/HtmlPage' }
  /me:
    get:
      operationId: getAccount
      summary: Read the account
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Account' } } }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteAccount
      summary: Revoke access now and remove all data in the background
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /me/confirmation-email:
    post:
      operationId: resendConfirmationEmail
      summary: Send the confirmation link again
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /me/export:
    get:
      operationId: exportAccount
      summary: Export everything stored about the user
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { type: object, additionalProperties: true } }
        default: { $ref: '#/components/responses/Problem' }
  /me/profile:
    get:
      operationId: getProfile
      summary: Read the profile
      description: 404 `profile_not_found` before onboarding.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: saveProfile
      summary: Create or replace the profile
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ProfileInput' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/Problem' }
  /me/time-zone:
    put:
      operationId: saveTimeZone
      summary: Change only the time zone
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [timeZone]
              properties:
                timeZone: { $ref: '#/components/schemas/TimeZone' }
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /me/visibility:
    put:
      operationId: saveVisibility
      summary: Change only the visibility to recruiters
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [isVisibleToRecruiters]
              properties:
                isVisibleToRecruiters: { type: boolean }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/Problem' }
  /me/push-token:
    put:
      operationId: savePushToken
      summary: Register this session's push token
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PushTokenInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [isDeliveryConfigured]
                properties:
                  isDeliveryConfigured: { type: boolean }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deletePushToken
      summary: Remove this session's push token
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /me/notification-preferences:
    get:
      operationId: getNotificationPreferences
      summary: Read the push switches
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/NotificationPreferences' } }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: saveNotificationPreferences
      summary: Replace the push switches
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/NotificationPreferences' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/NotificationPreferences' } }
        default: { $ref: '#/components/responses/Problem' }
  /topics:
    get:
      operationId: listTopics
      summary: List all topics
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Topic' } }
        default: { $ref: '#/components/responses/Problem' }
  /locations:
    get:
      operationId: listLocations
      summary: Suggest locations for `q`, or find the city nearest to `lat` and `lng`
      parameters:
        - name: q
          in: query
          allowReserved: true
          schema: { type: string, maxLength: 200 }
        - name: lat
          in: query
          schema: { type: number, minimum: -90, maximum: 90 }
        - name: lng
          in: query
          schema: { type: number, minimum: -180, maximum: 180 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/LocationSuggestion' }
        default: { $ref: '#/components/responses/Problem' }
  /deck:
    get:
      operationId: getDeck
      summary: Read today's deck, building it if it is missing
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Deck' } } }
        default: { $ref: '#/components/responses/Problem' }
  /deck/{id}/state:
    post:
      operationId: saveCardState
      summary: Change a card's state
      description: '`saved` also saves the item, or fails with 409 `favourite_limit_reached` or
        `saved_insight_limit_reached`. `pending` undoes a swipe and reverses its save. `opened` never
        overwrites `saved` or `dismissed`.'
      parameters:
        - { $ref: '#/components/parameters/Uuid' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [state]
              properties:
                state: { $ref: '#/components/schemas/CardState' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [state]
                properties:
                  state: { $ref: '#/components/schemas/CardState' }
        default: { $ref: '#/components/responses/Problem' }
  /feed:
    get:
      operationId: listFeed
      summary: List open jobs and insights by score
      parameters:
        - name: nearMe
          in: query
          description: Limits jobs to those that match the profile's location.
          schema: { type: boolean }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/FeedPage' } }
        default: { $ref: '#/components/responses/Problem' }
  /jobs:
    get:
      operationId: listJobs
      summary: Search open jobs
      parameters:
        - { $ref: '#/components/parameters/SearchQuery' }
        - name: kind
          in: query
          schema: { $ref: '#/components/schemas/JobKind' }
        - name: location
          in: query
          allowReserved: true
          schema: { type: string, maxLength: 200 }
        - name: topic
          in: query
          allowReserved: true
          schema: { $ref: '#/components/schemas/Id' }
        - name: postedWithin
          in: query
          schema: { $ref: '#/components/schemas/PostedWithin' }
        - name: companyId
          in: query
          allowReserved: true
          schema: { $ref: '#/components/schemas/Id' }
        - name: workMode
          in: query
          schema: { $ref: '#/components/schemas/WorkMode' }
        - { name: visaSponsorship, in: query, schema: { type: boolean } }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/JobPage' } } }
        default: { $ref: '#/components/responses/Problem' }
  /jobs/{id}:
    get:
      operationId: getJob
      summary: Read a job, open or closed
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Job' } } }
        default: { $ref: '#/components/responses/Problem' }
  /jobs/{id}/similar:
    get:
      operationId: listSimilarJobs
      summary: List up to five similar open jobs
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/JobSummary' } }
        default: { $ref: '#/components/responses/Problem' }
  /jobs/{id}/report:
    put:
      operationId: reportJob
      summary: Report a job, replacing the user's earlier report
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [reason]
              properties:
                reason: { $ref: '#/components/schemas/ReportReason' }
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /companies/{id}:
    get:
      operationId: getCompany
      summary: Read a company
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Company' } } }
        default: { $ref: '#/components/responses/Problem' }
  /insights:
    get:
      operationId: listInsights
      summary: List or search interviews, blog posts and news
      parameters:
        - name: segment
          in: query
          schema: { $ref: '#/components/schemas/InsightSegment' }
        - { $ref: '#/components/parameters/SearchQuery' }
        - name: category
          in: query
          allowReserved: true
          schema: { type: string, maxLength: 60 }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/InsightPage' } }
        default: { $ref: '#/components/responses/Problem' }
  /insights/{itemType}/{id}/related:
    get:
      operationId: listRelatedInsights
      summary: List up to four related insights
      parameters:
        - { $ref: '#/components/parameters/InsightType' }
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/InsightItem' } }
        default: { $ref: '#/components/responses/Problem' }
  /interviews/{id}:
    get:
      operationId: getInterview
      summary: Read an interview
      description: 404 `insight_not_found` when it is unknown or withdrawn.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Interview' } }
        default: { $ref: '#/components/responses/Problem' }
  /blog-posts/{id}:
    get:
      operationId: getBlogPost
      summary: Read a blog post
      description: 404 `insight_not_found` when it is unknown or withdrawn.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/BlogPost' } }
        default: { $ref: '#/components/responses/Problem' }
  /news-articles/{id}:
    get:
      operationId: getNewsArticle
      summary: Read a news article
      description: 404 `insight_not_found` when it is unknown or withdrawn.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/NewsArticle' } }
        default: { $ref: '#/components/responses/Problem' }
  /blog-categories:
    get:
      operationId: listBlogCategories
      summary: List the slugs of the categories that have posts
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { type: string } }
        default: { $ref: '#/components/responses/Problem' }
  /saved-insights:
    get:
      operationId: listSavedInsights
      summary: List saved insights, newest first
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/SavedInsight' } }
        default: { $ref: '#/components/responses/Problem' }
  /saved-insights/{itemType}/{id}:
    put:
      operationId: saveInsight
      summary: Save an insight
      description: Idempotent. 409 `saved_insight_limit_reached` at 500.
      parameters:
        - { $ref: '#/components/parameters/InsightType' }
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: false
        content:
          application/json: { schema: { $ref: '#/components/schemas/SaveInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SavedInsight' } }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteSavedInsight
      summary: Remove a saved insight
      parameters:
        - { $ref: '#/components/parameters/InsightType' }
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /favourites:
    get:
      operationId: listFavourites
      summary: List favourites, newest first
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Favourite' } }
        default: { $ref: '#/components/responses/Problem' }
  /favourites/{jobId}:
    get:
      operationId: getFavourite
      summary: Read a favourite
      parameters:
        - { $ref: '#/components/parameters/JobId' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Favourite' } }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: saveFavourite
      summary: Save a job
      description: Idempotent. 409 `favourite_limit_reached` at 500.
      parameters:
        - { $ref: '#/components/parameters/JobId' }
      requestBody:
        required: false
        content:
          application/json: { schema: { $ref: '#/components/schemas/SaveInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Favourite' } }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteFavourite
      summary: Remove a favourite
      parameters:
        - { $ref: '#/components/parameters/JobId' }
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /applications:
    get:
      operationId: listApplications
      summary: List applications, last changed first
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Application' } }
        default: { $ref: '#/components/responses/Problem' }
  /applications/{jobId}:
    put:
      operationId: saveApplication
      summary: Track an application, or change its stage or note
      description: Idempotent. 409 `application_limit_reached` at 500.
      parameters:
        - { $ref: '#/components/parameters/JobId' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ApplicationInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Application' } }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteApplication
      summary: Stop tracking an application
      parameters:
        - { $ref: '#/components/parameters/JobId' }
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /hidden-companies:
    get:
      operationId: listHiddenCompanies
      summary: List hidden companies, newest first
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/HiddenCompany' } }
        default: { $ref: '#/components/responses/Problem' }
  /hidden-companies/{companyId}:
    put:
      operationId: hideCompany
      summary: Hide a company
      description: Idempotent. 409 `hidden_company_limit_reached` at 500.
      parameters:
        - { $ref: '#/components/parameters/CompanyId' }
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: unhideCompany
      summary: Show a company again
      parameters:
        - { $ref: '#/components/parameters/CompanyId' }
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /job-alerts:
    get:
      operationId: listJobAlerts
      summary: List job alerts, newest first
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/JobAlert' } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createJobAlert
      summary: Save a search as an alert
      description: An equivalent search returns the existing alert. 409 `job_alert_limit_reached` at 10.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [search]
              properties:
                search: { $ref: '#/components/schemas/JobSearch' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/JobAlert' } }
        default: { $ref: '#/components/responses/Problem' }
  /job-alerts/{id}:
    delete:
      operationId: deleteJobAlert
      summary: Delete an alert
      parameters:
        - { $ref: '#/components/parameters/Uuid' }
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /job-alerts/{id}/seen:
    post:
      operationId: markJobAlertSeen
      summary: Reset an alert's count of new jobs
      parameters:
        - { $ref: '#/components/parameters/Uuid' }
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /video-cv:
    get:
      operationId: listVideoCvs
      summary: List the user's ready video and any later upload, newest first
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/VideoCv' } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createVideoCv
      summary: Start an upload
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/VideoCvInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                type: object
                required: [id, uploadUrl]
                properties:
                  id: { type: string, format: uuid }
                  uploadUrl: { type: string }
        default: { $ref: '#/components/responses/Problem' }
  /video-cv/{id}:
    get:
      operationId: getVideoCv
      summary: Read a video's state
      parameters:
        - { $ref: '#/components/parameters/Uuid' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/VideoCv' } } }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteVideoCv
      summary: Delete a video or cancel its upload
      parameters:
        - { $ref: '#/components/parameters/Uuid' }
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /video-cv/{id}/chunk:
    put:
      operationId: uploadVideoCvChunk
      summary: Append at most 8 MiB
      description: A wrong offset gets 409 `offset_mismatch` and changes nothing. An upload has at most 10,000 chunks.
      parameters:
        - { $ref: '#/components/parameters/Uuid' }
        - name: Upload-Offset
          in: header
          required: true
          schema: { type: integer, minimum: 0, maximum: 104857600 }
      requestBody:
        required: true
        content:
          application/octet-stream: { schema: { type: string, format: binary } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/VideoCv' } } }
        default: { $ref: '#/components/responses/Problem' }
  /video-cv/{id}/complete:
    post:
      operationId: completeVideoCv
      summary: End the upload and start processing
      description: Idempotent. 409 `upload_incomplete` while bytes are missing.
      parameters:
        - { $ref: '#/components/parameters/Uuid' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/VideoCv' } } }
        default: { $ref: '#/components/responses/Problem' }
  /media/video-cv/{id}:
    get:
      operationId: playVideoCv
      summary: Play a video through a signed URL
      security: []
      parameters:
        - { $ref: '#/components/parameters/Uuid' }
        - name: expires
          in: query
          required: true
          schema: { type: integer, minimum: 0, maximum: 100000000000 }
        - name: signature
          in: query
          required: true
          schema: { type: string, maxLength: 200 }
      responses:
        2XX:
          description: The video, or the requested range of it.
          content: { video/mp4: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Problem' }
  /unlocks:
    get:
      operationId: listUnlocks
      summary: List unlocks, newest first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/UnlockPage' } }
        default: { $ref: '#/components/responses/Problem' }
  /unlocks/seen:
    post:
      operationId: markUnlocksSeen
      summary: Mark unlocks as seen
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [unlockIds]
              properties:
                unlockIds:
                  type: array
                  maxItems: 1000
                  items: { type: string, format: uuid }
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /back-office/jobs:
    put:
      operationId: publishJobs
      summary: Upsert jobs in one transaction
      security: [{ backOfficeKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [items]
              properties:
                items:
                  type: array
                  maxItems: 1000
                  items: { $ref: '#/components/schemas/JobInput' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/BatchResult' } }
        default: { $ref: '#/components/responses/Problem' }
  /back-office/companies:
    put:
      operationId: publishCompanies
      summary: Upsert companies in one transaction
      security: [{ backOfficeKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [items]
              properties:
                items:
                  type: array
                  maxItems: 1000
                  items: { $ref: '#/components/schemas/CompanyInput' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/BatchResult' } }
        default: { $ref: '#/components/responses/Problem' }
  /back-office/interviews:
    put:
      operationId: publishInterviews
      summary: Upsert interviews in one transaction
      security: [{ backOfficeKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [items]
              properties:
                items:
                  type: array
                  maxItems: 1000
                  items: { $ref: '#/components/schemas/InterviewInput' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/BatchResult' } }
        default: { $ref: '#/components/responses/Problem' }
  /back-office/interviews/{id}:
    delete:
      operationId: withdrawInterview
      summary: Withdraw the interview
      security: [{ backOfficeKey: [] }]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /back-office/blog-posts:
    put:
      operationId: publishBlogPosts
      summary: Upsert blog posts in one transaction
      security: [{ backOfficeKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [items]
              properties:
                items:
                  type: array
                  maxItems: 1000
                  items: { $ref: '#/components/schemas/BlogPostInput' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/BatchResult' } }
        default: { $ref: '#/components/responses/Problem' }
  /back-office/blog-posts/{id}:
    delete:
      operationId: withdrawBlogPost
      summary: Withdraw the blog post
      security: [{ backOfficeKey: [] }]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /back-office/news-articles:
    put:
      operationId: publishNewsArticles
      summary: Upsert news articles in one transaction
      security: [{ backOfficeKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [items]
              properties:
                items:
                  type: array
                  maxItems: 1000
                  items: { $ref: '#/components/schemas/NewsArticleInput' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/BatchResult' } }
        default: { $ref: '#/components/responses/Problem' }
  /back-office/news-articles/{id}:
    delete:
      operationId: withdrawNewsArticle
      summary: Withdraw the news article
      security: [{ backOfficeKey: [] }]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { $ref: '#/components/responses/NoContent' }
        default: { $ref: '#/components/responses/Problem' }
  /back-office/topics:
    put:
      operationId: publishTopics
      summary: Upsert topics in one transaction
      security: [{ backOfficeKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [items]
              properties:
                items:
                  type: array
                  maxItems: 1000
                  items: { $ref: '#/components/schemas/Topic' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/BatchResult' } }
        default: { $ref: '#/components/responses/Problem' }
  /back-office/accounts:
    put:
      operationId: importAccounts
      summary: Upsert accounts in one transaction
      security: [{ backOfficeKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [items]
              properties:
                items:
                  type: array
                  maxItems: 1000
                  items: { $ref: '#/components/schemas/AccountInput' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/BatchResult' } }
        default: { $ref: '#/components/responses/Problem' }
  /back-office/candidates:
    get:
      operationId: listCandidates
      summary: List the anonymous profiles visible to a company
      security: [{ backOfficeKey: [] }]
      parameters:
        - name: companyId
          in: query
          allowReserved: true
          required: true
          schema: { $ref: '#/components/schemas/Id' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/CandidateSummary' }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Problem' }
  /back-office/candidates/{userId}:
    get:
      operationId: getCandidate
      summary: Read a profile that the company has unlocked
      security: [{ backOfficeKey: [] }]
      parameters:
        - name: userId
          in: path
          required: true
          schema: { type: string, format: uuid }
        - name: companyId
          in: query
          allowReserved: true
          required: true
          schema: { $ref: '#/components/schemas/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Candidate' } }
        default: { $ref: '#/components/responses/Problem' }
  /back-office/unlocks:
    post:
      operationId: createUnlock
      summary: Unlock a profile and alert its user
      description: Idempotent.
      security: [{ backOfficeKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [userId, companyId]
              properties:
                userId: { type: string, format: uuid }
                companyId: { $ref: '#/components/schemas/Id' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Unlock' } } }
        default: { $ref: '#/components/responses/Problem' }
  /back-office/job-reports:
    get:
      operationId: listJobReports
      summary: List job reports, newest first, without their reporters
      security: [{ backOfficeKey: [] }]
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/JobReport' } }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Problem' }
components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer }
    backOfficeKey:
      type: http
      scheme: bearer
      description: The value of BACK_OFFICE_API_KEY.
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    Uuid:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    JobId:
      name: jobId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    CompanyId:
      name: companyId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    InsightType:
      name: itemType
      in: path
      required: true
      schema: { $ref: '#/components/schemas/InsightType' }
    Cursor:
      name: cursor
      in: query
      allowReserved: true
      description: The previous page's `nextCursor`.
      schema: { type: string, maxLength: 2000 }
    SearchQuery:
      name: q
      in: query
      allowReserved: true
      description: Trimmed before its length is checked.
      schema: { type: string, maxLength: 100 }
  responses:
    NoContent: { description: Done }
    Problem:
      description: An error
      content:
        application/problem+json: { schema: { $ref: '#/components/schemas/Problem' } }
    OAuthError:
      description: An error in OAuth's format
      content:
        application/json: { schema: { $ref: '#/components/schemas/OAuthError' } }
    HtmlPage:
      description: A page, with any errors inline
      content: { text/html: { schema: { type: string } } }
  schemas:
    Id:
      type: string
      minLength: 1
      maxLength: 200
      pattern: ^\S(.*\S)?$
      description: An identifier chosen by the back office, without leading or trailing whitespace.
    WebUrl:
      type: string
      maxLength: 2048
      pattern: ^[hH][tT][tT][pP][sS]?://[^\s/?#]+
    OptionalWebUrl:
      type: string
      maxLength: 2048
      pattern: ^[hH][tT][tT][pP][sS]?://[^\s/?#]+
      nullable: true
    Problem:
      type: object
      description: RFC 9457. `code` is stable; `detail` names the field and is not meant for end users.
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { type: string }
        detail: { type: string }
    OAuthError:
      type: object
      required: [error]
      properties:
        error: { type: string }
        error_description: { type: string }
    TokenResponse:
      type: object
      required: [access_token, token_type, expires_in, refresh_token, user_id]
      properties:
        access_token: { type: string }
        token_type: { type: string, enum: [Bearer] }
        expires_in: { type: integer }
        refresh_token: { type: string }
        user_id: { type: string, format: uuid }
    Account:
      type: object
      required: [id, email, isEmailConfirmed, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        isEmailConfirmed: { type: boolean }
        createdAt: { type: string, format: date-time }
    StudyLevel: { type: string, enum: [undergraduate, graduate, mba] }
    SeekingStatus: { type: string, enum: [not_looking, open, active, interning] }
    ProfileLocation:
      type: object
      required: [label]
      properties:
        label: { type: string, minLength: 1, maxLength: 200, pattern: \S }
        lat: { type: number, minimum: -90, maximum: 90, nullable: true }
        lng: { type: number, minimum: -180, maximum: 180, nullable: true }
    TimeZone:
      type: string
      minLength: 1
      maxLength: 64
      description: An IANA time zone name.
    ProfileInput:
      type: object
      description: An omitted `timeZone` or `isVisibleToRecruiters` stays unchanged (initially UTC and true).
      required: [displayName, studyLevel, graduationYear, seekingStatus, topics, location]
      properties:
        displayName: { type: string, minLength: 1, maxLength: 60, pattern: \S }
        studyLevel: { $ref: '#/components/schemas/StudyLevel' }
        university: { type: string, maxLength: 120, nullable: true }
        graduationYear: { type: integer, minimum: 1980, maximum: 2035 }
        seekingStatus: { $ref: '#/components/schemas/SeekingStatus' }
        topics:
          type: array
          minItems: 1
          maxItems: 10
          uniqueItems: true
          items: { $ref: '#/components/schemas/Id' }
        location: { $ref: '#/components/schemas/ProfileLocation' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        isVisibleToRecruiters: { type: boolean }
    Profile:
      type: object
      required:
        [
          userId,
          displayName,
          studyLevel,
          university,
          graduationYear,
          seekingStatus,
          topics,
          location,
          timeZone,
          isVisibleToRecruiters,
          videoCvId,
          updatedAt,
        ]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        studyLevel: { $ref: '#/components/schemas/StudyLevel' }
        university: { type: string, nullable: true }
        graduationYear: { type: integer }
        seekingStatus: { $ref: '#/components/schemas/SeekingStatus' }
        topics: { type: array, items: { type: string } }
        location: { $ref: '#/components/schemas/ProfileLocation' }
        timeZone: { type: string }
        isVisibleToRecruiters: { type: boolean }
        videoCvId: { type: string, format: uuid, nullable: true }
        updatedAt: { type: string, format: date-time }
    NotificationPreferences:
      type: object
      description: The switches for push messages. Local notifications are configured on the device.
      required: [isUnlockAlertEnabled, isJobAlertEnabled]
      properties:
        isUnlockAlertEnabled: { type: boolean }
        isJobAlertEnabled: { type: boolean }
    PushTokenInput:
      type: object
      required: [token, platform]
      properties:
        token: { type: string, minLength: 1, maxLength: 1024, pattern: \S }
        platform: { type: string, enum: [ios, android] }
    Topic:
      type: object
      required: [id, name]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string, minLength: 1, maxLength: 60, pattern: \S }
    LocationSuggestion:
      type: object
      description: '`label` resolves to this same location when it is sent back.'
      required: [label, name, kind, regionName, countryName, lat, lng]
      properties:
        label: { type: string }
        name: { type: string }
        kind: { type: string, enum: [city, region, country, remote] }
        regionName: { type: string, nullable: true }
        countryName: { type: string, nullable: true }
        lat: { type: number, nullable: true }
        lng: { type: number, nullable: true }
    JobKind: { type: string, enum: [job, internship] }
    JobStatus: { type: string, enum: [open, closed] }
    WorkMode: { type: string, enum: [on_site, hybrid, remote] }
    PostedWithin: { type: string, enum: ['7', '30', any], description: Days. }
    Salary:
      type: object
      description: At least one of `minimum` and `maximum` is present.
      required: [currency, period]
      properties:
        minimum: { type: number, minimum: 0, maximum: 1000000000000, nullable: true }
        maximum: { type: number, minimum: 0, maximum: 1000000000000, nullable: true }
        currency:
          type: string
          maxLength: 3
          pattern: ^[A-Za-z]{3}$
          description: ISO 4217.
        period: { type: string, enum: [hour, day, week, month, year] }
      nullable: true
    JobSummary:
      type: object
      required:
        [
          id,
          title,
          company,
          companyId,
          companyLogoUrl,
          companyCoverImageUrl,
          kind,
          location,
          country,
          topics,
          applyUrl,
          postedAt,
          deadline,
          closesAt,
          status,
          salary,
          workMode,
          visaSponsorship,
        ]
      properties:
        id: { type: string }
        title: { type: string }
        company: { type: string }
        companyId: { type: string }
        companyLogoUrl: { type: string, nullable: true }
        companyCoverImageUrl: { type: string, nullable: true }
        kind: { $ref: '#/components/schemas/JobKind' }
        location: { type: string }
        country: { type: string, nullable: true }
        topics: { type: array, items: { type: string } }
        applyUrl: { type: string }
        postedAt: { type: string, format: date-time }
        deadline: { type: string, format: date, nullable: true }
        closesAt:
          type: string
          format: date-time
          description: The first instant after the deadline date in the job's time zone.
          nullable: true
        status: { $ref: '#/components/schemas/JobStatus' }
        salary: { $ref: '#/components/schemas/Salary' }
        workMode:
          type: string
          enum: [on_site, hybrid, remote, null]
          nullable: true
        visaSponsorship: { type: boolean, nullable: true }
        description:
          type: string
          description: Present on a deck card, for offline reading.
    Job:
      allOf:
        - { $ref: '#/components/schemas/JobSummary' }
        - type: object
          required: [description]
          properties:
            description: { type: string }
    JobInput:
      type: object
      required: [id, title, company, companyId, kind, location, topics, description, applyUrl, postedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { type: string, minLength: 1, maxLength: 300, pattern: \S }
        company: { type: string, minLength: 1, maxLength: 200, pattern: \S }
        companyId: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/JobKind' }
        location: { type: string, maxLength: 2000 }
        country:
          type: string
          maxLength: 2
          pattern: ^[A-Za-z]{2}$
          description: ISO 3166-1 alpha-2.
          nullable: true
        topics:
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/Id' }
        description: { type: string, maxLength: 50000 }
        applyUrl: { $ref: '#/components/schemas/WebUrl' }
        postedAt: { type: string, format: date-time }
        deadline: { type: string, format: date, nullable: true }
        status: { $ref: '#/components/schemas/JobStatus' }
        salary: { $ref: '#/components/schemas/Salary' }
        workMode:
          type: string
          enum: [on_site, hybrid, remote, null]
          nullable: true
        visaSponsorship: { type: boolean, nullable: true }
    JobPage:
      type: object
      required: [items, nextCursor, suggestion]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/JobSummary' } }
        nextCursor: { type: string, nullable: true }
        suggestion:
          type: string
          description: A spelling correction that has results, when `q` has none.
          nullable: true
    JobSearch:
      type: object
      description: The parameters of `GET /jobs`.
      additionalProperties: false
      properties:
        q: { type: string, maxLength: 100 }
        kind: { $ref: '#/components/schemas/JobKind' }
        location: { type: string, maxLength: 200 }
        topic: { $ref: '#/components/schemas/Id' }
        postedWithin: { $ref: '#/components/schemas/PostedWithin' }
        companyId: { $ref: '#/components/schemas/Id' }
        workMode: { $ref: '#/components/schemas/WorkMode' }
        visaSponsorship: { type: boolean }
    Company:
      type: object
      required: [id, name, logoUrl, coverImageUrl, description]
      properties:
        id: { type: string }
        name: { type: string }
        logoUrl: { type: string, nullable: true }
        coverImageUrl: { type: string, nullable: true }
        description: { type: string, nullable: true }
    CompanyInput:
      type: object
      required: [id, name]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string, minLength: 1, maxLength: 200, pattern: \S }
        logoUrl: { $ref: '#/components/schemas/OptionalWebUrl' }
        coverImageUrl: { $ref: '#/components/schemas/OptionalWebUrl' }
        description: { type: string, maxLength: 5000, nullable: true }
    TranscriptLine:
      type: object
      required: [startSec, text]
      properties:
        startSec: { type: number, minimum: 0, maximum: 86400 }
        text: { type: string, minLength: 1, maxLength: 1000, pattern: \S }
    InterviewSummary:
      type: object
      required:
        [id, title, leaderName, leaderRole, company, videoUrl, durationSec, thumbnailUrl, topics, publishedAt]
      properties:
        id: { type: string }
        title: { type: string }
        leaderName: { type: string, nullable: true }
        leaderRole: { type: string }
        company: { type: string }
        videoUrl: { type: string }
        durationSec: { type: integer }
        thumbnailUrl: { type: string, nullable: true }
        topics: { type: array, items: { type: string } }
        publishedAt: { type: string, format: date-time }
    Interview:
      allOf:
        - { $ref: '#/components/schemas/InterviewSummary' }
        - type: object
          required: [transcript]
          properties:
            transcript: { type: array, items: { $ref: '#/components/schemas/TranscriptLine' } }
    InterviewInput:
      type: object
      required: [id, leaderRole, company, videoUrl, durationSec, topics, publishedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title:
          type: string
          minLength: 1
          maxLength: 300
          pattern: \S
          nullable: true
        leaderName:
          type: string
          minLength: 1
          maxLength: 200
          pattern: \S
          nullable: true
        leaderRole: { type: string, minLength: 1, maxLength: 200, pattern: \S }
        company: { type: string, minLength: 1, maxLength: 200, pattern: \S }
        videoUrl: { $ref: '#/components/schemas/WebUrl' }
        durationSec: { type: integer, minimum: 1, maximum: 86400 }
        thumbnailUrl: { $ref: '#/components/schemas/OptionalWebUrl' }
        transcript:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/TranscriptLine' }
        topics:
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/Id' }
        publishedAt: { type: string, format: date-time }
    BlogPostSummary:
      type: object
      required: [id, title, authorName, category, readingTimeMin, imageUrl, topics, publishedAt]
      properties:
        id: { type: string }
        title: { type: string }
        authorName: { type: string }
        category: { type: string }
        readingTimeMin: { type: integer }
        imageUrl: { type: string, nullable: true }
        topics: { type: array, items: { type: string } }
        publishedAt: { type: string, format: date-time }
        body:
          type: string
          description: Present on a deck card, for offline reading.
    BlogPost:
      allOf:
        - { $ref: '#/components/schemas/BlogPostSummary' }
        - type: object
          required: [body]
          properties:
            body: { type: string, description: Markdown. }
    BlogPostInput:
      type: object
      required: [id, title, authorName, body, category, topics, publishedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { type: string, minLength: 1, maxLength: 300, pattern: \S }
        authorName: { type: string, minLength: 1, maxLength: 200, pattern: \S }
        body: { type: string, minLength: 1, maxLength: 50000, pattern: \S }
        category:
          type: string
          minLength: 1
          maxLength: 60
          pattern: \S
          description: Stored as a slug, such as `cv-tips`.
        imageUrl: { $ref: '#/components/schemas/OptionalWebUrl' }
        topics:
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/Id' }
        publishedAt: { type: string, format: date-time }
    NewsArticle:
      type: object
      required: [id, headline, summary, sourceName, sourceUrl, imageUrl, topics, publishedAt]
      properties:
        id: { type: string }
        headline: { type: string }
        summary: { type: string }
        sourceName: { type: string }
        sourceUrl: { type: string }
        imageUrl: { type: string, nullable: true }
        topics: { type: array, items: { type: string } }
        publishedAt: { type: string, format: date-time }
    NewsArticleInput:
      type: object
      required: [id, headline, summary, sourceName, sourceUrl, topics, publishedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        headline: { type: string, minLength: 1, maxLength: 300, pattern: \S }
        summary: { type: string, maxLength: 5000 }
        sourceName: { type: string, minLength: 1, maxLength: 200, pattern: \S }
        sourceUrl: { $ref: '#/components/schemas/WebUrl' }
        imageUrl: { $ref: '#/components/schemas/OptionalWebUrl' }
        topics:
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/Id' }
        publishedAt: { type: string, format: date-time }
    InsightType: { type: string, enum: [interview, blog, news] }
    InsightSegment: { type: string, enum: [interviews, blog, news] }
    JobItem:
      type: object
      required: [itemType, itemId, item]
      properties:
        itemType: { type: string, enum: [job] }
        itemId: { type: string }
        item: { $ref: '#/components/schemas/JobSummary' }
    InterviewItem:
      type: object
      required: [itemType, itemId, item]
      properties:
        itemType: { type: string, enum: [interview] }
        itemId: { type: string }
        item: { $ref: '#/components/schemas/InterviewSummary' }
    BlogItem:
      type: object
      required: [itemType, itemId, item]
      properties:
        itemType: { type: string, enum: [blog] }
        itemId: { type: string }
        item: { $ref: '#/components/schemas/BlogPostSummary' }
    NewsItem:
      type: object
      required: [itemType, itemId, item]
      properties:
        itemType: { type: string, enum: [news] }
        itemId: { type: string }
        item: { $ref: '#/components/schemas/NewsArticle' }
    InsightItem:
      oneOf:
        - { $ref: '#/components/schemas/InterviewItem' }
        - { $ref: '#/components/schemas/BlogItem' }
        - { $ref: '#/components/schemas/NewsItem' }
    ContentItem:
      oneOf:
        - { $ref: '#/components/schemas/JobItem' }
        - { $ref: '#/components/schemas/InterviewItem' }
        - { $ref: '#/components/schemas/BlogItem' }
        - { $ref: '#/components/schemas/NewsItem' }
    InsightPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/InsightItem' } }
        nextCursor: { type: string, nullable: true }
    SavedInsight:
      allOf:
        - { $ref: '#/components/schemas/InsightItem' }
        - type: object
          required: [createdAt, isWithdrawn]
          properties:
            createdAt: { type: string, format: date-time }
            isWithdrawn: { type: boolean }
    CardState: { type: string, enum: [pending, saved, dismissed, opened] }
    DeckCard:
      allOf:
        - { $ref: '#/components/schemas/ContentItem' }
        - type: object
          required: [id, position, state, reason]
          properties:
            id: { type: string, format: uuid }
            position: { type: integer, minimum: 0, maximum: 19 }
            state: { $ref: '#/components/schemas/CardState' }
            reason:
              type: string
              description: Why the item was chosen, such as "Matches Finance and London".
    Deck:
      type: object
      required: [date, cards]
      properties:
        date: { type: string, format: date }
        cards: { type: array, items: { $ref: '#/components/schemas/DeckCard' } }
    FeedItem:
      allOf:
        - { $ref: '#/components/schemas/ContentItem' }
        - type: object
          required: [score, reason]
          properties:
            score: { type: number }
            reason:
              type: string
              description: Why the item was chosen, such as "Matches Finance and London".
    FeedPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FeedItem' } }
        nextCursor: { type: string, nullable: true }
    Favourite:
      type: object
      required: [jobId, createdAt, job]
      properties:
        jobId: { type: string }
        createdAt: { type: string, format: date-time }
        job: { $ref: '#/components/schemas/JobSummary' }
    SaveInput:
      type: object
      properties:
        createdAt:
          type: string
          format: date-time
          description: When the user saved the item, for an offline save or an undo. Omitted or in the future means now.
    ApplicationStage: { type: string, enum: [applied, interviewing, offer, rejected] }
    StageChange:
      type: object
      required: [stage, changedAt]
      properties:
        stage: { $ref: '#/components/schemas/ApplicationStage' }
        changedAt: { type: string, format: date-time }
    Application:
      type: object
      required: [jobId, stage, note, stageChanges, updatedAt, job]
      properties:
        jobId: { type: string }
        stage: { $ref: '#/components/schemas/ApplicationStage' }
        note: { type: string }
        stageChanges:
          type: array
          maxItems: 20
          description: Oldest first. A longer history keeps its first change and the latest 19.
          items: { $ref: '#/components/schemas/StageChange' }
        updatedAt: { type: string, format: date-time }
        job: { $ref: '#/components/schemas/JobSummary' }
    ApplicationInput:
      type: object
      required: [stage]
      properties:
        stage: { $ref: '#/components/schemas/ApplicationStage' }
        note:
          type: string
          maxLength: 2000
          description: Omitted means unchanged.
        changedAt:
          type: string
          format: date-time
          description: When the user made the change. Omitted or in the future means now.
    HiddenCompany:
      type: object
      required: [companyId, companyName, companyLogoUrl, createdAt]
      properties:
        companyId: { type: string }
        companyName: { type: string }
        companyLogoUrl: { type: string, nullable: true }
        createdAt: { type: string, format: date-time }
    ReportReason: { type: string, enum: [closed, scam, not_entry_level] }
    JobReport:
      type: object
      required: [id, jobId, reason, createdAt, job]
      properties:
        id: { type: string, format: uuid }
        jobId: { type: string }
        reason: { $ref: '#/components/schemas/ReportReason' }
        createdAt: { type: string, format: date-time }
        job: { $ref: '#/components/schemas/JobSummary' }
    JobAlert:
      type: object
      required: [id, search, newJobCount, createdAt]
      properties:
        id: { type: string, format: uuid }
        search: { $ref: '#/components/schemas/JobSearch' }
        newJobCount:
          type: integer
          minimum: 0
          maximum: 100
          description: Open jobs that arrived since the alert was last opened, counted up to 100.
        createdAt: { type: string, format: date-time }
    VideoCvInput:
      type: object
      required: [sizeBytes, durationSec]
      properties:
        sizeBytes: { type: integer, minimum: 1, maximum: 104857600 }
        durationSec: { type: integer, minimum: 1, maximum: 60 }
    VideoCv:
      type: object
      required: [id, state, sizeBytes, uploadedBytes, durationSec, createdAt]
      properties:
        id: { type: string, format: uuid }
        state: { type: string, enum: [uploading, processing, ready, failed] }
        sizeBytes: { type: integer }
        uploadedBytes: { type: integer }
        durationSec: { type: integer }
        createdAt: { type: string, format: date-time }
        failureReason: { type: string, enum: [not_a_video, too_long, processing_error] }
        playbackUrl:
          type: string
          description: Signed and expiring; present when `state` is `ready`.
    Unlock:
      type: object
      required: [id, userId, companyId, companyName, companyLogoUrl, unlockedAt, seen]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        companyId: { type: string }
        companyName: { type: string }
        companyLogoUrl: { type: string, nullable: true }
        unlockedAt: { type: string, format: date-time }
        seen: { type: boolean }
    UnlockPage:
      type: object
      required: [items, nextCursor, unseenCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Unlock' } }
        nextCursor: { type: string, nullable: true }
        unseenCount: { type: integer }
    CandidateSummary:
      type: object
      required: [userId, studyLevel, university, graduationYear, seekingStatus, topics, location, hasVideoCv]
      properties:
        userId: { type: string, format: uuid }
        studyLevel: { $ref: '#/components/schemas/StudyLevel' }
        university: { type: string, nullable: true }
        graduationYear: { type: integer }
        seekingStatus: { $ref: '#/components/schemas/SeekingStatus' }
        topics: { type: array, items: { type: string } }
        location:
          type: object
          required: [label]
          properties:
            label: { type: string }
        hasVideoCv: { type: boolean }
    Candidate:
      allOf:
        - { $ref: '#/components/schemas/CandidateSummary' }
        - type: object
          required: [displayName]
          properties:
            displayName: { type: string }
            email:
              type: string
              description: Absent until the user has confirmed the address.
            videoUrl: { type: string, description: Signed and expiring. }
    AccountInput:
      type: object
      required: [authSubject, email, passwordHash, passwordChangedAt]
      properties:
        authSubject: { $ref: '#/components/schemas/Id' }
        email: { type: string, minLength: 1, maxLength: 254, pattern: \S }
        passwordHash:
          type: string
          minLength: 1
          maxLength: 300
          pattern: \S
          description: A bcrypt or argon2 hash.
        passwordChangedAt: { type: string, format: date-time }
    BatchResult:
      type: object
      required: [itemCount]
      properties:
        itemCount: { type: integer }
