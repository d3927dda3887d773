import type { Control } from "react-hook-form";
import type { CustomFoodFormValues, FoodFields } from "@/domain/forms/customFoodForm";

export type FoodFormControl = Control<CustomFoodFormValues, unknown, FoodFields>;
