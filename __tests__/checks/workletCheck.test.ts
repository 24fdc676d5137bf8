import path from 'node:path';
import {checkWorklets} from '../../dev/checks/workletCheck';

let problems;

beforeAll(() => {
  problems = checkWorklets(
    ['formulas.ts', 'safeWorklets.ts', 'unsafeWorklets.ts'].map(fileName =>
      path.join(__dirname, 'fixtures/worklets', fileName),
    ),
  );
});

test('accepts worklets, host functions, built-ins and calls scheduled on the JavaScript thread', () => {
  expect(
    problems.filter(problem => !problem.includes('unsafeWorklets.ts')),
  ).toEqual([]);
});

test.each([
  ['an imported function with no directive', 'importedPlainFunction'],
  ['a plain function passed as a callback', 'plainCallback'],
  ['a plain function passed to a UI-thread hook', 'plainFrameCallback'],
  ["another library's function", 'format'],
  ['a host function called on the engine object', 'engine.sendTouch'],
  ['an engine method that is not a host function', 'engine.setPlaying'],
  ['a React state setter', 'setCount'],
  ['an optional callback prop', 'onLift'],
])('rejects %s', (_description, name) => {
  expect(problems).toContainEqual(expect.stringContaining(`"${name}"`));
});
