import {t} from 'i18next';

import type {
  CreateEventRequest,
  EventView,
  Field,
  UpdateEventRequest,
  UpdateFieldRequest,
  VenueView,
} from '../../services/generated/api';
import {defineWrite, type EditRoute} from '../defineWrite';
import {addItem, removeItem, updateItem} from '../overlayItems';

type SettingName = Exclude<keyof UpdateEventRequest, 'venue' | 'previous'>;

type EventChanges = Partial<Pick<EventView, SettingName>> & {
  venue: Partial<Omit<VenueView, 'fields'>>;
};

export function applyEventChanges(
  event: EventView,
  changes: EventChanges,
): EventView {
  return {...event, ...changes, venue: {...event.venue, ...changes.venue}};
}

function replaceFields(event: EventView, fields: Field[]): EventView {
  return {...event, venue: {...event.venue, fields}};
}

function getSetupRoute(_input: unknown, eventId: string): EditRoute {
  return {name: 'EventSetup', params: {eventId}};
}

export const eventWrites = {
  createEvent: defineWrite<CreateEventRequest & {id: string}>({
    createRequest: data => ({method: 'POST', url: '/events', data}),
    describe: ({name}) => t('eventSetup:writes.createEvent', {name}),
    getEditRoute: () => ({name: 'EventCreate', params: undefined}),
  }),

  updateEvent: defineWrite<{changes: EventChanges; previous: EventChanges}>({
    createRequest: ({changes, previous}, eventId) => ({
      method: 'PATCH',
      url: `/events/${eventId}`,
      data: {...changes, previous} satisfies UpdateEventRequest,
    }),
    describe: () => t('eventSetup:writes.updateEvent'),
    overlays: {event: (event, {changes}) => applyEventChanges(event, changes)},
    getEditRoute: getSetupRoute,
  }),

  createField: defineWrite<Field>({
    createRequest: (data, eventId) => ({
      method: 'POST',
      url: `/events/${eventId}/fields`,
      data,
    }),
    describe: ({name}) => t('eventSetup:writes.createField', {name}),
    overlays: {
      event: (event, field) =>
        replaceFields(event, addItem(event.venue.fields, field)),
    },
    getEditRoute: getSetupRoute,
  }),

  renameField: defineWrite<Field & {previous: {name: string}}>({
    createRequest: ({id, ...data}) => ({
      method: 'PATCH',
      url: `/fields/${id}`,
      data: data satisfies UpdateFieldRequest,
    }),
    describe: ({name, previous}) =>
      t('eventSetup:writes.renameField', {name, previousName: previous.name}),
    overlays: {
      event: (event, {id, name}) =>
        replaceFields(event, updateItem(event.venue.fields, id, {name})),
    },
    getEditRoute: getSetupRoute,
  }),

  deleteField: defineWrite<Field>({
    createRequest: ({id}) => ({method: 'DELETE', url: `/fields/${id}`}),
    describe: ({name}) => t('eventSetup:writes.deleteField', {name}),
    overlays: {
      event: (event, {id}) =>
        replaceFields(event, removeItem(event.venue.fields, id)),
    },
    getEditRoute: getSetupRoute,
  }),
};
