import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PBXCopyFilesBuildPhase, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import { execa } from 'execa';
import { AndroidConfig } from 'expo/config-plugins';
import { PNG } from 'pngjs';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { OFFLINE_EXPO_VARIABLES } from '../../dev/runner/expo';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'farhop-prebuild-'));
const projectDirectory = path.join(temporaryDirectory, 'mobile');

const SETTINGS = {
  EXPO_PUBLIC_WEB_ORIGIN: 'https://shop.farhop.example',
  IOS_BUNDLE_ID: 'example.farhop.ios',
  ANDROID_PACKAGE: 'example.farhop.android',
  APPLE_TEAM_ID: 'ABCDE12345',
  BUILD_NUMBER: '42',
};

/** Resizing the full-size icons takes 40 % of a prebuild's time, and no test reads the result. */
function shrinkIcons() {
  const iconDirectory = path.join(projectDirectory, 'assets/icons');
  const smallImage = PNG.sync.write(new PNG({ width: 8, height: 8 }));
  for (const name of readdirSync(iconDirectory)) {
    writeFileSync(path.join(iconDirectory, name), smallImage);
  }
}

// Prebuild writes into the project, so it runs in a copy.
beforeAll(async () => {
  const excludedPaths = ['ios', 'android', 'node_modules', '.env'].map((name) =>
    path.join('mobile', name),
  );
  cpSync('mobile', projectDirectory, {
    recursive: true,
    filter: (source) => !excludedPaths.includes(source),
  });
  shrinkIcons();
  symlinkSync(path.resolve('node_modules'), path.join(temporaryDirectory, 'node_modules'));
  await execa({
    cwd: projectDirectory,
    preferLocal: true,
    env: { ...OFFLINE_EXPO_VARIABLES, ...SETTINGS },
  })`expo prebuild --no-install --template ${path.resolve('node_modules/expo/template.tgz')}`;
}, 180_000);

afterAll(() => rmSync(temporaryDirectory, { recursive: true, force: true }));

function readProjectFile(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function listTargets() {
  const project = XcodeProject.open(
    path.join(projectDirectory, 'ios/Farhop.xcodeproj/project.pbxproj'),
  );
  return project.rootObject.props.targets.filter((target) => PBXNativeTarget.is(target));
}

function mapTargets(describeTarget: (target: PBXNativeTarget) => unknown) {
  return Object.fromEntries(
    listTargets().map((target) => [target.props.name, describeTarget(target)]),
  );
}

function getBuildSettings(target: PBXNativeTarget) {
  return target.getDefaultConfiguration().props.buildSettings;
}

async function readManifest() {
  const manifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return {
    ...manifest.manifest,
    application: AndroidConfig.Manifest.getMainApplicationOrThrow(manifest),
  };
}

describe('the generated Xcode project', () => {
  it('has the app, the widget, the watch app and the watch widget', () => {
    expect(mapTargets((target) => getBuildSettings(target).PRODUCT_BUNDLE_IDENTIFIER)).toEqual({
      Farhop: 'example.farhop.ios',
      ExpoWidgetsTarget: 'example.farhop.ios.widgets',
      FarhopWatch: 'example.farhop.ios.watchkitapp',
      FarhopWatchWidget: 'example.farhop.ios.watchkitapp.widget',
    });
  });

  it('embeds the watch widget in the watch app, and the other two in the phone app', () => {
    const embeddedProducts = mapTargets((target) =>
      target.props.buildPhases
        .filter((phase) => PBXCopyFilesBuildPhase.is(phase))
        .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef?.getDisplayName())),
    );

    expect(embeddedProducts).toEqual({
      Farhop: ['ExpoWidgetsTarget.appex', 'FarhopWatch.app'],
      ExpoWidgetsTarget: [],
      FarhopWatch: ['FarhopWatchWidget.appex'],
      FarhopWatchWidget: [],
    });
  });

  it('puts all four targets in one app group', () => {
    const appGroups = listTargets().map((target) =>
      readProjectFile(`ios/${getBuildSettings(target).CODE_SIGN_ENTITLEMENTS}`).match(
        /group\.[\w.]+/g,
      ),
    );

    expect(appGroups).toEqual(Array(4).fill(['group.example.farhop.ios']));
  });

  it('gives the app and its three extensions the build number', () => {
    const { Farhop, ...extensionNumbers } = mapTargets((target) =>
      String(getBuildSettings(target).CURRENT_PROJECT_VERSION),
    );

    expect(readProjectFile('ios/Farhop/Info.plist')).toMatch(
      /CFBundleVersion<\/key>\s*<string>42</,
    );
    expect(Object.values(extensionNumbers)).toEqual(['42', '42', '42']);
  });

  it('associates the web origin', () => {
    expect(readProjectFile('ios/Farhop/Farhop.entitlements')).toContain(
      'applinks:shop.farhop.example',
    );
  });

  it('offers bars and circles in two home-screen sizes and on the lock screen', () => {
    const source = readProjectFile('ios/ExpoWidgetsTarget/EsimWidget.swift');

    expect(source).toMatch(/case bars\s+case circles/);
    expect(source).toContain('[.systemSmall, .systemMedium, .accessoryRectangular]');
  });

  it('gives the widget a string catalog for its Edit sheet', () => {
    const resources = mapTargets((target) =>
      target
        .getResourcesBuildPhase()
        .props.files.map((file) => file.props.fileRef?.getDisplayName()),
    );
    const { strings } = JSON.parse(readProjectFile('ios/ExpoWidgetsTarget/Localizable.xcstrings'));

    expect(resources.ExpoWidgetsTarget).toEqual(['Localizable.xcstrings']);
    expect(strings.Circles.localizations.en.stringUnit.value).toBe('Circles');
  });
});

