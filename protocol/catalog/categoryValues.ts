import type {CategoryValues} from './DataType';

export const SEVERITY_VALUES: CategoryValues = {
  0: 'unspecified',
  1: 'notPresent',
  2: 'mild',
  3: 'moderate',
  4: 'severe',
};

export const PRESENCE_VALUES: CategoryValues = {
  0: 'present',
  1: 'notPresent',
};

export const APPETITE_VALUES: CategoryValues = {
  0: 'unspecified',
  1: 'noChange',
  2: 'decreased',
  3: 'increased',
};

export const BLEEDING_VALUES: CategoryValues = {
  1: 'unspecified',
  2: 'light',
  3: 'medium',
  4: 'heavy',
  5: 'none',
};

export const CERVICAL_MUCUS_VALUES: CategoryValues = {
  1: 'dry',
  2: 'sticky',
  3: 'creamy',
  4: 'watery',
  5: 'eggWhite',
};

export const OVULATION_TEST_VALUES: CategoryValues = {
  1: 'negative',
  2: 'luteinizingHormoneSurge',
  3: 'indeterminate',
  4: 'estrogenSurge',
};

export const CONTRACEPTIVE_VALUES: CategoryValues = {
  1: 'unspecified',
  2: 'implant',
  3: 'injection',
  4: 'intrauterineDevice',
  5: 'intravaginalRing',
  6: 'oral',
  7: 'patch',
};

export const TEST_RESULT_VALUES: CategoryValues = {
  1: 'negative',
  2: 'positive',
  3: 'indeterminate',
};

export const MENOPAUSAL_STATE_VALUES: CategoryValues = {
  1: 'menopause',
  2: 'perimenopause',
  3: 'none',
};
