import debounce from 'lodash.debounce';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { stampEditTime } from '@/domain/edits/climb';
import { AppError } from '@/domain/errors';
import { LimitError, LIMITS } from '@/domain/limits';
import { createTaskQueue } from '@/domain/taskQueue';
import type { Climb, ClimbEdit } from '@/domain/types';
import type { Clock } from '@/services/Clock';
import type { FileStore } from '@/services/FileStore';
import { type ClimbRepository, loadExistingClimb } from '@/storage/ClimbRepository';
import type { OrphanedFileScan } from '@/storage/orphanedFiles';

import { createFileTracker } from './fileTracker';
import {
  createHistory,
  type History,
  listSnapshots,
  pushStep,
  rebaseHistory,
  redoStep,
  undoStep,
} from './history';

const DEBOUNCE_MS = 400;
const MAX_DEBOUNCE_MS = 2000;

export interface EditOptions {
  /**
   * False for an edit that undo and redo leave in place, and that leaves the history in place. It
   * can change details, notes, attempts, media and existing betas. It must leave the wall as it is,
   * and add no beta or move.
   */
  isUndoable?: boolean;
  /**
   * Names a text field or slider. Consecutive edits with one key are one undo step, and their
   * write is debounced, until `flushEdits`.
   */
  coalesceKey?: string;
}

type ClimbIdentity = Pick<Climb, 'id' | 'mediaDirectory'>;

export interface OpenClimbActions {
  /** `previousClimb` is the state to which the first undo returns. */
  openClimb: (climbId: string, previousClimb?: Climb) => Promise<void>;
  /** Saves pending edits and drops the undo history, if that climb is still the open one. */
  closeClimb: (climbId: string) => Promise<void>;
  /** The latest state, for a handler that can run twice between renders. */
  getClimb: () => Climb;
  /** Publishes the edit and queues its write. If `edit` throws, reports that and returns false. */
  applyEdit: (edit: ClimbEdit, options?: EditOptions) => boolean;
  /**
   * For an edit that follows asynchronous work, by when another climb can be the open one.
   * Resolves once the edit is written. Otherwise it rejects, and the caller reports the error.
   */
  applyEditToClimb: (climb: ClimbIdentity, edit: ClimbEdit, options?: EditOptions) => Promise<void>;
  undoEdit: () => void;
  redoEdit: () => void;
  /** Resolves to true once every edit so far is written, or to false if any was rolled back. */
  flushEdits: () => Promise<boolean>;
}

export interface OpenClimbState extends OpenClimbActions {
  history: History | null;
}

interface Dependencies {
  repository: ClimbRepository;
  files: FileStore;
  clock: Clock;
  cleanDirectory: OrphanedFileScan['cleanDirectory'];
  reportError: (error: unknown) => void;
}

