import type {NotificationView} from '../../src/services/generated/api';

export function createMoveNotification(
  overrides: Partial<NotificationView> = {},
): NotificationView {
  return {
    id: 'notification-1',
    createdAt: '2027-06-12T12:00:00Z',
    teamId: 'hawks',
    isAlert: true,
    change: {
      kind: 'moved',
      gameId: 'game-1',
      recipientTeamIds: ['hawks', 'owls'],
      teams: [
        {id: 'hawks', name: 'Hawks'},
        {id: 'owls', name: 'Owls'},
      ],
      previousTimeSlot: {fieldName: 'Field 1', start: '2027-06-12T13:00:00Z'},
      timeSlot: {fieldName: 'Field 2', start: '2027-06-12T13:00:00Z'},
    },
    ...overrides,
  };
}

export function createAnnouncementsView(...texts: string[]) {
  const sentAt = '2027-06-12T12:15:00Z';
  return {
    revision: 1,
    announcements: texts.map(text => ({
      id: text,
      text,
      sendAt: sentAt,
      sentAt,
    })),
  };
}
