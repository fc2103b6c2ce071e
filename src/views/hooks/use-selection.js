import { useCallback, useMemo, useState } from 'react'

/** Multiple selection among `items`, which have ids. `selectedItems` are in the order of their selection. */
export function useSelection (items) {
  const [selectedIds, setSelectedIds] = useState(null)
  if (selectedIds && items.length === 0) setSelectedIds(null)

  const toggleItem = useCallback((id) =>
    setSelectedIds((ids) => ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]), [])

  return useMemo(() => {
    const itemsById = new Map(selectedIds && items.map((item) => [item.id, item]))
    const selectedItems = selectedIds?.flatMap((id) => itemsById.get(id) ?? []) ?? []
    const positionsById = new Map(selectedItems.map(({ id }, index) => [id, index + 1]))
    const isAllSelected = selectedItems.length === items.length
    return {
      isSelecting: selectedIds !== null,
      canSelect: items.length > 0,
      selectedItems,
      isAllSelected,
      toggleItem,
      /** From 1 for a selected item, 0 for an unselected one, and undefined for one that cannot be selected now. */
      getPosition: (id) => itemsById.has(id) ? positionsById.get(id) ?? 0 : undefined,
      toggleAll: () => setSelectedIds(isAllSelected ? [] : items.map(({ id }) => id)),
      startSelecting: () => setSelectedIds([]),
      stopSelecting: () => setSelectedIds(null)
    }
  }, [items, selectedIds, toggleItem])
}
