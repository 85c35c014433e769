import {t} from 'i18next';

import type {
  Announcement,
  AnnouncementsView,
  CreateAnnouncementRequest,
} from '../../services/generated/api';
import {defineWrite} from '../defineWrite';
import {removeItem} from '../overlayItems';

function addAnnouncement(
  view: AnnouncementsView,
  announcement: Announcement,
): AnnouncementsView {
  return {
    ...view,
    announcements: [
      announcement,
      ...removeItem(view.announcements, announcement.id),
    ],
  };
}

function removeAnnouncement(
  view: AnnouncementsView,
  {id}: {id: string},
): AnnouncementsView {
  return {...view, announcements: removeItem(view.announcements, id)};
}

export const announcementWrites = {
  createAnnouncement: defineWrite<Announcement>({
    createRequest: ({id, text, sendAt, sentAt}, eventId) => ({
      method: 'POST',
      url: `/events/${eventId}/announcements`,
      // "Now" is left to the server, because the device's clock can be ahead of it.
      data: {
        id,
        text,
        sendAt: sentAt ? undefined : sendAt,
      } satisfies CreateAnnouncementRequest,
    }),
    describe: ({text}) => t('announcements:writes.create', {text}),
    overlays: {
      announcements: (view, input) =>
        input.sentAt ? addAnnouncement(view, input) : view,
      'scheduled-announcements': (view, input) =>
        input.sentAt ? view : addAnnouncement(view, input),
    },
    getEditRoute: (_input, eventId) => ({
      name: 'Announcements',
      params: {eventId},
    }),
  }),

  deleteAnnouncement: defineWrite<{id: string}>({
    createRequest: ({id}) => ({method: 'DELETE', url: `/announcements/${id}`}),
    describe: () => t('announcements:writes.delete'),
    getEditRoute: (_input, eventId) => ({
      name: 'Announcements',
      params: {eventId},
    }),
    overlays: {
      announcements: removeAnnouncement,
      'scheduled-announcements': removeAnnouncement,
    },
  }),
};
