export interface StringTable {
  readonly [key: string]: string | StringTable;
}

type WithSameKeys<Table> = {
  [Key in keyof Table]: Table[Key] extends string ? string : WithSameKeys<Table[Key]>;
};

/**
 * Declares one i18next namespace. `en` defines the keys, so a missing or extra key in `hi` is a
 * type error. Plurals use the suffixes `_one` and `_other`; in Hindi, `_one` also covers 0.
 */
export function defineTranslations<const English extends StringTable>(tables: {
  en: English;
  hi: WithSameKeys<NoInfer<English>>;
}) {
  return tables;
}
