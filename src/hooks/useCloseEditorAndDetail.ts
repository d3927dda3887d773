import { CommonActions, useNavigation } from "@react-navigation/native";
import type { RootRoutes } from "@/navigation/routes";

const DETAIL_ROUTE_NAMES = ["FoodDetail", "MealDetail"];

/**
 * Returns a function that closes an editor together with the detail screen that opened it, for
 * when that screen's food or meal is gone. With `foodDetail`, a new Food Detail replaces them.
 */
export function useCloseEditorAndDetail() {
  const navigation = useNavigation();
  return (foodDetail?: RootRoutes["FoodDetail"]) =>
    navigation.dispatch((state) => {
      const hasDetail = DETAIL_ROUTE_NAMES.includes(state.routes.at(-2)?.name ?? "");
      const routes = [
        ...state.routes.slice(0, hasDetail ? -2 : -1),
        ...(foodDetail ? [{ name: "FoodDetail", params: foodDetail }] : []),
      ];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
}
