/** The shape that React's useSyncExternalStore reads. */
export type Observable<Value> = {
  getSnapshot: () => Value;
  subscribe: (listener: () => void) => () => void;
};

export class ObservableValue<Value> implements Observable<Value> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: Value) {}

  getSnapshot = (): Value => this.value;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  set(value: Value): void {
    this.value = value;
    this.listeners.forEach((listener) => listener());
  }
}
