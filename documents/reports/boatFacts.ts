import {getAgeYears} from '../../domain/age';
import {isStay} from '../../domain/componentKinds';
import type {Boat, BoatDetailField} from '../../domain/records/boat';
import type {CalendarDate} from '../../domain/records/common';
import type {Component} from '../../domain/records/component';
import type {Rig} from '../../domain/records/inspection';
import type {RigReport} from '../../domain/reports/types';
import type {Formatter} from '../../i18n/formatter';
import {joinText} from '../../i18n/joinText';
import {formatLife, formatRigAge} from '../../i18n/statusText';
import {materialMessages, rigTypeMessages} from '../../i18n/vocabulary';
import type {Cell, Fact} from '../model';
import {boatDetailMessages, factMessages} from './messages';

/** A missing detail has empty text. */
export const listDetailFacts = (
  {formatText}: Formatter,
  {details}: Boat,
  fields: readonly BoatDetailField[],
  defaults: Partial<Record<BoatDetailField, string>> = {},
): Fact[] =>
  fields.map(field => ({
    label: formatText(boatDetailMessages[field]),
    text: details[field]?.value ?? defaults[field] ?? '',
  }));

/** `3 + 1 spreaders`, from bow to stern. */
const formatSpreaders = ({formatText}: Formatter, {masts}: Rig): string =>
  formatText(factMessages.spreaders, {
    counts: masts.map(({spreaderCount}) => spreaderCount).join(' + '),
    total: masts.reduce((sum, {spreaderCount}) => sum + spreaderCount, 0),
  });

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
  const undatedCount = components.length - installDates.length;
  return {
    text: formatRigAge(formatter, {
      rigAgeYears: getAgeYears(oldest, date),
      hasUndatedStay: undatedCount > 0,
    }),
    detail:
      undatedCount > 0
        ? formatText(factMessages.undatedCount, {
            count: undatedCount,
            total: components.length,
          })
        : formatText(factMessages.oldestDate, {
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
