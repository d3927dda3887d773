import { createContext, use, type ReactNode } from "react";
import { MeasuredView } from "./MeasuredView";

export const BodyFooterContext = createContext<(height: number) => void>(() => {});

/** A footer that the child of a `hasOwnScroll` screen renders itself. Toasts stay above it. */
export function BodyFooter({ children }: { children: ReactNode }) {
  return (
    <MeasuredView testID="body-footer" setHeight={use(BodyFooterContext)}>
      {children}
    </MeasuredView>
  );
}
