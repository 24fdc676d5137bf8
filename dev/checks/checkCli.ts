/** Runs every check of the phone builds that needs neither Apple's SDK nor Android's. */

import {mkdirSync, rmSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY} from '../engine/paths';
import {runCli} from '../runCli';
import {checkReleaseBundle} from './bundleCheck';
import {runCodegen} from './codegen';
import {checkJsiBinding} from './jsiCheck';
import {checkSpecImplementations} from './specCheck';
import {
  checkShellBrackets,
  checkShellFormatting,
  checkSwiftAndKotlinSyntax,
} from './syntaxCheck';
import {checkTargetMembership} from './targetCheck';
import {checkWorklets} from './workletCheck';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/checks');

/** Returns a description of each problem. */
type Check = () => string[] | Promise<string[]>;

// In order: the two checks after codegen read its output.
const CHECKS: Record<string, Check> = {
  Codegen: () => runCodegen(OUTPUT_DIRECTORY),
  'Spec implementations': () =>
    checkSpecImplementations(PROJECT_DIRECTORY, OUTPUT_DIRECTORY),
  'JSI binding': () => checkJsiBinding(OUTPUT_DIRECTORY),
  'Xcode project and target membership': () =>
    checkTargetMembership(PROJECT_DIRECTORY),
  'Swift and Kotlin syntax': () => checkSwiftAndKotlinSyntax(PROJECT_DIRECTORY),
  'Objective-C++ and JNI brackets': () => checkShellBrackets(PROJECT_DIRECTORY),
  'Objective-C++ and JNI formatting': () =>
    checkShellFormatting(PROJECT_DIRECTORY),
  Worklets: () => checkWorklets(),
  'iOS release bundle': () => checkReleaseBundle('ios', OUTPUT_DIRECTORY),
  'Android release bundle': () =>
    checkReleaseBundle('android', OUTPUT_DIRECTORY),
};

async function collectProblems(check: Check): Promise<string[]> {
  try {
    return await check();
  } catch (error) {
    return [(error as Error).message];
  }
}

runCli(async () => {
  rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

  let failureCount = 0;
  for (const [name, check] of Object.entries(CHECKS)) {
    const problems = await collectProblems(check);
    console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
    problems.forEach(problem => console.log(`  ${problem}`));
    failureCount += problems.length === 0 ? 0 : 1;
  }
  if (failureCount > 0) {
    throw new Error(`${failureCount} of the platform checks failed`);
  }
});
