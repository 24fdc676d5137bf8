import {isModuleCurrent} from '../../dev/engine/buildModule';
import {createNodeEngine, loadEngineModule} from '../../dev/engine/nodeEngine';
import {WasmEngine} from '../../dev/engine/wasmEngine';
import {createPreparedEngine, renderGains} from '../scenes/support/liveEngine';
import {BAR, SAMPLE_RATE} from '../scenes/support/sceneEvents';
import {listRange} from '../scenes/support/traceScene';

test('gatefold.wasm was built from the present sources', () => {
  expect(isModuleCurrent()).toBe(true);
});

test('an unknown parameter key is refused by name', () => {
  expect(() => createNodeEngine().setParameter('depth', 1)).toThrow('"depth"');
});

test.each([
  ['one input feeds both channels', [Float32Array.of(0.5)], 0.5],
  ['no input is silence', [], 0],
])('%s', (_, inputs, expectedSample) => {
  const engine = createNodeEngine();
  const outputs = [Float32Array.of(1), Float32Array.of(1)];
  engine.prepare(SAMPLE_RATE, 2);

  engine.renderBlock(inputs, outputs);

  expect(outputs.map(([sample]) => sample)).toEqual([
    expectedSample,
    expectedSample,
  ]);
});

test("an instance renders on after another has grown the module's memory", () => {
  const engine = createPreparedEngine();
  renderGains(engine, 2);

  new WasmEngine(engine.module).prepare(192000, 2);

  expect([...renderGains(engine, 2)]).toEqual([1, 1]);
});

test("a disposed instance's memory is reused", () => {
  const engineModule = loadEngineModule();
  const memorySizes = listRange(0, 20).map(() => {
    const engine = new WasmEngine(engineModule);
    engine.prepare(SAMPLE_RATE, 1);
    renderGains(engine, BAR);
    engine.dispose();
    return engineModule.exports.memory.buffer.byteLength;
  });

  expect(memorySizes.at(-1)).toBe(memorySizes[1]);
});
