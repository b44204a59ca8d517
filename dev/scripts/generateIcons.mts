/** Renders the PNG icons of both native projects, with the proportions of AppLogo. */
import { chromium } from '@playwright/test';
import { XMLParser } from 'fast-xml-parser';
import { readFileSync } from 'node:fs';
import { darkColors } from '../../src/theme/colors.ts';
import { getChromiumLaunchOptions } from './chromium.mts';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Formfern/Images.xcassets';
const LOGO_SIZE = 80;
const LOGO_CORNER_RADIUS = 20;
const ANDROID_ICON_SIZES = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

const ICONS = [
  // iOS rounds the icon itself, and the App Store refuses one with an alpha channel.
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    size: 1024,
    isOpaque: true,
  },
  ...[2, 3].map(scale => ({
    path: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    size: LOGO_SIZE * scale,
    isOpaque: false,
  })),
  ...Object.entries(ANDROID_ICON_SIZES).map(([density, size]) => ({
    path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
    size,
    isOpaque: false,
  })),
];

const leafPath: string = new XMLParser().parse(
  readFileSync(`${ANDROID_RESOURCES}/values/paths.xml`, 'utf8'),
).resources.string;

function buildLogoPage(cornerRadius: number): string {
  return `<body style="margin: 0">
    <svg viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}" style="display: block">
      <rect width="100%" height="100%" rx="${cornerRadius}" fill="${darkColors.primary}" />
      <svg x="18" y="18" width="44" height="44" viewBox="0 0 24 24">
        <path d="${leafPath}" fill="none" stroke="${darkColors.onPrimary}" stroke-width="2"
          stroke-linecap="round" stroke-linejoin="round" />
      </svg>
    </svg>
  </body>`;
}

const browser = await chromium.launch(getChromiumLaunchOptions());
const page = await browser.newPage();
for (const { path, size, isOpaque } of ICONS) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(buildLogoPage(isOpaque ? 0 : LOGO_CORNER_RADIUS));
  await page.screenshot({ path, omitBackground: !isOpaque });
}
await browser.close();
