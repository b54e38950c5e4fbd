import type { ApiClient } from '../services/api-client';
import type { QueueItem } from './queue-item';

/** Every one of these requests is idempotent, so an item whose response was lost can be sent again. */
export function sendQueueItem(api: ApiClient, item: QueueItem, offline: boolean): Promise<object> {
  switch (item.type) {
    case 'step':
      return api.post(`/loads/${item.load_id}/status-events`, { ...item.body, offline });
    case 'undo':
      return api.post(`/status-events/${item.event_id}/undo`, item.body);
    case 'rejection':
      return api.post(`/loads/${item.load_id}/reject`, item.body);
    case 'note':
      return api.post(`/loads/${item.load_id}/notes`, item.body);
    case 'ticket':
      return api.put(`/loads/${item.load_id}/ticket`, item.body);
    case 'sample':
      return api.post('/samples', { ...item.body, offline });
    case 'message':
      return api.post(`/orders/${item.order_id}/messages`, item.body);
  }
}
