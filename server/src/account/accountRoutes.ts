import { defineUserRoute } from '../http/route.js';
import { getAccount, updatePreferences } from './account.js';
import { deleteAccount } from './accountDeletion.js';
import { accountSchema, updateAccountRequestSchema } from './accountSchemas.js';

const getAccountRoute = defineUserRoute({
  method: 'get',
  path: '/account',
  operationId: 'getAccount',
  summary: "Get the user, the entitlement and today's usage",
  response: { status: 200, description: 'The account', schema: accountSchema },
  handle: ({ userId }, dependencies) => getAccount(dependencies, userId),
});

const updateAccountRoute = defineUserRoute({
  method: 'patch',
  path: '/account',
  operationId: 'updateAccount',
  summary: 'Change the interface language or the appearance',
  rateLimit: 'write',
  body: updateAccountRequestSchema,
  response: { status: 200, description: 'The updated account', schema: accountSchema },
  async handle({ userId, body }, dependencies) {
    await updatePreferences(dependencies, userId, body);
    return getAccount(dependencies, userId);
  },
});

// No rate limit: it succeeds once per account, and must stay available to a user at the write limit.
const deleteAccountRoute = defineUserRoute({
  method: 'delete',
  path: '/account',
  operationId: 'deleteAccount',
  summary: 'Delete the account and all its data',
  response: {
    status: 204,
    description: 'The account is deleted, by this request or an earlier one',
  },
  successProblem: 'account_deleted',
  handle: ({ userId }, dependencies) => deleteAccount(dependencies, userId),
});

export const accountRoutes = [getAccountRoute, updateAccountRoute, deleteAccountRoute];
