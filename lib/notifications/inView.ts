import { notifier } from './notifier';

let pathInView: string | undefined;

export const isInView = (path: string): boolean => path === pathInView;

/** Until the result is called, pushes that would open this screen stay quiet. Those on show are taken down. */
export function markInView(path: string): () => void {
  pathInView = path;
  notifier.dismiss(isInView).catch(() => undefined);
  return () => {
    if (isInView(path)) pathInView = undefined;
  };
}
