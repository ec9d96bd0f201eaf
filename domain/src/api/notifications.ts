import { array, type InferType } from 'yup';
import { LENGTHS, NOTIFICATIONS_PER_PAGE } from '../limits';
import { SUBJECT_TYPES } from '../moderation';
import { NOTIFICATION_TYPES, NOTIFIED_ACTIONS } from '../news';
import { changesPerDay, requestsPerDay, type Endpoints } from './endpoint';
import { choice, cursor, fields, line, nothing, strictBoolean, uuid } from './fields';
import { pageOf, reply } from './replies';

const PUSH_TOKEN_LENGTH = { min: 1, max: 4096 };

const inboxItem = reply.object({
  id: reply.id,
  type: reply.oneOf(NOTIFICATION_TYPES),
  action: reply.oneOf(NOTIFIED_ACTIONS),
  /** A `ReasonCode`, or the moderator's own words. */
  reason: reply.text.nullable(),
  /** Null for news about my account, or the Queue as a whole. */
  subjectType: reply.oneOf(SUBJECT_TYPES).nullable(),
  subjectId: reply.id.nullable(),
  /** Null unless the subject is a review. */
  reviewId: reply.id.nullable(),
  placeId: reply.id.nullable(),
  read: reply.flag,
  /** Its type is switched off: it is listed, but not announced. */
  muted: reply.flag,
  createdAt: reply.timestamp,
});
export type InboxItem = InferType<typeof inboxItem>;

export const notificationSettings = reply.object({
  muted: reply.list(reply.oneOf(NOTIFICATION_TYPES), NOTIFICATION_TYPES.length),
  /** Whether the types that are not muted also come by e-mail. */
  mail: reply.flag,
});
export type NotificationSettings = InferType<typeof notificationSettings>;

export const notificationEndpoints = {
  listNotifications: {
    method: 'GET',
    path: '/me/notifications',
    summary: 'List my notifications, newest first',
    access: 'user',
    input: fields({ cursor }),
    output: pageOf(inboxItem, NOTIFICATIONS_PER_PAGE),
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/me/notifications/read',
    summary: 'Mark a notification and all older ones as read',
    access: 'user',
    limit: requestsPerDay(1000),
    input: fields({ upTo: uuid }),
  },
  getNotificationSettings: {
    method: 'GET',
    path: '/me/notification-settings',
    summary: 'Read which types of notification I switched off, and whether the rest come by mail',
    access: 'user',
    input: nothing,
    output: notificationSettings,
  },
  setNotificationSettings: {
    method: 'PUT',
    path: '/me/notification-settings',
    summary:
      'Choose which types of notification are switched off, and whether the rest come by mail',
    access: 'user',
    limit: requestsPerDay(300),
    input: fields({
      muted: array(choice(NOTIFICATION_TYPES).required()).max(NOTIFICATION_TYPES.length).required(),
      mail: strictBoolean(),
    }),
    output: notificationSettings,
  },
  unsubscribe: {
    method: 'POST',
    path: '/unsubscribe',
    summary: "Stop an account's news by mail, with the query of a mail's link. The body is ignored",
    access: 'public',
    limit: changesPerDay(100),
    input: fields({ id: uuid, signature: line(LENGTHS.token).required() }),
    consumes: 'application/x-www-form-urlencoded',
    errors: ['link_invalid'],
  },
  setPushToken: {
    method: 'PUT',
    path: '/me/push-token',
    summary: "Store my device's push token, taking it from any other account. Null clears it",
    access: 'user',
    limit: requestsPerDay(1000),
    input: fields({ pushToken: line(PUSH_TOKEN_LENGTH).nullable().defined() }),
  },
} as const satisfies Endpoints;
