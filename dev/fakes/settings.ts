import { showToast } from "@/components/toast";

/** A page cannot open the browser's settings. */
export async function showBrowserSettingsHint(): Promise<void> {
  showToast("Allow it in the browser's site settings.", "info");
}
