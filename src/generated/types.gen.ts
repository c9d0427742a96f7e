// Generated from server/openapi.json by `npm run generate:api --prefix server`.

export type ClientOptions = {
    baseUrl: `${string}://${string}` | (string & {});
};

export type CvContent = {
    title: string;
    language: Language;
    templateId: TemplateId;
    fullName: string;
    headline: string | null;
    email: string | null;
    phone: string | null;
    location: string | null;
    photoKey: string | null;
    summary: string | null;
    experience: Array<ExperienceItem>;
    education: Array<EducationItem>;
    skills: Array<SkillItem>;
    projects: Array<ProjectItem>;
    languages: Array<LanguageItem>;
    references: Array<ReferenceItem>;
    links: Array<LinkItem>;
};

export type Language = 'tr' | 'en';

export type TemplateId = 'classic' | 'modern' | 'elegant' | 'minimal' | 'executive' | 'creative' | 'nordic' | 'accent' | 'luxe' | 'prestige' | 'editorial' | 'horizon' | 'developer';

export type ExperienceItem = {
    id: string;
    role: string;
    organization: string;
    city: string | null;
    startMonth: string;
    isStartYearOnly: boolean;
    endMonth: string | null;
    isEndYearOnly: boolean;
    isCurrent: boolean;
    bullets: Array<string>;
};

export type EducationItem = {
    id: string;
    school: string;
    degree: string | null;
    field: string | null;
    startMonth: string | null;
    isStartYearOnly: boolean;
    endMonth: string | null;
    isEndYearOnly: boolean;
};

export type SkillItem = {
    id: string;
    name: string;
};

export type ProjectItem = {
    id: string;
    name: string;
    description: string | null;
    url: string | null;
};

export type LanguageItem = {
    id: string;
    language: string;
    level: LanguageLevel;
};

export type LanguageLevel = 'basic' | 'intermediate' | 'advanced' | 'fluent' | 'native';

export type ReferenceItem = {
    id: string;
    name: string;
    position: string | null;
    contact: string | null;
};

export type LinkItem = {
    id: string;
    kind: LinkKind;
    url: string;
};

export type LinkKind = 'website' | 'github' | 'linkedin' | 'appstore';

/**
 * An RFC 9457 problem document. `errors` accompanies validation_failed, `cv` version_conflict and `resetsAt` allowance_exhausted.
 */
export type Problem = {
    type: string;
    title: string;
    status: number;
    code: ProblemCode;
    detail?: string;
    errors?: Array<FieldError>;
    cv?: StoredCv;
    resetsAt?: string;
};

export type ProblemCode = 'validation_failed' | 'malformed_request' | 'route_not_found' | 'body_too_large' | 'unsupported_media_type' | 'rate_limited' | 'internal_error' | 'database_unavailable' | 'sign_in_failed' | 'session_invalid' | 'account_deleted' | 'notification_invalid' | 'provider_unavailable' | 'cv_not_found' | 'version_conflict' | 'cv_deleted' | 'cv_limit_reached' | 'photo_not_found' | 'photo_key_mismatch' | 'photo_invalid' | 'purchase_invalid' | 'purchase_in_use' | 'billing_unavailable' | 'allowance_exhausted' | 'model_failed' | 'model_unavailable' | 'model_timeout' | 'pdf_too_large' | 'not_a_pdf' | 'pdf_too_many_pages' | 'pdf_no_text' | 'pdf_password_protected' | 'pdf_corrupt' | 'pdf_too_complex' | 'import_busy';

export type FieldError = {
    /**
     * A dotted path, such as `experience.0.role`
     */
    field: string;
    code: FieldErrorCode;
};

export type FieldErrorCode = 'required' | 'too_long' | 'too_many' | 'invalid_format' | 'invalid_characters' | 'duplicate_id' | 'end_before_start' | 'invalid';

export type StoredCv = {
    title: string;
    language: Language;
    templateId: TemplateId;
    fullName: string;
    headline: string | null;
    email: string | null;
    phone: string | null;
    location: string | null;
    photoKey: string | null;
    summary: string | null;
    experience: Array<ExperienceItem>;
    education: Array<EducationItem>;
    skills: Array<SkillItem>;
    projects: Array<ProjectItem>;
    languages: Array<LanguageItem>;
    references: Array<ReferenceItem>;
    links: Array<LinkItem>;
    id: string;
    version: number;
    updatedAt: string;
};

