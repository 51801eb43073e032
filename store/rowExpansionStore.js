import { create } from 'zustand';

/** One row is expanded at a time. Another may be under a finger, and another still closing. */
export const useRowExpansionStore = create(() => ({
  expandedRowKey: null,
  draggedRowKey: null,
  closingRowKey: null,
}));

/** @returns {'dragging' | 'expanded' | 'closing' | 'closed'} */
export function useRowPhase(rowKey) {
  return useRowExpansionStore((state) => {
    if (state.draggedRowKey === rowKey) {
      return 'dragging';
    }
    if (state.expandedRowKey === rowKey) {
      return 'expanded';
    }
    return state.closingRowKey === rowKey ? 'closing' : 'closed';
  });
}

export function isRowExpanded(rowKey) {
  return useRowExpansionStore.getState().expandedRowKey === rowKey;
}

export function startRowDrag(rowKey) {
  useRowExpansionStore.setState({ draggedRowKey: rowKey });
}

export function expandRow(rowKey) {
  useRowExpansionStore.setState(({ expandedRowKey }) => ({
    expandedRowKey: rowKey,
    draggedRowKey: null,
    closingRowKey: expandedRowKey === rowKey ? null : expandedRowKey,
  }));
}

export function collapseRow(rowKey) {
  useRowExpansionStore.setState(({ expandedRowKey }) => ({
    expandedRowKey: expandedRowKey === rowKey ? null : expandedRowKey,
    draggedRowKey: null,
    closingRowKey: rowKey,
  }));
}

export function finishRowCollapse(rowKey) {
  useRowExpansionStore.setState(({ closingRowKey }) => ({
    closingRowKey: closingRowKey === rowKey ? null : closingRowKey,
  }));
}
