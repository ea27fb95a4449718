import type { Confirmation } from './dialogs';

export function confirmAction({ title, message }: Confirmation): Promise<boolean> {
  return Promise.resolve(window.confirm(`${title}\n\n${message}`));
}

export function showAlert(title: string, message: string): void {
  window.alert(`${title}\n\n${message}`);
}