describe('the generated Android project', () => {
  it('has the build number as its versionCode', () => {
    expect(readProjectFile('android/app/build.gradle')).toContain('versionCode 42');
  });

  it('has a receiver for each widget size', async () => {
    const { application } = await readManifest();

    expect(application.receiver?.map((receiver) => receiver.$['android:name'])).toEqual([
      '.widget.EsimSmall',
      '.widget.EsimMedium',
    ]);
  });

  it.each(['esimsmall', 'esimmedium'])('opens the configuration activity for %s', async (name) => {
    const { application } = await readManifest();

    expect(application.activity?.map((activity) => activity.$['android:name'])).toContain(
      '.WidgetConfigurationActivity',
    );
    expect(readProjectFile(`android/app/src/main/res/xml/widgetprovider_${name}.xml`)).toContain(
      'android:configure="example.farhop.android.WidgetConfigurationActivity"',
    );
  });

  it('marks the widget descriptions as translatable', () => {
    expect(readProjectFile('android/app/src/main/res/values/strings.xml')).toContain(
      '<string name="widget_esimsmall_description">',
    );
  });

  it.each(['iw', 'in', 'zh+Hant'])('translates the widget descriptions in values-b+%s', (code) => {
    expect(
      readProjectFile(`android/app/src/main/res/values-b+${code}/widget_strings.xml`),
    ).toContain('widget_esimsmall_description');
  });

  it('verifies app links for /esim only', async () => {
    const { application } = await readManifest();
    const verifiedFilter = application.activity?.[0]?.['intent-filter']?.find(
      (filter) => filter.$?.['android:autoVerify'] === 'true',
    );

    expect(verifiedFilter?.data?.map((data) => Object.values(data.$).join(' '))).toEqual([
      'https shop.farhop.example /esim',
      'https shop.farhop.example /esim/',
    ]);
  });

  it('requests only network access and vibration, and removes overlay and storage access', async () => {
    const permissions = (await readManifest())['uses-permission'] ?? [];
    const listNames = (toolsNode?: string) =>
      permissions
        .filter(({ $ }) => $['tools:node'] === toolsNode)
        .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(listNames()).toEqual(['INTERNET', 'VIBRATE']);
    expect(listNames('remove')).toEqual(
      expect.arrayContaining([
        'SYSTEM_ALERT_WINDOW',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
      ]),
    );
  });

  it('includes the Wear module with its tile and strings', () => {
    expect(readProjectFile('android/settings.gradle')).toContain("include ':wear'");
    expect(readProjectFile('android/wear/src/main/AndroidManifest.xml')).toContain(
      '.EsimTileService',
    );
    expect(readProjectFile('android/wear/src/main/res/values/widget_strings.xml')).toContain(
      '<string name="open_phone_app">Open Farhop on your phone</string>',
    );
  });

  it('links the local module, but not the iOS widget library', async () => {
    const { stdout } = await execa({
      cwd: 'mobile',
      preferLocal: true,
    })`expo-modules-autolinking resolve --platform android --json`;

    expect(stdout).toContain('"packageName":"farhop-device"');
    expect(stdout).not.toMatch(/"packageName":"(expo-widgets|@expo\/ui)"/);
  }, 30_000);
});
