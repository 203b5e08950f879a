import { Appearance, BackHandler, Platform } from "react-native";

/**
 * The router hides covered screens with `display: none`. FlashList then measures its rows as empty
 * and renders all of them, so covered screens keep their layout, as they do on a phone.
 */
function preserveCoveredScreenLayout(): void {
  const style = document.createElement("style");
  style.textContent =
    'div[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(style);
}

/** Supplies the React Native behaviour that the app relies on and react-native-web lacks. */
export function installBrowserShims(): void {
  if (Platform.OS !== "web") return;
  Object.assign(Appearance, { setColorScheme: () => {} });
  // react-native-web logs an error for each listener.
  Object.assign(BackHandler, { addEventListener: () => ({ remove: () => {} }) });
  preserveCoveredScreenLayout();
}
