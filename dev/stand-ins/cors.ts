import type { RequestHandler } from 'express';

/**
 * Allows cross-origin requests from pages on `hostnames` only: the token issuer signs moderator
 * tokens, so an arbitrary web page must not be able to read its responses.
 */
export function createCorsHandler(hostnames: string[]): RequestHandler {
  return (request, response, next) => {
    const origin = request.get('Origin');
    response.vary('Origin');
    if (origin && URL.canParse(origin) && hostnames.includes(new URL(origin).hostname)) {
      response.set({
        'Access-Control-Allow-Origin': origin,
        'Access-Control-Allow-Methods': 'GET, POST, PUT, PATCH, DELETE',
        'Access-Control-Allow-Headers': request.get('Access-Control-Request-Headers') ?? '',
        'Access-Control-Expose-Headers': '*',
      });
    }
    if (request.method === 'OPTIONS') response.sendStatus(204);
    else next();
  };
}
