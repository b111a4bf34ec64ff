import {TEAM_CHANNEL} from '../../domain/chat/messages.js';
import {requireAssignedWorkOrder} from '../workOrders/requireWorkOrder.js';

export async function assertChannelAccess(context, channel) {
  if (channel !== TEAM_CHANNEL) {
    requireAssignedWorkOrder(
      context,
      await context.db.doc(`workOrders/${channel}`).get(),
    );
  }
}
