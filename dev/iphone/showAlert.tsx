import {createRoot} from 'react-dom/client';

import type {ColorScheme} from '../../src/lib/services/AppServices';

import './alert.css';

interface AlertOptions {
  title: string;
  message: string;
  cancelLabel: string;
  /** Absent if the alert only informs. */
  confirmLabel?: string;
}

/** Shows a stand-in for the iOS alert. Resolves true if the user confirms. */
export async function showAlert(
  {title, message, cancelLabel, confirmLabel}: AlertOptions,
  colorScheme: ColorScheme,
): Promise<boolean> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);

  const returnValue = await new Promise<string>(resolve => {
    root.render(
      <dialog
        ref={dialog => dialog?.showModal()}
        className="system-alert"
        role="alertdialog"
        aria-label={title}
        dir="auto"
        style={{colorScheme}}
        onClose={event => resolve(event.currentTarget.returnValue)}>
        <h2>{title}</h2>
        <p>{message}</p>
        <form method="dialog">
          <button value="cancel">{cancelLabel}</button>
          {confirmLabel && <button value="confirm">{confirmLabel}</button>}
        </form>
      </dialog>,
    );
  });

  root.unmount();
  container.remove();
  return returnValue === 'confirm';
}
