import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services';

import { createTaskQueue } from '../taskQueue';
import { loadRecords, type LoadFailure, type StorageServices } from './loadRecords';
import { createRecordWriter, type RecordWriter } from './recordWriter';
import { createEmptyData, removeRecords, upsertRecords, type StoredData } from './storedData';

export interface DatabaseState {
  status: 'loading' | 'ready' | 'failed';
  failure: LoadFailure | null;
  /** Empty unless `status` is `ready`. Changes only after a write has succeeded. */
  data: StoredData;
}

/** Loads and writes run one at a time, in the order of the calls. */
export interface Database {
  store: StoreApi<DatabaseState>;
  getData(): StoredData;
  /** `beforeLoad` has exclusive access to storage, also after a failed load. */
  load(beforeLoad?: () => Promise<void>): Promise<void>;
  /** Exclusive access to storage with no load afterwards. Rejects unless the last load failed. */
  accessRawStorage<Result>(operation: () => Promise<Result>): Promise<Result>;
  /**
   * Rejects unless the last load succeeded. `data` is the state when `operation` starts.
   * `operation` must not call `write` or `load`, which would wait for it forever.
   */
  write<Result>(
    operation: (writer: RecordWriter, data: StoredData) => Promise<Result>,
  ): Promise<Result>;
}

function publishWrites(writer: RecordWriter, store: StoreApi<DatabaseState>): RecordWriter {
  return {
    ...writer,
    async putRecord(record) {
      await writer.putRecord(record);
      store.setState(({ data }) => ({ data: upsertRecords(data, [record]) }));
    },
    async putRecords(records) {
      const previousRecords = new Set(writer.listRecords());
      try {
        await writer.putRecords(records);
      } finally {
        const committed = writer.listRecords().filter((record) => !previousRecords.has(record));
        store.setState(({ data }) => ({ data: upsertRecords(data, committed) }));
      }
    },
    async deleteRecords(records) {
      await writer.deleteRecords(records);
      store.setState(({ data }) => ({ data: removeRecords(data, records) }));
    },
  };
}

export function createDatabase(services: StorageServices & Pick<Services, 'device'>): Database {
  const emptyData = createEmptyData(services.device.getLocalePreferences().units);
  const store = createStore<DatabaseState>(() => ({
    status: 'loading',
    failure: null,
    data: emptyData,
  }));
  const enqueueTask = createTaskQueue();
  let writer: RecordWriter | null = null;

  return {
    store,

    getData: () => store.getState().data,

    load: (beforeLoad) =>
      enqueueTask(async () => {
        await beforeLoad?.();
        const result = await loadRecords(services);
        if ('failure' in result) {
          writer = null;
          store.setState({ status: 'failed', failure: result.failure, data: emptyData });
          return;
        }
        writer = publishWrites(createRecordWriter(services, result), store);
        store.setState({
          status: 'ready',
          failure: null,
          data: upsertRecords(emptyData, result.records),
        });
      }),

    accessRawStorage: (operation) =>
      enqueueTask(async () => {
        const { status } = store.getState();
        if (status !== 'failed') {
          throw new Error(`Database status must be failed for raw access, received ${status}`);
        }
        return operation();
      }),

    write: (operation) =>
      enqueueTask(async () => {
        const { status, data } = store.getState();
        if (!writer) throw new Error(`Database status must be ready to write, received ${status}`);
        return operation(writer, data);
      }),
  };
}
