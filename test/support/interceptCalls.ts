type Interceptor = (
  invoke: () => Promise<unknown>,
  methodName: string,
  parameters: unknown[],
) => unknown;

/** Routes every asynchronous method of `target`, and of the file handles that it opens. */
export function interceptCalls(target: object, intercept: Interceptor) {
  for (const [name, method] of Object.entries(target)) {
    if (typeof method !== 'function' || name === 'getUri') continue;
    target[name] = async (...parameters) => {
      // The descriptor is released even if the interceptor fails the call.
      if (name === 'close') await method();
      const result = await intercept(() => method(...parameters), name, parameters);
      if (name.startsWith('openFor')) interceptCalls(result, intercept);
      return result;
    };
  }
}