/**
 * `platform` is Apple on both iOS and Android
 */
export type Provider = 'platform' | 'google';

export type Session = {
    userId: string;
    accessToken: string;
    refreshToken: string;
};

export type CreateSessionRequest = {
    provider: Provider;
    idToken: string;
    uiLanguage?: Language;
};

export type RefreshSessionRequest = {
    refreshToken: string;
};

export type Account = {
    user: User;
    entitlement: Entitlement;
    usage: Usage;
    allowances: {
        free: Allowance;
        pro: Allowance;
    };
    isBillingAvailable: boolean;
};

export type User = {
    id: string;
    provider: Provider;
    uiLanguage: Language;
    appearance: Appearance;
    createdAt: string;
};

export type Appearance = 'system' | 'light' | 'dark';

/**
 * After expiry: tier `free`, period `none` and the past `expiresAt`
 */
export type Entitlement = {
    tier: Tier;
    period: Period;
    expiresAt: string | null;
};

export type Tier = 'free' | 'pro';

export type Period = 'monthly' | 'yearly' | 'none';

export type Usage = {
    assistantUsed: number;
    assistantLimit: number;
    importUsed: number;
    importLimit: number;
    resetsAt: string;
};

/**
 * Uses per UTC day
 */
export type Allowance = {
    assistant: number;
    import: number;
};

export type UpdateAccountRequest = {
    uiLanguage?: Language;
    appearance?: Appearance;
};

export type CvList = {
    cvs: Array<StoredCv>;
};

export type SaveCvRequest = {
    title: string;
    language: Language;
    templateId: TemplateId;
    fullName: string;
    headline: string | null;
    email: string | null;
    phone: string | null;
    location: string | null;
    photoKey?: string | null;
    summary: string | null;
    experience: Array<ExperienceItem>;
    education: Array<EducationItem>;
    skills: Array<SkillItem>;
    projects: Array<ProjectItem>;
    languages: Array<LanguageItem>;
    references: Array<ReferenceItem>;
    links: Array<LinkItem>;
    /**
     * The version that the client last saw; 0 for a new CV
     */
    version: number;
    mutationId: string;
};

export type PurchaseRequest = {
    purchaseToken: string;
};

export type AssistantResponse = {
    operations: Array<Operation>;
    usage: Usage;
} | {
    question: string;
    usage: Usage;
};

/**
 * One change to a CV. The client generates the id of an added item.
 */
