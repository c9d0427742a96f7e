// Generated from server/openapi.json by `npm run generate:api --prefix server`.

import * as z from 'zod';

export const zLanguage = z.enum(['tr', 'en']);

export const zTemplateId = z.enum([
    'classic',
    'modern',
    'elegant',
    'minimal',
    'executive',
    'creative',
    'nordic',
    'accent',
    'luxe',
    'prestige',
    'editorial',
    'horizon',
    'developer'
]);

export const zExperienceItem = z.object({
    id: z.uuid(),
    role: z.string().min(1).max(120),
    organization: z.string().min(1).max(120),
    city: z.string().max(120).nullable(),
    startMonth: z.string().regex(/^[12][0-9]{3}-(0[1-9]|1[0-2])$/),
    isStartYearOnly: z.boolean(),
    endMonth: z.string().regex(/^[12][0-9]{3}-(0[1-9]|1[0-2])$/).nullable(),
    isEndYearOnly: z.boolean(),
    isCurrent: z.boolean(),
    bullets: z.array(z.string().min(1).max(300)).max(8)
});

export const zEducationItem = z.object({
    id: z.uuid(),
    school: z.string().min(1).max(120),
    degree: z.string().max(120).nullable(),
    field: z.string().max(120).nullable(),
    startMonth: z.string().regex(/^[12][0-9]{3}-(0[1-9]|1[0-2])$/).nullable(),
    isStartYearOnly: z.boolean(),
    endMonth: z.string().regex(/^[12][0-9]{3}-(0[1-9]|1[0-2])$/).nullable(),
    isEndYearOnly: z.boolean()
});

export const zSkillItem = z.object({
    id: z.uuid(),
    name: z.string().min(1).max(40)
});

export const zProjectItem = z.object({
    id: z.uuid(),
    name: z.string().min(1).max(120),
    description: z.string().max(1000).nullable(),
    url: z.string().max(500).regex(/^https?:\/\/[^\s\/?#]+([\/?#]\S*)?$/).nullable()
});

export const zLanguageLevel = z.enum([
    'basic',
    'intermediate',
    'advanced',
    'fluent',
    'native'
]);

export const zLanguageItem = z.object({
    id: z.uuid(),
    language: z.string().min(1).max(120),
    level: zLanguageLevel
});

export const zReferenceItem = z.object({
    id: z.uuid(),
    name: z.string().min(1).max(120),
    position: z.string().max(120).nullable(),
    contact: z.string().max(120).nullable()
});

export const zLinkKind = z.enum([
    'website',
    'github',
    'linkedin',
    'appstore'
]);

export const zLinkItem = z.object({
    id: z.uuid(),
    kind: zLinkKind,
    url: z.string().max(500).regex(/^https?:\/\/[^\s\/?#]+([\/?#]\S*)?$/)
});

export const zCvContent = z.object({
    title: z.string().min(1).max(60),
    language: zLanguage,
    templateId: zTemplateId,
    fullName: z.string().max(120),
    headline: z.string().max(120).nullable(),
    email: z.string().max(254).regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/).nullable(),
    phone: z.string().max(120).nullable(),
    location: z.string().max(120).nullable(),
    photoKey: z.uuid().nullable(),
    summary: z.string().max(1500).nullable(),
    experience: z.array(zExperienceItem).max(50),
    education: z.array(zEducationItem).max(30),
    skills: z.array(zSkillItem).max(100),
    projects: z.array(zProjectItem).max(50),
    languages: z.array(zLanguageItem).max(20),
    references: z.array(zReferenceItem).max(20),
    links: z.array(zLinkItem).max(10)
});

export const zProblemCode = z.enum([
    'validation_failed',
    'malformed_request',
    'route_not_found',
    'body_too_large',
    'unsupported_media_type',
    'rate_limited',
    'internal_error',
    'database_unavailable',
    'sign_in_failed',
    'session_invalid',
    'account_deleted',
    'notification_invalid',
    'provider_unavailable',
    'cv_not_found',
    'version_conflict',
    'cv_deleted',
    'cv_limit_reached',
    'photo_not_found',
    'photo_key_mismatch',
    'photo_invalid',
    'purchase_invalid',
    'purchase_in_use',
    'billing_unavailable',
    'allowance_exhausted',
    'model_failed',
    'model_unavailable',
    'model_timeout',
    'pdf_too_large',
    'not_a_pdf',
    'pdf_too_many_pages',
    'pdf_no_text',
    'pdf_password_protected',
    'pdf_corrupt',
    'pdf_too_complex',
    'import_busy'
]);

export const zFieldErrorCode = z.enum([
    'required',
    'too_long',
    'too_many',
    'invalid_format',
    'invalid_characters',
    'duplicate_id',
    'end_before_start',
    'invalid'
]);

export const zFieldError = z.object({
    field: z.string(),
    code: zFieldErrorCode
});

export const zStoredCv = z.object({
    title: z.string().min(1).max(60),
    language: zLanguage,
    templateId: zTemplateId,
    fullName: z.string().max(120),
    headline: z.string().max(120).nullable(),
    email: z.string().max(254).regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/).nullable(),
    phone: z.string().max(120).nullable(),
    location: z.string().max(120).nullable(),
    photoKey: z.uuid().nullable(),
    summary: z.string().max(1500).nullable(),
    experience: z.array(zExperienceItem).max(50),
    education: z.array(zEducationItem).max(30),
    skills: z.array(zSkillItem).max(100),
    projects: z.array(zProjectItem).max(50),
    languages: z.array(zLanguageItem).max(20),
    references: z.array(zReferenceItem).max(20),
    links: z.array(zLinkItem).max(10),
    id: z.uuid(),
    version: z.int().gte(1),
    updatedAt: z.iso.datetime()
});

/**
 * An RFC 9457 problem document. `errors` accompanies validation_failed, `cv` version_conflict and `resetsAt` allowance_exhausted.
 */
export const zProblem = z.object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    code: zProblemCode,
    detail: z.string().optional(),
    errors: z.array(zFieldError).optional(),
    cv: zStoredCv.optional(),
    resetsAt: z.iso.datetime().optional()
});

