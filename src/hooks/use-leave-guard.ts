import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

/** While `isGuarded`, the screen is left only if `canLeave` agrees, whatever the way out. */
export function useLeaveGuard(isGuarded: boolean, canLeave: () => Promise<boolean>): void {
  const navigation = useNavigation();
  usePreventRemove(isGuarded, ({ data }) => {
    void canLeave().then((isAllowed) => {
      if (isAllowed) navigation.dispatch(data.action);
    });
  });
}
