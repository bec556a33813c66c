/**
 * The shape of a translation of the Korean catalog `Source`. A key with a `count` holds the plural
 * form, and English may add the singular as `<key>_one`. That works without Intl.PluralRules, which
 * Hermes lacks: i18next then uses `_one` for a count of 1, and otherwise the plain key.
 */
export type Catalog<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Catalog<Source[Key]>;
} & { [Key in keyof Source & string as `${Key}_one`]?: string };
