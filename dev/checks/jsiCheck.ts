import path from 'node:path';
import {PROJECT_DIRECTORY} from '../engine/paths';
import {runCommand} from '../runCommand';
import {IOS_CODEGEN_DIRECTORY} from './codegen';
import {readSourceFiles} from './projectFiles';

const REACT_COMMON_DIRECTORY = 'node_modules/react-native/ReactCommon';

/** Compiles the binding and its TurboModule against React Native's headers. Rejects on a warning. */
export async function checkJsiBinding(
  codegenDirectory: string,
): Promise<string[]> {
  const includeDirectories = [
    REACT_COMMON_DIRECTORY,
    `${REACT_COMMON_DIRECTORY}/callinvoker`,
    `${REACT_COMMON_DIRECTORY}/jsi`,
    `${REACT_COMMON_DIRECTORY}/react/nativemodule/core`,
    path.join(codegenDirectory, IOS_CODEGEN_DIRECTORY),
    path.join(__dirname, 'include'),
  ];
  const sourceFiles = readSourceFiles(
    PROJECT_DIRECTORY,
    'engine/bindings/jsi',
    /\.cpp$/,
  );
  await runCommand(
    'clang++-22',
    [
      ...['-std=c++20', '-fsyntax-only', '-Wall', '-Wextra', '-Werror'],
      '-Iengine',
      ...includeDirectories.map(directory => `-isystem${directory}`),
      ...sourceFiles.map(({filePath}) => filePath),
    ],
    PROJECT_DIRECTORY,
  );
  return [];
}
