import { create } from 'zustand';

import { mergeEdits } from '../util/draft/draft';

/** The `DraftEdits` of the open editor. */
export const useDraftStore = create(() => ({ edits: {} }));

export function getEdits() {
  return useDraftStore.getState().edits;
}

/** @param {Partial<import('../util/draft/draft').DraftFields>} values */
export function editDraft(base, values) {
  useDraftStore.setState({ edits: mergeEdits(base, getEdits(), values) });
}

export function clearDraft() {
  useDraftStore.setState({ edits: {} });
}
