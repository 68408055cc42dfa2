import { loadContext } from './builders';
import { createServicesFromSnapshot, snapshotStorage } from './storage';

/**
 * - `error`: the operation rejects and has no effect.
 * - `errorAfterEffect`: the operation takes effect and then rejects.
 * - `processExit`: neither the operation nor any later one has an effect.
 */
export const FAULT_MODES = ['error', 'errorAfterEffect', 'processExit'];

const FAKE_ONLY_METHODS = ['readFile', 'writeCacheFile'];

function interceptMethods(service, interceptCall) {
  const entries = Object.entries(service).map(([name, member]) => {
    if (typeof member !== 'function' || FAKE_ONLY_METHODS.includes(name)) return [name, member];
    return [name, (...parameters) => interceptCall(name, () => member(...parameters))];
  });
  return Object.fromEntries(entries);
}

/** Runs `action` with a fault in its storage or file operation number `faultIndex`. */
async function runWithFault(services, action, mode, faultIndex) {
  let remainingCallCount = Infinity;
  let failedOperation = null;

  async function interceptCall(name, call) {
    if (failedOperation && mode === 'processExit') throw new Error('The process has exited');
    remainingCallCount -= 1;
    if (remainingCallCount !== -1) return call();
    failedOperation = name;
    if (mode === 'errorAfterEffect') await call();
    throw new Error(`Injected fault in ${name}`);
  }

  const context = await loadContext({
    ...services,
    keyValueStore: interceptMethods(services.keyValueStore, interceptCall),
    fileStore: interceptMethods(services.fileStore, interceptCall),
  });
  remainingCallCount = faultIndex;
  const [outcome] = await Promise.allSettled([action(context)]);
  if (!failedOperation && outcome.status === 'rejected') throw outcome.reason;

  const hasExited = failedOperation !== null && mode === 'processExit';
  return { failedOperation, isAcknowledged: outcome.status === 'fulfilled' && !hasExited };
}

/**
 * Runs `action` on a fresh copy of the storage of `initialServices` once for each of its operations,
 * with a fault in that operation, and a last time with none. `verify` follows each run.
 */
export async function verifyUnderFaults(initialServices, mode, { action, verify }) {
  const snapshot = snapshotStorage(initialServices);
  for (let faultIndex = 0; ; faultIndex += 1) {
    const services = createServicesFromSnapshot(snapshot);
    const { failedOperation, isAcknowledged } = await runWithFault(
      services,
      action,
      mode,
      faultIndex,
    );
    try {
      await verify(services, isAcknowledged);
    } catch (error) {
      error.message = `Fault in operation ${faultIndex} (${failedOperation})\n${error.message}`;
      throw error;
    }
    if (failedOperation === null) return expect(faultIndex).toBeGreaterThan(0);
  }
}