export type Operation = {
    type: 'add';
    section: 'experience';
    source: 'user_text';
    values: {
        role: string;
        organization: string;
        city: string | null;
        startMonth: string;
        isStartYearOnly: boolean;
        endMonth: string | null;
        isEndYearOnly: boolean;
        isCurrent: boolean;
        bullets: Array<string>;
    };
} | {
    type: 'update';
    section: 'experience';
    source: 'user_text';
    itemId: string;
    values: {
        role?: string;
        organization?: string;
        city?: string | null;
        startMonth?: string;
        isStartYearOnly?: boolean;
        endMonth?: string | null;
        isEndYearOnly?: boolean;
        isCurrent?: boolean;
        bullets?: Array<string>;
    };
} | {
    type: 'add';
    section: 'education';
    source: 'user_text';
    values: {
        school: string;
        degree: string | null;
        field: string | null;
        startMonth: string | null;
        isStartYearOnly: boolean;
        endMonth: string | null;
        isEndYearOnly: boolean;
    };
} | {
    type: 'update';
    section: 'education';
    source: 'user_text';
    itemId: string;
    values: {
        school?: string;
        degree?: string | null;
        field?: string | null;
        startMonth?: string | null;
        isStartYearOnly?: boolean;
        endMonth?: string | null;
        isEndYearOnly?: boolean;
    };
} | {
    type: 'add';
    section: 'skills';
    source: 'user_text';
    values: {
        name: string;
    };
} | {
    type: 'update';
    section: 'skills';
    source: 'user_text';
    itemId: string;
    values: {
        name?: string;
    };
} | {
    type: 'add';
    section: 'projects';
    source: 'user_text';
    values: {
        name: string;
        description: string | null;
        url: string | null;
    };
} | {
    type: 'update';
    section: 'projects';
    source: 'user_text';
    itemId: string;
    values: {
        name?: string;
        description?: string | null;
        url?: string | null;
    };
} | {
    type: 'add';
    section: 'languages';
    source: 'user_text';
    values: {
        language: string;
        level: LanguageLevel;
    };
} | {
    type: 'update';
    section: 'languages';
    source: 'user_text';
    itemId: string;
    values: {
        language?: string;
        level?: LanguageLevel;
    };
} | {
    type: 'add';
    section: 'references';
    source: 'user_text';
    values: {
        name: string;
        position: string | null;
        contact: string | null;
    };
} | {
    type: 'update';
    section: 'references';
    source: 'user_text';
    itemId: string;
    values: {
        name?: string;
        position?: string | null;
        contact?: string | null;
    };
} | {
    type: 'add';
    section: 'links';
    source: 'user_text';
    values: {
        kind: LinkKind;
        url: string;
    };
} | {
    type: 'update';
    section: 'links';
    source: 'user_text';
    itemId: string;
    values: {
        kind?: LinkKind;
        url?: string;
    };
} | {
    type: 'remove';
    section: 'experience' | 'education' | 'skills' | 'projects' | 'languages' | 'references' | 'links';
    source: 'user_text';
    itemId: string;
} | {
    type: 'set';
    section: 'personal';
    source: 'user_text';
    values: {
        fullName?: string;
        headline?: string | null;
        email?: string | null;
        phone?: string | null;
        location?: string | null;
    };
} | {
    type: 'set';
    section: 'summary';
    source: 'user_text';
    values: {
        summary: string | null;
    };
};

export type AssistantRequest = {
    cv: AssistantCv;
    /**
     * Oldest first. The last one is the user's.
     */
    messages: Array<AssistantMessage>;
};

export type AssistantCv = {
    language: Language;
    fullName: string;
    headline: string | null;
    email: string | null;
    phone: string | null;
    location: string | null;
    summary: string | null;
    experience: Array<ExperienceItem>;
    education: Array<EducationItem>;
    skills: Array<SkillItem>;
    projects: Array<ProjectItem>;
    languages: Array<LanguageItem>;
    references: Array<ReferenceItem>;
    links: Array<LinkItem>;
};

export type AssistantMessage = {
    role: 'user' | 'assistant';
    text: string;
    /**
     * Marks an assistant message whose changes are in the CV. It ends an exchange.
     */
    isApplied?: boolean;
};

export type ImportResult = {
    operations: Array<ImportOperation>;
    /**
     * Values that the PDF does not contain
     */
    droppedValueCount: number;
    usage: Usage;
};

/**
 * An Operation whose values may be incomplete or over a limit. `validationErrors` is present when a save would reject them. A `set` carries one field.
 */
export type ImportOperation = {
    type: 'set';
    section: 'personal';
    values: {
        fullName?: string;
        headline?: string;
        email?: string;
        phone?: string;
        location?: string;
    };
    source: 'user_text';
    validationErrors?: Array<FieldError>;
} | {
    type: 'set';
    section: 'summary';
    values: {
        summary: string;
    };
    source: 'user_text';
    validationErrors?: Array<FieldError>;
} | {
    type: 'add';
    section: 'experience';
    values: {
        role: string;
        organization: string;
        city: string | null;
        startMonth: string | null;
        isStartYearOnly: boolean;
        endMonth: string | null;
        isEndYearOnly: boolean;
        isCurrent: boolean;
        bullets: Array<string>;
    };
    source: 'user_text';
    validationErrors?: Array<FieldError>;
} | {
    type: 'add';
    section: 'education';
    values: {
        school: string;
        degree: string | null;
        field: string | null;
        startMonth: string | null;
        isStartYearOnly: boolean;
        endMonth: string | null;
        isEndYearOnly: boolean;
    };
    source: 'user_text';
    validationErrors?: Array<FieldError>;
} | {
    type: 'add';
    section: 'skills';
    values: {
        name: string;
    };
    source: 'user_text';
    validationErrors?: Array<FieldError>;
} | {
    type: 'add';
    section: 'projects';
    values: {
        name: string;
        description: string | null;
        url: string | null;
    };
    source: 'user_text';
    validationErrors?: Array<FieldError>;
} | {
    type: 'add';
    section: 'languages';
    values: {
        language: string;
        level: LanguageLevel | null;
    };
    source: 'user_text';
    validationErrors?: Array<FieldError>;
} | {
    type: 'add';
    section: 'references';
    values: {
        name: string;
        position: string | null;
        contact: string | null;
    };
    source: 'user_text';
    validationErrors?: Array<FieldError>;
} | {
    type: 'add';
    section: 'links';
    values: {
        kind: LinkKind;
        url: string;
    };
    source: 'user_text';
    validationErrors?: Array<FieldError>;
};

