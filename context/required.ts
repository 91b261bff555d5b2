import { useContext, type Context } from 'react';

export function useRequired<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) throw new Error('A screen was rendered outside its providers.');
  return value;
}
