import {
  Appearance,
  BackHandler,
  Platform,
  UIManager,
  type MeasureOnSuccessCallback,
} from "react-native";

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

/**
 * react-native-web measures in a timer and then calls the `onLayout` handler from before it. A
 * FlashList that has shrunk in between throws on the stale row index.
 */
function measureSynchronously(node: HTMLElement, callback: MeasureOnSuccessCallback): void {
  if (!node.isConnected) return;
  const { left, top } = node.getBoundingClientRect();
  callback(node.offsetLeft, node.offsetTop, node.offsetWidth, node.offsetHeight, left, top);
}

/** Supplies the React Native behaviour that the app relies on and react-native-web lacks. */
export function installBrowserShims(): void {
  if (Platform.OS !== "web") return;
  Object.assign(Appearance, { setColorScheme: () => {} });
  // react-native-web logs an error for each listener.
  Object.assign(BackHandler, { addEventListener: () => ({ remove: () => {} }) });
  Object.assign(UIManager, { measure: measureSynchronously });
  preserveCoveredScreenLayout();
}
