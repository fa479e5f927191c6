import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {
  PBXFileReference,
  PBXGroup,
  PBXVariantGroup,
  XcodeProject,
  type PBXNativeTarget,
} from '@bacons/xcode';
import {version} from '../../package.json';
import {
  APP_DIRECTORY,
  FONT_DIRECTORY,
  listFiles,
  PROJECT_DIRECTORY,
} from './files';

const EXPECTED_BUILD_SETTINGS = {
  CODE_SIGN_ENTITLEMENTS: 'Pulsehaus/Pulsehaus.entitlements',
  INFOPLIST_FILE: 'Pulsehaus/Info.plist',
  IPHONEOS_DEPLOYMENT_TARGET: '16.0',
  MARKETING_VERSION: version,
  TARGETED_DEVICE_FAMILY: '1',
};

const BUILD_INPUT_PATTERN = /\.(swift|storyboard|strings|ttf|xcprivacy)$/;

/** Returns the files of a group or file reference. A variant group holds one file per language. */
function getFilePaths(object: unknown, parentDirectory: string): string[] {
  if (PBXGroup.is(object) || PBXVariantGroup.is(object)) {
    const directory = path.join(parentDirectory, object.props.path ?? '');
    return object.props.children.flatMap(child =>
      getFilePaths(child, directory),
    );
  }

  // A reference with another source tree is a build product.
  return PBXFileReference.is(object) && object.props.sourceTree === '<group>'
    ? [path.join(parentDirectory, object.props.path ?? '')]
    : [];
}

function checkFileReferences(project: XcodeProject): void {
  for (const filePath of getFilePaths(
    project.rootObject.props.mainGroup,
    'ios',
  )) {
    const isCreatedByPodInstall = filePath.startsWith('ios/Pods/');
    assert(
      isCreatedByPodInstall || existsSync(filePath),
      `The project refers to missing ${filePath}`,
    );
  }
}

function checkBuildPhases(target: PBXNativeTarget): void {
  const builtPaths = target.props.buildPhases
    .flatMap(phase => phase.props.files)
    .flatMap(buildFile => getFilePaths(buildFile.props.fileRef, ''));
  const expectedPaths = [APP_DIRECTORY, FONT_DIRECTORY]
    .flatMap(listFiles)
    .filter(filePath => BUILD_INPUT_PATTERN.test(filePath))
    .concat(`${APP_DIRECTORY}/Images.xcassets`);

  for (const filePath of expectedPaths) {
    // A built path is relative to its group.
    const isBuilt = builtPaths.some(builtPath =>
      filePath.endsWith(`/${builtPath}`),
    );
    assert(isBuilt, `${filePath} is in no build phase`);
  }
}

function checkBuildSettings(target: PBXNativeTarget): void {
  for (const {props} of target.props.buildConfigurationList.props
    .buildConfigurations) {
    const settings = new Map<string, unknown>(
      Object.entries(props.buildSettings),
    );

    for (const [key, expected] of Object.entries(EXPECTED_BUILD_SETTINGS)) {
      const actual = String(settings.get(key));
      assert(
        actual === expected,
        `${props.name}: ${key} is ${actual}, expected ${expected}`,
      );
    }
  }
}

export function checkXcodeProject(): void {
  const project = XcodeProject.open(
    path.resolve(PROJECT_DIRECTORY, 'project.pbxproj'),
  );
  const target = project.rootObject.getMainAppTarget('ios');
  assert(target, 'The project has no iOS app target');

  checkFileReferences(project);
  checkBuildPhases(target);
  checkBuildSettings(target);
}