export type GetHealthData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/health';
};

export type GetHealthErrors = {
    /**
     * internal_error
     */
    500: Problem;
    /**
     * database_unavailable
     */
    503: Problem;
};

export type GetHealthError = GetHealthErrors[keyof GetHealthErrors];

export type GetHealthResponses = {
    /**
     * Healthy
     */
    200: {
        status: 'ok';
    };
};

export type GetHealthResponse = GetHealthResponses[keyof GetHealthResponses];

export type AuthorizeData = {
    body?: never;
    path: {
        /**
         * `platform` is Apple on both iOS and Android
         */
        provider: Provider;
    };
    query: {
        response_type: 'code';
        client_id: string;
        redirect_uri: string;
        state: string;
        nonce: string;
        code_challenge: string;
        code_challenge_method: 'S256';
    };
    url: '/auth/{provider}/authorize';
};

export type AuthorizeErrors = {
    /**
     * validation_failed, malformed_request
     */
    400: Problem;
    /**
     * rate_limited
     */
    429: Problem;
    /**
     * internal_error
     */
    500: Problem;
    /**
     * database_unavailable
     */
    503: Problem;
};

export type AuthorizeError = AuthorizeErrors[keyof AuthorizeErrors];

export type ReceiveProviderCallbackData = {
    body?: never;
    path: {
        /**
         * `platform` is Apple on both iOS and Android
         */
        provider: Provider;
    };
    query: {
        state: string;
        code?: string;
        error?: string;
    };
    url: '/auth/{provider}/callback';
};

export type ReceiveProviderCallbackErrors = {
    /**
     * validation_failed, malformed_request
     */
    400: Problem;
    /**
     * sign_in_failed
     */
    401: Problem;
    /**
     * rate_limited
     */
    429: Problem;
    /**
     * internal_error
     */
    500: Problem;
    /**
     * database_unavailable
     */
    503: Problem;
};

export type ReceiveProviderCallbackError = ReceiveProviderCallbackErrors[keyof ReceiveProviderCallbackErrors];

export type ExchangeCodeData = {
    body: {
        grant_type: 'authorization_code';
        code: string;
        code_verifier: string;
        redirect_uri: string;
    };
    path: {
        /**
         * `platform` is Apple on both iOS and Android
         */
        provider: Provider;
    };
    query?: never;
    url: '/auth/{provider}/token';
};

export type ExchangeCodeErrors = {
    /**
     * validation_failed, malformed_request
     */
    400: Problem;
    /**
     * sign_in_failed
     */
    401: Problem;
    /**
     * body_too_large
     */
    413: Problem;
    /**
     * unsupported_media_type
     */
    415: Problem;
    /**
     * rate_limited
     */
    429: Problem;
    /**
     * internal_error
     */
    500: Problem;
    /**
     * provider_unavailable, database_unavailable
     */
    503: Problem;
};

export type ExchangeCodeError = ExchangeCodeErrors[keyof ExchangeCodeErrors];

export type ExchangeCodeResponses = {
    /**
     * `access_token` grants nothing; OAuth clients require the field
     */
    200: {
        id_token: string;
        access_token: string;
        token_type: string;
    };
};

