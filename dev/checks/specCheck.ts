/** Compares the interfaces that codegen generates from src/specs/ with their implementations. */

import path from 'node:path';
import {IOS_CODEGEN_DIRECTORY, JAVA_CODEGEN_DIRECTORY} from './codegen';
import {
  listCaptures,
  readSourceFiles,
  readText,
  type SourceFile,
} from './projectFiles';

type Language = 'C++' | 'Objective-C++' | 'Kotlin';

/** A spec that is not listed needs an Objective-C++ and a Kotlin implementation. */
const SPEC_LANGUAGES: Partial<Record<string, Language[]>> = {
  NativeEngine: ['C++'],
  NativeBluetoothMidi: ['Objective-C++'],
  NativeICloudDrive: ['Objective-C++'],
  NativeLibraryDirectory: ['Objective-C++'],
  NativeDriveAuthorization: ['Kotlin'],
};

interface SpecContext {
  specName: string;
  projectDirectory: string;
  codegenDirectory: string;
}

interface MemberLists {
  expected: string[];
  actual: string[];
}

/** Returns the code, without comments, of the first file that contains `marker`. */
function findCode(files: readonly SourceFile[], marker: string): string {
  const texts = files.map(({text}) =>
    text.replace(/\/\*.*?\*\/|(?<=^|\s)\/\/[^\n]*/gs, ''),
  );
  return texts.find(text => text.includes(marker)) ?? '';
}

function extractSection(
  text: string,
  startMarker: string,
  endMarker: string,
): string {
  return text.split(startMarker)[1]?.split(endMarker)[0] ?? '';
}

function listEmitters(code: string): string[] {
  return listCaptures(code, /\b(emitOn\w+)/g);
}

function listSelectors(code: string): string[] {
  return listCaptures(code, /^- \([^)]*\)([^;{]+)/gm).map(
    signature => signature.match(/\w+:(?=\()/g)?.join('') ?? signature.trim(),
  );
}

/** `pattern` captures a method's name and its parameter list. */
function listMethodsWithArity(code: string, pattern: RegExp): string[] {
  return [...code.matchAll(pattern)].map(([, name, parameters]) => {
    const parameterCount = parameters
      .split(',')
      .filter(parameter => parameter.trim() !== '').length;
    return `${name} (arity ${parameterCount})`;
  });
}

function listCppMembers({
  specName,
  projectDirectory,
  codegenDirectory,
}: SpecContext): MemberLists {
  const header = readText(
    codegenDirectory,
    `${IOS_CODEGEN_DIRECTORY}/GatefoldSpecsJSI.h`,
  );
  const baseClass = extractSection(
    header,
    `JSI_EXPORT ${specName}CxxSpec`,
    '\n};',
  );
  const code = findCode(
    readSourceFiles(projectDirectory, 'engine/bindings/jsi', /\.cpp$/),
    `${specName}CxxSpec`,
  );
  return {
    expected: listCaptures(baseClass, /methodMap_\["(\w+)"\]/g),
    actual: listCaptures(code, /Module::(\w+)\(/g),
  };
}

function listObjectiveCMembers({
  specName,
  projectDirectory,
  codegenDirectory,
}: SpecContext): MemberLists {
  const header = readText(
    codegenDirectory,
    `${IOS_CODEGEN_DIRECTORY}/GatefoldSpecs/GatefoldSpecs.h`,
  );
  const protocol = extractSection(header, `@protocol ${specName}Spec `, '@end');
  const baseClass = extractSection(
    header,
    `@interface ${specName}SpecBase `,
    '@end',
  );
  const code = findCode(
    readSourceFiles(projectDirectory, 'ios', /\.mm$/),
    `RCT_EXPORT_MODULE(${specName})`,
  );
  return {
    expected: [...listSelectors(protocol), ...listEmitters(baseClass)],
    actual: [...listSelectors(code), ...listEmitters(code)],
  };
}

function listKotlinMembers({
  specName,
  projectDirectory,
  codegenDirectory,
}: SpecContext): MemberLists {
  const baseClass = findCode(
    readSourceFiles(codegenDirectory, JAVA_CODEGEN_DIRECTORY, /\.java$/),
    `class ${specName}Spec `,
  );
  const code = findCode(
    readSourceFiles(projectDirectory, 'android', /\.kt$/),
    `${specName}Spec(`,
  );
  return {
    expected: [
      ...listMethodsWithArity(
        baseClass,
        /public abstract [^(\n]+ (\w+)\(([^)]*)\);/g,
      ),
      ...listEmitters(baseClass),
    ],
    actual: [
      ...listMethodsWithArity(code, /override fun (\w+)\(([^)]*)\)/g),
      ...listEmitters(code),
    ],
  };
}

const MEMBER_LISTERS: Record<Language, (context: SpecContext) => MemberLists> =
  {
    'C++': listCppMembers,
    'Objective-C++': listObjectiveCMembers,
    Kotlin: listKotlinMembers,
  };

/** Codegen does not see inside the object that `NativeEngine.createBinding` returns. */
function listEngineBindingMembers(projectDirectory: string): MemberLists {
  const declaration = readText(
    projectDirectory,
    'src/services/engine/engineBinding.ts',
  );
  const code = findCode(
    readSourceFiles(projectDirectory, 'engine/bindings/jsi', /\.cpp$/),
    'class BindingBuilder',
  );
  return {
    expected: listCaptures(declaration, /^ {2}(\w+)[(:]/gm),
    actual: listCaptures(code, /builder\.define\w+\(\s*"(\w+)"/g),
  };
}

function describeMissingMembers(
  interfaceName: string,
  language: Language,
  {expected, actual}: MemberLists,
): string[] {
  if (expected.length === 0) {
    return [
      `${interfaceName}: no members were found in its ${language} interface`,
    ];
  }
  return expected
    .filter(member => !actual.includes(member))
    .map(
      member => `${interfaceName}: ${member} has no ${language} implementation`,
    );
}

export function checkSpecImplementations(
  projectDirectory: string,
  codegenDirectory: string,
): string[] {
  const specNames = readSourceFiles(
    projectDirectory,
    'src/specs',
    /^Native.*\.ts$/,
  ).map(({filePath}) => path.parse(filePath).name);
  const specProblems = specNames.flatMap(specName => {
    const languages = SPEC_LANGUAGES[specName] ?? ['Objective-C++', 'Kotlin'];
    const context = {specName, projectDirectory, codegenDirectory};
    return languages.flatMap(language =>
      describeMissingMembers(
        specName,
        language,
        MEMBER_LISTERS[language](context),
      ),
    );
  });
  const bindingMembers = listEngineBindingMembers(projectDirectory);
  return [
    ...specProblems,
    ...describeMissingMembers('EngineBinding', 'C++', bindingMembers),
  ];
}
