import type { Unsubscribe } from './ports';

/** An immutable value that is replaced over time. Its shape fits React's `useSyncExternalStore`. */
export class Observable<Value> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: Value) {}

  readonly getValue = (): Value => this.value;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setValue(value: Value): void {
    this.value = value;
    for (const listener of [...this.listeners]) listener();
  }
}
