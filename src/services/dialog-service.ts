export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface DialogService {
  /** Shows a system alert for a destructive action. Dismissing it resolves to false. */
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
}
