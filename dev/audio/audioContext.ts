/** A mouse grants user activation on "pointerdown"; a finger only on "pointerup". */
const ACTIVATION_EVENTS = ['pointerdown', 'pointerup', 'keydown'];

/** Returns a minimum-latency context that is silent until the first user gesture. */
export function createAudioContext(): AudioContext {
  const context = new AudioContext({latencyHint: 0});
  context.suspend();

  function resumeContext(): void {
    if (context.state !== 'running') {
      context.resume();
    }
  }

  for (const type of ACTIVATION_EVENTS) {
    window.addEventListener(type, resumeContext, {capture: true});
  }
  return context;
}
