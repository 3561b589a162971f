import express, { Router } from 'express';

import { buildBriefDraft } from './briefDraft';

interface GenerateContentRequest {
  contents?: { role?: string; parts?: { text?: string }[] }[];
}

const buildError = (code: number, status: string, message: string) => ({
  error: { code, message, status },
});

/** Serves `generateContent` for the server's brief prompt, with a reply built from that prompt. */
export function createGeminiRouter(): Router {
  return Router().post(
    /^\/v1\/models\/([^/]+):generateContent$/,
    express.json(),
    (request, response) => {
      if (!request.get('x-goog-api-key')) {
        response.status(403).json(buildError(403, 'PERMISSION_DENIED', 'The API key is missing.'));
        return;
      }
      const { contents }: GenerateContentRequest = request.body ?? {};
      const input = contents?.at(-1)?.parts?.[0]?.text;
      if (!input) {
        response.status(400).json(buildError(400, 'INVALID_ARGUMENT', 'contents is not specified'));
        return;
      }
      const text = JSON.stringify(buildBriefDraft(JSON.parse(input)));
      response.json({
        candidates: [{ content: { role: 'model', parts: [{ text }] }, finishReason: 'STOP' }],
        modelVersion: request.params[0],
      });
    },
  );
}
