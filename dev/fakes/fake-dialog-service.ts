import { FakeState } from './fake-state';
import type { ConfirmationRequest, DialogService } from '../../src/services/dialog-service';

export class FakeDialogService implements DialogService {
  readonly state = new FakeState<{ request?: ConfirmationRequest }>({});
  private resolveRequest: ((isConfirmed: boolean) => void) | undefined;

  requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
    this.resolveRequest?.(false);
    this.state.updateValue({ request });
    return new Promise((resolve) => {
      this.resolveRequest = resolve;
    });
  }

  pressButton(label: string): void {
    const { request } = this.state.value;
    if (label !== request?.confirmLabel && label !== request?.cancelLabel) {
      throw new Error(`No open dialog has a button with label "${label}"`);
    }
    this.state.updateValue({ request: undefined });
    this.resolveRequest?.(label === request.confirmLabel);
  }
}
