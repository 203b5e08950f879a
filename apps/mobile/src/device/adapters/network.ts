import NetInfo from "@react-native-community/netinfo";

import type { NetworkService } from "@/device/network";

/** A captive portal answers with status 200 too, but with an HTML page. */
async function isHealthyResponse(response: Response): Promise<boolean> {
  return response.ok && response.headers.get("content-type") === "application/json";
}

export const netInfoNetwork: NetworkService = {
  watchReachability(healthUrl, listener) {
    NetInfo.configure({
      reachabilityUrl: healthUrl,
      reachabilityMethod: "GET",
      reachabilityTest: isHealthyResponse,
      // The operating system tests the internet, which says nothing about a campus server.
      useNativeReachability: false,
    });
    return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // `isInternetReachable` is null while a check is in progress.
      if (isConnected === false) listener(false);
      else if (typeof isInternetReachable === "boolean") listener(isInternetReachable);
    });
  },
  refreshReachability() {
    void NetInfo.refresh();
  },
};
