import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

/** Covers the app, as a system screen does, until its content calls `close`. */
export function showSystemDialog<Result>(
  title: string,
  renderContent: (close: (result: Result | null) => void) => ReactNode,
): Promise<Result | null> {
  const dialog = document.createElement('dialog');
  dialog.className = 'system-dialog';
  dialog.ariaLabel = title;
  document.body.append(dialog);
  dialog.showModal();
  const root = createRoot(dialog);

  return new Promise(resolve => {
    function close(result: Result | null) {
      root.unmount();
      dialog.remove();
      resolve(result);
    }
    dialog.addEventListener('cancel', () => close(null));
    root.render(
      <>
        <h1>{title}</h1>
        {renderContent(close)}
      </>,
    );
  });
}