export type ExchangeCodeResponse = ExchangeCodeResponses[keyof ExchangeCodeResponses];

export type DeleteSessionData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/auth/session';
};

export type DeleteSessionErrors = {
    /**
     * session_invalid, account_deleted
     */
    401: Problem;
    /**
     * internal_error
     */
    500: Problem;
    /**
     * database_unavailable
     */
    503: Problem;
};

export type DeleteSessionError = DeleteSessionErrors[keyof DeleteSessionErrors];

export type DeleteSessionResponses = {
    /**
     * The session's tokens are revoked
     */
    204: void;
};

export type DeleteSessionResponse = DeleteSessionResponses[keyof DeleteSessionResponses];

export type CreateSessionData = {
    body: CreateSessionRequest;
    path?: never;
    query?: never;
    url: '/auth/session';
};

export type CreateSessionErrors = {
    /**
     * validation_failed, malformed_request
     */
    400: Problem;
    /**
     * sign_in_failed
     */
    401: Problem;
    /**
     * body_too_large
     */
    413: Problem;
    /**
     * unsupported_media_type
     */
    415: Problem;
    /**
     * rate_limited
     */
    429: Problem;
    /**
     * internal_error
     */
    500: Problem;
    /**
     * provider_unavailable, database_unavailable
     */
    503: Problem;
};

export type CreateSessionError = CreateSessionErrors[keyof CreateSessionErrors];

export type CreateSessionResponses = {
    /**
     * The new session
     */
    200: Session;
};

export type CreateSessionResponse = CreateSessionResponses[keyof CreateSessionResponses];

export type RefreshSessionData = {
    body: RefreshSessionRequest;
    path?: never;
    query?: never;
    url: '/auth/refresh';
};

export type RefreshSessionErrors = {
    /**
     * validation_failed, malformed_request
     */
    400: Problem;
    /**
     * session_invalid, account_deleted
     */
    401: Problem;
    /**
     * body_too_large
     */
    413: Problem;
    /**
     * unsupported_media_type
     */
    415: Problem;
    /**
     * rate_limited
     */
    429: Problem;
    /**
     * internal_error
     */
    500: Problem;
    /**
     * database_unavailable
     */
    503: Problem;
};

export type RefreshSessionError = RefreshSessionErrors[keyof RefreshSessionErrors];

export type RefreshSessionResponses = {
    /**
     * The new tokens
     */
    200: Session;
};

export type RefreshSessionResponse = RefreshSessionResponses[keyof RefreshSessionResponses];

export type ReceiveAppleNotificationData = {
    body: {
        payload: string;
    };
    path?: never;
    query?: never;
    url: '/auth/platform/notifications';
};

export type ReceiveAppleNotificationErrors = {
    /**
     * notification_invalid, validation_failed, malformed_request
     */
    400: Problem;
    /**
     * body_too_large
     */
    413: Problem;
    /**
     * unsupported_media_type
     */
    415: Problem;
    /**
     * internal_error
     */
    500: Problem;
    /**
     * provider_unavailable, database_unavailable
     */
    503: Problem;
};

export type ReceiveAppleNotificationError = ReceiveAppleNotificationErrors[keyof ReceiveAppleNotificationErrors];

export type ReceiveAppleNotificationResponses = {
    /**
     * The event was applied, or needs no action
     */
    200: unknown;
};

export type DeleteAccountData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/account';
};

export type DeleteAccountErrors = {
    /**
     * session_invalid
     */
    401: Problem;
    /**
     * internal_error
     */
    500: Problem;
    /**
     * database_unavailable
     */
    503: Problem;
};

export type DeleteAccountError = DeleteAccountErrors[keyof DeleteAccountErrors];

export type DeleteAccountResponses = {
    /**
     * The account is deleted, by this request or an earlier one
     */
    204: void;
};

export type DeleteAccountResponse = DeleteAccountResponses[keyof DeleteAccountResponses];

export type GetAccountData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/account';
};

export type GetAccountErrors = {
    /**
     * session_invalid, account_deleted
     */
    401: Problem;
    /**
     * internal_error
     */
    500: Problem;
    /**
     * database_unavailable
     */
    503: Problem;
};

