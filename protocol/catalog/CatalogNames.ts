import type {ENGLISH_NAMES} from './names/en';

type EnglishNames = typeof ENGLISH_NAMES;

// Identifiers derive from the English names, so an identifier without a name does not compile.
export type Category = keyof EnglishNames['categories'];
export type TypeId = keyof EnglishNames['types'];
export type UnitLabelId = keyof EnglishNames['units'];
export type CategoryValue = keyof EnglishNames['categoryValues'];
export type WorkoutActivity = keyof EnglishNames['workoutActivities'];

/** One text for each CLDR plural category of the language. */
export type PluralForms = Partial<Record<Intl.LDMLPluralRule, string>> & {
  other: string;
};

/** The catalog's display names in one language. A unit is a fixed symbol or a counted noun. */
export type CatalogNames = Omit<EnglishNames, 'units'> & {
  units: Record<UnitLabelId, string | PluralForms>;
};
