import type { HapticsAdapter } from '../../adapters/haptics';
import type { ActionResult } from '../../services/sync/parcelActions';

export function playActionFeedback(haptics: HapticsAdapter, result: ActionResult): void {
  if (result !== 'ignored') haptics.playFeedback(result === 'saved' ? 'success' : 'error');
}