export type GetAccountError = GetAccountErrors[keyof GetAccountErrors];

export type GetAccountResponses = {
    /**
     * The account
     */
    200: Account;
};

export type GetAccountResponse = GetAccountResponses[keyof GetAccountResponses];

export type UpdateAccountData = {
    body: UpdateAccountRequest;
    path?: never;
    query?: never;
    url: '/account';
};

export type UpdateAccountErrors = {
    /**
     * validation_failed, malformed_request
     */
    400: Problem;
    /**
     * session_invalid, account_deleted
     */
    401: Problem;
    /**
     * body_too_large
     */
    413: Problem;
    /**
     * unsupported_media_type
     */
    415: Problem;
    /**
     * rate_limited
     */
    429: Problem;
    /**
     * internal_error
     */
    500: Problem;
    /**
     * database_unavailable
     */
    503: Problem;
};

export type UpdateAccountError = UpdateAccountErrors[keyof UpdateAccountErrors];

export type UpdateAccountResponses = {
    /**
     * The updated account
     */
    200: Account;
};

export type UpdateAccountResponse = UpdateAccountResponses[keyof UpdateAccountResponses];

export type GetDeletionPageData = {
    body?: never;
    path?: never;
    query?: {
        language?: string;
        notice?: string;
    };
    url: '/account/deletion';
};

export type GetDeletionPageErrors = {
    /**
     * validation_failed, malformed_request
     */
    400: Problem;
    /**
     * internal_error
     */
    500: Problem;
    /**
     * database_unavailable
     */
    503: Problem;
};

export type GetDeletionPageError = GetDeletionPageErrors[keyof GetDeletionPageErrors];

export type GetDeletionPageResponses = {
    /**
     * The sign-in step, or the confirmation step
     */
    200: string;
};

export type GetDeletionPageResponse = GetDeletionPageResponses[keyof GetDeletionPageResponses];

export type SubmitDeletionPageData = {
    body: {
        csrfToken: string;
        word: string;
        isCancelled?: 'true';
    };
    path?: never;
    query?: {
        language?: string;
        notice?: string;
    };
    url: '/account/deletion';
};

export type SubmitDeletionPageErrors = {
    /**
     * validation_failed, malformed_request
     */
    400: Problem;
    /**
     * body_too_large
     */
    413: Problem;
    /**
     * unsupported_media_type
     */
    415: Problem;
    /**
     * rate_limited
     */
    429: Problem;
    /**
     * internal_error
     */
    500: Problem;
    /**
     * database_unavailable
     */
    503: Problem;
};

export type SubmitDeletionPageError = SubmitDeletionPageErrors[keyof SubmitDeletionPageErrors];

export type SubmitDeletionPageResponses = {
    /**
     * The result. HTML with 403 for a bad cookie or csrfToken, and 422 for a wrong word
     */
    200: string;
};

export type SubmitDeletionPageResponse = SubmitDeletionPageResponses[keyof SubmitDeletionPageResponses];

export type StartDeletionSignInData = {
    body?: never;
    path?: never;
    query: {
        /**
         * `platform` is Apple on both iOS and Android
         */
        provider: Provider;
        language: Language;
    };
    url: '/account/deletion/sign-in';
};

export type StartDeletionSignInErrors = {
    /**
     * validation_failed, malformed_request
     */
    400: Problem;
    /**
     * rate_limited
     */
    429: Problem;
    /**
     * internal_error
     */
    500: Problem;
    /**
     * database_unavailable
     */
    503: Problem;
};

export type StartDeletionSignInError = StartDeletionSignInErrors[keyof StartDeletionSignInErrors];

export type FinishDeletionSignInData = {
    body?: never;
    path?: never;
    query: {
        state: string;
        code?: string;
        error?: string;
    };
    url: '/account/deletion/callback';
};

export type FinishDeletionSignInErrors = {
    /**
     * validation_failed, malformed_request
     */
    400: Problem;
    /**
     * sign_in_failed
     */
    401: Problem;
    /**
     * rate_limited
     */
    429: Problem;
    /**
     * internal_error
     */
    500: Problem;
    /**
     * provider_unavailable, database_unavailable
     */
    503: Problem;
};

