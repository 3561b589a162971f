import { randomUUID } from 'node:crypto';

import express, { Router } from 'express';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';

export const GOOGLE_CLIENT_ID = 'stand-in.apps.googleusercontent.com';
export const GOOGLE_KEY_SET_PATH = '/oauth2/v3/certs';

const ALGORITHM = 'RS256';

/** Serves a key set in Google's format and signs ID tokens for any subject with its key. */
export async function createGoogleRouter(): Promise<Router> {
  const { publicKey, privateKey } = await generateKeyPair(ALGORITHM);
  const keyId = randomUUID();
  const publicJwk = { ...(await exportJWK(publicKey)), kid: keyId, alg: ALGORITHM, use: 'sig' };

  return Router()
    .get(GOOGLE_KEY_SET_PATH, (_request, response) => {
      response.set('Cache-Control', 'public, max-age=21600').json({ keys: [publicJwk] });
    })
    .post('/id-tokens', express.json(), async (request, response) => {
      const { subject, name }: { subject?: unknown; name?: unknown } = request.body ?? {};
      if (typeof subject !== 'string' || subject === '') {
        response.status(400).json({ error: 'The JSON body requires a non-empty `subject`.' });
        return;
      }
      const idToken = await new SignJWT({ name })
        .setProtectedHeader({ alg: ALGORITHM, kid: keyId, typ: 'JWT' })
        .setIssuer('https://accounts.google.com')
        .setAudience(GOOGLE_CLIENT_ID)
        .setSubject(subject)
        .setIssuedAt()
        .setExpirationTime('1h')
        .sign(privateKey);
      response.json({ idToken });
    });
}
