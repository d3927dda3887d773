import type { CSSProperties, ReactNode } from "react";
import { createPortal } from "react-dom";
import { createRoot } from "react-dom/client";

interface SystemDialogProps {
  title: string;
  cancelLabel: string;
  confirmLabel: string;
  onCancel: () => void;
  onConfirm: () => void;
  style?: CSSProperties;
  children?: ReactNode;
}

const openDialog = (dialog: HTMLDialogElement | null) => dialog?.showModal();

/** Stands in for a dialog that the operating system draws above the app. */
export function SystemDialog(props: SystemDialogProps) {
  return createPortal(
    <dialog
      ref={openDialog}
      className="system-dialog"
      aria-label={props.title}
      style={props.style}
      onCancel={props.onCancel}
    >
      <form method="dialog" onSubmit={props.onConfirm}>
        <h2>{props.title}</h2>
        {props.children}
        <div className="actions">
          <button type="button" onClick={props.onCancel}>
            {props.cancelLabel}
          </button>
          <button>{props.confirmLabel}</button>
        </div>
      </form>
    </dialog>,
    document.body,
  );
}

/** Resolves to true if the user confirms. */
export function askForConfirmation(
  labels: Pick<SystemDialogProps, "title" | "cancelLabel" | "confirmLabel">,
): Promise<boolean> {
  const root = createRoot(document.createElement("div"));
  return new Promise<boolean>((resolve) =>
    root.render(
      <SystemDialog {...labels} onCancel={() => resolve(false)} onConfirm={() => resolve(true)} />,
    ),
  ).finally(() => setTimeout(() => root.unmount()));
}
