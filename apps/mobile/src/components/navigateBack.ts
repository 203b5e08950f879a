import { router, type Href } from "expo-router";

/** Closes the screen. One that a link opened has no history, and is replaced by `fallbackHref`. */
export function navigateBackOrReplace(fallbackHref: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

export function navigateBack(): void {
  navigateBackOrReplace("/");
}
