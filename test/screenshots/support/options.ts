import { parseArgs } from 'node:util';

import { LANGUAGES } from '../../../core/language';
import { SetupError } from '../../../dev/backend/setupError';

const THEMES = ['light', 'dark'] as const;
const HEIGHT_BY_WIDTH = { 320: 640, 390: 844, 430: 932 };
const WIDTHS = [320, 390, 430] as const;

function selectValues<Value>(name: string, list: string | undefined, allowed: readonly Value[]) {
  if (list === undefined) return allowed;
  return list.split(',').map((text) => {
    const value = allowed.find((candidate) => String(candidate) === text);
    if (value === undefined) throw new SetupError(`--${name} must be one of ${allowed.join(', ')}`);
    return value;
  });
}

/** Parses the arguments of `npm run screenshots`. */
export function parseOptions(args: string[]) {
  const { values } = parseArgs({
    args,
    options: {
      scenario: { type: 'string', default: '' },
      language: { type: 'string' },
      theme: { type: 'string' },
      width: { type: 'string', default: '390' },
      height: { type: 'string' },
      'large-text': { type: 'boolean', default: false },
    },
  });
  const displays = selectValues('theme', values.theme, THEMES).flatMap((colorScheme) =>
    selectValues('width', values.width, WIDTHS).map((width) => ({
      name: `${colorScheme}-${width}`,
      colorScheme,
      viewport: { width, height: Number(values.height ?? HEIGHT_BY_WIDTH[width]) },
    })),
  );
  return {
    scenarioPattern: new RegExp(values.scenario),
    languages: selectValues('language', values.language, LANGUAGES),
    displays,
    hasLargeText: values['large-text'],
  };
}