/**
 * `platform` is Apple on both iOS and Android
 */
export const zProvider = z.enum(['platform', 'google']);

export const zSession = z.object({
    userId: z.uuid(),
    accessToken: z.string(),
    refreshToken: z.string()
});

export const zCreateSessionRequest = z.object({
    provider: zProvider,
    idToken: z.string().min(1).max(8192),
    uiLanguage: zLanguage.optional()
});

export const zRefreshSessionRequest = z.object({
    refreshToken: z.string().min(1).max(8192)
});

export const zAppearance = z.enum([
    'system',
    'light',
    'dark'
]);

export const zUser = z.object({
    id: z.uuid(),
    provider: zProvider,
    uiLanguage: zLanguage,
    appearance: zAppearance,
    createdAt: z.iso.datetime()
});

export const zTier = z.enum(['free', 'pro']);

export const zPeriod = z.enum([
    'monthly',
    'yearly',
    'none'
]);

/**
 * After expiry: tier `free`, period `none` and the past `expiresAt`
 */
export const zEntitlement = z.object({
    tier: zTier,
    period: zPeriod,
    expiresAt: z.iso.datetime().nullable()
});

export const zUsage = z.object({
    assistantUsed: z.int().gte(0),
    assistantLimit: z.int().gte(0),
    importUsed: z.int().gte(0),
    importLimit: z.int().gte(0),
    resetsAt: z.iso.datetime()
});

/**
 * Uses per UTC day
 */
export const zAllowance = z.object({
    assistant: z.int().gte(0),
    import: z.int().gte(0)
});

export const zAccount = z.object({
    user: zUser,
    entitlement: zEntitlement,
    usage: zUsage,
    allowances: z.object({
        free: zAllowance,
        pro: zAllowance
    }),
    isBillingAvailable: z.boolean()
});

export const zUpdateAccountRequest = z.object({
    uiLanguage: zLanguage.optional(),
    appearance: zAppearance.optional()
});

export const zCvList = z.object({
    cvs: z.array(zStoredCv).max(100)
});