/** The one write path for the open climb. */
export function createOpenClimbStore({
  repository,
  files,
  clock,
  cleanDirectory,
  reportError,
}: Dependencies): StoreApi<OpenClimbState> {
  return createStore<OpenClimbState>((set, get) => {
    const enqueueTask = createTaskQueue();
    let fileTracker = createFileTracker(files);
    let savedHistory: History | null = null;
    let activeCoalesceKey: string | undefined;
    let rollbackCount = 0;

    function getHistory(): History {
      const { history } = get();
      if (!history) throw new Error('history is null: openClimb has not been called');
      return history;
    }

    /** Rolls back and rejects if the write fails. */
    async function saveHistory(): Promise<void> {
      const { history } = get();
      if (!history || !savedHistory || history === savedHistory) return;
      try {
        if (history.climb !== savedHistory.climb) {
          await repository.saveChanges(savedHistory.climb, history.climb);
        }
        savedHistory = history;
      } catch (cause) {
        rollbackCount += 1;
        activeCoalesceKey = undefined;
        set({ history: savedHistory });
        throw new AppError('saveFailed', `Saving climb ${history.climb.id} failed`, { cause });
      } finally {
        const snapshots = [...listSnapshots(savedHistory), ...listSnapshots(getHistory())];
        await fileTracker.removeUnreferencedFiles(snapshots).catch(reportError);
      }
    }

    function writePendingEdits(): Promise<void> {
      return saveHistory().catch(reportError);
    }

    const scheduleWrite = debounce(() => void enqueueTask(writePendingEdits), DEBOUNCE_MS, {
      maxWait: MAX_DEBOUNCE_MS,
    });

    async function flushEdits(): Promise<boolean> {
      const initialRollbackCount = rollbackCount;
      activeCoalesceKey = undefined;
      scheduleWrite.cancel();
      await enqueueTask(writePendingEdits);
      return rollbackCount === initialRollbackCount;
    }

    function recordEdit(climb: Climb, { isUndoable = true, coalesceKey }: EditOptions): History {
      if (!isUndoable) return rebaseHistory(getHistory(), climb);
      if (coalesceKey && coalesceKey === activeCoalesceKey) return { ...getHistory(), climb };
      return pushStep(getHistory(), climb);
    }

    function publishEdit(editedClimb: Climb, options: EditOptions): void {
      const { climb } = getHistory();
      if (editedClimb === climb) return;
      fileTracker.trackFiles(editedClimb);
      set({
        history: recordEdit(
          stampEditTime(climb, editedClimb, clock.getDate().toISOString()),
          options,
        ),
      });
      activeCoalesceKey = options.coalesceKey;
      if (options.coalesceKey) scheduleWrite();
      else void flushEdits();
    }

    function restoreSnapshot(history: History): void {
      if (history === getHistory()) return;
      // Media can have been attached, up to the limit, since the step that deleted some.
      const mediaCount = history.climb.media.length;
      if (mediaCount > Math.max(LIMITS.mediaCount, getHistory().climb.media.length)) {
        return reportError(new LimitError('mediaCount', mediaCount));
      }
      const climb = { ...history.climb, updatedAt: clock.getDate().toISOString() };
      set({ history: { ...history, climb } });
      void flushEdits();
    }

    async function dropHistory(): Promise<void> {
      const { history } = get();
      if (history) set({ history: createHistory(history.climb) });
      await flushEdits();
    }

    async function loadHistory(climbId: string, previousClimb?: Climb): Promise<void> {
      let climb: Climb;
      // An edit that arrives during the read is written before its history is replaced.
      do {
        await writePendingEdits();
        climb = await loadExistingClimb(repository, climbId);
        await cleanDirectory(climb.mediaDirectory);
      } while (get().history !== savedHistory);
      fileTracker = createFileTracker(files);
      fileTracker.trackFiles(climb);
      savedHistory = previousClimb
        ? pushStep(createHistory(previousClimb), climb)
        : createHistory(climb);
      set({ history: savedHistory });
    }

    async function editClimb(
      { id, mediaDirectory }: ClimbIdentity,
      edit: ClimbEdit,
      options: EditOptions = {},
    ): Promise<void> {
      const isOpen = get().history?.climb.id === id;
      const climb = isOpen ? getHistory().climb : await loadExistingClimb(repository, id);
      if (climb.mediaDirectory !== mediaDirectory) {
        throw new AppError('climbNotFound', `climbId ${id} has been replaced`);
      }
      if (isOpen) {
        publishEdit(edit(climb), options);
        return saveHistory();
      }
      const updatedAt = clock.getDate().toISOString();
      await repository.saveChanges(climb, stampEditTime(climb, edit(climb), updatedAt));
    }

    return {
      history: null,

      async openClimb(climbId, previousClimb) {
        await dropHistory();
        await enqueueTask(() => loadHistory(climbId, previousClimb));
      },

      async closeClimb(climbId) {
        if (get().history?.climb.id === climbId) await dropHistory();
      },

      getClimb: () => getHistory().climb,

      applyEdit(edit, options = {}) {
        try {
          publishEdit(edit(getHistory().climb), options);
          return true;
        } catch (error) {
          reportError(error);
          return false;
        }
      },

      applyEditToClimb: (climb, edit, options) =>
        enqueueTask(() => editClimb(climb, edit, options)),
      undoEdit: () => restoreSnapshot(undoStep(getHistory())),
      redoEdit: () => restoreSnapshot(redoStep(getHistory())),
      flushEdits,
    };
  });
}
