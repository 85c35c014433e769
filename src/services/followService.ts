import {apiClient} from './apiClient';
import type {FollowView, NotificationFeed} from './generated/api';

export async function createFollow(
  deviceId: string,
  teamId: string,
): Promise<FollowView> {
  const {data} = await apiClient.put<FollowView>(
    `/teams/${teamId}/follows/${deviceId}`,
  );
  return data;
}

export async function deleteFollow(
  deviceId: string,
  teamId: string,
): Promise<void> {
  await apiClient.delete(`/teams/${teamId}/follows/${deviceId}`);
}

export async function fetchNotifications(
  deviceId: string,
  eventId: string,
  after: number,
): Promise<NotificationFeed> {
  const {data} = await apiClient.get<NotificationFeed>(
    `/events/${eventId}/notifications`,
    {params: {deviceId, after}},
  );
  return data;
}
