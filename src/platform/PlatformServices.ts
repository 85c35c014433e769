import type {AxiosAdapter} from 'axios';
import type {ComponentType, ReactNode} from 'react';

import type {LocalDatabase} from '../database/LocalDatabase';
import type {EventSockets} from '../services/EventSockets';
import type {Unsubscribe} from '../utils/ListenerSet';
import type {PushGateway} from './PushGateway';

/** Everything that differs by platform. Each entry point builds one and passes it to `App`. */
export interface PlatformServices {
  /** Origin of the web pages, without a trailing slash. Shared and printed links start with it. */
  publicUrl: string;
  /** Absolute URL of the API, including `/api/v1`. */
  apiBaseUrl: string;
  /** Replaces the network transport of the axios client. */
  httpAdapter?: AxiosAdapter;
  openSocket: OpenSocket;
  /** Calls `listener` with the current connectivity and again after each change. */
  subscribeToConnectivity: (
    listener: (isOnline: boolean) => void,
  ) => Unsubscribe;
  credentialStore: CredentialStore;
  crashReporter: CrashReporter;
  database: LocalDatabase;
  alerts: Alerts;
  backgroundFetch: BackgroundFetch;
  createPushGateway: (
    services: PlatformServices,
    eventSockets: EventSockets,
  ) => PushGateway;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Offers a complete HTML document for printing on Letter paper. */
  printHtml: (html: string, title: string) => Promise<void>;
  shareLink: (link: SharedLink) => Promise<ShareResult>;
  /** Makes a browser ask before it reloads or closes the page, until the returned function is called. */
  blockUnload: () => () => void;
}

export interface SocketHandlers {
  onMessage: (text: string) => void;
  /** Also called when the connection could not be opened. */
  onClose: () => void;
}

/** Returns a function that closes the socket without calling `handlers.onClose`. */
export type OpenSocket = (url: string, handlers: SocketHandlers) => () => void;

/** Holds the serialized director session. */
export interface CredentialStore {
  read: () => Promise<string | null>;
  write: (credential: string) => Promise<void>;
  clear: () => Promise<void>;
  /** Reports changes made by another browser tab. */
  subscribe?: (listener: () => void) => Unsubscribe;
}

export interface CrashReporter {
  /** Records an error that reached the error boundary. */
  recordError: (error: unknown) => void;
}

export type AlertPermission =
  'granted' | 'denied' | 'undetermined' | 'unsupported';

export interface LocalAlert {
  /** An alert replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** App path that a press opens, such as `/e/K7M4QX`. */
  path: string;
}

export interface Alerts {
  getPermission: () => Promise<AlertPermission>;
  requestPermission: () => Promise<AlertPermission>;
  /** Opens the system settings in which a denied permission can be granted. */
  openSettings: () => Promise<void>;
  showAlert: (alert: LocalAlert) => Promise<void>;
  /** Also reports the press that launched the app. */
  onAlertPress: (listener: (path: string) => void) => Unsubscribe;
}

export interface BackgroundFetch {
  /** Runs `task` whenever the operating system wakes the app in the background. */
  registerTask: (task: () => Promise<void>) => Unsubscribe;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `yyyy-MM-dd` or `HH:mm`, depending on `mode`; empty when nothing is selected. */
  value: string;
  onChange: (value: string) => void;
  minimumDate?: string;
  maximumDate?: string;
  /** The visible field. The picker makes it pressable. */
  children: ReactNode;
}

export interface SharedLink {
  title: string;
  url: string;
}

export type ShareResult = 'shared' | 'copied' | 'dismissed';
