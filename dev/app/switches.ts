import { useState } from 'react';

// The dev page and its phones share an origin, so `localStorage` and its events carry the switches between them.
export function readSwitch<Value>(name: string, defaultValue: Value): Value {
  const json = localStorage.getItem(`dev.${name}`);
  return json === null ? defaultValue : (JSON.parse(json) as Value);
}

export function writeSwitch(name: string, value: unknown): void {
  localStorage.setItem(`dev.${name}`, JSON.stringify(value));
}

export function useSwitch<Value>(name: string, defaultValue: Value): [Value, (value: Value) => void] {
  const [value, setValue] = useState(() => readSwitch(name, defaultValue));
  function changeValue(next: Value): void {
    writeSwitch(name, next);
    setValue(next);
  }
  return [value, changeValue];
}
