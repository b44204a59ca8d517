import { XcodeProject } from '@bacons/xcode';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { version } from '../../package.json';
import { readPropertyList, readXml } from './projectFiles';

const { targets } = XcodeProject.open(
  path.resolve('ios/Formfern.xcodeproj/project.pbxproj'),
).rootObject.props;

function getTarget(targetName) {
  return targets.find(target => target.props.name === targetName).props;
}

function getBuildSettings(targetName, configurationName) {
  const { buildConfigurations } =
    getTarget(targetName).buildConfigurationList.props;
  return buildConfigurations.find(
    ({ props }) => props.name === configurationName,
  ).props.buildSettings;
}

function listPhaseFiles(targetName, phaseType) {
  const phase = getTarget(targetName).buildPhases.find(
    ({ props }) => props.isa === phaseType,
  );
  return phase.props.files.map(buildFile => buildFile.props.fileRef);
}

function listPhaseFileNames(targetName, phaseType) {
  return listPhaseFiles(targetName, phaseType).map(file =>
    path.basename(file.props.path),
  );
}

describe.each([
  ['Formfern', 'app.formfern'],
  ['ShareExtension', 'app.formfern.ShareExtension'],
])('target %s', (targetName, bundleId) => {
  test('compiles every Swift file of its directory', () => {
    const expected = readdirSync(`ios/${targetName}`).filter(name =>
      name.endsWith('.swift'),
    );

    expect(
      listPhaseFileNames(targetName, 'PBXSourcesBuildPhase').sort(),
    ).toEqual(expected);
  });

  test('builds only files that exist', () => {
    const missingPaths = ['PBXSourcesBuildPhase', 'PBXResourcesBuildPhase']
      .flatMap(phaseType => listPhaseFiles(targetName, phaseType))
      .map(file => file.getRealPath())
      .filter(filePath => !existsSync(filePath));

    expect(missingPaths).toEqual([]);
  });

  test('bundles its privacy manifest', () => {
    expect(listPhaseFileNames(targetName, 'PBXResourcesBuildPhase')).toContain(
      'PrivacyInfo.xcprivacy',
    );
  });

  describe.each(['Debug', 'Release'])('in %s', configurationName => {
    const settings = getBuildSettings(targetName, configurationName);

    test(`has the bundle id ${bundleId}`, () => {
      expect(settings.PRODUCT_BUNDLE_IDENTIFIER).toBe(bundleId);
    });

    test('has the version of package.json', () => {
      expect(settings.MARKETING_VERSION).toBe(version);
    });

    test('is entitled to the App Group only', () => {
      expect(
        readPropertyList(`ios/${settings.CODE_SIGN_ENTITLEMENTS}`),
      ).toEqual({
        'com.apple.security.application-groups': ['group.app.formfern'],
      });
    });

    test('takes the signing team from the environment', () => {
      expect(settings.DEVELOPMENT_TEAM).toBe('$(FORMFERN_APPLE_TEAM_ID)');
    });
  });
});

test('the app builds and embeds the Share Extension', () => {
  const [dependency] = getTarget('Formfern').dependencies;

  expect(dependency.props.target.props.name).toBe('ShareExtension');
  expect(listPhaseFileNames('Formfern', 'PBXCopyFilesBuildPhase')).toEqual([
    'ShareExtension.appex',
  ]);
});

test('the app bundles the fonts that Info.plist registers', () => {
  const { UIAppFonts } = readPropertyList('ios/Formfern/Info.plist');

  expect(listPhaseFileNames('Formfern', 'PBXResourcesBuildPhase')).toEqual(
    expect.arrayContaining(UIAppFonts),
  );
});

test('only the Debug configuration bundles the development entry', () => {
  expect(getBuildSettings('Formfern', 'Debug').ENTRY_FILE).toBe(
    'dev/index.tsx',
  );
  expect(getBuildSettings('Formfern', 'Release').ENTRY_FILE).toBeUndefined();
});

describe('Info.plist of the app', () => {
  function readInfoPlist(configurationName) {
    const { INFOPLIST_FILE } = getBuildSettings('Formfern', configurationName);
    return readPropertyList(`ios/${INFOPLIST_FILE}`);
  }

  test('forbids cleartext traffic in Release', () => {
    expect(readInfoPlist('Release').NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
    });
  });

  test('permits cleartext traffic only to loopback in Debug', () => {
    const exception = { NSExceptionAllowsInsecureHTTPLoads: true };

    expect(readInfoPlist('Debug').NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSExceptionDomains: { '127.0.0.1': exception, localhost: exception },
    });
  });

  test('differs between Debug and Release only in transport security', () => {
    expect(readInfoPlist('Debug')).toEqual({
      ...readInfoPlist('Release'),
      NSAppTransportSecurity: expect.anything(),
    });
  });
});

test('the scheme archives the Release configuration', () => {
  const { Scheme } = readXml(
    'ios/Formfern.xcodeproj/xcshareddata/xcschemes/Formfern.xcscheme',
  );

  expect(Scheme.ArchiveAction.buildConfiguration).toBe('Release');
});
