import type {QueryClient} from '@tanstack/react-query';
import {createStore} from 'zustand';

import type {LocalDatabase} from '../database/LocalDatabase';
import type {QueuedWriteRow} from '../database/rows';
import {invalidateEventQueries} from '../queries/eventQueries';
import {apiClient, formatAuthorization} from '../services/apiClient';
import {ApiError} from '../services/ApiError';
import {getSession, useSessionStore, type Session} from '../store/sessionStore';
import {createId} from '../utils/createId';
import {getRetryDelay} from '../utils/getRetryDelay';
import type {Unsubscribe} from '../utils/ListenerSet';
import {cacheSentWrite} from './cacheSentWrite';
import {hasSameTarget} from './hasSameTarget';
import {selectEditedWrite, type WriteQueueState} from './writeQueueState';

/** How long a form waits for the server before it reports its write as queued. */
const RESPONSE_TIMEOUT_MS = 4000;
const SEND_LOCK_NAME = 'queuedWrites/send';

type NewWrite = Pick<
  QueuedWriteRow,
  'eventId' | 'type' | 'input' | 'request' | 'description'
>;

export type WriteOutcome =
  {status: 'sent'; response: unknown} | {status: 'queued'};

/** A caller of `submitWrite` that is waiting for the response. */
interface Submitter {
  canShowRefusal: () => boolean;
  resolve: (outcome: WriteOutcome) => void;
  reject: (error: ApiError) => void;
}

/** Stores director writes on the device and replays them in order, each with its idempotency key. */
export class WriteQueue {
  readonly store = createStore<WriteQueueState>(() => ({
    writes: [],
    editedWriteId: null,
  }));

  private readonly submitters = new Map<string, Submitter>();
  private isRunning = false;
  private lastSequence = 0;
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private scheduledFlush?: Promise<void>;

  constructor(
    private readonly database: LocalDatabase,
    private readonly queryClient: QueryClient,
  ) {}

  async start(): Promise<Unsubscribe> {
    this.isRunning = true;
    const unsubscribeFromTable = this.database.queuedWrites.subscribe(() =>
      this.loadWrites(),
    );
    const unsubscribeFromSession = useSessionStore.subscribe(() => {
      this.loadWrites();
      this.flush();
    });
    await this.loadWrites();
    this.flush();

    return () => {
      this.isRunning = false;
      clearTimeout(this.retryTimer);
      unsubscribeFromTable();
      unsubscribeFromSession();
    };
  }

  /**
   * Stores the write, then waits briefly for the server. A refusal within that time rejects the
   * promise if `canShowRefusal` returns true; any other refusal stays in the queue and pauses it.
   */
  async submitWrite(
    newWrite: NewWrite,
    canShowRefusal: () => boolean,
  ): Promise<WriteOutcome> {
    const {id} = await this.storeWrite(newWrite);

    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      return await new Promise((resolve, reject) => {
        const reportQueued = (): void => resolve({status: 'queued'});
        this.submitters.set(id, {canShowRefusal, resolve, reject});
        timer = setTimeout(reportQueued, RESPONSE_TIMEOUT_MS);
        this.flush().then(reportQueued);
      });
    } finally {
      clearTimeout(timer);
      this.submitters.delete(id);
    }
  }

  /** Sends writes until the queue is empty or one of them fails. */
  flush(): Promise<void> {
    // Calls share the run that is waiting for the lock, because it will read their writes too.
    this.scheduledFlush ??= this.database.runExclusively(SEND_LOCK_NAME, () => {
      this.scheduledFlush = undefined;
      return this.sendWrites();
    });
    return this.scheduledFlush;
  }

  async discardWrites(writeIds: string[]): Promise<void> {
    await this.database.queuedWrites.remove(writeIds);
    this.flush();
  }

  /** While `writeId` is set, a write with the same target replaces it in its position. */
  setEditedWrite(writeId: string | null): void {
    this.store.setState({editedWriteId: writeId});
  }

  private async loadWrites(): Promise<QueuedWriteRow[]> {
    const rows = await this.database.queuedWrites.list();
    const writes = rows
      .filter(row => row.directorEmail === getSession()?.email)
      .sort((first, second) => first.sequence - second.sequence);
    this.lastSequence = Math.max(
      this.lastSequence,
      writes.at(-1)?.sequence ?? 0,
    );
    this.store.setState({writes});
    return writes;
  }

  private async storeWrite(newWrite: NewWrite): Promise<QueuedWriteRow> {
    const session = getSession();
    if (!session) {
      throw new Error(`write type ${newWrite.type} requires a session`);
    }

    const editedWrite = selectEditedWrite(this.store.getState());
    const isCorrection =
      editedWrite !== undefined && hasSameTarget(editedWrite, newWrite);
    this.lastSequence = Math.max(this.lastSequence + 1, Date.now());

    const write: QueuedWriteRow = {
      // The round trip drops undefined values, which an overlay would spread over real ones.
      ...(JSON.parse(JSON.stringify(newWrite)) as NewWrite),
      // The server records no idempotency key for a refusal, so a correction can reuse it.
      id: isCorrection ? editedWrite.id : createId(),
      sequence: isCorrection ? editedWrite.sequence : this.lastSequence,
      directorEmail: session.email,
      queuedAt: Date.now(),
      refusal: null,
    };
    await this.database.queuedWrites.save([write]);
    return write;
  }

  private async sendWrites(): Promise<void> {
    clearTimeout(this.retryTimer);
    const answeredEventIds = new Set<string>();

    while (this.isRunning) {
      const [write] = await this.loadWrites();
      const session = getSession();
      if (!write || write.refusal || write.directorEmail !== session?.email) {
        break;
      }
      if (!(await this.sendWrite(write, session))) {
        this.scheduleRetry();
        break;
      }
      this.failureCount = 0;
      answeredEventIds.add(write.eventId);
    }

    for (const eventId of answeredEventIds) {
      invalidateEventQueries(this.queryClient, eventId);
    }
  }

  private scheduleRetry(): void {
    if (this.isRunning) {
      const delayMs = getRetryDelay(this.failureCount++);
      this.retryTimer = setTimeout(() => this.flush(), delayMs);
    }
  }

  /** Returns true if the server accepted or refused the write, and false if it must be sent again. */
  private async sendWrite(
    write: QueuedWriteRow,
    session: Session,
  ): Promise<boolean> {
    try {
      const {data} = await apiClient.request({
        ...write.request,
        headers: {
          Authorization: formatAuthorization(session),
          'Idempotency-Key': write.id,
        },
      });
      await cacheSentWrite(this.queryClient, write);
      await this.database.queuedWrites.remove([write.id]);
      await this.loadWrites();
      this.submitters.get(write.id)?.resolve({status: 'sent', response: data});
      return true;
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      if (error.isTransient || error.problem.code === 'unauthenticated') {
        return false;
      }
      await this.recordRefusal(write, error);
      return true;
    }
  }

  private async recordRefusal(
    write: QueuedWriteRow,
    error: ApiError,
  ): Promise<void> {
    const {queuedWrites} = this.database;
    const isDiscarded = !(await queuedWrites.find(write.id));
    const submitter = this.submitters.get(write.id);
    const isShown = submitter?.canShowRefusal() ?? false;
    const isCorrection = write.id === this.store.getState().editedWriteId;

    if (isDiscarded || (isShown && !isCorrection)) {
      await queuedWrites.remove([write.id]);
    } else {
      await queuedWrites.save([{...write, refusal: error.problem}]);
    }
    await this.loadWrites();
    if (isShown) {
      submitter?.reject(error);
    }
  }
}
