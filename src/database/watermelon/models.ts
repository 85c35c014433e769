import {Model} from '@nozbe/watermelondb';
import {field, json} from '@nozbe/watermelondb/decorators';

import type {
  CachedQueryRow,
  FollowRow,
  InboxItemRow,
  QueuedWriteRow,
  StoredValueRow,
} from '../rows';

/** A model whose fields have the names of the properties of `Row`. */
export type RowModel<Row> = Model & Row & {toRow(): Row};

const sanitizeJson = (value: unknown): unknown => value ?? null;

export class CachedQuery extends Model {
  static table = 'cached_queries';

  @field('json') json!: string;
  @field('fetched_at') fetchedAt!: number;
  @field('director_email') directorEmail!: string | null;

  toRow(): CachedQueryRow {
    const {id, fetchedAt, directorEmail} = this;
    return {id, json: this.json, fetchedAt, directorEmail};
  }
}

export class QueuedWrite extends Model {
  static table = 'queued_writes';

  @field('sequence') sequence!: number;
  @field('director_email') directorEmail!: string;
  @field('event_id') eventId!: string;
  @field('type') type!: string;
  @json('input', sanitizeJson) input!: unknown;
  @json('request', sanitizeJson) request!: QueuedWriteRow['request'];
  @field('description') description!: string;
  @field('queued_at') queuedAt!: number;
  @json('refusal', sanitizeJson) refusal!: QueuedWriteRow['refusal'];

  toRow(): QueuedWriteRow {
    return {
      id: this.id,
      sequence: this.sequence,
      directorEmail: this.directorEmail,
      eventId: this.eventId,
      type: this.type,
      input: this.input,
      request: this.request,
      description: this.description,
      queuedAt: this.queuedAt,
      refusal: this.refusal,
    };
  }
}

export class StoredValue extends Model {
  static table = 'stored_values';

  @json('value', sanitizeJson) value!: unknown;

  toRow(): StoredValueRow {
    return {id: this.id, value: this.value};
  }
}

export class Follow extends Model {
  static table = 'follows';

  @field('event_id') eventId!: string;

  toRow(): FollowRow {
    return {id: this.id, eventId: this.eventId};
  }
}

export class InboxItem extends Model {
  static table = 'inbox_items';

  @field('event_id') eventId!: string;
  @field('kind') kind!: string;
  @json('payload', sanitizeJson) payload!: unknown;
  @field('received_at') receivedAt!: number;
  @field('is_read') isRead!: boolean;

  toRow(): InboxItemRow {
    const {id, eventId, kind, payload, receivedAt, isRead} = this;
    return {id, eventId, kind, payload, receivedAt, isRead};
  }
}
