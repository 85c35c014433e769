import type {
  Announcement,
  CreateAnnouncementRequest,
} from '../../src/services/generated/api';
import {createId} from '../../src/utils/createId';
import type {EventStore} from './EventStore';
import type {ReceivedRequest, Routes} from './routing';

/** A scheduled announcement is listed, and never sent. */
export function createAnnouncementRoutes(store: EventStore): Routes {
  return {
    'POST /events/:id/announcements': (
      request: ReceivedRequest<CreateAnnouncementRequest>,
      params,
    ) =>
      store.writeEvent(request, params.id, views => {
        const {id, text, sendAt} = request.body;
        const now = new Date().toISOString();
        const announcement: Announcement = {
          id: id ?? createId(),
          text,
          sendAt: sendAt ?? now,
          sentAt: sendAt ? null : now,
        };
        const name = sendAt ? 'scheduled-announcements' : 'announcements';
        views[name]?.announcements.unshift(announcement);
        return announcement;
      }),
  };
}
