import { use, type Context } from 'react';

/** Reads `context`, and throws when the component is outside the provider `providerName`. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = use(context);
  if (value === null) throw new Error(`Component is rendered outside ${providerName}`);
  return value;
}
