import { readdirSync } from 'node:fs';
import path from 'node:path';
import { displayName } from '../../app.json';
import { version } from '../../package.json';
import { URL_SCHEME } from '../../src/platform/native/urlScheme';
import { darkColors, lightColors } from '../../src/theme/colors';
import { readPngHeader, readText, readXml } from './projectFiles';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCES = 'android/app/src/main/res';

const { manifest } = readXml(MANIFEST_PATH);
const { application } = manifest;
const buildScript = readText('android/app/build.gradle');
const resourcePaths = readdirSync(RESOURCES, { recursive: true })
  .filter(entry => path.extname(entry))
  .map(entry => path.join(RESOURCES, entry));

/** Returns references such as "@color/primary" for the resources that a file defines. */
function listDefinedResources(resourcePath) {
  const { dir, name } = path.parse(resourcePath);
  const [directoryType] = path.basename(dir).split('-');
  if (directoryType !== 'values') {
    return [`@${directoryType}/${name}`];
  }
  return Object.entries(readXml(resourcePath).resources).flatMap(
    ([type, elements]) =>
      [elements].flat().map(element => `@${type}/${element.name}`),
  );
}

describe('manifest', () => {
  const permissions = manifest['uses-permission'];

  test('requests only the network permission', () => {
    const requested = permissions.filter(({ node }) => node !== 'remove');

    expect(requested).toEqual([{ name: 'android.permission.INTERNET' }]);
  });

  test.each([
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'ACCESS_WIFI_STATE',
  ])('removes the merged permission %s', name => {
    expect(permissions).toContainEqual({
      name: `android.permission.${name}`,
      node: 'remove',
    });
  });

  test('disables backup', () => {
    expect(application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  test('excludes internal storage from a transfer to another device', () => {
    const rules = readXml(`${RESOURCES}/xml/data_extraction_rules.xml`);
    const { exclude } = rules['data-extraction-rules']['device-transfer'];

    expect(exclude.map(({ domain }) => domain)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
    ]);
  });

  test('keeps the layout left to right in every device language', () => {
    expect(application.supportsRtl).toBe('false');
  });

  test('forbids cleartext traffic in release builds', () => {
    expect(application.usesCleartextTraffic).toBe('false');
    expect(application.networkSecurityConfig).toBeUndefined();
  });

  test('permits cleartext traffic only to loopback in debug builds', () => {
    const config = readXml(
      'android/app/src/debug/res/xml/network_security_config.xml',
    )['network-security-config'];
    const hosts = config['domain-config'].domain.map(({ text }) => text);

    expect(config['base-config'].cleartextTrafficPermitted).toBe('false');
    expect(hosts).toEqual(['127.0.0.1', 'localhost', '10.0.2.2']);
  });

  test('receives shared text in the running activity', () => {
    expect(application.activity.launchMode).toBe('singleTask');
    expect(application.activity['intent-filter']).toContainEqual({
      action: { name: 'android.intent.action.SEND' },
      category: { name: 'android.intent.category.DEFAULT' },
      data: { mimeType: 'text/plain' },
    });
  });

  test('requests the backported photo picker', () => {
    expect(application.service).toMatchObject({
      name: 'com.google.android.gms.metadata.ModuleDependencies',
      'meta-data': { name: 'photopicker_activity:0:required' },
    });
  });

  test('uses the soft input mode that the keyboard controller needs', () => {
    expect(application.activity.windowSoftInputMode).toBe('adjustResize');
  });
});

describe('build script', () => {
  test('has the version of package.json', () => {
    expect(buildScript).toContain(`versionName "${version}"`);
  });

  test('registers the scheme of the sign-in redirect', () => {
    expect(buildScript).toContain(`appAuthRedirectScheme: "${URL_SCHEME}"`);
  });
});

describe('resources', () => {
  test('define everything that is referenced', () => {
    const defined = resourcePaths.flatMap(listDefinedResources);

    const missing = [MANIFEST_PATH, ...resourcePaths]
      .filter(filePath => filePath.endsWith('.xml'))
      .map(filePath => JSON.stringify(readXml(filePath)))
      .flatMap(content => content.match(/@\w+\/\w+/g) ?? [])
      // AppCompat defines the names that start with abc_.
      .filter(reference => !reference.includes('/abc_'))
      .filter(reference => !defined.includes(reference));

    expect(missing).toEqual([]);
  });

  test('name the app as app.json does', () => {
    const { resources } = readXml(`${RESOURCES}/values/strings.xml`);

    expect(resources.string).toEqual({ name: 'app_name', text: displayName });
  });

  test.each([
    ['values', lightColors],
    ['values-night', darkColors],
  ])('in %s have the colors of the theme', (directory, themeColors) => {
    const { resources } = readXml(`${RESOURCES}/${directory}/colors.xml`);
    const entries = resources.color.map(({ name, text }) => [name, text]);

    expect(themeColors).toMatchObject(Object.fromEntries(entries));
  });

  test('include an adaptive icon with a monochrome layer', () => {
    const icon = readXml(`${RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`);

    expect(Object.keys(icon['adaptive-icon'])).toEqual([
      'background',
      'foreground',
      'monochrome',
    ]);
  });

  test.each([
    ['mdpi', 48],
    ['hdpi', 72],
    ['xhdpi', 96],
    ['xxhdpi', 144],
    ['xxxhdpi', 192],
  ])('include a %s icon of %i pixels', (density, size) => {
    const icon = readPngHeader(
      `${RESOURCES}/mipmap-${density}/ic_launcher.png`,
    );

    expect(icon).toMatchObject({ width: size, height: size });
  });
});
