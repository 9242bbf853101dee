// Renders every PNG icon from the SVG files in assets/artwork/.
const fs = require('node:fs');
const path = require('node:path');
const {chromium} = require('playwright-core');
const {findChromium} = require('../dev/server/findChromium');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const ARTWORK_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/artwork');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSET_CATALOG = 'ios/Stayward/Images.xcassets';

// Also set in Android's colors.xml and in LaunchScreen.storyboard.
const BRAND_COLOR = '#0b2f66';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const SCALE_SUFFIXES = {'': 1, '@2x': 2, '@3x': 3};
// Launchers may crop an adaptive icon of 108 dp to a circle of 66 dp.
const ADAPTIVE_ICON = {size: 108, artworkFraction: 60 / 108};
const LOGO = {source: 'logo.svg'};
const APP_ICON = {...LOGO, background: BRAND_COLOR, artworkFraction: 0.8};

const listScaledImages = (outputStem, image) =>
  Object.entries(SCALE_SUFFIXES).map(([suffix, scale]) => ({
    ...image,
    output: `${outputStem}${suffix}.png`,
    size: image.size * scale,
  }));

const listAndroidImages = (resourceType, name, image) =>
  Object.entries(ANDROID_DENSITIES).map(([density, scale]) => ({
    ...image,
    output: `${ANDROID_RESOURCES}/${resourceType}-${density}/${name}.png`,
    size: image.size * scale,
  }));

const listBarIcons = () =>
  fs.readdirSync(path.join(ARTWORK_DIRECTORY, 'icons')).flatMap(fileName =>
    listScaledImages(`assets/icons/${path.parse(fileName).name}`, {
      source: `icons/${fileName}`,
      size: 24,
    }),
  );

const listImages = () => [
  ...listBarIcons(),
  {...APP_ICON, output: 'assets/app-icon.png', size: 288, radius: '22%'},
  {
    ...APP_ICON,
    output: 'android/app/src/main/ic_launcher-playstore.png',
    size: 512,
  },
  ...listAndroidImages('mipmap', 'ic_launcher', {
    ...APP_ICON,
    size: 48,
    radius: '18%',
  }),
  ...listAndroidImages('mipmap', 'ic_launcher_round', {
    ...APP_ICON,
    size: 48,
    radius: '50%',
  }),
  ...listAndroidImages('mipmap', 'ic_launcher_foreground', {
    ...LOGO,
    ...ADAPTIVE_ICON,
  }),
  ...listAndroidImages('drawable', 'launch_logo', {...LOGO, size: 144}),
  // Xcode derives every iPhone and iPad size from this one.
  {
    ...APP_ICON,
    output: `${IOS_ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`,
    size: 1024,
  },
  ...listScaledImages(`${IOS_ASSET_CATALOG}/LaunchLogo.imageset/LaunchLogo`, {
    ...LOGO,
    size: 144,
  }),
];

const renderImage = async (page, image) => {
  const {background = 'none', radius = '0', artworkFraction = 1} = image;
  await page.setViewportSize({width: image.size, height: image.size});
  await page.setContent(`
    <style>
      body {margin: 0}
      div {
        display: grid; place-items: center; height: 100vh;
        background: ${background}; border-radius: ${radius};
      }
      svg {width: ${artworkFraction * 100}%}
    </style>
    <div>${fs.readFileSync(path.join(ARTWORK_DIRECTORY, image.source))}</div>`);
  await page.screenshot({
    path: path.join(PROJECT_DIRECTORY, image.output),
    omitBackground: true,
  });
};

const renderIcons = async () => {
  const browser = await chromium.launch({
    executablePath: findChromium(),
  });
  try {
    const page = await browser.newPage();
    for (const image of listImages()) {
      await renderImage(page, image);
    }
  } finally {
    await browser.close();
  }
};

renderIcons();
