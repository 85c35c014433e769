import type {QueuedWriteRow} from '../database/rows';
import type {EventViewName, EventViews} from '../services/eventViewService';
import type {WriteDefinition} from './defineWrite';
import {announcementWrites} from './definitions/announcementWrites';
import {bracketWrites} from './definitions/bracketWrites';
import {divisionWrites} from './definitions/divisionWrites';
import {eventWrites} from './definitions/eventWrites';
import {moveWrites} from './definitions/moveWrites';
import {resultWrites} from './definitions/resultWrites';
import {rulesWrites} from './definitions/rulesWrites';
import {schedulingWrites} from './definitions/schedulingWrites';
import {teamWrites} from './definitions/teamWrites';

const writeDefinitions = {
  ...announcementWrites,
  ...bracketWrites,
  ...divisionWrites,
  ...eventWrites,
  ...moveWrites,
  ...resultWrites,
  ...rulesWrites,
  ...schedulingWrites,
  ...teamWrites,
};

export type WriteType = keyof typeof writeDefinitions;

export type WriteInput<Type extends WriteType> =
  (typeof writeDefinitions)[Type] extends WriteDefinition<infer Input>
    ? Input
    : never;

/** Stored writes outlive app updates, so a write type must never be renamed or removed. */
export function getWriteDefinition(type: string): WriteDefinition<unknown> {
  return writeDefinitions[type as WriteType] as WriteDefinition<unknown>;
}

/** Returns `view` as it will be once the server has accepted `writes`. */
export function applyOverlays<Name extends EventViewName>(
  name: Name,
  view: EventViews[Name],
  writes: Pick<QueuedWriteRow, 'type' | 'input'>[],
): EventViews[Name] {
  return writes.reduce((currentView, write) => {
    const overlay = getWriteDefinition(write.type).overlays?.[name];
    return overlay ? overlay(currentView, write.input) : currentView;
  }, view);
}
