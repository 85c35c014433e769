import {getLocalTime} from '../../src/utils/dateFormat';
import {test} from '../support/fixtures';
import {
  closeEvent,
  correctScore,
  duplicateEvent,
} from '../support/weekend/bracketPlaySteps';
import {
  confirmSlipScore,
  explainThreeWayTie,
  flipCoin,
  followTeam,
  recordForfeit,
  rescheduleAfterRain,
} from '../support/weekend/poolPlaySteps';
import {
  addBrackets,
  assignFieldSizes,
  createDraft,
  importTeams,
  publishSchedule,
  withdrawTeam,
} from '../support/weekend/setupSteps';

const TIMEOUT_MS = 900_000;

// A slip lists today's games and a dry run uses no past time, so the venue's day must not have begun.
const timeZone = Intl.supportedValuesOf('timeZone').find(zone =>
  getLocalTime(Date.now(), zone).startsWith('06'),
)!;

test.use({timezoneId: timeZone});

test('whole weekend', async ({
  directorPage,
  page: parentPage,
  director,
  openDevice,
}) => {
  test.setTimeout(TIMEOUT_MS);
  const eventId = await test.step('create the draft', () =>
    createDraft(directorPage, timeZone));
  await test.step('import 48 teams', () => importTeams(directorPage));
  await test.step('add the brackets', () => addBrackets(directorPage));
  await test.step('assign field sizes', () => assignFieldSizes(directorPage));
  await test.step('schedule and publish', () => publishSchedule(directorPage));

  const {data: event} = await director.http.get(`/events/${eventId}`);
  const umpirePage = await openDevice();
  const weekend = {event, director, directorPage, parentPage, umpirePage};
  await test.step('follow a team', () => followTeam(weekend));
  await test.step('withdraw a team before play', () => withdrawTeam(weekend));
  await test.step('confirm a slip score', () => confirmSlipScore(weekend));
  await test.step('record a forfeit', () => recordForfeit(weekend));
  await test.step('reschedule after rain', () => rescheduleAfterRain(weekend));
  await test.step('explain a three-way tie', () => explainThreeWayTie(weekend));
  await test.step('flip a coin', () => flipCoin(weekend));
  await test.step('correct a bracket score', () => correctScore(weekend));
  await test.step('close the event', () => closeEvent(weekend));
  await test.step('duplicate the event', () => duplicateEvent(weekend));
});
