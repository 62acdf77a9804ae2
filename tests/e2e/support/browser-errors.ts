/** Chromium logs every refused request. The test of a refusal asserts what the screen shows. */
const CLIENT_ERROR_PATTERN = /Failed to load resource: the server responded with a status of 4\d\d/;
const OFFLINE_PATTERN = /net::ERR_INTERNET_DISCONNECTED/;

/** Records uncaught errors, console errors and console warnings of browser contexts. */
export function createBrowserErrorLog() {
  const messages = [];
  const allowedPatterns = [CLIENT_ERROR_PATTERN, OFFLINE_PATTERN];
  return {
    watchContext(context) {
      context.on('weberror', (webError) => {
        const { stack, message } = webError.error();
        messages.push(`uncaught: ${stack || message}`);
      });
      context.on('console', (message) => {
        if (!['error', 'warning'].includes(message.type())) return;
        messages.push(`${message.type()}: ${message.text()} (${message.location().url})`);
      });
    },
    allowMessage(pattern) {
      allowedPatterns.push(pattern);
    },
    listUnexpectedMessages: () =>
      messages.filter((message) => !allowedPatterns.some((pattern) => pattern.test(message))),
  };
}
