import {addDays, formatISO, parseISO} from 'date-fns';

import type {
  BracketFormat,
  EventView,
  Sport,
} from '../../src/services/generated/api';
import {getLocalDate} from '../../src/utils/dateFormat';
import type {DirectorClient} from './DirectorClient';

export const VENUE_TIME_ZONE = 'America/Chicago';

export interface TierDefinition {
  name: string;
  poolRanks: number[];
  format?: BracketFormat;
}

export interface DivisionDefinition {
  name: string;
  sport?: Sport;
  gameMinutes?: number;
  poolGameCount?: number;
  tiebreakerSetId?: string;
  /** Team names by pool. The pools are named "Pool A" onwards. */
  pools: string[][];
  tiers?: TierDefinition[];
}

export interface EventDefinition {
  name?: string;
  /** Days from today at the venue to the first day. Default: 0. */
  startDayOffset?: number;
  dayCount?: number;
  venueName?: string;
  city?: string;
  fieldCount?: number;
  presetId?: string;
  divisions: DivisionDefinition[];
  /** The last step to perform. `teams` and `games` leave a draft. Default: `publish`. */
  lastStep?: 'teams' | 'games' | 'publish';
}

/** Builds an event through the HTTP API, as its director would. */
export async function createEvent(
  director: DirectorClient,
  definition: EventDefinition,
): Promise<EventView> {
  const {http} = director;
  const {presetId, divisions, lastStep = 'publish'} = definition;
  const {data: event} = await http.post<EventView>(
    '/events',
    createEventRequest(definition),
  );
  const eventPath = `/events/${event.id}`;

  if (presetId) {
    await http.put(`${eventPath}/preset`, {presetId});
  }
  for (const division of divisions) {
    await createDivision(director, event.id, division);
  }
  if (lastStep !== 'teams') {
    const {data: plan} = await http.post(`${eventPath}/dry-run`, {});
    await http.post(`${eventPath}/apply`, {planHash: plan.planHash});
  }
  if (lastStep === 'publish') {
    await http.post(`${eventPath}/publish`, {});
  }
  return (await http.get<EventView>(eventPath)).data;
}

function createEventRequest({
  name = 'Lakeside Slam',
  startDayOffset = 0,
  dayCount = 1,
  venueName = 'Lakeside Sports Park',
  city = 'Round Rock, TX',
  fieldCount = 2,
}: EventDefinition): object {
  return {
    name,
    startDate: getDateFromToday(startDayOffset),
    endDate: getDateFromToday(startDayOffset + dayCount - 1),
    dayStart: '08:00',
    dayEnd: '22:00',
    entryFee: 450,
    gateFee: 10,
    venue: {
      name: venueName,
      address: '400 Park Road',
      city,
      timeZone: VENUE_TIME_ZONE,
      parkingNotes:
        'Use the north lot. Overflow is on the grass by the east gate.',
      fields: Array.from({length: fieldCount}, (_, index) => ({
        name: `Field ${index + 1}`,
      })),
    },
  };
}

function getDateFromToday(dayOffset: number): string {
  const today = parseISO(getLocalDate(Date.now(), VENUE_TIME_ZONE));
  return formatISO(addDays(today, dayOffset), {representation: 'date'});
}

async function createDivision(
  {http}: DirectorClient,
  eventId: string,
  {pools, tiers = [], ...settings}: DivisionDefinition,
): Promise<void> {
  const {data: division} = await http.post(`/events/${eventId}/divisions`, {
    sport: 'baseball',
    gameMinutes: 90,
    ...settings,
  });
  const divisionPath = `/divisions/${division.id}`;

  for (const [index, teamNames] of pools.entries()) {
    const letter = String.fromCharCode('A'.charCodeAt(0) + index);
    const {data: pool} = await http.post(`${divisionPath}/pools`, {
      name: `Pool ${letter}`,
    });
    for (const name of teamNames) {
      await http.post(`/events/${eventId}/teams`, {
        divisionId: division.id,
        poolId: pool.id,
        name,
      });
    }
  }
  for (const {poolRanks, ...tier} of tiers) {
    await http.post(`${divisionPath}/tiers`, {
      ...tier,
      placingsFrom: poolRanks.map(poolRank => ({poolRank})),
    });
  }
}
