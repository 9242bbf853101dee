const FAULTABLE_PORT_NAMES = ['storage', 'files', 'archive'];
const SYNCHRONOUS_METHOD_NAMES = ['getImageUri', 'putFile', 'readFile'];

/** The argument that names the file which an interrupted call leaves half written. */
const OUTPUT_ARGUMENT_INDEXES = {
  copyFile: 1,
  createArchive: 1,
  writeText: 0,
  appendText: 0,
};

/**
 * Wraps a memory device. After `armFault(callIndex, mode)`, that storage, file or
 * archive call fails: it rejects in `error` mode, and in `kill` mode neither it
 * nor any later call settles. `killed` resolves at that point.
 */
export const createFaultInjector = device => {
  let fault;
  let callCount = 0;
  let isKilled = false;
  let resolveKilled;
  const killed = new Promise(resolve => {
    resolveKilled = resolve;
  });

  const leavePartialOutput = async (methodName, method, callArguments) => {
    const path = callArguments[OUTPUT_ARGUMENT_INDEXES[methodName]];
    if (path) {
      await method(...callArguments);
      const bytes = device.files.readFile(path);
      device.files.putFile(path, bytes.subarray(0, bytes.length / 2));
    }
  };

  const wrapMethod =
    (methodName, method) =>
    async (...callArguments) => {
      const isFaultPoint = callCount === fault?.callIndex;
      callCount += 1;
      if (isFaultPoint) {
        isKilled = fault.mode === 'kill';
        await leavePartialOutput(methodName, method, callArguments);
        if (!isKilled) {
          throw new Error(`Injected fault in ${methodName}`);
        }
        resolveKilled();
      }
      return isKilled ? new Promise(() => {}) : method(...callArguments);
    };

  const wrapPort = port =>
    Object.fromEntries(
      Object.entries(port).map(([name, value]) => [
        name,
        typeof value === 'function' && !SYNCHRONOUS_METHOD_NAMES.includes(name)
          ? wrapMethod(name, value)
          : value,
      ]),
    );

  return {
    device: {
      ...device,
      ...Object.fromEntries(
        FAULTABLE_PORT_NAMES.map(name => [name, wrapPort(device[name])]),
      ),
    },
    killed,
    getCallCount: () => callCount,
    armFault: (callIndex, mode) => {
      callCount = 0;
      fault = {callIndex, mode};
    },
  };
};
