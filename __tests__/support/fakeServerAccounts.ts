import { v4 as createUuid } from 'uuid';
import { createKnownProblem, NO_CONTENT } from './fakeServerProblems';

const DAY_MS = 24 * 60 * 60 * 1000;
const ALLOWANCES = { free: { assistant: 10, import: 3 }, pro: { assistant: 200, import: 30 } };

function createAccount(id, provider, uiLanguage) {
  const nextMidnightMs = (Math.floor(Date.now() / DAY_MS) + 1) * DAY_MS;
  return {
    user: { id, provider, uiLanguage, appearance: 'system', createdAt: new Date().toISOString() },
    entitlement: { tier: 'free', period: 'none', expiresAt: null },
    usage: {
      assistantUsed: 0,
      assistantLimit: ALLOWANCES.free.assistant,
      importUsed: 0,
      importLimit: ALLOWANCES.free.import,
      resetsAt: new Date(nextMidnightMs).toISOString(),
    },
    allowances: ALLOWANCES,
    isBillingAvailable: true,
  };
}

/** The ID token is the subject. Both providers lead to the same account, unlike on the server. */
export function createFakeAccounts() {
  const users = new Map();
  const sessions = new Map();
  const deletedUserIds = new Set();
  let accessTokenEpoch = 0;

  function getUser(subject, { provider = 'google', uiLanguage = 'en' } = {}) {
    if (!users.has(subject)) {
      const id = createUuid();
      const account = createAccount(id, provider, uiLanguage);
      users.set(subject, { id, subject, account, cvs: new Map() });
    }
    return users.get(subject);
  }

  function deleteUser(user) {
    users.delete(user.subject);
    deletedUserIds.add(user.id);
  }

  function issueTokens({ id, user, generation }) {
    const token = `${user.id}.${id}.${generation}`;
    const accessToken = `${token}.${accessTokenEpoch}`;
    return { status: 200, body: { userId: user.id, accessToken, refreshToken: token } };
  }

  function findSession(token = '') {
    const [userId, sessionId, generation, epoch] = token.split('.');
    if (deletedUserIds.has(userId)) {
      return { problem: createKnownProblem('account_deleted') };
    }
    return sessions.has(sessionId)
      ? { session: sessions.get(sessionId), generation: Number(generation), epoch: Number(epoch) }
      : { problem: createKnownProblem('session_invalid') };
  }

  function authenticate(accessToken) {
    const { problem, session, generation, epoch } = findSession(accessToken);
    if (problem || epoch !== accessTokenEpoch) {
      return { problem: problem ?? createKnownProblem('session_invalid') };
    }
    session.isAcknowledged ||= generation === session.generation;
    return { session };
  }

  const publicRoutes = {
    'POST /auth/session'({ body }) {
      const session = { id: createUuid(), user: getUser(body.idToken, body), generation: 0 };
      sessions.set(session.id, session);
      return issueTokens(session);
    },

    /** The previous token gets the same successor until that is used; reuse ends the session. */
    'POST /auth/refresh'({ body }) {
      const { problem, session, generation } = findSession(body.refreshToken);
      if (problem) {
        return problem;
      }
      if (generation === session.generation) {
        Object.assign(session, { generation: generation + 1, isAcknowledged: false });
      } else if (generation !== session.generation - 1 || session.isAcknowledged) {
        sessions.delete(session.id);
        return createKnownProblem('session_invalid');
      }
      return issueTokens(session);
    },
  };

  const userRoutes = {
    'DELETE /auth/session'({ session }) {
      sessions.delete(session.id);
      return NO_CONTENT;
    },
    'GET /account': ({ user }) => ({ status: 200, body: user.account }),
    'PATCH /account'({ user, body }) {
      Object.assign(user.account.user, body);
      return { status: 200, body: user.account };
    },
    'DELETE /account'({ user }) {
      deleteUser(user);
      return NO_CONTENT;
    },
  };

  return {
    publicRoutes,
    userRoutes,
    users,
    sessions,
    authenticate,
    getUser,
    deleteUser,
    expireAccessTokens() {
      accessTokenEpoch += 1;
    },
  };
}
