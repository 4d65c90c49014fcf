import {expect, type Page, type Request, type Route} from '@playwright/test';

import {matchRoute} from '../../support/matchRoute';

/** Long enough for a layout pass and a sheet's transition. */
const IDLE_PERIOD_MS = 400;

/** Forces loading and error states. A route is written as 'GET /members/{id}'. */
export class SceneNetwork {
  private readonly pendingRequests = new Set<Request>();
  private lastActivityTime = 0;

  constructor(private readonly page: Page) {
    page.on('request', request => this.pendingRequests.add(request));
    page.on('requestfinished', request => this.markSettled(request));
    page.on('requestfailed', request => this.markSettled(request));
    page.on('load', () => this.pendingRequests.clear());
  }

  /** Leaves matching requests unanswered. */
  holdRequests(route: string) {
    return this.interceptRequests(route, async interception =>
      this.markSettled(interception.request()),
    );
  }

  failRequests(route: string, status = 500, code = 'internal_error') {
    return this.interceptRequests(route, interception =>
      interception.fulfill({status, json: {code, detail: code}}),
    );
  }

  /** Replaces the response's body with what `transform` makes of it. */
  transformResponses(route: string, transform: (body) => object) {
    return this.interceptRequests(route, async interception => {
      const response = await interception.fetch();
      await interception.fulfill({
        response,
        json: transform(await response.json()),
      });
    });
  }

  async waitUntilIdle() {
    this.lastActivityTime = Date.now();
    await expect
      .poll(
        () => ({
          pendingUrls: [...this.pendingRequests].map(request => request.url()),
          isIdle: Date.now() - this.lastActivityTime >= IDLE_PERIOD_MS,
        }),
        {intervals: [50]},
      )
      .toEqual({pendingUrls: [], isIdle: true});
  }

  private markSettled(request: Request) {
    this.pendingRequests.delete(request);
    this.lastActivityTime = Date.now();
  }

  private interceptRequests(
    route: string,
    handler: (interception: Route) => Promise<void>,
  ) {
    return this.page.route('/api/**', interception => {
      const request = interception.request();
      const path = new URL(request.url()).pathname.slice('/api'.length);
      return matchRoute(route, {method: request.method(), path})
        ? handler(interception)
        : interception.fallback();
    });
  }
}
