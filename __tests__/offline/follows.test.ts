import {FakePushGateway} from '../../dev/FakePushGateway';
import {registerFollowChanges} from '../../src/push/registerFollowChanges';
import {ApiError} from '../../src/services/ApiError';
import {createTestDatabase} from '../support/createTestServices';
import {EVENT_ID} from '../support/fixtures';

let database;
let gateway;

beforeEach(() => {
  database = createTestDatabase();
  gateway = new FakePushGateway();
});

const followTeam = id => database.follows.save([{id, eventId: EVENT_ID}]);
const unfollowTeam = id => database.follows.remove([id]);
const getRegisteredTeamIds = () =>
  gateway.registrations.map(({teamId}) => teamId);

/** The gateway applies the call to `methodName`, but its response does not arrive. */
async function syncWithLostResponse(methodName) {
  const applyCall = gateway[methodName].bind(gateway);
  jest.spyOn(gateway, methodName).mockImplementationOnce(async (...ids) => {
    await applyCall(...ids);
    throw new ApiError({code: 'network_error'});
  });
  await expect(registerFollowChanges(database, gateway)).rejects.toThrow(
    ApiError,
  );
}

test('following again restores a registration after an unanswered unfollow', async () => {
  await followTeam('hawks');
  await registerFollowChanges(database, gateway);
  await unfollowTeam('hawks');
  await syncWithLostResponse('unregister');

  await followTeam('hawks');
  await registerFollowChanges(database, gateway);

  expect(getRegisteredTeamIds()).toEqual(['hawks']);
});

test('unfollowing removes the registration of an unanswered follow', async () => {
  await followTeam('hawks');
  await syncWithLostResponse('register');

  await unfollowTeam('hawks');
  await registerFollowChanges(database, gateway);

  expect(getRegisteredTeamIds()).toEqual([]);
});

test('a refused team does not block the next one', async () => {
  await followTeam('hawks');
  await followTeam('owls');
  jest
    .spyOn(gateway, 'register')
    .mockRejectedValueOnce(new ApiError({code: 'not_found'}, 404));

  await registerFollowChanges(database, gateway);

  expect(getRegisteredTeamIds()).toEqual(['owls']);
});
