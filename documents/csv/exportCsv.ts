import type {Formatter} from '../../i18n/formatter';
import {
  exportFile,
  type ExportOptions,
  type ExportThunk,
} from '../../store/backup/exportFile';
import {createComponentsTable} from './componentsTable';
import {createReadingsTable} from './readingsTable';
import {createResultsTable} from './resultsTable';
import {writeCsv} from './writeCsv';

const TABLE_FACTORIES = {
  components: createComponentsTable,
  results: createResultsTable,
  readings: createReadingsTable,
};

export const exportCsv =
  (
    name: keyof typeof TABLE_FACTORIES,
    formatter: Formatter,
    options: ExportOptions,
  ): ExportThunk =>
  (dispatch, getState, {device: {files}}) => {
    const writeFile = (path: string): Promise<void> => {
      const table = TABLE_FACTORIES[name](getState(), formatter);
      return writeCsv(files, path, table, formatter, options);
    };
    return dispatch(
      exportFile({baseName: name, extension: 'csv', writeFile}, options),
    );
  };
