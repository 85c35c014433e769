import {apiClient} from './apiClient';
import type {EventView, paths} from './generated/api';

type ViewNameOf<Path> = Path extends `${string}/events/{id}/${infer Name}`
  ? Name
  : never;

type GetResponseOf<PathItem> = PathItem extends {
  get: {responses: {200: {content: {'application/json': infer Body}}}};
}
  ? Body
  : never;

/** The response of each `GET /events/{id}/<name>` in the OpenAPI file; `event` is `GET /events/{id}`. */
export type EventViews = {event: EventView} & {
  [Path in keyof paths as ViewNameOf<Path>]: GetResponseOf<paths[Path]>;
};

export type EventViewName = keyof EventViews;

export async function fetchEventView<Name extends EventViewName>(
  eventId: string,
  name: Name,
): Promise<EventViews[Name]> {
  const url =
    name === 'event' ? `/events/${eventId}` : `/events/${eventId}/${name}`;
  const {data} = await apiClient.get<EventViews[Name]>(url);
  return data;
}

export async function fetchEventByCode(code: string): Promise<EventView> {
  const {data} = await apiClient.get<EventView>(
    `/event-codes/${encodeURIComponent(code)}`,
  );
  return data;
}