export const zSaveCvRequest = z.object({
    title: z.string().min(1).max(60),
    language: zLanguage,
    templateId: zTemplateId,
    fullName: z.string().max(120),
    headline: z.string().max(120).nullable(),
    email: z.string().max(254).regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/).nullable(),
    phone: z.string().max(120).nullable(),
    location: z.string().max(120).nullable(),
    photoKey: z.uuid().nullish().default(null),
    summary: z.string().max(1500).nullable(),
    experience: z.array(zExperienceItem).max(50),
    education: z.array(zEducationItem).max(30),
    skills: z.array(zSkillItem).max(100),
    projects: z.array(zProjectItem).max(50),
    languages: z.array(zLanguageItem).max(20),
    references: z.array(zReferenceItem).max(20),
    links: z.array(zLinkItem).max(10),
    version: z.int().gte(0).lte(2147483646),
    mutationId: z.uuid()
});

export const zPurchaseRequest = z.object({
    purchaseToken: z.string().min(1).max(32768)
});

/**
 * One change to a CV. The client generates the id of an added item.
 */
export const zOperation = z.union([
    z.object({
        type: z.enum(['add']),
        section: z.enum(['experience']),
        source: z.enum(['user_text']),
        values: z.object({
            role: z.string().min(1).max(120),
            organization: z.string().min(1).max(120),
            city: z.string().max(120).nullable(),
            startMonth: z.string().regex(/^[12][0-9]{3}-(0[1-9]|1[0-2])$/),
            isStartYearOnly: z.boolean(),
            endMonth: z.string().regex(/^[12][0-9]{3}-(0[1-9]|1[0-2])$/).nullable(),
            isEndYearOnly: z.boolean(),
            isCurrent: z.boolean(),
            bullets: z.array(z.string().min(1).max(300)).max(8)
        })
    }),
    z.object({
        type: z.enum(['update']),
        section: z.enum(['experience']),
        source: z.enum(['user_text']),
        itemId: z.uuid(),
        values: z.object({
            role: z.string().min(1).max(120).optional(),
            organization: z.string().min(1).max(120).optional(),
            city: z.string().max(120).nullish(),
            startMonth: z.string().regex(/^[12][0-9]{3}-(0[1-9]|1[0-2])$/).optional(),
            isStartYearOnly: z.boolean().optional(),
            endMonth: z.string().regex(/^[12][0-9]{3}-(0[1-9]|1[0-2])$/).nullish(),
            isEndYearOnly: z.boolean().optional(),
            isCurrent: z.boolean().optional(),
            bullets: z.array(z.string().min(1).max(300)).max(8).optional()
        })
    }),
    z.object({
        type: z.enum(['add']),
        section: z.enum(['education']),
        source: z.enum(['user_text']),
        values: z.object({
            school: z.string().min(1).max(120),
            degree: z.string().max(120).nullable(),
            field: z.string().max(120).nullable(),
            startMonth: z.string().regex(/^[12][0-9]{3}-(0[1-9]|1[0-2])$/).nullable(),
            isStartYearOnly: z.boolean(),
            endMonth: z.string().regex(/^[12][0-9]{3}-(0[1-9]|1[0-2])$/).nullable(),
            isEndYearOnly: z.boolean()
        })
    }),
    z.object({
        type: z.enum(['update']),
        section: z.enum(['education']),
        source: z.enum(['user_text']),
        itemId: z.uuid(),
        values: z.object({
            school: z.string().min(1).max(120).optional(),
            degree: z.string().max(120).nullish(),
            field: z.string().max(120).nullish(),
            startMonth: z.string().regex(/^[12][0-9]{3}-(0[1-9]|1[0-2])$/).nullish(),
            isStartYearOnly: z.boolean().optional(),
            endMonth: z.string().regex(/^[12][0-9]{3}-(0[1-9]|1[0-2])$/).nullish(),
            isEndYearOnly: z.boolean().optional()
        })
    }),
    z.object({
        type: z.enum(['add']),
        section: z.enum(['skills']),
        source: z.enum(['user_text']),
        values: z.object({
            name: z.string().min(1).max(40)
        })
    }),
    z.object({
        type: z.enum(['update']),
        section: z.enum(['skills']),
        source: z.enum(['user_text']),
        itemId: z.uuid(),
        values: z.object({
            name: z.string().min(1).max(40).optional()
        })
    }),
    z.object({
        type: z.enum(['add']),
        section: z.enum(['projects']),
        source: z.enum(['user_text']),
        values: z.object({
            name: z.string().min(1).max(120),
            description: z.string().max(1000).nullable(),
            url: z.string().max(500).regex(/^https?:\/\/[^\s\/?#]+([\/?#]\S*)?$/).nullable()
        })
    }),
    z.object({
        type: z.enum(['update']),
        section: z.enum(['projects']),
        source: z.enum(['user_text']),
        itemId: z.uuid(),
        values: z.object({
            name: z.string().min(1).max(120).optional(),
            description: z.string().max(1000).nullish(),
            url: z.string().max(500).regex(/^https?:\/\/[^\s\/?#]+([\/?#]\S*)?$/).nullish()
        })
    }),
    z.object({
        type: z.enum(['add']),
        section: z.enum(['languages']),
        source: z.enum(['user_text']),
        values: z.object({
            language: z.string().min(1).max(120),
            level: zLanguageLevel
        })
    }),
    z.object({
        type: z.enum(['update']),
        section: z.enum(['languages']),
        source: z.enum(['user_text']),
        itemId: z.uuid(),
        values: z.object({
            language: z.string().min(1).max(120).optional(),
            level: zLanguageLevel.optional()
        })
    }),
    z.object({
        type: z.enum(['add']),
        section: z.enum(['references']),
        source: z.enum(['user_text']),
        values: z.object({
            name: z.string().min(1).max(120),
            position: z.string().max(120).nullable(),
            contact: z.string().max(120).nullable()
        })
    }),
    z.object({
        type: z.enum(['update']),
        section: z.enum(['references']),
        source: z.enum(['user_text']),
        itemId: z.uuid(),
        values: z.object({
            name: z.string().min(1).max(120).optional(),
            position: z.string().max(120).nullish(),
            contact: z.string().max(120).nullish()
        })
    }),
    z.object({
        type: z.enum(['add']),
        section: z.enum(['links']),
        source: z.enum(['user_text']),
        values: z.object({
            kind: zLinkKind,
            url: z.string().max(500).regex(/^https?:\/\/[^\s\/?#]+([\/?#]\S*)?$/)
        })
    }),
    z.object({
        type: z.enum(['update']),
        section: z.enum(['links']),
        source: z.enum(['user_text']),
        itemId: z.uuid(),
        values: z.object({
            kind: zLinkKind.optional(),
            url: z.string().max(500).regex(/^https?:\/\/[^\s\/?#]+([\/?#]\S*)?$/).optional()
        })
    }),
    z.object({
        type: z.enum(['remove']),
        section: z.enum([
            'experience',
            'education',
            'skills',
            'projects',
            'languages',
            'references',
            'links'
        ]),
        source: z.enum(['user_text']),
        itemId: z.uuid()
    }),
    z.object({
        type: z.enum(['set']),
        section: z.enum(['personal']),
        source: z.enum(['user_text']),
        values: z.object({
            fullName: z.string().max(120).optional(),
            headline: z.string().max(120).nullish(),
            email: z.string().max(254).regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/).nullish(),
            phone: z.string().max(120).nullish(),
            location: z.string().max(120).nullish()
        })
    }),
    z.object({
        type: z.enum(['set']),
        section: z.enum(['summary']),
        source: z.enum(['user_text']),
        values: z.object({
            summary: z.string().max(1500).nullable()
        })
    })
]);

export const zAssistantResponse = z.union([
    z.object({
        operations: z.array(zOperation),
        usage: zUsage
    }),
    z.object({
        question: z.string(),
        usage: zUsage
    })
]);

export const zAssistantCv = z.object({
    language: zLanguage,
    fullName: z.string().max(4000),
    headline: z.string().max(4000).nullable(),
    email: z.string().max(4000).nullable(),
    phone: z.string().max(4000).nullable(),
    location: z.string().max(4000).nullable(),
    summary: z.string().max(4000).nullable(),
    experience: z.array(zExperienceItem).max(50),
    education: z.array(zEducationItem).max(30),
    skills: z.array(zSkillItem).max(100),
    projects: z.array(zProjectItem).max(50),
    languages: z.array(zLanguageItem).max(20),
    references: z.array(zReferenceItem).max(20),
    links: z.array(zLinkItem).max(10)
});

export const zAssistantMessage = z.object({
    role: z.enum(['user', 'assistant']),
    text: z.string().min(1).max(4000),
    isApplied: z.boolean().optional()
});

export const zAssistantRequest = z.object({
    cv: zAssistantCv,
    messages: z.array(zAssistantMessage).max(21)
});

/**
 * An Operation whose values may be incomplete or over a limit. `validationErrors` is present when a save would reject them. A `set` carries one field.
 */
export const zImportOperation = z.union([
    z.object({
        type: z.enum(['set']),
        section: z.enum(['personal']),
        values: z.object({
            fullName: z.string().optional(),
            headline: z.string().optional(),
            email: z.string().optional(),
            phone: z.string().optional(),
            location: z.string().optional()
        }),
        source: z.enum(['user_text']),
        validationErrors: z.array(zFieldError).optional()
    }),
    z.object({
        type: z.enum(['set']),
        section: z.enum(['summary']),
        values: z.object({
            summary: z.string()
        }),
        source: z.enum(['user_text']),
        validationErrors: z.array(zFieldError).optional()
    }),
    z.object({
        type: z.enum(['add']),
        section: z.enum(['experience']),
        values: z.object({
            role: z.string(),
            organization: z.string(),
            city: z.string().nullable(),
            startMonth: z.string().nullable(),
            isStartYearOnly: z.boolean(),
            endMonth: z.string().nullable(),
            isEndYearOnly: z.boolean(),
            isCurrent: z.boolean(),
            bullets: z.array(z.string())
        }),
        source: z.enum(['user_text']),
        validationErrors: z.array(zFieldError).optional()
    }),
    z.object({
        type: z.enum(['add']),
        section: z.enum(['education']),
        values: z.object({
            school: z.string(),
            degree: z.string().nullable(),
            field: z.string().nullable(),
            startMonth: z.string().nullable(),
            isStartYearOnly: z.boolean(),
            endMonth: z.string().nullable(),
            isEndYearOnly: z.boolean()
        }),
        source: z.enum(['user_text']),
        validationErrors: z.array(zFieldError).optional()
    }),
    z.object({
        type: z.enum(['add']),
        section: z.enum(['skills']),
        values: z.object({
            name: z.string()
        }),
        source: z.enum(['user_text']),
        validationErrors: z.array(zFieldError).optional()
    }),
    z.object({
        type: z.enum(['add']),
        section: z.enum(['projects']),
        values: z.object({
            name: z.string(),
            description: z.string().nullable(),
            url: z.string().nullable()
        }),
        source: z.enum(['user_text']),
        validationErrors: z.array(zFieldError).optional()
    }),
    z.object({
        type: z.enum(['add']),
        section: z.enum(['languages']),
        values: z.object({
            language: z.string(),
            level: zLanguageLevel.nullable()
        }),
        source: z.enum(['user_text']),
        validationErrors: z.array(zFieldError).optional()
    }),
    z.object({
        type: z.enum(['add']),
        section: z.enum(['references']),
        values: z.object({
            name: z.string(),
            position: z.string().nullable(),
            contact: z.string().nullable()
        }),
        source: z.enum(['user_text']),
        validationErrors: z.array(zFieldError).optional()
    }),
    z.object({
        type: z.enum(['add']),
        section: z.enum(['links']),
        values: z.object({
            kind: zLinkKind,
            url: z.string()
        }),
        source: z.enum(['user_text']),
        validationErrors: z.array(zFieldError).optional()
    })
]);

export const zImportResult = z.object({
    operations: z.array(zImportOperation),
    droppedValueCount: z.int().gte(0),
    usage: zUsage
});
