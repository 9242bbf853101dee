import {getAgeYears} from '../../domain/age';
import {isStay} from '../../domain/componentKinds';
import type {Boat, BoatDetailField} from '../../domain/records/boat';
import type {CalendarDate} from '../../domain/records/common';
import type {Component} from '../../domain/records/component';
import type {Rig} from '../../domain/records/inspection';
import type {RigReport} from '../../domain/reports/types';
import {formatMastName} from '../../i18n/componentNames';
import type {Formatter} from '../../i18n/formatter';
import {formatLife, formatYears} from '../../i18n/statusText';
import {materialMessages, rigTypeMessages} from '../../i18n/vocabulary';
import type {Cell, Fact} from '../model';
import {joinText} from './blocks';
import {boatDetailMessages, factMessages} from './messages';

/** A missing detail has empty text. */
export const listDetailFacts = (
  {formatText}: Formatter,
  {details}: Boat,
  fields: readonly BoatDetailField[],
): Fact[] =>
  fields.map(field => ({
    label: formatText(boatDetailMessages[field]),
    text: details[field]?.value ?? '',
  }));

const formatSpreaders = (formatter: Formatter, {masts}: Rig): string =>
  masts
    .map(mast =>
      joinText(
        [
          masts.length > 1 && formatMastName(formatter, mast),
          formatter.formatText(factMessages.spreaders, {
            count: mast.spreaderCount,
          }),
        ],
        ': ',
      ),
    )
    .join('\n');

const createAgeCell = (
  formatter: Formatter,
  components: readonly Component[],
  date: CalendarDate,
): Cell => {
  const {formatText, formatInstallDate} = formatter;
  const installDates = components.flatMap(({installDate}) => installDate ?? []);
  const [oldest] = installDates.sort((left, right) =>
    left.date < right.date ? -1 : 1,
  );
  if (!oldest) {
    return {text: formatLife(formatter, {state: 'unknown'})};
  }
  const age = formatYears(formatter, getAgeYears(oldest, date));
  const undatedCount = components.length - installDates.length;
  return undatedCount > 0
    ? {
        text: formatText(factMessages.minimumAge, {age}),
        detail: formatText(factMessages.undatedCount, {
          count: undatedCount,
          total: components.length,
        }),
      }
    : {
        text: age,
        detail: formatText(factMessages.oldestDate, {
          date: formatInstallDate(oldest),
        }),
      };
};

/** The rig's type, materials and ages. An unstayed rig has no rig age. */
export const listRigFacts = (
  formatter: Formatter,
  {rig, date}: RigReport,
): Fact[] => {
  const {formatText} = formatter;
  const {rigType, length} = rig.boat;
  const stays = rig.components.filter(isStay);
  const chainplates = rig.components.filter(({kind}) => kind === 'chainplate');
  const materials = new Set(stays.map(({material}) => material));
  const facts: Fact[] = [
    {
      label: formatText(factMessages.rig),
      text: joinText(
        [formatText(rigTypeMessages[rigType]), length?.text],
        ', ',
      ),
      detail: formatSpreaders(formatter, rig),
    },
  ];
  if (stays.length > 0) {
    facts.push(
      {
        label: formatText(factMessages.stays),
        text: [...materials]
          .map(material => formatText(materialMessages[material]))
          .join(', '),
      },
      {
        label: formatText(factMessages.rigAge),
        isStrong: true,
        ...createAgeCell(formatter, stays, date),
      },
    );
  }
  if (chainplates.length > 0) {
    facts.push({
      label: formatText(factMessages.chainplateAge),
      isStrong: true,
      ...createAgeCell(formatter, chainplates, date),
    });
  }
  return facts;
};
