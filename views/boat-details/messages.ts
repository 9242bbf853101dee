import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('boatDetails', {
  intro:
    'All optional. They appear on page 1 of the rig summary and of future reports. Completed reports list them at the end, with today’s date.',
  boatSection: 'Boat',
  insuranceSection: 'Insurance',
  inspectorSection: 'Inspector',
  ageLimit: 'Insurer’s age limit in years',
  ageLimitHint:
    'In years, if your policy asks for new rigging at a set age. It changes no colour.',
  inspectorName: 'Inspector name',
  inspectorHint: 'Filled in for you on each new inspection, on every boat.',
  appendInspector: 'This person did the inspection in this report',
  appendInspectorHint: 'The name is added to it as a dated correction.',
  inspectedBy: 'Inspected by {name}.',
  savedForReport: 'Saved. New details are listed at the end of this report.',
});
