import tinycolor from 'tinycolor2';
import {CONDITIONS} from '../domain/condition';
import {DARK_COLORS, LIGHT_COLORS} from './palette';

const getMinContrast = (foreground, backgrounds) =>
  Math.min(
    ...backgrounds.map(background =>
      tinycolor.readability(foreground, background),
    ),
  );

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  const backgrounds = [
    colors.background,
    colors.surface,
    colors.actionTint,
    colors.alertTint,
  ];

  test.each(['text', 'secondaryText', 'action', 'alert'])(
    '%s has a contrast of 4.5 on every background',
    role => {
      expect(getMinContrast(colors[role], backgrounds)).toBeGreaterThanOrEqual(
        4.5,
      );
    },
  );

  test.each(CONDITIONS)('%s text has a contrast of 4.5', condition => {
    const {text, tint, solid, onSolid} = colors.condition[condition];
    expect(
      getMinContrast(text, [tint, colors.background]),
    ).toBeGreaterThanOrEqual(4.5);
    expect(getMinContrast(onSolid, [solid])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(CONDITIONS)('a %s line has a contrast of 3', condition => {
    expect(
      getMinContrast(colors.condition[condition].solid, [colors.background]),
    ).toBeGreaterThanOrEqual(3);
  });
});
