import { create } from "zustand";

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface PendingConfirmation extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmStore = create<{ request: PendingConfirmation | null }>(() => ({
  request: null,
}));

/** Closes the open dialog, if there is one, and resolves its promise with `isConfirmed`. */
export function settleConfirmation(isConfirmed: boolean): void {
  useConfirmStore.getState().request?.resolve(isConfirmed);
  useConfirmStore.setState({ request: null });
}

/** Opens the confirmation dialog. Resolves to false if it is cancelled or replaced by another. */
export function confirmAction(options: ConfirmationOptions): Promise<boolean> {
  settleConfirmation(false);
  return new Promise((resolve) => useConfirmStore.setState({ request: { ...options, resolve } }));
}

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: "Discard changes?",
    message: "What you entered here hasn't been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    destructive: true,
  });
}
