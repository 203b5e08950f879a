import type { NetworkService } from "@/device/network";

interface FakeNetwork extends NetworkService {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(initiallyOnline = true): FakeNetwork {
  const listeners = new Set<(isReachable: boolean) => void>();
  let isOnline = initiallyOnline;
  const notifyListeners = (): void => listeners.forEach((listener) => listener(isOnline));

  return {
    watchReachability(_healthUrl, listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    refreshReachability: notifyListeners,
    setOnline(value) {
      isOnline = value;
      notifyListeners();
    },
  };
}
