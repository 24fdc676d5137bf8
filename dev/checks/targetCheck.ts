/** Checks that each platform's build compiles every native source file that is meant for it. */

import {existsSync} from 'node:fs';
import path from 'node:path';
import {PBXFileReference, PBXNativeTarget, XcodeProject} from '@bacons/xcode';
import {listCaptures, readSourceFiles, readText} from './projectFiles';

const SOURCE_NAME_PATTERN = /\.(c|cpp|java|kt|mm?|swift)$/;

/** The parts of engine/ that run only on a development machine. */
const DEVELOPMENT_GLOB = 'engine/{bench,bindings/c,tests}/**';

/** Gradle's default source set, and the sources that React Native's CMake script adds. */
const ANDROID_APP_GLOBS = [
  'android/app/src/main/java/**/*.{java,kt}',
  'android/app/src/main/jni/*.cpp',
];

function listSourcePaths(
  projectDirectory: string,
  platformDirectory: string,
): string[] {
  return ['engine', platformDirectory]
    .flatMap(directory =>
      readSourceFiles(projectDirectory, directory, SOURCE_NAME_PATTERN),
    )
    .map(({filePath}) => filePath)
    .filter(filePath => !path.posix.matchesGlob(filePath, DEVELOPMENT_GLOB));
}

function listXcodeSourcePaths(projectDirectory: string): string[] {
  const project = XcodeProject.open(
    path.join(projectDirectory, 'ios/Gatefold.xcodeproj/project.pbxproj'),
  );
  return project.rootObject.props.targets
    .filter(target => PBXNativeTarget.is(target))
    .flatMap(target => target.getSourcesBuildPhase().props.files)
    .map(buildFile => buildFile.props.fileRef)
    .filter(reference => PBXFileReference.is(reference))
    .map(reference => path.relative(projectDirectory, reference.getRealPath()));
}

function listPodGlobs(projectDirectory: string): string[] {
  const podspec = readText(projectDirectory, 'engine/GatefoldEngine.podspec');
  const [sourceList = ''] = listCaptures(podspec, /source_files = \[(.*?)\]/gs);
  return listCaptures(sourceList, /'(.+?)'/g).map(glob => `engine/${glob}`);
}

function listCmakeGlobs(projectDirectory: string): string[] {
  const engineScript = readText(projectDirectory, 'engine/CMakeLists.txt');
  const appScript = readText(
    projectDirectory,
    'android/app/src/main/jni/CMakeLists.txt',
  );
  return [
    ...listCaptures(engineScript, /([\w/*]+\.cpp)/g),
    ...listCaptures(appScript, /\$\{engine_directory\}\/([\w/*]+\.cpp)/g),
  ].map(glob => `engine/${glob}`);
}

function findUnbuiltSources(
  projectDirectory: string,
  platform: 'ios' | 'android',
  builtGlobs: readonly string[],
): string[] {
  return listSourcePaths(projectDirectory, platform)
    .filter(
      filePath =>
        !builtGlobs.some(glob => path.posix.matchesGlob(filePath, glob)),
    )
    .map(filePath => `${filePath} is in no ${platform} target`);
}

export function checkTargetMembership(projectDirectory: string): string[] {
  const xcodePaths = listXcodeSourcePaths(projectDirectory);
  const iosGlobs = [...xcodePaths, ...listPodGlobs(projectDirectory)];
  const androidGlobs = [
    ...ANDROID_APP_GLOBS,
    ...listCmakeGlobs(projectDirectory),
  ];
  return [
    ...xcodePaths
      .filter(filePath => !existsSync(path.join(projectDirectory, filePath)))
      .map(
        filePath => `${filePath} is in the Xcode project but does not exist`,
      ),
    ...findUnbuiltSources(projectDirectory, 'ios', iosGlobs),
    ...findUnbuiltSources(projectDirectory, 'android', androidGlobs),
  ];
}
