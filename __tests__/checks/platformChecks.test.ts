import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {findDevelopmentSources} from '../../dev/checks/bundleCheck';
import {runCodegen} from '../../dev/checks/codegen';
import {readSourceFiles} from '../../dev/checks/projectFiles';
import {checkSpecImplementations} from '../../dev/checks/specCheck';
import {
  checkShellBrackets,
  checkSwiftAndKotlinSyntax,
} from '../../dev/checks/syntaxCheck';
import {checkTargetMembership} from '../../dev/checks/targetCheck';
import {PROJECT_DIRECTORY} from '../../dev/engine/paths';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/com/gatefold';

let projectCopy;

function writeProjectFile(filePath, text) {
  mkdirSync(path.join(projectCopy, filePath, '..'), {recursive: true});
  writeFileSync(path.join(projectCopy, filePath), text);
}

function replaceInProjectFile(filePath, pattern, replacement) {
  const text = readFileSync(path.join(projectCopy, filePath), 'utf8');
  writeProjectFile(filePath, text.replaceAll(pattern, replacement));
}

beforeEach(() => {
  projectCopy = mkdtempSync(path.join(tmpdir(), 'gatefold-checks-'));
  const files = ['android', 'engine', 'ios', 'src'].flatMap(directory =>
    readSourceFiles(
      PROJECT_DIRECTORY,
      directory,
      /\.(cpp|kt|mm|pbxproj|podspec|swift|ts|txt)$/,
    ),
  );
  for (const {filePath} of files) {
    cpSync(
      path.join(PROJECT_DIRECTORY, filePath),
      path.join(projectCopy, filePath),
    );
  }
});

afterEach(() => rmSync(projectCopy, {recursive: true}));

describe('release bundle', () => {
  const toAbsolutePaths = filePaths =>
    filePaths.map(filePath => path.join(PROJECT_DIRECTORY, filePath));

  test("reports a source from the project's dev/ but not from a package's", () => {
    const sources = toAbsolutePaths([
      'index.js',
      'node_modules/a/dev/b.js',
      'dev/standIns/memoryCloud.ts',
    ]);
    expect(findDevelopmentSources(sources)).toEqual([
      'dev/standIns/memoryCloud.ts is in the release bundle',
    ]);
  });

  test('reports a source map whose paths are not in the project', () => {
    expect(findDevelopmentSources(['/elsewhere/index.js'])).toHaveLength(1);
  });
});

describe('target membership', () => {
  test.each([
    ['ios/App/Unlisted.swift', 'ios'],
    ['ios/Shared/Unlisted.mm', 'ios'],
    ['engine/unlisted/Unlisted.cpp', 'ios'],
    ['engine/dsp/nested/Unlisted.cpp', 'android'],
    ['android/app/src/main/jni/nested/Unlisted.cpp', 'android'],
    ['android/app/Unlisted.kt', 'android'],
  ])('reports %s', (filePath, platform) => {
    writeProjectFile(filePath, '');
    expect(checkTargetMembership(projectCopy)).toContain(
      `${filePath} is in no ${platform} target`,
    );
  });

  test('reports a target source that does not exist', () => {
    rmSync(path.join(projectCopy, 'ios/App/AppDelegate.swift'));
    expect(checkTargetMembership(projectCopy)).toContain(
      'ios/App/AppDelegate.swift is in the Xcode project but does not exist',
    );
  });

  test('throws on a malformed Xcode project', () => {
    replaceInProjectFile(
      'ios/Gatefold.xcodeproj/project.pbxproj',
      'objects = {',
      'objects = (',
    );
    expect(() => checkTargetMembership(projectCopy)).toThrow();
  });
});

describe('syntax', () => {
  test.each([
    ['ios/StrayToken.swift', 'let value = = 1\n'],
    ['ios/MissingBrace.swift', 'func run() {\n  print(1)\n'],
    ['android/StrayToken.kt', 'val value = = 1\n'],
    ['android/MissingBrace.kt', 'fun run() {\n  println(1)\n'],
    ['android/MissingParenthesis.kt', 'fun run(count: Int {\n}\n'],
  ])('reports %s', (filePath, text) => {
    writeProjectFile(filePath, text);
    expect(checkSwiftAndKotlinSyntax(projectCopy)).toContainEqual(
      expect.stringContaining(filePath),
    );
  });
});

describe('brackets', () => {
  test('reports a mismatch in code, but not in a comment or a string', () => {
    writeProjectFile('ios/Valid.mm', '// 1)\nvoid run() { log(@"[//"); }\n');
    writeProjectFile('ios/Invalid.mm', 'void run() { [self log:(1]); }\n');
    expect(checkShellBrackets(projectCopy)).toEqual([
      'ios/Invalid.mm: mismatched brackets',
    ]);
  });
});

describe('spec implementations', () => {
  let codegenDirectory;

  beforeAll(async () => {
    codegenDirectory = mkdtempSync(path.join(tmpdir(), 'gatefold-codegen-'));
    await runCodegen(codegenDirectory);
  });

  afterAll(() => rmSync(codegenDirectory, {recursive: true}));

  test.each([
    [
      'a Kotlin method that is commented out',
      `${KOTLIN_DIRECTORY}/midi/MidiInputModule.kt`,
      'override fun listDevices',
      '// override fun listDevices',
      'NativeMidiInput: listDevices (arity 1) has no Kotlin implementation',
    ],
    [
      'a Kotlin event that is never emitted',
      `${KOTLIN_DIRECTORY}/midi/MidiInputModule.kt`,
      'emitOnNote',
      'println',
      'NativeMidiInput: emitOnNote has no Kotlin implementation',
    ],
    [
      'a misspelled selector part',
      'ios/App/Midi/GFMidiInputModule.mm',
      'reject:',
      'rejecter:',
      'NativeMidiInput: listDevices:reject: has no Objective-C++ implementation',
    ],
    [
      'a module exported under another name',
      'ios/App/Midi/GFBluetoothMidiModule.mm',
      '(NativeBluetoothMidi)',
      '(Bluetooth)',
      'NativeBluetoothMidi: openPairing has no Objective-C++ implementation',
    ],
    [
      'a missing host function',
      'engine/bindings/jsi/EngineBinding.cpp',
      '"nudgeClock"',
      '"nudge"',
      'EngineBinding: nudgeClock has no C++ implementation',
    ],
  ])(
    'reports %s',
    (_description, filePath, pattern, replacement, expectedProblem) => {
      replaceInProjectFile(filePath, pattern, replacement);
      expect(checkSpecImplementations(projectCopy, codegenDirectory)).toEqual([
        expectedProblem,
      ]);
    },
  );
});
