import {subMonths} from 'date-fns/subMonths';
import {toCalendarDate} from '../../domain/dates';
import {parseDiameter, parseLength} from '../../domain/input/dimension';
import type {BoatDetailField} from '../../domain/records/boat';
import type {InstallDate} from '../../domain/records/component';
import {NO_RIG_EDITS, type BoatPlan} from '../../domain/rig/plan';
import {requireSuccess} from './simulation';

interface SampleBoat {
  plan: BoatPlan;
  details: Record<BoatDetailField, string>;
  insurerAgeLimitYears?: number;
}

const NO_DETAILS = {
  hullNumber: '',
  ownerName: '',
  insurerName: '',
  policyNumber: '',
};

/** A 70-component ketch and a 50-component sloop. */
export const listSampleBoats = (today: Date): SampleBoat[] => {
  const getInstallDate = (ageYears: number): InstallDate => {
    const month = subMonths(today, Math.round(ageYears * 12));
    return {
      date: toCalendarDate(new Date(month.getFullYear(), month.getMonth())),
      precision: 'month',
    };
  };

  return [
    {
      plan: {
        ...NO_RIG_EDITS,
        name: 'Southern Tern',
        length: requireSuccess(parseLength('42 ft', 'imperial')),
        rigType: 'ketch',
        masts: [
          {position: 'main', sortIndex: 0, spreaderCount: 1},
          {position: 'mizzen', sortIndex: 1, spreaderCount: 1},
        ],
        inclusionByKey: {
          'mizzen/forestay/center': false,
          'mizzen/backstay/center': false,
        },
        defaultStaySpec: {
          material: 'wire1x19',
          installDate: getInstallDate(11.3),
          diameter: requireSuccess(parseDiameter('5/16 in', 'imperial')),
        },
        specsByKey: {},
      },
      details: {...NO_DETAILS, make: 'Centre-cockpit 42', year: '1988'},
      insurerAgeLimitYears: 12,
    },
    {
      plan: {
        ...NO_RIG_EDITS,
        name: 'Kestrel',
        length: requireSuccess(parseLength('10.97 m', 'metric')),
        rigType: 'sloop',
        masts: [{position: 'main', sortIndex: 0, spreaderCount: 2}],
        defaultStaySpec: {
          material: 'wire1x19',
          installDate: getInstallDate(8.6),
          diameter: requireSuccess(parseDiameter('8 mm', 'metric')),
        },
        specsByKey: {},
        chainplateInstallDate: getInstallDate(16),
      },
      details: {
        ...NO_DETAILS,
        make: 'Masthead cruiser 36',
        year: String(today.getFullYear() - 16),
      },
      insurerAgeLimitYears: 10,
    },
  ];
};
