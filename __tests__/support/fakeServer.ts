import { v4 as createUuid } from 'uuid';
import { createFakeAccounts } from './fakeServerAccounts';
import { CV_ROUTES, listCvs, storeCv, TOMBSTONE } from './fakeServerCvs';
import { createKnownProblem, NO_CONTENT } from './fakeServerProblems';
import { createNetworkError, registerHandler } from './fakeServerTransport';

export { createProblem } from './fakeServerProblems';

export const DEFAULT_SUBJECT = 'ada';

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise(resolve => {
    deferred.resolve = resolve;
  });
  return deferred;
}

/** An in-memory server with the real one's routes, status codes and problem codes. */
export function createFakeServer() {
  const accounts = createFakeAccounts();
  const userRoutes = { ...accounts.userRoutes, ...CV_ROUTES };
  const requests = [];
  const interceptors = [];

  function getRoute({ method, path }) {
    return `${method} ${path.replace(/^\/cvs\/[^/]+/, '/cvs/:id')}`;
  }

  function routeRequest(request) {
    const route = getRoute(request);
    if (route in accounts.publicRoutes) {
      return accounts.publicRoutes[route](request);
    }
    if (!(route in userRoutes)) {
      return createKnownProblem('route_not_found');
    }
    const { problem, session } = accounts.authenticate(request.accessToken);
    if (problem) {
      const isRepeated = route === 'DELETE /account' && problem.body.code === 'account_deleted';
      return isRepeated ? NO_CONTENT : problem;
    }
    const id = request.path.split('/')[2];
    return userRoutes[route]({ ...request, id, session, user: session.user });
  }

  /** The body is copied, so that a held response does not show later changes. */
  async function processRequest(request) {
    const { status, body } = await routeRequest(request);
    return { status, body: body instanceof Uint8Array ? body : JSON.parse(JSON.stringify(body)) };
  }

  function handleRequest(request) {
    requests.push(request);
    const index = interceptors.findIndex(({ routePrefix }) =>
      [getRoute(request), `${request.method} ${request.path}`].some(route =>
        route.startsWith(routePrefix),
      ),
    );
    return index === -1 ? processRequest(request) : interceptors.splice(index, 1)[0].run(request);
  }

  return {
    baseUrl: registerHandler(handleRequest),
    requests,
    handleRequest,

    /** The requests of one route, such as `PUT /cvs/:id`. */
    listRequests: route => requests.filter(request => getRoute(request) === route),

    addRoute(route, handler) {
      userRoutes[route] = handler;
    },

    /** `fault` is `dropRequest`, `dropResponse`, `stall` or a response to send instead. */
    failNext(routePrefix, fault) {
      async function run(request) {
        if (fault === 'stall') {
          await new Promise(() => {});
        }
        if (fault === 'dropResponse') {
          await processRequest(request);
        }
        if (typeof fault === 'string') {
          throw createNetworkError();
        }
        return fault;
      }
      interceptors.push({ routePrefix, run });
    },

    /** The request takes effect on arrival. Its response waits for `release`. */
    holdNext(routePrefix) {
      const arrival = createDeferred();
      const release = createDeferred();
      async function run(request) {
        const response = await processRequest(request);
        arrival.resolve();
        await release.promise;
        return response;
      }
      interceptors.push({ routePrefix, run });
      return { arrived: arrival.promise, release: release.resolve };
    },

    /** With the `id` of an existing CV, this is an edit from another phone. */
    seedCv(content, { subject = DEFAULT_SUBJECT, id = createUuid(), photoBytes = null } = {}) {
      const user = accounts.getUser(subject);
      const cv = storeCv(user, id, content, (user.cvs.get(id)?.cv?.version ?? 0) + 1);
      user.cvs.get(id).photoBytes ??= photoBytes;
      return cv;
    },

    removeCv(id, subject = DEFAULT_SUBJECT) {
      accounts.getUser(subject).cvs.set(id, TOMBSTONE);
    },

    listCvs: (subject = DEFAULT_SUBJECT) => listCvs(accounts.getUser(subject)),
    getPhoto: (id, subject = DEFAULT_SUBJECT) => accounts.getUser(subject).cvs.get(id).photoBytes,
    getAccount: (subject = DEFAULT_SUBJECT) => accounts.getUser(subject).account,
    hasAccount: (subject = DEFAULT_SUBJECT) => accounts.users.has(subject),
    countSessions: () => accounts.sessions.size,

    /** `user`, `entitlement` and `usage` may be partial. The limits follow the tier. */
    setAccount({ user, entitlement, usage, ...members }, subject = DEFAULT_SUBJECT) {
      const { account } = accounts.getUser(subject);
      Object.assign(account, members);
      Object.assign(account.user, user);
      Object.assign(account.entitlement, entitlement);
      const allowance = account.allowances[account.entitlement.tier];
      const limits = { assistantLimit: allowance.assistant, importLimit: allowance.import };
      Object.assign(account.usage, limits, usage);
    },

    expireAccessTokens: accounts.expireAccessTokens,
    expireSessions: () => accounts.sessions.clear(),
    deleteAccount: (subject = DEFAULT_SUBJECT) => accounts.deleteUser(accounts.getUser(subject)),
  };
}
