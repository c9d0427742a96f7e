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

/**
 * `platform` is Apple on both iOS and Android
 */
export type Provider = 'platform' | 'google';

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
