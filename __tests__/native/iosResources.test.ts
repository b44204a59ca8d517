import { displayName } from '../../app.json';
import { URL_SCHEME } from '../../src/platform/native/urlScheme';
import { darkColors, lightColors } from '../../src/theme/colors';
import { typography } from '../../src/theme/typography';
import {
  readPngHeader,
  readPropertyList,
  readText,
  readXml,
} from './projectFiles';

const ASSETS = 'ios/Formfern/Images.xcassets';

function readAssetContents(assetName) {
  return JSON.parse(readText(`${ASSETS}/${assetName}/Contents.json`));
}

function formatHexColor({ red, green, blue }) {
  return `#${red}${green}${blue}`.replaceAll('0x', '');
}

describe('Info.plist of the app', () => {
  const info = readPropertyList('ios/Formfern/Info.plist');

  test('registers the scheme of the sign-in redirect', () => {
    expect(info.CFBundleURLTypes).toMatchObject([
      { CFBundleURLSchemes: [URL_SCHEME] },
    ]);
  });

  test('registers the fonts of the theme', () => {
    const expected = Object.values(typography).map(
      ({ fontFamily }) => `${fontFamily}.ttf`,
    );

    expect(new Set(info.UIAppFonts)).toEqual(new Set(expected));
  });

  test('has usage descriptions for Face ID, photos and Preview only', () => {
    const descriptions = Object.entries(info).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(descriptions)).toEqual({
      NSFaceIDUsageDescription: expect.stringContaining(displayName),
      NSPhotoLibraryUsageDescription: expect.stringContaining(displayName),
      // A web view's own menus reach these three, and iOS ends an app that lacks the description.
      NSCameraUsageDescription: expect.stringContaining(displayName),
      NSMicrophoneUsageDescription: expect.stringContaining(displayName),
      NSPhotoLibraryAddUsageDescription: expect.stringContaining(displayName),
    });
  });

  test('supports all four orientations on an iPad', () => {
    expect(new Set(info['UISupportedInterfaceOrientations~ipad']).size).toBe(4);
  });
});

test('the Share Extension accepts text and one link', () => {
  const { NSExtension } = readPropertyList('ios/ShareExtension/Info.plist');

  expect(NSExtension).toMatchObject({
    NSExtensionPointIdentifier: 'com.apple.share-services',
    NSExtensionAttributes: {
      NSExtensionActivationRule: {
        NSExtensionActivationSupportsText: true,
        NSExtensionActivationSupportsWebURLWithMaxCount: 1,
      },
    },
  });
});

describe.each(['Formfern', 'ShareExtension'])('%s', targetName => {
  const directory = `ios/${targetName}`;
  const privacy = readPropertyList(`${directory}/PrivacyInfo.xcprivacy`);

  test('has the display name of app.json', () => {
    const info = readPropertyList(`${directory}/Info.plist`);

    expect(info.CFBundleDisplayName).toBe(displayName);
  });

  test('declares no tracking', () => {
    expect(privacy.NSPrivacyTracking).toBe(false);
  });

  test('declares the reason for using the UserDefaults of an App Group', () => {
    expect(privacy.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['1C8F.1']),
    });
  });
});

test('the app icon is an opaque square of 1024 pixels', () => {
  const [{ filename }] = readAssetContents('AppIcon.appiconset').images;

  expect(readPngHeader(`${ASSETS}/AppIcon.appiconset/${filename}`)).toEqual({
    width: 1024,
    height: 1024,
    isOpaque: true,
  });
});

describe('launch screen', () => {
  const storyboard = readXml('ios/Formfern/LaunchScreen.storyboard').document;
  const { view } = storyboard.scenes.scene.objects.viewController;

  test('has the light and dark backgrounds of the theme', () => {
    const { colors } = readAssetContents(`${view.color.name}.colorset`);

    expect(colors.map(({ color }) => formatHexColor(color.components))).toEqual(
      [lightColors.background, darkColors.background],
    );
  });

  test('has the 80 point logo at 2x and 3x', () => {
    const imageSet = `${view.subviews.imageView.image}.imageset`;

    const widths = readAssetContents(imageSet).images.map(
      ({ filename }) =>
        readPngHeader(`${ASSETS}/${imageSet}/${filename}`).width,
    );

    expect(widths).toEqual([160, 240]);
  });
});
