import querystring from 'node:querystring';
import compression from 'compression';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import type { ServerContext } from '../context.ts';
import { handleError, handleUnknownRoute } from './error-handler.ts';
import { createApiRouter } from './routes.ts';

const MAX_JSON_BODY_SIZE = '256kb';
/** Smaller responses fit in a few packets, so compressing them would only add latency. */
const MIN_COMPRESSED_SIZE = '8kb';

/** Logs no header, query string or body, because those carry tokens and codes. */
function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    serializers: {
      req: (request: { method: string; url: string }) => ({ method: request.method, path: request.url.split('?')[0] }),
      res: (response: { statusCode: number }) => ({ status: response.statusCode }),
    },
  });
}

/** An empty parameter, as in `?plant_id=`, counts as omitted. */
function parseQuery(query: string): object {
  return Object.fromEntries(Object.entries(querystring.parse(query)).filter(([, value]) => value !== ''));
}

export function createCommonMiddleware(logger: Logger): RequestHandler[] {
  // Any origin may call the API: it authenticates by bearer token and sets no cookie.
  return [createRequestLogger(logger), helmet(), cors({ maxAge: 3600 }), express.json({ limit: MAX_JSON_BODY_SIZE })];
}

export function createApp(context: ServerContext): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.set('query parser', parseQuery);
  app.use(createCommonMiddleware(context.logger));
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(compression({ threshold: MIN_COMPRESSED_SIZE, level: 1 }));
  app.use(createApiRouter(context));
  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
