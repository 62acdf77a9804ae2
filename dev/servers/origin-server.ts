import { createServer, type RequestListener, type Server } from 'node:http';
import type { Socket } from 'node:net';
import { createProxyMiddleware, type RequestHandler } from 'http-proxy-middleware';

const API_PATH_PATTERN = /^\/(api|dev|p)([/?]|$)/;
/** Metro serves the preview's bundles and assets by their path in the repository. */
const METRO_PATH_PATTERN = /^\/dev\/mobile\//;

type ClientHandler = RequestListener & Partial<Pick<RequestHandler, 'upgrade'>>;

export function createProxy(target: string): RequestHandler {
  return createProxyMiddleware({ target });
}

/** Serves a browser client and the API from one origin, since the API allows no other. */
export function createOriginServer(apiUrl: string, clientHandler: ClientHandler): Server {
  const apiProxy = createProxy(apiUrl);
  const selectHandler = (url = ''): ClientHandler =>
    API_PATH_PATTERN.test(url) && !METRO_PATH_PATTERN.test(url) ? apiProxy : clientHandler;

  const server = createServer((request, response) => selectHandler(request.url)(request, response));
  return server.on('upgrade', (request, socket, head) => {
    const { upgrade } = selectHandler(request.url);
    if (upgrade) upgrade(request, socket as Socket, head);
    else socket.destroy();
  });
}

/** Cookies ignore ports, so the console's cookie would otherwise authenticate the phone preview. */
export function createPreviewServer(apiUrl: string, clientHandler: ClientHandler): Server {
  const server = createOriginServer(apiUrl, clientHandler);
  for (const eventName of ['request', 'upgrade']) {
    server.prependListener(eventName, (request) => delete request.headers.cookie);
  }
  return server;
}
