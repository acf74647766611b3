import { RootNavigator } from "@/screens/root/RootNavigator";

export { RenderErrorScreen as ErrorBoundary } from "@/screens/root/RenderErrorScreen";

// A screen opened by a link still has the tabs behind it.
export const unstable_settings = { anchor: "(tabs)" };

export default RootNavigator;
