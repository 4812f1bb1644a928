import { ApiError, toTimestamp } from '@dayline/core';
import axios, { AxiosError } from 'axios';
import { accessCodeRoutes } from './routes/access-code';
import { accountRoutes, signInRoutes } from './routes/account';
import { bookingRoutes } from './routes/booking';
import { calendarFeedRoutes } from './routes/calendar-feed';
import { chatRoutes, listenForChatFrames } from './routes/chat';
import { classRoutes } from './routes/class';
import { customerRoutes } from './routes/customer';
import { FakeShop } from './fake-shop';
import { FakeSockets } from './fake-sockets';
import { createId } from './ids';
import { importRoutes } from './routes/import';
import { insightsRoutes } from './routes/insights';
import { pageRoutes } from './routes/page';
import { photoRoutes } from './routes/photo';
import { reassignmentRoutes } from './routes/reassignment';
import { scheduleRoutes } from './routes/schedule';
import { shopRoutes } from './routes/shop';
import { staffRoutes } from './routes/staff';
import { teamRoutes } from './routes/team';

/** Monday, 8:00 AM in New York. */
const DEFAULT_NOW = '2027-06-07T12:00:00.000Z';

/** For `failRoute` and `pauseRoute`. */
export const EVERY_ROUTE = '*';

const ID_PATTERN = /[0-9a-f]{8}-[0-9a-f-]{27}/g;
const routes = {
  ...signInRoutes,
  ...accountRoutes,
  ...shopRoutes,
  ...scheduleRoutes,
  ...staffRoutes,
  ...teamRoutes,
  ...photoRoutes,
  ...pageRoutes,
  ...accessCodeRoutes,
  ...bookingRoutes,
  ...calendarFeedRoutes,
  ...reassignmentRoutes,
  ...classRoutes,
  ...chatRoutes,
  ...customerRoutes,
  ...importRoutes,
  ...insightsRoutes,
};

/**
 * The API's routes over rows in memory, for one user. Every rule is core's.
 * A route is named like `POST /shops/:id/bookings`.
 */
export class FakeServer {
  nowMs = Date.parse(DEFAULT_NOW);
  user = {
    id: createId(),
    email: 'maya@juniper.example',
    displayName: '',
    emailNotifications: true,
    reminderEmails: true,
    createdAt: DEFAULT_NOW,
  };
  sentCode = null;
  token = null;
  shops: FakeShop[] = [];
  sockets = new FakeSockets();
  /** The push token of the session. */
  device = null;
  /** Every request so far, as `{ route, query, body }`. */
  requests = [];
  private interceptors = new Map();
  private routesLosingResponse = new Set();
  private createdRowByClientId = new Map();

  constructor() {
    listenForChatFrames(this);
  }

  getTimestamp() {
    return toTimestamp(this.nowMs);
  }

  createSession() {
    this.token = createId();
    return this.token;
  }

  addShop(profile = {}) {
    const shop = new FakeShop(this, profile);
    this.shops.push(shop);
    return shop;
  }

  /** Makes `route` answer with `error`, or not at all. Returns the function that restores it. */
  failRoute(route: string, error: Error = new AxiosError('Network Error')) {
    this.interceptors.set(route, () => Promise.reject(error));
    return () => this.interceptors.delete(route);
  }

  /** Makes the next request to `route` take effect and then fail as a network error. */
  loseNextResponse(route: string) {
    this.routesLosingResponse.add(route);
  }

  /** Makes requests to `route` wait. Returns the function that lets them proceed. */
  pauseRoute(route: string) {
    let resumeRoute;
    const resumption = new Promise((resolve) => (resumeRoute = resolve));
    this.interceptors.set(route, () => resumption);
    return resumeRoute;
  }

  /** The axios adapter. */
  handleRequest = async (config) => {
    try {
      const result = await this.callRoute(config);
      const data = result && JSON.stringify(result);
      return { config, data, status: 200, statusText: '', headers: {} };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      throw new AxiosError(error.message, undefined, config, undefined, {
        config,
        data: error.toResponse(),
        status: error.status,
        statusText: '',
        headers: { 'retry-after': error.retryAfterSeconds },
      });
    }
  };

  private async callRoute({ method, baseURL, url, headers, params, data }) {
    const route = `${method.toUpperCase()} ${url.replace(ID_PATTERN, ':id')}`;
    const ids = url.match(ID_PATTERN) ?? [];
    const shopId = url.startsWith('/shops/') ? ids.shift() : undefined;
    const [id] = ids;
    const query = Object.fromEntries(
      new URL(axios.getUri({ baseURL, url, params })).searchParams,
    );
    const body =
      data instanceof FormData
        ? Object.fromEntries(data)
        : JSON.parse(data ?? '{}');
    this.requests.push({ route, query, body });
    await this.interceptors.get(EVERY_ROUTE)?.();
    await this.interceptors.get(route)?.();

    if (
      !(route in signInRoutes) &&
      headers.Authorization !== `Bearer ${this.token}`
    ) {
      throw new ApiError('unauthenticated', 'Invalid bearer token');
    }
    const shop = this.shops.find(({ profile }) => profile.id === shopId);
    if (shopId && !shop)
      throw new ApiError('forbidden', `Not a member of shop ${shopId}`);

    const result =
      this.createdRowByClientId.get(body.clientId) ??
      (await routes[route]({ server: this, shop, id, query, body }));
    if (body.clientId) this.createdRowByClientId.set(body.clientId, result);
    if (this.routesLosingResponse.delete(route)) {
      throw new AxiosError('Network Error');
    }
    return result;
  }
}
