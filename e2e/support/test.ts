import { test as baseTest, expect } from "@playwright/test";
import { ALLOWED_CONSOLE_ERRORS } from "./allowedConsoleErrors";

const isExternalUrl = (url: URL) =>
  /^(http|ws)s?:$/.test(url.protocol) && url.hostname !== "localhost";

/** React logs the error that the option `picker=crash` injects, although a boundary catches it. */
const isAllowedError = (text: string) =>
  ALLOWED_CONSOLE_ERRORS.includes(text) || text.includes("Injected by the option picker=crash.");

/** Playwright's `test`. It also fails on a console error or a request to another host. */
export const test = baseTest.extend({
  page: async ({ page, context }, runTest) => {
    const problems: string[] = [];
    context.on("console", (message) => {
      if (message.type() === "error" && !isAllowedError(message.text())) {
        problems.push(`Console error: ${message.text()}`);
      }
    });
    context.on("weberror", (event) => problems.push(`Uncaught error: ${event.error().stack}`));
    await context.route(isExternalUrl, (route) => {
      problems.push(`External request: ${route.request().url()}`);
      return route.abort();
    });
    await context.routeWebSocket(isExternalUrl, (socket) => {
      problems.push(`External WebSocket: ${socket.url()}`);
      return socket.close();
    });

    await runTest(page);

    expect([...new Set(problems)], "console errors and external requests").toEqual([]);
  },
});
