import { test as base, expect } from '@playwright/test';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Fails on a console error or warning, an uncaught error, or a request that leaves loopback. */
export const test = base.extend({
  context: async ({ context }, runTest) => {
    const failures: string[] = [];
    context.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        failures.push(`console ${message.type()}: ${message.text()}`);
      }
    });
    context.on('weberror', webError => failures.push(`page error: ${webError.error().stack}`));

    const isExternalUrl = (url: URL) => url.hostname !== LOOPBACK_ADDRESS;
    await context.route(isExternalUrl, route => {
      failures.push(`external request: ${route.request().url()}`);
      return route.abort();
    });
    await context.routeWebSocket(isExternalUrl, socket => {
      failures.push(`external WebSocket: ${socket.url()}`);
    });

    await runTest(context);

    expect(failures).toEqual([]);
  },
});

export { expect };
