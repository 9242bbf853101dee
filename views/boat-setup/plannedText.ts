import type {Component} from '../../domain/records/component';
import type {MastLayout} from '../../domain/rig/layout';
import {formatMastName} from '../../i18n/componentNames';
import type {Formatter} from '../../i18n/formatter';
import {joinDetails} from '../../i18n/joinText';
import {formatLife} from '../../i18n/statusText';
import {materialMessages} from '../../i18n/vocabulary';
import {messages} from './messages';

export const formatMastTitle = (
  formatter: Formatter,
  mast: MastLayout,
): string =>
  formatter.formatText(messages.mastTitle, {
    position: mast.position,
    name: formatMastName(formatter, mast),
  });

/** `1x19 wire · 5/16 in · Jun 2015`. */
export const formatSpec = (
  formatter: Formatter,
  {material, diameter, installDate}: Component,
): string =>
  joinDetails([
    formatter.formatText(materialMessages[material]),
    diameter?.text,
    installDate
      ? formatter.formatInstallDate(installDate)
      : formatLife(formatter, {state: 'unknown'}),
  ]);
