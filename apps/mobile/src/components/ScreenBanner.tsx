import { createContext, type ReactElement, type ReactNode, useContext } from "react";

const BannerContext = createContext<ReactNode>(null);

interface ScreenBannerProviderProps {
  /** Rendered above the header of every screen. */
  banner: ReactNode;
  children: ReactNode;
}

export function ScreenBannerProvider({
  banner,
  children,
}: ScreenBannerProviderProps): ReactElement {
  return <BannerContext value={banner}>{children}</BannerContext>;
}

export function ScreenBanner(): ReactNode {
  return useContext(BannerContext);
}
