import { RequestError } from '../http';
import { Problem as matchesProblemSchema } from './generated/validators';
import type { Schemas } from './types';

export type Problem = Schemas['Problem'];

function isProblem(body: unknown): body is Problem {
  return matchesProblemSchema(body);
}

/** The server's problem details in `error`, or null when the failure carried none. */
export function getProblem(error: unknown): Problem | null {
  return error instanceof RequestError && isProblem(error.body) ? error.body : null;
}
