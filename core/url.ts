/** Returns the `value` of the setting `name` without a trailing slash; throws unless it is HTTPS. */
export function requireHttpsUrl(name: string, value: string | undefined): string {
  if (!value?.startsWith('https://')) {
    throw new Error(`${name} must be an https:// address, but it is ${value ?? 'not set'}`);
  }
  return value.replace(/\/$/, '');
}
