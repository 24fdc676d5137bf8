/**
 * In a browser a worklet can call any closure. On a phone it runs in another
 * runtime, where calling anything but a worklet or a host function throws.
 */

import path from 'node:path';
import ts from 'typescript';
import {PROJECT_DIRECTORY} from '../engine/paths';
import {findWorklets, listDescendants} from './workletFinder';

/** The types of the engine's free-standing JSI functions. */
const HOST_FUNCTION_TYPES = new Set(['SendTouch', 'ReadStatus']);

/** Their first argument runs on the JavaScript thread. */
const JS_THREAD_SCHEDULERS = new Set(['scheduleOnRN', 'runOnJS']);

/** Their function arguments run on the UI thread. */
const UI_THREAD_SCHEDULERS = new Set([
  'scheduleOnUI',
  'runOnUI',
  'useAnimatedProps',
  'useAnimatedReaction',
  'useAnimatedStyle',
  'useDerivedValue',
  'useFrameCallback',
]);

/** Library worklets, and the UI runtime's globals other than ECMAScript's. */
const UI_RUNTIME_NAMES = new Set([
  ...JS_THREAD_SCHEDULERS,
  'Easing',
  'cancelAnimation',
  'clamp',
  'console',
  'interpolate',
  'interpolateColor',
  'performance',
  'requestAnimationFrame',
  'withDelay',
  'withRepeat',
  'withSequence',
  'withSpring',
  'withTiming',
]);

const SHARED_VALUE_METHODS = new Set(['get', 'set', 'modify']);

type Reference = ts.Identifier | ts.PropertyAccessExpression;

function isReference(node: ts.Node): node is Reference {
  if (!ts.isIdentifier(node)) {
    return ts.isPropertyAccessExpression(node);
  }
  const isName = (node.parent as ts.NamedDeclaration).name === node;
  return !isName || ts.isShorthandPropertyAssignment(node.parent);
}

function isCallTo(
  node: ts.Node,
  names: ReadonlySet<string>,
): node is ts.CallExpression {
  return ts.isCallExpression(node) && names.has(node.expression.getText());
}

class WorkletAnalyzer {
  private readonly program: ts.Program;
  private readonly checker: ts.TypeChecker;
  private readonly worklets: ReadonlySet<ts.Node>;

  constructor(program: ts.Program, sourceFiles: readonly ts.SourceFile[]) {
    this.program = program;
    this.checker = program.getTypeChecker();
    this.worklets = new Set(
      sourceFiles.flatMap(sourceFile => findWorklets(sourceFile, this.checker)),
    );
  }

  /** Returns the functions that reach the UI thread and are not known to run there. */
  findUnsafeFunctions(sourceFile: ts.SourceFile): ts.Node[] {
    return listDescendants(sourceFile).filter(
      node =>
        this.reachesUiThread(node) &&
        this.isCallable(node) &&
        !this.runsOnUiThread(node),
    );
  }

  private reachesUiThread(node: ts.Node): boolean {
    const {parent} = node;
    if (isCallTo(parent, UI_THREAD_SCHEDULERS) && node !== parent.expression) {
      return true;
    }
    if (
      isCallTo(parent, JS_THREAD_SCHEDULERS) &&
      node === parent.arguments[0]
    ) {
      return false;
    }
    return isReference(node) && this.isWithinWorklet(node);
  }

  private isWithinWorklet(node: ts.Node): boolean {
    return (
      ts.findAncestor(node, ancestor => this.worklets.has(ancestor)) !==
      undefined
    );
  }

  private isCallable(node: ts.Node): boolean {
    const type = this.checker.getTypeAtLocation(node).getNonNullableType();
    return (
      type.getCallSignatures().length + type.getConstructSignatures().length > 0
    );
  }

  private runsOnUiThread(node: ts.Node): boolean {
    if (isCallTo(node, new Set(['useCallback']))) {
      return this.runsOnUiThread(node.arguments[0]);
    }
    if (!isReference(node)) {
      return this.isWithinWorklet(node);
    }
    const typeName =
      this.checker.getTypeAtLocation(node).aliasSymbol?.name ?? '';
    if (HOST_FUNCTION_TYPES.has(typeName)) {
      // A property access would make the worklet capture the whole engine object.
      return ts.isIdentifier(node) || !this.isWithinWorklet(node);
    }

    const declaration = this.findDeclaration(node);
    if (declaration === undefined) {
      return false;
    }
    if (declaration.getSourceFile().isDeclarationFile) {
      return this.isInUiRuntime(node, declaration.getSourceFile());
    }
    if (
      (ts.isVariableDeclaration(declaration) ||
        ts.isPropertyAssignment(declaration)) &&
      declaration.initializer
    ) {
      return this.runsOnUiThread(declaration.initializer);
    }
    // A destructured function may come from a captured object.
    return (
      !ts.isBindingElement(declaration) && this.isWithinWorklet(declaration)
    );
  }

  private isInUiRuntime(
    reference: Reference,
    declarationFile: ts.SourceFile,
  ): boolean {
    if (this.program.isSourceFileDefaultLibrary(declarationFile)) {
      return true;
    }
    if (ts.isIdentifier(reference)) {
      return UI_RUNTIME_NAMES.has(reference.text);
    }
    const isSharedValueMethod =
      declarationFile.fileName.includes('/react-native-reanimated/') &&
      SHARED_VALUE_METHODS.has(reference.name.text);
    return (
      isSharedValueMethod ||
      UI_RUNTIME_NAMES.has(reference.expression.getText())
    );
  }

  private findDeclaration(reference: Reference): ts.Declaration | undefined {
    const symbol = ts.isShorthandPropertyAssignment(reference.parent)
      ? this.checker.getShorthandAssignmentValueSymbol(reference.parent)
      : this.checker.getSymbolAtLocation(reference);
    const isImported = symbol?.flags === ts.SymbolFlags.Alias;
    const target = isImported ? this.checker.getAliasedSymbol(symbol) : symbol;
    return target?.valueDeclaration ?? target?.declarations?.[0];
  }
}

function describeProblem(node: ts.Node): string {
  const sourceFile = node.getSourceFile();
  const {line} = sourceFile.getLineAndCharacterOfPosition(node.getStart());
  const filePath = path.relative(PROJECT_DIRECTORY, sourceFile.fileName);
  return `${filePath}:${
    line + 1
  }: "${node.getText()}" is used on the UI thread, but is not known to be a worklet or a host function`;
}

/** Checks the worklets in `filePaths`, which default to the app's sources. */
export function checkWorklets(filePaths?: readonly string[]): string[] {
  const configPath = path.join(PROJECT_DIRECTORY, 'tsconfig.json');
  const {config} = ts.readConfigFile(configPath, ts.sys.readFile);
  const {fileNames, options} = ts.parseJsonConfigFileContent(
    config,
    ts.sys,
    PROJECT_DIRECTORY,
    undefined,
    configPath,
  );

  const program = ts.createProgram(filePaths ?? fileNames, options);
  const sourceFiles = program
    .getRootFileNames()
    .map(fileName => program.getSourceFile(fileName)!);
  const analyzer = new WorkletAnalyzer(program, sourceFiles);
  return sourceFiles
    .flatMap(sourceFile => analyzer.findUnsafeFunctions(sourceFile))
    .map(describeProblem);
}