export type FinishDeletionSignInError = FinishDeletionSignInErrors[keyof FinishDeletionSignInErrors];

export type ListCvsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/cvs';
};

export type ListCvsErrors = {
    /**
     * session_invalid, account_deleted
     */
    401: Problem;
    /**
     * internal_error
     */
    500: Problem;
    /**
     * database_unavailable
     */
    503: Problem;
};

export type ListCvsError = ListCvsErrors[keyof ListCvsErrors];

export type ListCvsResponses = {
    /**
     * The CVs, without tombstones
     */
    200: CvList;
};

export type ListCvsResponse = ListCvsResponses[keyof ListCvsResponses];

export type DeleteCvData = {
    body?: never;
    path: {
        id: string;
    };
    query: {
        version: string;
    };
    url: '/cvs/{id}';
};

export type DeleteCvErrors = {
    /**
     * validation_failed, malformed_request
     */
    400: Problem;
    /**
     * session_invalid, account_deleted
     */
    401: Problem;
    /**
     * cv_not_found
     */
    404: Problem;
    /**
     * version_conflict
     */
    409: Problem;
    /**
     * rate_limited
     */
    429: Problem;
    /**
     * internal_error
     */
    500: Problem;
    /**
     * database_unavailable
     */
    503: Problem;
};

export type DeleteCvError = DeleteCvErrors[keyof DeleteCvErrors];

export type DeleteCvResponses = {
    /**
     * The CV is deleted, by this request or an earlier one
     */
    204: void;
};

export type DeleteCvResponse = DeleteCvResponses[keyof DeleteCvResponses];

export type SaveCvData = {
    body: SaveCvRequest;
    path: {
        id: string;
    };
    query?: never;
    url: '/cvs/{id}';
};

export type SaveCvErrors = {
    /**
     * validation_failed, malformed_request
     */
    400: Problem;
    /**
     * session_invalid, account_deleted
     */
    401: Problem;
    /**
     * cv_not_found
     */
    404: Problem;
    /**
     * version_conflict, cv_deleted
     */
    409: Problem;
    /**
     * body_too_large
     */
    413: Problem;
    /**
     * unsupported_media_type
     */
    415: Problem;
    /**
     * cv_limit_reached
     */
    422: Problem;
    /**
     * rate_limited
     */
    429: Problem;
    /**
     * internal_error
     */
    500: Problem;
    /**
     * database_unavailable
     */
    503: Problem;
};

export type SaveCvError = SaveCvErrors[keyof SaveCvErrors];

export type SaveCvResponses = {
    /**
     * The stored CV
     */
    200: StoredCv;
};

export type SaveCvResponse = SaveCvResponses[keyof SaveCvResponses];

export type GetPhotoData = {
    body?: never;
    path: {
        id: string;
    };
    query: {
        photoKey: string;
    };
    url: '/cvs/{id}/photo';
};

export type GetPhotoErrors = {
    /**
     * validation_failed, malformed_request
     */
    400: Problem;
    /**
     * session_invalid, account_deleted
     */
    401: Problem;
    /**
     * cv_not_found, photo_not_found
     */
    404: Problem;
    /**
     * cv_deleted, photo_key_mismatch
     */
    409: Problem;
    /**
     * internal_error
     */
    500: Problem;
    /**
     * database_unavailable
     */
    503: Problem;
};

export type GetPhotoError = GetPhotoErrors[keyof GetPhotoErrors];

export type GetPhotoResponses = {
    /**
     * A square JPEG without metadata
     */
    200: Blob | File;
};

export type GetPhotoResponse = GetPhotoResponses[keyof GetPhotoResponses];

export type SavePhotoData = {
    body: Blob | File;
    path: {
        id: string;
    };
    query: {
        photoKey: string;
    };
    url: '/cvs/{id}/photo';
};

