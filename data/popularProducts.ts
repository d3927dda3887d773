import type { PopularProduct } from "./popularProduct";

export const POPULAR_PRODUCTS: PopularProduct[] = [];
