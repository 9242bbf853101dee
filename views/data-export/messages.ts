import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('dataExport', {
  content: 'What to export',
  save: 'Save file',
  saved: 'File saved',
});

export const contentMessages = createMessages('dataExportContent', {
  components: 'Components (CSV)',
  results: 'Inspection results (CSV)',
  readings: 'Readings (CSV)',
  records: 'All records (JSON)',
});

export const descriptionMessages = createMessages('dataExportDescription', {
  components:
    'Every boat’s components with their age, sizes and latest rating.',
  results: 'Every completed inspection, by item and component.',
  readings: 'Every tension reading and measured diameter.',
  records: 'Everything except photos. Import backup can read this file.',
});