export type SavePhotoErrors = {
    /**
     * validation_failed, malformed_request
     */
    400: Problem;
    /**
     * session_invalid, account_deleted
     */
    401: Problem;
    /**
     * cv_not_found
     */
    404: Problem;
    /**
     * cv_deleted, photo_key_mismatch
     */
    409: Problem;
    /**
     * body_too_large
     */
    413: Problem;
    /**
     * unsupported_media_type
     */
    415: Problem;
    /**
     * photo_invalid
     */
    422: Problem;
    /**
     * rate_limited
     */
    429: Problem;
    /**
     * internal_error
     */
    500: Problem;
    /**
     * database_unavailable
     */
    503: Problem;
};

export type SavePhotoError = SavePhotoErrors[keyof SavePhotoErrors];

export type SavePhotoResponses = {
    /**
     * The photo is stored
     */
    204: void;
};

export type SavePhotoResponse = SavePhotoResponses[keyof SavePhotoResponses];

export type RedeemPurchaseData = {
    body: PurchaseRequest;
    path?: never;
    query?: never;
    url: '/entitlement/purchases';
};

export type RedeemPurchaseErrors = {
    /**
     * validation_failed, malformed_request
     */
    400: Problem;
    /**
     * session_invalid, account_deleted
     */
    401: Problem;
    /**
     * purchase_in_use
     */
    409: Problem;
    /**
     * body_too_large
     */
    413: Problem;
    /**
     * unsupported_media_type
     */
    415: Problem;
    /**
     * purchase_invalid
     */
    422: Problem;
    /**
     * rate_limited
     */
    429: Problem;
    /**
     * internal_error
     */
    500: Problem;
    /**
     * billing_unavailable, database_unavailable
     */
    503: Problem;
};

export type RedeemPurchaseError = RedeemPurchaseErrors[keyof RedeemPurchaseErrors];

export type RedeemPurchaseResponses = {
    /**
     * The updated account
     */
    200: Account;
};

export type RedeemPurchaseResponse = RedeemPurchaseResponses[keyof RedeemPurchaseResponses];

export type SendAssistantMessageData = {
    body: AssistantRequest;
    path?: never;
    query?: never;
    url: '/assistant';
};

export type SendAssistantMessageErrors = {
    /**
     * validation_failed, malformed_request
     */
    400: Problem;
    /**
     * session_invalid, account_deleted
     */
    401: Problem;
    /**
     * body_too_large
     */
    413: Problem;
    /**
     * unsupported_media_type
     */
    415: Problem;
    /**
     * allowance_exhausted, rate_limited
     */
    429: Problem;
    /**
     * internal_error
     */
    500: Problem;
    /**
     * model_failed
     */
    502: Problem;
    /**
     * model_unavailable, database_unavailable
     */
    503: Problem;
    /**
     * model_timeout
     */
    504: Problem;
};

export type SendAssistantMessageError = SendAssistantMessageErrors[keyof SendAssistantMessageErrors];

export type SendAssistantMessageResponses = {
    /**
     * Operations or a question
     */
    200: AssistantResponse;
};

export type SendAssistantMessageResponse = SendAssistantMessageResponses[keyof SendAssistantMessageResponses];

export type ImportPdfData = {
    body: {
        file: Blob | File;
        language: Language;
    };
    path?: never;
    query?: never;
    url: '/import';
};

export type ImportPdfErrors = {
    /**
     * validation_failed, malformed_request
     */
    400: Problem;
    /**
     * session_invalid, account_deleted
     */
    401: Problem;
    /**
     * pdf_too_large, body_too_large
     */
    413: Problem;
    /**
     * unsupported_media_type
     */
    415: Problem;
    /**
     * not_a_pdf, pdf_too_many_pages, pdf_no_text, pdf_password_protected, pdf_corrupt, pdf_too_complex
     */
    422: Problem;
    /**
     * allowance_exhausted, rate_limited
     */
    429: Problem;
    /**
     * internal_error
     */
    500: Problem;
    /**
     * model_failed
     */
    502: Problem;
    /**
     * import_busy, model_unavailable, database_unavailable
     */
    503: Problem;
    /**
     * model_timeout
     */
    504: Problem;
};

export type ImportPdfError = ImportPdfErrors[keyof ImportPdfErrors];

export type ImportPdfResponses = {
    /**
     * What the PDF contains
     */
    200: ImportResult;
};

export type ImportPdfResponse = ImportPdfResponses[keyof ImportPdfResponses];
