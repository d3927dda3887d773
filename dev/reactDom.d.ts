// The two functions of react-dom that the preview uses. The package ships no types.
declare module "react-dom" {
  import type { ReactNode, ReactPortal } from "react";
  export function createPortal(children: ReactNode, container: Element): ReactPortal;
}

declare module "react-dom/client" {
  import type { ReactNode } from "react";
  export function createRoot(container: Element): {
    render(node: ReactNode): void;
    unmount(): void;
  };
}
