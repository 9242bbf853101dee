import type {ComponentKind, Side} from '../../domain/records/component';

export const CUSTOM_ROLES = ['customPart', 'customStay'] as const;
export const NO_STAY = '';

export interface CustomValues {
  label: string;
  role: (typeof CUSTOM_ROLES)[number];
  kind: ComponentKind;
  mastKey: string;
  side: Side;
  stayKey: string;
}

export const INITIAL_CUSTOM_VALUES: CustomValues = {
  label: '',
  role: 'customPart',
  kind: 'other',
  mastKey: 'main',
  side: 'center',
  stayKey: NO_STAY,
};
