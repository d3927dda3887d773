import { StackActions, useNavigation } from "@react-navigation/native";

/** Returns a function that goes back from a saved form without the question of `DiscardGuard`. */
export function useCloseForm(): () => void {
  const navigation = useNavigation();
  return () => {
    const previousRoute = navigation.getState()?.routes.at(-2);
    if (previousRoute) {
      navigation.dispatch(StackActions.popTo(previousRoute.name, undefined, { merge: true }));
    }
  };
}
