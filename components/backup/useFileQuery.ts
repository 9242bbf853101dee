import {useEffect, useState} from 'react';
import type {FilesPort} from '../../device/ports/files';
import {useIsScreenVisible} from '../../helpers/navigation';
import {useDevice} from '../../helpers/services';
import {ignoreFailure} from '../../store/ignoreFailure';

/**
 * Runs `queryFiles` each time the screen becomes visible. The value is undefined
 * until a query succeeds.
 */
export const useFileQuery = <TValue>(
  queryFiles: (files: FilesPort) => Promise<TValue>,
): TValue | undefined => {
  const {files} = useDevice();
  const isVisible = useIsScreenVisible();
  const [value, setValue] = useState<TValue>();
  useEffect(() => {
    if (isVisible) {
      ignoreFailure(queryFiles(files).then(setValue));
    }
  }, [files, isVisible, queryFiles]);
  return value;
};
