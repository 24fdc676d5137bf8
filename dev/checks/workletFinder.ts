import {transformSync, traverse, types} from '@babel/core';
import ts from 'typescript';
import {PROJECT_DIRECTORY} from '../engine/paths';

/** Returns the offsets of the function bodies that the worklets Babel plugin compiles. */
function findWorkletBodyOffsets(sourceFile: ts.SourceFile): Set<number> {
  const isTsx = sourceFile.fileName.endsWith('.tsx');
  const result = transformSync(sourceFile.text, {
    cwd: PROJECT_DIRECTORY,
    filename: sourceFile.fileName,
    configFile: false,
    ast: true,
    code: false,
    parserOpts: {plugins: isTsx ? ['typescript', 'jsx'] : ['typescript']},
    plugins: ['react-native-worklets/plugin'],
  });

  // For each worklet the plugin emits `const name = <function>` and `name.__workletHash = <number>`.
  const offsets = new Set<number>();
  traverse(result!.ast!, {
    MemberExpression({node, scope}) {
      if (
        !types.isIdentifier(node.property, {name: '__workletHash'}) ||
        !types.isIdentifier(node.object)
      ) {
        return;
      }
      const declarator = scope.getBinding(node.object.name)?.path.node;
      if (
        types.isVariableDeclarator(declarator) &&
        types.isFunction(declarator.init)
      ) {
        const {line, column} = declarator.init.body.loc!.start;
        offsets.add(sourceFile.getPositionOfLineAndCharacter(line - 1, column));
      }
    },
  });
  return offsets;
}

function getBodyOffset(node: ts.Node): number | undefined {
  const body =
    ts.isFunctionLike(node) && 'body' in node ? node.body : undefined;
  // Babel's tree has no node for parentheses.
  return (
    body && ts.isParenthesizedExpression(body) ? body.expression : body
  )?.getStart();
}

export function listDescendants(node: ts.Node): ts.Node[] {
  const descendants: ts.Node[] = [];
  function visitNode(child: ts.Node): void {
    if (!ts.isTypeNode(child)) {
      descendants.push(child);
      child.forEachChild(visitNode);
    }
  }
  node.forEachChild(visitNode);
  return descendants;
}

/** Returns the calls of the method chain that ends with `node`. */
function listChainedCalls(node: ts.Node): ts.CallExpression[] {
  return ts.isCallExpression(node) &&
    ts.isPropertyAccessExpression(node.expression)
    ? [node, ...listChainedCalls(node.expression.expression)]
    : [];
}

function resolveCallback(
  argument: ts.Expression,
  checker: ts.TypeChecker,
): ts.Node | undefined {
  return checker.getTypeAtLocation(argument).getCallSignatures()[0]
    ?.declaration;
}

/** The plugin compiles the callbacks of a `.runOnJS(true)` gesture too, but they run as plain functions. */
function listJsThreadCallbacks(
  nodes: readonly ts.Node[],
  checker: ts.TypeChecker,
): ts.Node[] {
  return nodes
    .map(listChainedCalls)
    .filter(calls =>
      calls.some(call => call.getText().endsWith('.runOnJS(true)')),
    )
    .flatMap(calls => calls.flatMap(call => [...call.arguments]))
    .flatMap(argument => resolveCallback(argument, checker) ?? [])
    .filter(callback => !callback.getText().includes("'worklet';"));
}

/** Returns the functions that are worklets, by directive or as callbacks that the plugin knows. */
export function findWorklets(
  sourceFile: ts.SourceFile,
  checker: ts.TypeChecker,
): ts.Node[] {
  const offsets = findWorkletBodyOffsets(sourceFile);
  const nodes = listDescendants(sourceFile);
  const jsThreadCallbacks = new Set(listJsThreadCallbacks(nodes, checker));
  return nodes.filter(
    node =>
      offsets.has(getBodyOffset(node) ?? -1) && !jsThreadCallbacks.has(node),
  );
}
