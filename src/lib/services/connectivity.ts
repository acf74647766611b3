export type Connectivity = {
  /** Reports each change of the network connection. Returns the function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
};
