import type { Page } from "@playwright/test";

/** The fields of React's fiber that React DevTools reads too. */
interface Fiber {
  tag: number;
  flags: number;
  type: { displayName?: string; name?: string; render?: { name: string } };
  child: Fiber | null;
  sibling: Fiber | null;
  alternate: Fiber | null;
}

/** One render of one component. */
export interface Render {
  name: string;
  /** The names of the components from the root down to this one. */
  path: string[];
}

declare global {
  interface Window {
    recordedRenders: Render[];
  }
}

const IDLE_DURATION_MS = 500;

/** Runs in the page, before React loads. React reports each commit to this hook. */
function installDevToolsHook() {
  // Function, class, forwardRef and simple memo components.
  const COMPONENT_TAGS = [0, 1, 11, 15];
  const PERFORMED_WORK_FLAG = 1;

  function visitFiber(fiber: Fiber, parentPath: string[]) {
    let path = parentPath;
    if (COMPONENT_TAGS.includes(fiber.tag)) {
      const name = fiber.type.displayName ?? fiber.type.render?.name ?? fiber.type.name ?? "";
      path = [...parentPath, name];
      if (fiber.flags & PERFORMED_WORK_FLAG) window.recordedRenders.push({ name, path });
    }
    // React reuses the children of a subtree that it skips, with the flags of an earlier commit.
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) visitFiber(child, path);
  }

  window.recordedRenders = [];
  Object.assign(window, {
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: (_id: number, root: { current: Fiber }) => visitFiber(root.current, []),
      onCommitFiberUnmount() {},
    },
  });
}

/** Call it before `openPreview`. */
export function installRenderRecorder(page: Page) {
  return page.addInitScript(installDevToolsHook);
}

/** Waits until React stops rendering, then returns the recorded renders and clears them. */
function collectRenders(page: Page) {
  return page.evaluate(async (idleDurationMs) => {
    let renderCount;
    do {
      renderCount = window.recordedRenders.length;
      await new Promise((resolve) => setTimeout(resolve, idleDurationMs));
      // On a busy machine, the timeout can precede the next frame of an animation.
      await new Promise(requestAnimationFrame);
    } while (window.recordedRenders.length > renderCount);
    return window.recordedRenders.splice(0);
  }, IDLE_DURATION_MS);
}

/** The renders that `performAction` causes, including those of newly mounted components. */
export async function recordRenders(page: Page, performAction: () => Promise<unknown>) {
  await collectRenders(page);
  await performAction();
  return collectRenders(page);
}
