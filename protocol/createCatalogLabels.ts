import type {Category, TypeId, UnitLabelId} from './catalog';
import {loadCatalogNames} from './catalog/names';
import {getLanguageTag, type Language} from './languages';
import type {RingId, SleepStage} from './payload';

/** What users read in place of the payload's identifiers. */
export interface CatalogLabels {
  getCategoryName(category: Category): string;
  getTypeName(typeId: TypeId): string;
  getRingName(ringId: RingId): string;
  getSleepStageName(stage: SleepStage): string;
  /** Returns the unit in the plural form that follows `amount`; empty if `unitLabelId` is null. */
  getUnitLabel(unitLabelId: UnitLabelId | null, amount: number): string;
  /** True for a symbol such as `kg`; false for a counted noun such as `steps`, and for no unit. */
  isUnitSymbol(unitLabelId: UnitLabelId | null): boolean;
  /** Names a category value or workout activity. One from a newer release gets a generic name. */
  getValueName(typeId: TypeId, value: string): string;
}

/** The phone's polyfill passes these to `NumberFormat`, and misreads a number such as "1,003". */
const PLURAL_OPTIONS: Intl.NumberFormatOptions = {useGrouping: false};

export function createCatalogLabels(language: Language): CatalogLabels {
  const names = loadCatalogNames(language);
  const pluralRules = new Intl.PluralRules(
    getLanguageTag(language),
    PLURAL_OPTIONS,
  );
  const activityNames = new Map(Object.entries(names.workoutActivities));
  const categoryValueNames = new Map(Object.entries(names.categoryValues));

  return {
    getCategoryName: category => names.categories[category],
    getTypeName: typeId => names.types[typeId],
    getRingName: ringId => names.rings[ringId],
    getSleepStageName: stage => names.sleepStages[stage],

    getUnitLabel(unitLabelId, amount) {
      const label = unitLabelId === null ? '' : names.units[unitLabelId];
      if (typeof label === 'string') {
        return label;
      }
      return label[pluralRules.select(amount)] ?? label.other;
    },

    isUnitSymbol: unitLabelId =>
      unitLabelId !== null && typeof names.units[unitLabelId] === 'string',

    getValueName(typeId, value) {
      if (typeId === 'workout') {
        return activityNames.get(value) ?? names.workoutActivities.other;
      }
      return categoryValueNames.get(value) ?? names.categoryValues.unspecified;
    },
  };
}
