import { z } from 'zod';
import { labelSchema, pageQuerySchema, timeSchema, userIdSchema, uuidSchema } from './common';

export const ROLES = ['member', 'admin', 'viewer'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const THEMES = ['light', 'dark', 'system'] as const;
export const themeSchema = z.enum(THEMES);
export type Theme = z.infer<typeof themeSchema>;

export const groupSchema = z.object({ id: uuidSchema, name: z.string() });
export type Group = z.infer<typeof groupSchema>;

/** `GET /auth/info`: what the sign-in screen may know before anyone signs in. */
export const authInfoSchema = z.object({ demoDomain: z.string().nullable() });
export type AuthInfo = z.infer<typeof authInfoSchema>;

/** `POST /auth/resolve` */
export const authResolveSchema = z.object({ domain: labelSchema(253) });
export const authResolvedSchema = z.object({
    tenant: z.object({ id: uuidSchema, name: z.string(), domain: z.string() }),
    idpConnection: z.object({ authorizationEndpoint: z.string(), clientId: z.string(), scopes: z.array(z.string()) }),
});
export type AuthResolved = z.infer<typeof authResolvedSchema>;

/** `POST /auth/exchange`: `callbackUrl` is the whole address that the identity provider redirected to. */
export const authExchangeSchema = z.object({
    callbackUrl: z.string().max(8_000),
    redirectUri: z.string().max(2_000),
    codeVerifier: z.string().min(43).max(128),
    state: z.string().min(1).max(200),
    nonce: z.string().min(1).max(200),
});
export type AuthExchange = z.infer<typeof authExchangeSchema>;

/** `POST /auth/stand-in` */
export const standInSignInSchema = z.object({
    role: roleSchema,
    email: z.email().max(200),
    groups: z.array(labelSchema(100)).max(50),
});
export type StandInSignIn = z.infer<typeof standInSignInSchema>;

/** `GET /me`, and the reply to `PATCH /me`. */
export const profileSchema = z.object({
    id: z.string(),
    email: z.string(),
    role: roleSchema,
    groups: z.array(groupSchema),
    theme: themeSchema,
    recentModelIds: z.array(z.string()),
    tenant: z.object({ id: uuidSchema, name: z.string(), isDemo: z.boolean() }),
});
export type Profile = z.infer<typeof profileSchema>;
export const profileUpdateSchema = z.object({ theme: themeSchema });

export const signedInSchema = z.object({ token: z.string(), expiresAt: timeSchema, user: profileSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

/** `GET /users`, `PATCH /users/{id}` */
export const userSchema = z.object({
    id: z.string(),
    email: z.string(),
    role: roleSchema,
    groupIds: z.array(uuidSchema),
    disabled: z.boolean(),
    lastSignInAt: timeSchema,
});
export type User = z.infer<typeof userSchema>;
/** `q` keeps those whose email contains it. */
export const userQuerySchema = pageQuerySchema.extend({
    cursor: userIdSchema.optional(),
    q: labelSchema(200).optional(),
});
export const userUpdateSchema = z.object({ disabled: z.boolean() });

/** `GET` and `POST /api-keys`, `DELETE /api-keys/{id}` */
export const apiKeyCreateSchema = z.object({ name: labelSchema(60) });
export const apiKeySchema = z.object({ id: uuidSchema, name: z.string(), hint: z.string(), createdAt: timeSchema });
export type ApiKey = z.infer<typeof apiKeySchema>;
export const apiKeyCreatedSchema = apiKeySchema.extend({ key: z.string() });
export type ApiKeyCreated = z.infer<typeof apiKeyCreatedSchema>;
