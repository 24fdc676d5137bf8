import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage, type SgNode} from '@ast-grep/napi';
import {runCommand} from '../runCommand';
import {readSourceFiles, type SourceFile} from './projectFiles';

registerDynamicLanguage({kotlin, swift});

function listErrorNodes(parent: SgNode): SgNode[] {
  return parent.children().flatMap(node => {
    const {start, end} = node.range();
    // The parser recovers from a missing token by inserting it with no width.
    const isMissingToken = node.isLeaf() && start.index === end.index;
    return node.kind() === 'ERROR' || isMissingToken
      ? [node]
      : listErrorNodes(node);
  });
}

function findSyntaxErrors({filePath, text}: SourceFile): string[] {
  const root = parse(
    filePath.endsWith('.swift') ? 'swift' : 'kotlin',
    text,
  ).root();
  const errorNodes = root.kind() === 'ERROR' ? [root] : listErrorNodes(root);
  return errorNodes.map(
    node => `${filePath}:${node.range().start.line + 1}: syntax error`,
  );
}

export function checkSwiftAndKotlinSyntax(projectDirectory: string): string[] {
  return [
    ...readSourceFiles(projectDirectory, 'ios', /\.swift$/),
    ...readSourceFiles(projectDirectory, 'android', /\.kt$/),
  ].flatMap(findSyntaxErrors);
}

function hasBalancedBrackets({text}: SourceFile): boolean {
  const commentOrLiteralPattern =
    /\/\/[^\n]*|\/\*.*?\*\/|"(?:\\.|[^"\\\n])*"|(?<!\w)'(?:\\.|[^'\\\n])*'/gs;
  const brackets =
    text.replace(commentOrLiteralPattern, '').match(/[()[\]{}]/g) ?? [];
  const unmatchedBrackets: string[] = [];
  for (const bracket of brackets) {
    if (['()', '[]', '{}'].includes(unmatchedBrackets.at(-1) + bracket)) {
      unmatchedBrackets.pop();
    } else {
      unmatchedBrackets.push(bracket);
    }
  }
  return unmatchedBrackets.length === 0;
}

function readShellSources(projectDirectory: string): SourceFile[] {
  return ['ios', 'android'].flatMap(directory =>
    readSourceFiles(projectDirectory, directory, /\.(h|mm?|cpp)$/),
  );
}

/** clang-format accepts mismatched brackets, so they are checked separately. */
export function checkShellBrackets(projectDirectory: string): string[] {
  return readShellSources(projectDirectory)
    .filter(file => !hasBalancedBrackets(file))
    .map(({filePath}) => `${filePath}: mismatched brackets`);
}

/** Rejects if clang-format cannot format a shell's source, or would change it. */
export async function checkShellFormatting(
  projectDirectory: string,
): Promise<string[]> {
  const filePaths = readShellSources(projectDirectory).map(
    ({filePath}) => filePath,
  );
  await runCommand(
    'clang-format-22',
    ['--dry-run', '--Werror', '--fail-on-incomplete-format', ...filePaths],
    projectDirectory,
  );
  return [];
}
