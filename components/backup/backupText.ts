import type {Timestamp} from '../../domain/records/common';
import type {Settings} from '../../domain/records/settings';
import type {Formatter} from '../../i18n/formatter';
import {backupMessages} from './messages';

export const formatByteCount = (
  {formatText, formatNumber}: Formatter,
  byteCount: number,
): string => {
  if (byteCount >= 1e9) {
    const size = formatNumber(Math.round(byteCount / 1e8) / 10);
    return formatText(backupMessages.gigabytes, {size});
  }
  return byteCount >= 1e6
    ? formatText(backupMessages.megabytes, {size: Math.round(byteCount / 1e6)})
    : formatText(backupMessages.kilobytes, {size: Math.ceil(byteCount / 1e3)});
};

/** The 24-hour time in the zone where `timestamp` was recorded. */
export const formatDateAndTime = (
  {formatText, formatDate}: Formatter,
  timestamp: Timestamp,
): string =>
  formatText(backupMessages.dateAndTime, {
    date: formatDate(timestamp),
    time: timestamp.slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH:mm'.length),
  });

export const formatLastBackup = (
  {formatText, formatDate}: Formatter,
  lastBackup: Settings['lastBackup'],
): string =>
  lastBackup
    ? formatText(backupMessages.lastBackup, {
        date: formatDate(lastBackup.savedAt),
      })
    : formatText(backupMessages.noBackup);
