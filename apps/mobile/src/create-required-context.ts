import { createContext, useContext, type Context } from 'react';

/** Returns a context and a hook that reads it and throws outside its provider. */
export function createRequiredContext<Value>(
  contextName: string,
): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === null) throw new Error(`${contextName} has no provider above this component`);
    return value;
  }

  return [context, useRequiredContext];
}
